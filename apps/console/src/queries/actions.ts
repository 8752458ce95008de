import type {
  ApprovalRequest,
  CityUpdate,
  PayoutRequest,
  ReasonRequest,
  RejectionRequest,
} from '@porukam/api';

import { api, readBody } from '../lib/api';

export type DriverDecision = 'suspend' | 'reinstate';

export function approveDriver(id: string, body: ApprovalRequest) {
  return readBody(api.POST('/operator/drivers/{id}/approve', { params: { path: { id } }, body }));
}

export function rejectDriver(id: string, body: RejectionRequest) {
  return readBody(api.POST('/operator/drivers/{id}/reject', { params: { path: { id } }, body }));
}

export function decideOnDriver(id: string, decision: DriverDecision, body: ReasonRequest) {
  const path = `/operator/drivers/{id}/${decision}` as const;
  return readBody(api.POST(path, { params: { path: { id } }, body }));
}

export function recordPayout(id: string, body: PayoutRequest) {
  return readBody(api.POST('/operator/drivers/{id}/payouts', { params: { path: { id } }, body }));
}

export function closeOrder(id: string, body: ReasonRequest) {
  return readBody(api.POST('/operator/orders/{id}/close', { params: { path: { id } }, body }));
}

export function updateCity(cityId: string, body: CityUpdate) {
  return readBody(api.PATCH('/operator/cities/{cityId}', { params: { path: { cityId } }, body }));
}

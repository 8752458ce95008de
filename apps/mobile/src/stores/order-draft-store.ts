import type { Order, Place } from '@porukam/api';
import { create } from 'zustand';

import type { Coordinate } from '../platform';
import { resetOnSignOut } from './session-store';

/** A point from GPS or from the pin has no `label`; reverse geocoding supplies it. */
export type DraftPickup = Coordinate & { label?: string; isFromGps?: boolean };

export type OrderDraft = {
  pickup?: DraftPickup;
  dropoff?: Place;
  /** Undefined follows the suggested fare. */
  price?: number;
  comment: string;
  useBonus: boolean;
};

export const useOrderDraftStore = create<OrderDraft>(() => ({ comment: '', useBonus: false }));

resetOnSignOut(useOrderDraftStore);

export function updateDraft(changes: Partial<OrderDraft>) {
  useOrderDraftStore.setState(changes);
}

export function resetDraft() {
  useOrderDraftStore.setState(useOrderDraftStore.getInitialState(), true);
}

/** A price belongs to one route, so a change of either point clears it. */
export function setDraftRoute(points: Pick<OrderDraft, 'pickup' | 'dropoff'>) {
  updateDraft({ ...points, price: undefined });
}

/** Moves the pickup to `position`, unless the passenger has chosen one. */
export function followGpsPosition({ lat, lon }: Coordinate) {
  const { pickup } = useOrderDraftStore.getState();
  if (!pickup || pickup.isFromGps) {
    setDraftRoute({ pickup: { lat, lon, isFromGps: true } });
  }
}

export function copyOrderToDraft({ pickup, dropoff, comment = '' }: Order) {
  resetDraft();
  updateDraft({ pickup, dropoff, comment });
}

import type { OrderStatus } from '@porukam/api';

const FINAL_STATUSES: OrderStatus[] = ['completed', 'cancelled', 'expired'];

export function isActiveOrder(order: { status: OrderStatus }) {
  return !FINAL_STATUSES.includes(order.status);
}

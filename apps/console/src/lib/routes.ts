export const ROUTES = {
  overview: '/',
  approvals: '/approvals/',
  drivers: '/drivers/',
  ratings: '/ratings/',
  orders: '/orders/',
  payouts: '/payouts/',
  cities: '/cities/',
};

export function getDriverRoute(driverId: string) {
  return `${ROUTES.drivers}detail/?id=${driverId}`;
}

export function getOrderRoute(orderId: string) {
  return `${ROUTES.orders}detail/?id=${orderId}`;
}

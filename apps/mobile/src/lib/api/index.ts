import type * as Api from '@porukam/api';

import { fetchItems, fetchOptional, sendCommand, sendRequest } from './http';

export type Point = Pick<Api.Place, 'lat' | 'lon'>;

const WITHOUT_RETRIES = { 'axios-retry': { retries: 0 } };

const service = {
  getConfig: () => sendRequest<Api.ServiceConfig>({ url: '/config' }),
  listCities: () => fetchItems<Api.City>('/cities'),
};

const auth = {
  requestCode: (data: Api.SignInCodeRequest) =>
    sendRequest<Api.SignInCode>({ method: 'POST', url: '/auth/code', data }),
  verifyCode: (data: Api.VerifyRequest) =>
    sendRequest<Api.Session>({ method: 'POST', url: '/auth/verify', data }),
  signOut: () => sendRequest<void>({ method: 'POST', url: '/auth/sign-out', ...WITHOUT_RETRIES }),
};

const account = {
  get: () => sendRequest<Api.User>({ url: '/me' }),
  create: (data: Api.SignUpRequest) => sendCommand<Api.User>({ url: '/me', data }),
  update: (data: Api.UserUpdate) => sendCommand<Api.User>({ method: 'PATCH', url: '/me', data }),
  previewDeletion: () => sendRequest<Api.DeletionPreview>({ url: '/me/deletion-preview' }),
  delete: () => sendCommand({ method: 'DELETE', url: '/me' }),
};

const places = {
  search: (cityId: string, query: string, near?: Point) =>
    fetchItems<Api.PlaceResult>('/places/search', { cityId, query, ...near }),
  reverseGeocode: (cityId: string, point: Point) =>
    sendRequest<Api.PlaceResult>({ url: '/places/reverse', params: { cityId, ...point } }),
  listHubs: (cityId: string) => fetchItems<Api.PlaceResult>('/places/hubs', { cityId }),
  listRecent: () => fetchItems<Api.RecentPlace>('/places/recent'),
  listSaved: () => fetchItems<Api.SavedPlace>('/places/saved'),
  save: ({ kind, place }: Api.SavedPlace) =>
    sendCommand<Api.SavedPlace>({ method: 'PUT', url: `/places/saved/${kind}`, data: place }),
  deleteSaved: (kind: Api.SavedPlaceKind) =>
    sendCommand({ method: 'DELETE', url: `/places/saved/${kind}` }),
};

const orders = {
  listNearbyDrivers: (point: Point) =>
    sendRequest<Api.NearbyDrivers>({ url: '/drivers/nearby', params: point }),
  createQuote: (data: Api.QuoteRequest) =>
    sendRequest<Api.Quote>({ method: 'POST', url: '/quotes', data }),
  create: (data: Api.OrderRequest) => sendCommand<Api.Order>({ url: '/orders', data }),
  list: (cursor?: string) => sendRequest<Api.OrderPage>({ url: '/orders', params: { cursor } }),
  getCurrent: () => fetchOptional<Api.Order>('/orders/current'),
  get: (orderId: string) => sendRequest<Api.Order>({ url: `/orders/${orderId}` }),
  getDriverLocation: (orderId: string) =>
    fetchOptional<Api.DriverLocation>(`/orders/${orderId}/driver-location`),
  raisePrice: (orderId: string, data: Api.PriceRequest) =>
    sendCommand<Api.Order>({ url: `/orders/${orderId}/price`, data }),
  advance: (orderId: string, data: Api.StatusRequest, idempotencyKey: string) =>
    sendCommand<Api.Order>({ url: `/orders/${orderId}/status`, data }, idempotencyKey),
  cancel: (orderId: string, data: Api.CancelRequest, idempotencyKey?: string) =>
    sendCommand<Api.Order>({ url: `/orders/${orderId}/cancel`, data }, idempotencyKey),
  rate: (orderId: string, data: Api.RatingRequest) =>
    sendCommand<Api.Rating>({ url: `/orders/${orderId}/rating`, data }),
};

const offers = {
  list: (orderId: string) => fetchItems<Api.Offer>(`/orders/${orderId}/offers`),
  create: (orderId: string, data: Api.OfferRequest) =>
    sendCommand<Api.Offer>({ url: `/orders/${orderId}/offers`, data }),
  accept: (offerId: string) => sendCommand<Api.Order>({ url: `/offers/${offerId}/accept` }),
  decline: (offerId: string) => sendCommand({ url: `/offers/${offerId}/decline` }),
  withdraw: (offerId: string) => sendCommand({ url: `/offers/${offerId}/withdraw` }),
};

const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

const driver = {
  getProfile: () => sendRequest<Api.DriverProfile>({ url: '/driver/profile' }),
  saveProfile: (data: Api.DriverProfileRequest) =>
    sendCommand<Api.DriverProfile>({ method: 'PUT', url: '/driver/profile', data }),
  uploadLicencePhoto: (data: FormData) =>
    sendCommand<Api.DriverProfile>({
      method: 'PUT',
      url: '/driver/profile/licence-photo',
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: PHOTO_UPLOAD_TIMEOUT_MS,
    }),
  setPresence: (data: Api.PresenceRequest) =>
    sendCommand({ method: 'PUT', url: '/driver/presence', data }),
  // A retry could arrive after the next position and overwrite it.
  reportPosition: (data: Api.Position) =>
    sendRequest<Api.Shift>({
      method: 'POST',
      url: '/driver/position',
      data,
      ...WITHOUT_RETRIES,
    }),
  listFeed: () => fetchItems<Api.FeedItem>('/driver/orders'),
  getFeedItemRoute: (orderId: string) =>
    sendRequest<Api.Route>({ url: `/driver/orders/${orderId}/route` }),
  getStatistics: () => sendRequest<Api.DriverStatistics>({ url: '/driver/statistics' }),
};

const payments = {
  listCards: () => fetchItems<Api.PaymentCard>('/cards'),
  setDefaultCard: (cardId: string) => sendCommand({ url: `/cards/${cardId}/default` }),
  removeCard: (cardId: string) => sendCommand({ method: 'DELETE', url: `/cards/${cardId}` }),
  createCardSession: () => sendCommand<Api.CardSession>({ url: '/card-sessions' }),
  getCardSession: (sessionId: string) =>
    sendRequest<Api.CardSession>({ url: `/card-sessions/${sessionId}` }),
  getUnpaidOrder: () => fetchOptional<Api.Order>('/orders/unpaid'),
  payOrder: (orderId: string, data: Api.PaymentRequest) =>
    sendCommand<Api.Order>({ url: `/orders/${orderId}/payment`, data }),
  reportNonPayment: (orderId: string) =>
    sendCommand<Api.Order>({ url: `/orders/${orderId}/non-payment-report` }),
};

const referrals = {
  get: () => sendRequest<Api.Referrals>({ url: '/referrals' }),
  validateCode: (data: Api.ReferralCodeRequest) =>
    sendRequest<Api.ReferralCode>({ method: 'POST', url: '/referrals/validation', data }),
  listBonusEntries: (cursor?: string) =>
    sendRequest<Api.BonusEntryPage>({ url: '/bonuses', params: { cursor } }),
};

export const api = { service, auth, account, places, orders, offers, driver, payments, referrals };

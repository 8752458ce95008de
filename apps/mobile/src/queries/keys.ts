import type { QuoteRequest } from '@porukam/api';

import type { Point } from '../lib/api';

export const queryKeys = {
  config: ['config'],
  cities: ['cities'],
  user: ['user'],
  deletionPreview: ['deletionPreview'],

  placeSearch: (cityId: string, query: string, near?: Point) => [
    'placeSearch',
    cityId,
    query,
    near,
  ],
  reverseGeocode: (cityId: string, point?: Point) => ['reverseGeocode', cityId, point],
  lastAddress: ['lastAddress'],
  hubs: (cityId: string) => ['hubs', cityId],
  recentPlaces: ['recentPlaces'],
  savedPlaces: ['savedPlaces'],

  nearbyDrivers: (point?: Point) => ['nearbyDrivers', point],
  quotes: ['quote'],
  quote: (request?: QuoteRequest) => ['quote', request],
  currentOrder: ['currentOrder'],
  order: (orderId: string) => ['order', orderId],
  history: ['history'],
  driverLocation: (orderId: string) => ['driverLocation', orderId],
  allOffers: ['offers'],
  offers: (orderId: string) => ['offers', orderId],

  driverProfile: ['driverProfile'],
  feed: ['feed'],
  feedItemRoute: (orderId: string) => ['feedItemRoute', orderId],
  driverStatistics: ['driverStatistics'],

  cards: ['cards'],
  cardSession: (sessionId?: string) => ['cardSession', sessionId],
  unpaidOrder: ['unpaidOrder'],

  referrals: ['referrals'],
  referralCode: (code: string) => ['referralCode', code],
  bonusEntries: ['bonusEntries'],
};

/** Queries that are stored on the device and shown without a connection. */
export const PERSISTED_KEYS = [
  queryKeys.config,
  queryKeys.cities,
  queryKeys.user,
  queryKeys.lastAddress,
  ['hubs'],
  queryKeys.recentPlaces,
  queryKeys.savedPlaces,
  queryKeys.currentOrder,
  queryKeys.history,
  queryKeys.driverProfile,
  queryKeys.driverStatistics,
  queryKeys.cards,
  queryKeys.unpaidOrder,
  queryKeys.referrals,
];

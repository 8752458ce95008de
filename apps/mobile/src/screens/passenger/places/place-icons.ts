import type { PlaceKind, SavedPlaceKind } from '@porukam/api';

import type { IconName } from '../../../components';

export const SAVED_PLACE_KINDS: SavedPlaceKind[] = ['home', 'work'];

export const SAVED_PLACE_ICONS: Record<SavedPlaceKind, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
};

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  address: 'location-outline',
  street: 'trail-sign-outline',
  poi: 'storefront-outline',
  railway_station: 'train-outline',
  bus_station: 'bus-outline',
  airport: 'airplane-outline',
  settlement: 'business-outline',
  pin: 'pin-outline',
};

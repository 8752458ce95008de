import type { PaymentMethod, Place } from '@porukam/api';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';
import { resetOnSignOut } from './session-store';

const MAX_ENTRANCE_COUNT = 50;

type Entrance = { cityId: string; label: string; entranceNumber: string };

type OrderPreferences = {
  /** `card` applies only while a card is linked. */
  paymentMethod: PaymentMethod;
  autoAccept: boolean;
  /** Newest first. Matched by address, since the GPS coordinates of one building vary. */
  entrances: Entrance[];
};

export const useOrderPreferencesStore = create<OrderPreferences>()(
  persist((): OrderPreferences => ({ paymentMethod: 'card', autoAccept: false, entrances: [] }), {
    name: 'order-preferences',
    storage: deviceStorage,
  }),
);

resetOnSignOut(useOrderPreferencesStore);

function isEntranceOf(entrance: Entrance, cityId: string, place: Place | undefined) {
  return entrance.cityId === cityId && entrance.label === place?.label;
}

export function useEntranceNumber(cityId: string, place: Place | undefined) {
  return useOrderPreferencesStore(
    ({ entrances }) =>
      entrances.find((entrance) => isEntranceOf(entrance, cityId, place))?.entranceNumber,
  );
}

/** An empty `entranceNumber` removes the entrance of `place`. */
export function saveEntranceNumber(cityId: string, place: Place, entranceNumber: string) {
  useOrderPreferencesStore.setState(({ entrances }) => {
    const others = entrances.filter((entrance) => !isEntranceOf(entrance, cityId, place));
    const saved = entranceNumber ? [{ cityId, label: place.label, entranceNumber }] : [];
    return { entrances: [...saved, ...others].slice(0, MAX_ENTRANCE_COUNT) };
  });
}

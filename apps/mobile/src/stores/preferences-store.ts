import type { Language } from '@porukam/api';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';

type Preferences = {
  /** Null follows the device's locale. */
  language: Language | null;
  /** The code of an invite link, kept until sign-up. */
  inviteCode: string | null;
};

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: null, inviteCode: null }), {
    name: 'preferences',
    storage: deviceStorage,
    skipHydration: true,
  }),
);

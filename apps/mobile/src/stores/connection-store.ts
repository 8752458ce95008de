import { create } from 'zustand';

type ConnectionState = {
  hasNetwork: boolean;
  /** False before the first connection attempt has failed, so that no banner flashes at start. */
  isSocketDown: boolean;
};

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isSocketDown: false,
}));

export function useIsOnline() {
  return useConnectionStore((state) => state.hasNetwork && !state.isSocketDown);
}

import { create, type StoreApi } from 'zustand';

type SessionState = {
  token: string | null;
};

export const useSessionStore = create<SessionState>(() => ({ token: null }));

/** Calls `listener` whenever a session ends, by sign-out, deletion or a 401. */
export function onSignOut(listener: () => void) {
  return useSessionStore.subscribe(({ token }, previous) => {
    if (previous.token !== null && token !== previous.token) {
      listener();
    }
  });
}

/** Marks a store as holding one user's data. */
export function resetOnSignOut<State>(store: StoreApi<State>) {
  onSignOut(() => store.setState(store.getInitialState(), true));
}

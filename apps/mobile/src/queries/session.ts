import type { Session } from '@porukam/api';
import { useMutation } from '@tanstack/react-query';

import { api } from '../lib/api';
import { setApiUrl, setHttpSession } from '../lib/api/http';
import { usePlatform, type Platform } from '../platform';
import { usePreferencesStore } from '../stores/preferences-store';
import { useSessionStore } from '../stores/session-store';
import { useTripActionStore } from '../stores/trip-action-store';
import { clearCache, queryClient, restoreCache } from './client';
import { queryKeys } from './keys';

export const TOKEN_KEY = 'sessionToken';

function activateToken(platform: Platform, token: string) {
  setHttpSession({
    token,
    generateId: platform.generateId,
    onUnauthorized: () => void endSession(platform),
  });
  useSessionStore.setState({ token });
}

/**
 * Loads the stored session and its data, and returns whether a user is signed in. Call it before
 * the first request. It needs no React tree, so the background task uses it too.
 */
export async function restoreSession(platform: Platform) {
  if (useSessionStore.getState().token) {
    return true;
  }
  setApiUrl(platform.apiUrl);
  await usePreferencesStore.persist.rehydrate();
  const token = await platform.secureStorage.getItem(TOKEN_KEY);
  if (!token) {
    return false;
  }
  await useTripActionStore.persist.rehydrate();
  await restoreCache().catch(platform.crashReporter.captureError);
  activateToken(platform, token);
  return true;
}

async function startSession(platform: Platform, { token, user }: Session) {
  // The process may have been killed during a sign-out, or the storage restored from a backup.
  await clearCache();
  useTripActionStore.setState({ actions: [] });

  queryClient.setQueryData(queryKeys.user, user);
  await platform.secureStorage.setItem(TOKEN_KEY, token);
  activateToken(platform, token);
}

/** Returns to sign-in and removes the user's data from the device. */
export async function endSession(platform: Platform) {
  setHttpSession(undefined);
  useSessionStore.setState({ token: null });
  await Promise.all([platform.secureStorage.removeItem(TOKEN_KEY), clearCache()]);
}

export function useRequestCode() {
  return useMutation({ mutationFn: api.auth.requestCode });
}

export function useVerifyCode() {
  const platform = usePlatform();
  return useMutation({
    mutationFn: api.auth.verifyCode,
    onSuccess: (session) => startSession(platform, session),
  });
}

/** Signs out on the device even when the server cannot be reached. */
export function useSignOut() {
  const platform = usePlatform();
  return useMutation({ mutationFn: api.auth.signOut, onSettled: () => endSession(platform) });
}

export function useDeleteAccount() {
  const platform = usePlatform();
  return useMutation({ mutationFn: api.account.delete, onSuccess: () => endSession(platform) });
}

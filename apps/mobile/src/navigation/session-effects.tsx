import type { PushKind } from '@porukam/api';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showToast } from '../components';
import { getLanguage } from '../i18n';
import { getErrorMessage } from '../lib/error-messages';
import { useServerEvent } from '../lib/socket';
import { usePlatform } from '../platform';
import { useServiceConfig, useUpdateUser, useUser } from '../queries/account';
import { useCurrentOrder, useHistory } from '../queries/orders';
import { useServerConnection } from '../queries/use-server-connection';
import { useIsOnline } from '../stores/connection-store';
import { usePreferencesStore } from '../stores/preferences-store';
import { useTripActionStore } from '../stores/trip-action-store';
import type { Tone } from '../theme';
import { useOrderStatusChange } from './use-order-status-change';
import { useReturnHome } from './use-return-home';

/** The other kinds change the home screen, so in the foreground they need no toast. */
const TOAST_TONES: Partial<Record<PushKind, Tone>> = {
  referral_joined: 'accent',
  referral_reward: 'highlight',
  switched_to_cash: 'warning',
};

/** Everything that follows the signed-in user on every screen. Renders nothing. */
export function SessionEffects() {
  useServerConnection();
  usePushMessages();
  useOrderNavigation();
  useTripRefusalToasts();
  useLanguageSync();
  useCrashReportUser();
  useUnusableInviteToast();
  // Fetched ahead of their screens, so that history and support are available offline.
  useHistory();
  useServiceConfig();
  return null;
}

function usePushMessages() {
  const { t } = useTranslation();
  const { notifications, playHaptic } = usePlatform();
  const isSearching = useCurrentOrder()?.status === 'searching';

  // A waiting passenger is about to need notifications. Drivers are asked when they go online.
  useEffect(() => {
    if (isSearching) {
      void notifications.requestPermission(t('driver.notifications.channel'));
    }
  }, [isSearching, notifications, t]);

  useServerEvent('push:message', ({ title, body, data }) => {
    const tone = TOAST_TONES[data.kind];
    if (AppState.currentState === 'background') {
      void notifications.show({ title, body });
    } else if (tone) {
      playHaptic(tone === 'warning' ? 'warning' : 'success');
      showToast(title, tone, body);
    }
  });
}

/** The current order's status selects the screen, unless that would discard a half-typed card. */
function useOrderNavigation() {
  const navigation = useNavigation();
  const returnHome = useReturnHome();

  useOrderStatusChange(() => {
    if (navigation.getState()?.routes.at(-1)?.name !== 'CardForm') {
      returnHome();
    }
  });
}

function useTripRefusalToasts() {
  const { t } = useTranslation();
  const refusal = useTripActionStore((state) => state.lastRefusal);

  useEffect(() => {
    if (!refusal) {
      return;
    }
    useTripActionStore.setState({ lastRefusal: undefined });
    const isCancelled = refusal.params.status === 'cancelled';
    showToast(isCancelled ? t('errors.tripCancelled') : getErrorMessage(refusal), 'warning');
  }, [refusal, t]);
}

/** The server writes notifications in the user's language. */
function useLanguageSync() {
  useTranslation();
  const language = getLanguage();
  const isOutdated = useUser().language !== language;
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();

  useEffect(() => {
    if (isOutdated && isOnline) {
      updateUser({ language });
    }
  }, [isOutdated, isOnline, language, updateUser]);
}

function useCrashReportUser() {
  const { crashReporter } = usePlatform();
  const userId = useUser().id;

  useEffect(() => {
    crashReporter.setUserId(userId);
    return () => crashReporter.setUserId(null);
  }, [crashReporter, userId]);
}

function useUnusableInviteToast() {
  const { t } = useTranslation();
  const inviteCode = usePreferencesStore((preferences) => preferences.inviteCode);

  useEffect(() => {
    if (inviteCode) {
      usePreferencesStore.setState({ inviteCode: null });
      showToast(t('auth.inviteTooLate'), 'accent');
    }
  }, [inviteCode, t]);
}

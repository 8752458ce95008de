import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../../components';
import { useLocationPermission, usePlatform } from '../../../platform';
import { useSetPresence } from '../../../queries/driver';

export function useShiftControls() {
  const { t } = useTranslation();
  const { location, notifications, links, playHaptic } = usePlatform();
  const { permission, requestPermission } = useLocationPermission();
  const presence = useSetPresence();

  async function goOnline() {
    if ((await requestPermission()) !== 'granted') return;
    await notifications.requestPermission(t('driver.notifications.channel'));
    const position = await location.getCurrentPosition().catch(() => undefined);
    if (!position) {
      showToast(t('driver.shift.positionUnavailable'), 'warning');
      return;
    }
    await presence.mutateAsync({ online: true, ...position });
    playHaptic('success');
  }

  const { mutate: setOnline, isPending } = useMutation({
    mutationFn: (online: boolean) => (online ? goOnline() : presence.mutateAsync({ online })),
    onError: showErrorToast,
  });

  /** After a final refusal the system shows no prompt, so only its settings can grant it. */
  async function allowLocation() {
    if ((await requestPermission()) !== 'granted') await links.openSettings();
  }

  return { permission, isPending, setOnline, allowLocation };
}

export type ShiftControls = ReturnType<typeof useShiftControls>;

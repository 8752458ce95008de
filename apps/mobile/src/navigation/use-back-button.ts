import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '../platform';

/** Handles the Android back button in a scene that is not a route, while `onBack` is defined. */
export function useBackButton(onBack: (() => void) | undefined) {
  const { subscribeToBackButton } = usePlatform();
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());

  // The newest listener runs first, so subscribing again would take the button from an open dialog.
  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribeToBackButton(() => handleBack());
  }, [isEnabled, subscribeToBackButton]);
}

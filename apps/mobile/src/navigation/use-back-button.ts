import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles the Android back button in a scene that is not a route, while `onBack` is defined. */
export function useBackButton(onBack: (() => void) | undefined) {
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  // The newest listener runs first, so subscribing again would take the button from an open dialog.
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}

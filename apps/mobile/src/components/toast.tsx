import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { create } from 'zustand';

import { getErrorMessage } from '../lib/error-messages';
import { createShadow, createThemedStyles, GUTTER, radii, type Tone } from '../theme';
import { IconCircle, type IconName } from './icon';
import { useMapTopInset } from './map-top-bar';
import { Text } from './text';

export const TOAST_DURATION_MS = 4000;

const ICONS: Record<Tone, IconName> = {
  neutral: 'information',
  accent: 'information',
  highlight: 'gift',
  success: 'checkmark',
  warning: 'alert',
  error: 'alert',
};

type Toast = { message: string; tone: Tone; detail?: string };

const useToastStore = create<{ toast?: Toast }>(() => ({}));

/** Shows `message`, with `detail` under it, below the screen's header, in place of any earlier toast. */
export function showToast(message: string, tone: Tone = 'neutral', detail?: string): void {
  useToastStore.setState({ toast: { message, tone, detail } });
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

/** Mounted once, inside ThemeProvider. */
export function ToastHost() {
  const styles = useStyles();
  // A screen's header is as high as a map's top bar, so Back and Menu stay visible on both.
  const top = useMapTopInset();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) {
    return null;
  }
  // A portal that mounts last renders above any open dialog.
  return (
    <Portal>
      <View pointerEvents="none" style={[styles.host, { top }]}>
        <Animated.View role="alert" entering={FadeInUp.duration(200)} style={styles.toast}>
          <IconCircle icon={ICONS[toast.tone]} tone={toast.tone} size={32} />
          <View style={styles.texts}>
            <Text variant="label" color="onBanner">
              {toast.message}
            </Text>
            {toast.detail !== undefined && (
              <Text variant="caption" color="onBanner">
                {toast.detail}
              </Text>
            )}
          </View>
        </Animated.View>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.banner,
    ...createShadow(colors),
  },
  texts: { flex: 1 },
}));

import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, ScreenOffsetContext, Text, useAnnouncement } from '../components';
import { useIsOnline } from '../stores/connection-store';
import { createThemedStyles, useTheme } from '../theme';

/** Shows "No connection" above `children`. The banner then takes over their top inset. */
export function ConnectionBanner({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { dark } = useTheme();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [contentTop, setContentTop] = useState(0);
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );
  const isTopDark = dark || !isOnline;

  return (
    <View style={styles.fill}>
      <StatusBar style={isTopDark ? 'light' : 'dark'} />
      {!isOnline && <Banner topInset={insets.top} />}
      <SafeAreaInsetsContext value={contentInsets}>
        <View
          testID="below-banner"
          style={styles.fill}
          onLayout={({ nativeEvent }) => setContentTop(nativeEvent.layout.y)}
        >
          <ScreenOffsetContext value={contentTop}>{children}</ScreenOffsetContext>
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

function Banner({ topInset }: { topInset: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('errors.offline');
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, { paddingTop: topInset + 8 }]}>
      <Icon name="cloud-offline-outline" size={18} color="onBanner" />
      <Text variant="label" color="onBanner">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1, backgroundColor: colors.background },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: 10,
    backgroundColor: colors.banner,
  },
}));

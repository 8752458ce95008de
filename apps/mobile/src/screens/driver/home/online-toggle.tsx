import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { MAP_BUTTON_SIZE, Text, Toggle, Touchable } from '../../../components';
import { createShadow, createThemedStyles, radii, useTheme } from '../../../theme';

type Props = { isOnline: boolean; isPending: boolean; onPress: () => void };

export function OnlineToggle({ isOnline, isPending, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.shadow}>
      <Touchable
        role="switch"
        aria-label={t('driver.shift.online')}
        aria-checked={isOnline}
        aria-busy={isPending}
        disabled={isPending}
        onPress={onPress}
        style={styles.pill}
      >
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {t(isOnline ? 'driver.shift.online' : 'driver.shift.offline')}
        </Text>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
        ) : (
          <Toggle value={isOnline} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shadow: { borderRadius: radii.pill, ...createShadow(colors) },
  pill: {
    minHeight: MAP_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 18,
    paddingRight: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  spinner: { width: 46 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createShadow, createThemedStyles, GUTTER, radii, type ColorName } from '../theme';
import { Icon, type IconName } from './icon';
import { MAP_BUTTON_SIZE } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const BAR_MARGIN = 10;
export const MAP_TOP_BAR_HEIGHT = MAP_BUTTON_SIZE + 2 * BAR_MARGIN;

/** The height that the status bar and a MapTopBar cover. */
export function useMapTopInset(): number {
  return useSafeAreaInsets().top + MAP_TOP_BAR_HEIGHT;
}

interface MapTopBarProps {
  left?: ReactNode;
  center?: ReactNode;
  right?: ReactNode;
}

/** Controls that float over the top of the map, below the status bar. */
export function MapTopBar({ left, center, right }: MapTopBarProps) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + BAR_MARGIN;
  const sideStyle = [styles.side, center ? styles.equalSide : undefined];
  return (
    <View pointerEvents="box-none" style={[styles.bar, { top }]}>
      <View pointerEvents="box-none" style={sideStyle}>
        {left}
      </View>
      {center}
      <View pointerEvents="box-none" style={[sideStyle, styles.right]}>
        {right}
      </View>
    </View>
  );
}

interface StatusPillProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  onPress?: () => void;
}

export function StatusPill({ label, icon, iconColor = 'accent', onPress }: StatusPillProps) {
  const styles = useStyles();
  useAnnouncement(onPress ? undefined : label);
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </>
  );
  return (
    <View style={styles.shadow}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.pill}>
          {content}
        </Touchable>
      ) : (
        <View role="status" style={styles.pill}>
          {content}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  side: { flexGrow: 1, minWidth: MAP_BUTTON_SIZE, flexDirection: 'row' },
  equalSide: { flexBasis: MAP_BUTTON_SIZE },
  right: { flexShrink: 1, justifyContent: 'flex-end' },
  shadow: { flexShrink: 1, borderRadius: radii.pill, ...createShadow(colors) },
  pill: {
    minHeight: MAP_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    borderRadius: radii.pill,
    backgroundColor: dark ? colors.surfaceVariant : colors.surface,
  },
  label: { flexShrink: 1, fontSize: 15 },
}));

import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { createThemedStyles, radii, useTheme } from '../theme';
import { Text } from './text';

export const PICKUP_DOT_SIZE = 48;

/** A taxi seen from above, heading north. */
export function CarDrawing({ size = 40 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      <Rect x={10} y={3} width={21} height={36} rx={8.5} fill={colors.shadow} />
      <Rect x={8.6} y={13} width={22.8} height={2.6} rx={1.3} fill={colors.carOutline} />
      <Rect
        x={11}
        y={2}
        width={18}
        height={35}
        rx={7}
        fill={colors.highlight}
        stroke={colors.carOutline}
      />
      <Path d="M13.2 12.2Q20 8.6 26.8 12.2L25.6 17.4H14.4Z" fill={colors.brand} />
      <Path d="M14.4 27H25.6L26.3 31.4Q20 33.8 13.7 31.4Z" fill={colors.brand} />
      <Rect x={16} y={20.4} width={8} height={3.4} rx={1} fill={colors.markerOutline} />
    </Svg>
  );
}

/** The pickup marker. Its centre is the point. */
export function PickupDot() {
  const { colors } = useTheme();
  return (
    <Svg width={PICKUP_DOT_SIZE} height={PICKUP_DOT_SIZE} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={colors.pickup} opacity={0.16} />
      <Circle
        cx={24}
        cy={24}
        r={8.5}
        fill={colors.pickup}
        stroke={colors.markerOutline}
        strokeWidth={3}
      />
    </Svg>
  );
}

/** The dropoff marker, under an optional label. The middle of its bottom edge is the point. */
export function DropoffPin({ label }: { label?: string }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      {label !== undefined && <MapLabel label={label} />}
      <Svg width={26} height={35} viewBox="0 0 26 35">
        <Path d="M13 35C10 29 1 20.5 1 13a12 12 0 0 1 24 0c0 7.5-9 16-12 22Z" fill={colors.error} />
        <Circle cx={13} cy={13} r={4} fill="none" stroke={colors.surface} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

interface MapLabelProps {
  label: string;
  tone?: 'brand' | 'highlight';
}

export function MapLabel({ label, tone = 'brand' }: MapLabelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.label, styles[tone]]}>
      <Text
        variant="label"
        color={tone === 'brand' ? 'onBrand' : 'onHighlight'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: { alignItems: 'center', gap: 3 },
  label: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: radii.control },
  brand: { backgroundColor: colors.brand },
  highlight: { backgroundColor: colors.highlight },
}));

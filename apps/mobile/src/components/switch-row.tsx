import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 18;

/** The drawing of a switch. Its parent control has the `switch` role and handles the press. */
export function Toggle({ value }: { value: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ label, value, onValueChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <Text style={styles.label}>{label}</Text>
      <Toggle value={value} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: radii.control,
  },
  label: { flex: 1, fontSize: 15, lineHeight: 20 },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.switchTrackOn },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.switchThumb },
}));

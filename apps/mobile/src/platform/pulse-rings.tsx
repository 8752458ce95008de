import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useTheme, type Colors } from '../theme';
import type { Point } from './map-viewport';

const PERIOD_MS = 3600;
/** Where each ring is in its period when the animation starts. */
export const RING_PHASES = [1 / 3, 2 / 3, 1];

const expansion = css.keyframes({
  from: { opacity: 1, transform: [{ scale: 0 }] },
  '60%': { opacity: 0.8 },
  to: { opacity: 0, transform: [{ scale: 1 }] },
});

export function getRingColors({ accent }: Colors) {
  return { strokeColor: `${accent}55`, fillColor: `${accent}1F` };
}

/** The search rings of a map. `center` and `radius` are in points. */
export function PulseRings({ center, radius }: { center: Point; radius: number }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const frame = {
    left: center.x - radius,
    top: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  const { strokeColor, fillColor } = getRingColors(colors);
  const ring = { borderRadius: radius, borderColor: strokeColor, backgroundColor: fillColor };

  return (
    <View style={[styles.frame, frame]}>
      {RING_PHASES.map((phase) => (
        <Animated.View
          key={phase}
          style={[
            styles.ring,
            ring,
            isMotionReduced
              ? { transform: [{ scale: phase }] }
              : {
                  animationName: expansion,
                  animationDuration: PERIOD_MS,
                  animationDelay: -phase * PERIOD_MS,
                  animationIterationCount: 'infinite',
                  animationTimingFunction: 'linear',
                },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  ring: { position: 'absolute', inset: 0, borderWidth: 1 },
});

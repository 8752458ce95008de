import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

type Options<Value> = {
  durationMs: number;
  /** The shortest time between two renders. Defaults to every frame. */
  minStepMs?: number;
  /** `progress` runs from 0 to 1. */
  interpolate: (from: Value, to: Value, progress: number) => Value;
};

export const interpolateNumber = (from: number, to: number, progress: number) =>
  from + (to - from) * progress;

/** State that animates to each new `target`, compared by value. It rests while `target` is undefined. */
export function useTween<Value>(
  target: Value | undefined,
  { durationMs, minStepMs = 0, interpolate }: Options<Value>,
) {
  const [value, setValue] = useState(target);
  const isMotionReduced = useReducedMotion();
  const targetKey = JSON.stringify(target);

  const startAnimation = useEffectEvent(() => {
    if (target === undefined || JSON.stringify(value) === targetKey) return undefined;
    const startTime = performance.now();
    let lastStepMs = 0;
    let frameId = requestAnimationFrame(function renderFrame() {
      const elapsedMs = performance.now() - startTime;
      if (value === undefined || isMotionReduced || elapsedMs >= durationMs) {
        setValue(target);
        return;
      }
      if (elapsedMs - lastStepMs >= minStepMs) {
        lastStepMs = elapsedMs;
        setValue(interpolate(value, target, elapsedMs / durationMs));
      }
      frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  });

  useEffect(() => startAnimation(), [targetKey]);

  return [value, setValue] as const;
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

type Options<Value> = {
  durationMs: number;
  /** `progress` runs from 0 to 1. */
  interpolate: (from: Value, to: Value, progress: number) => Value;
};

export const interpolateNumber = (from: number, to: number, progress: number) =>
  from + (to - from) * progress;

/** State that animates to each new `target`, compared by value. It rests while `target` is undefined. */
export function useTween<Value>(target: Value | undefined, options: Options<Value>) {
  const [value, setValue] = useState(target);
  const isMotionReduced = useReducedMotion();

  const startAnimation = useEffectEvent(() => {
    if (target === undefined) return undefined;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = (performance.now() - startTime) / options.durationMs;
      if (value === undefined || isMotionReduced || progress >= 1) {
        setValue(target);
        return;
      }
      setValue(options.interpolate(value, target, progress));
      frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  });

  const targetKey = JSON.stringify(target);
  useEffect(() => startAnimation(), [targetKey]);

  return [value, setValue] as const;
}

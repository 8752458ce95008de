import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 700;

/**
 * A trip's status applies at once, so the second tap of a double tap would land on the next button.
 * `isGuarded` is true for a moment after `startGuard`, or after mounting with `isInitiallyGuarded`.
 */
export function useDoubleTapGuard({ isInitiallyGuarded = false } = {}) {
  const [isGuarded, setIsGuarded] = useState(isInitiallyGuarded);

  useEffect(() => {
    if (!isGuarded) return undefined;
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isGuarded]);

  return { isGuarded, startGuard: () => setIsGuarded(true) };
}

import { useEffect, useState } from 'react';

import { formatTimer } from '../lib/format';
import { getServerTimeMs } from '../lib/server-clock';
import { tabularNumerals } from '../theme';
import { Text, type TextProps } from './text';

const TICK_INTERVAL_MS = 1000;

/** The server's time, updated every second. Call it in the smallest component that shows it. */
export function useServerTimeMs(): number {
  const [timeMs, setTimeMs] = useState(getServerTimeMs);

  useEffect(() => {
    const interval = setInterval(() => setTimeMs(getServerTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return timeMs;
}

/** The time that remains until the timestamp `until`, as m:ss. */
export function Countdown({ until, ...textProps }: TextProps & { until: string }) {
  const remainingS = Math.ceil((Date.parse(until) - useServerTimeMs()) / 1000);
  return (
    <Text role="timer" variant="title" style={tabularNumerals} {...textProps}>
      {formatTimer(remainingS)}
    </Text>
  );
}

/** The time that has passed since the timestamp `since`, as m:ss. */
export function ElapsedTimer({ since, ...textProps }: TextProps & { since: string }) {
  const elapsedS = (useServerTimeMs() - Date.parse(since)) / 1000;
  return (
    <Text role="timer" variant="title" style={tabularNumerals} {...textProps}>
      {formatTimer(elapsedS)}
    </Text>
  );
}

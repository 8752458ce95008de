import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useIsOnline } from '../../src/stores/connection-store';
import { useDeviceNotice } from '../fakes/device-notice';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 16, left: 0, right: 0 };
const MIN_NOTCHED_PHONE_HEIGHT = 720;

function DeviceNotice({ top }: { top: number }) {
  const { notice } = useDeviceNotice();
  return (
    notice && (
      <div role="status" data-testid="device-notice" className="device-notice" style={{ top }}>
        <strong>{notice.title}</strong>
        {notice.body}
      </div>
    )
  );
}

/** Gives the app a phone's safe area and draws the system bars over it. */
export function PhoneScreen({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  const color = useColorScheme() === 'dark' ? 'white' : 'black';
  // The offline banner is dark in both themes.
  const statusColor = useIsOnline() ? color : 'white';

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        <div aria-hidden className="status-bar" style={{ height: insets.top, color: statusColor }}>
          <Ionicons name="cellular" size={15} color={statusColor} />
          <Ionicons name="wifi" size={16} color={statusColor} />
          <Ionicons name="battery-full" size={22} color={statusColor} />
        </div>
        <div aria-hidden className="home-indicator" style={{ color }} />
        <DeviceNotice top={insets.top} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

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

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        <div aria-hidden className="status-bar" style={{ height: insets.top }}>
          <Ionicons name="cellular" size={15} color="white" />
          <Ionicons name="wifi" size={16} color="white" />
          <Ionicons name="battery-full" size={22} color="white" />
        </div>
        <div aria-hidden className="home-indicator" />
        <DeviceNotice top={insets.top} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

import { create } from 'zustand';

import type { NotificationContent } from '../../src/platform';

const DISPLAY_DURATION_MS = 5000;

/** What a phone would have done outside the app, such as dialling or opening the share sheet. */
export const useDeviceNotice = create<{ notice?: NotificationContent }>(() => ({}));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export async function showDeviceNotice(notice: NotificationContent) {
  useDeviceNotice.setState({ notice });
  clearTimeout(hideTimer);
  hideTimer = setTimeout(
    () => useDeviceNotice.setState({ notice: undefined }),
    DISPLAY_DURATION_MS,
  );
}

import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { setAppState } from '../../test/app-state';
import { createFakePlatform, type FakePlatform } from '../../test/fake-platform';
import { PlatformProvider } from './platform-context';
import { useDevicePosition, useLocationPermission } from './use-location';

function renderWithPlatform<Result>(useHook: () => Result, platform: FakePlatform) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <PlatformProvider platform={platform}>{children}</PlatformProvider>
  );
  return renderHook(useHook, { wrapper });
}

test('a permission granted in the system settings is read on return to the app', async () => {
  const platform = createFakePlatform({ permission: 'denied' });
  const { result } = renderWithPlatform(useLocationPermission, platform);
  await waitFor(() => expect(result.current.permission).toBe('denied'));

  platform.device.setPermission('granted');
  setAppState('active');

  await waitFor(() => expect(result.current.permission).toBe('granted'));
});

test('the position follows the device', () => {
  const platform = createFakePlatform();
  const { result } = renderWithPlatform(() => useDevicePosition(true), platform);
  const expectedPosition = { lat: 55.1, lon: 36.6 };

  act(() => platform.device.setPosition(expectedPosition));

  expect(result.current).toEqual(expectedPosition);
});

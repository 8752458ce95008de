import * as Sentry from '@sentry/react-native';

import { crashReporter, startCrashReporting } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setContext: jest.fn(),
  setUser: jest.fn(),
}));
jest.mock('expo-device', () => ({ modelName: 'Redmi 12', deviceName: 'Телефон Ольги' }));

function startWithDsn() {
  startCrashReporting('https://key@sentry.test/1');
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

const sanitizeEvent = (event: Omit<Sentry.ErrorEvent, 'type'>) =>
  startWithDsn()?.beforeSend?.({ ...event, type: undefined }, {});

test('stays off without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("sends the device's model and not its name", () => {
  startWithDsn();

  expect(Sentry.setContext).toHaveBeenCalledWith('expo_device', { modelName: 'Redmi 12' });
});

test("turns off the iOS SDK's own breadcrumbs, which no filter reaches", () => {
  expect(startWithDsn()).toMatchObject({
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
  });
});

test('identifies the user by id', () => {
  crashReporter.setUserId('user-1');

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
});

test("keeps only the id of an event's user", () => {
  const event = sanitizeEvent({ user: { id: 'user-1', username: 'Ольга', ip_address: '::1' } });

  expect(event).toEqual({ user: { id: 'user-1' } });
});

test.each(['+79000000001', '8 (900) 000-00-01', '+7 900 000-00-01', '79000000001', '9000000001'])(
  'removes %s from an exception',
  (phone) => {
    const event = sanitizeEvent({ exception: { values: [{ value: `Cannot open tel:${phone}` }] } });

    expect(event).toEqual({ exception: { values: [{ value: 'Cannot open tel:[phone]' }] } });
  },
);

test('keeps an id whose digits resemble a phone number', () => {
  const user = { id: '91234567-8901-4234-9234-923456789012' };

  expect(sanitizeEvent({ user })).toEqual({ user });
});

test.each([
  [{ message: 'Call +7 900 000-00-01' }, { message: 'Call [phone]' }],
  [{ data: { url: '/places/search?query=lenina' } }, { data: { url: '/places/search' } }],
  [{ category: 'console', message: 'Ольга' }, null],
])('the breadcrumb %j becomes %j', (breadcrumb, expectedBreadcrumb) => {
  expect(startWithDsn()?.beforeBreadcrumb?.(breadcrumb)).toEqual(expectedBreadcrumb);
});

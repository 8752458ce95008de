import { screen } from '@testing-library/react-native';

import { buildErrorBody, buildFieldErrorBody, buildUser } from '../../../test/fixtures';
import { getRequestBodies, server } from '../../../test/render';
import { advanceTime, pressButton, renderApp, typeText } from '../../../test/render-app';

jest.useFakeTimers();

const PHONE = '+79000000001';

async function submitPhone(text = PHONE) {
  const platform = await renderApp();
  await typeText('Phone number', text);
  await pressButton('Get a code');
  return platform;
}

beforeEach(() => {
  server.onPost('/auth/code').reply(200, { phone: PHONE, resendAfterS: 60, expiresInS: 300 });
});

test('an incomplete number is refused without a request', async () => {
  await submitPhone('900 000');

  expect(screen.getByText('Enter the 10 digits that follow +7')).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

test('the hourly limit is shown beside the number', async () => {
  server.onPost('/auth/code').reply(429, buildErrorBody('rate_limited', { retryAfterS: 1800 }));

  await submitPhone();

  expect(screen.getByText('Too many attempts. Try again in 30 min.')).toBeOnTheScreen();
});

test('a number that has just received a code opens the code screen', async () => {
  server.onPost('/auth/code').reply(429, buildErrorBody('rate_limited', { retryAfterS: 40 }));

  await submitPhone();

  expect(screen.getByText('We sent an SMS to +7 900 000-00-01')).toBeOnTheScreen();
});

test('a pasted code signs in and stores the token in secure storage', async () => {
  server.onPost('/auth/verify').reply(200, { token: 'new-token', user: buildUser() });
  const platform = await submitPhone();

  await typeText('Code from the SMS', '123 456');

  expect(getRequestBodies('post', '/auth/verify')).toEqual([{ phone: PHONE, code: '123456' }]);
  expect(await platform.secureStorage.getItem('sessionToken')).toBe('new-token');
});

test('a new number continues to sign-up', async () => {
  server.onPost('/auth/verify').reply(200, { token: 'new-token', user: null });
  await submitPhone();

  await typeText('Code from the SMS', '123456');

  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

test.each([
  ['wrong_code', 'Wrong code. Attempts left: 4'],
  ['code_expired', 'This code has expired. Request a new one.'],
  ['too_many_attempts', 'Too many attempts. Request a new code.'],
] as const)('%s is explained', async (code, expectedMessage) => {
  server.onPost('/auth/verify').reply(422, buildFieldErrorBody('code', code, { attemptsLeft: 4 }));
  await submitPhone();

  await typeText('Code from the SMS', '123456');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the code stays for a retry after a network failure', async () => {
  server.onPost('/auth/verify').networkError();
  await submitPhone();

  await typeText('Code from the SMS', '123456');

  expect(screen.getByLabelText('Code from the SMS')).toHaveDisplayValue('123456');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a new code can be requested only after the resend interval', async () => {
  await submitPhone();
  expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();

  await advanceTime(60_000);
  await pressButton('Send a new code');

  expect(getRequestBodies('post', '/auth/code')).toHaveLength(2);
});

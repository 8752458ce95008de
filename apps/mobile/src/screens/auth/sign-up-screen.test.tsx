import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../test/fake-platform';
import { buildFieldErrorBody, buildUser, TEST_CITY } from '../../../test/fixtures';
import { getRequestBodies, renderScreen, server } from '../../../test/render';
import { pressButton, typeText } from '../../../test/render-app';
import { usePreferencesStore } from '../../stores/preferences-store';
import { SignUpScreen } from './sign-up-screen';

jest.useFakeTimers();

const CODE_LABEL = 'Friend’s code (optional)';
const MOSCOW = { lat: 55.7558, lon: 37.6173 };
const CLOSED_CITY = {
  ...TEST_CITY,
  id: 'kasimov',
  nameEn: 'Kasimov',
  centerLon: 41.39,
  isOpen: false,
};

function renderSignUp(platform = createFakePlatform()) {
  return renderScreen(<SignUpScreen cities={[CLOSED_CITY, TEST_CITY]} />, { platform });
}

beforeEach(() => {
  server.onPost('/me').reply(201, buildUser());
  server.onPost('/referrals/validation').reply(200, { code: 'K7M4QX', discount: 50 });
});

test('sign-up sends the name, the role and the city of the position', async () => {
  await renderSignUp();

  fireEvent.press(screen.getByRole('radio', { name: 'Driver' }));
  await typeText('Your name', '  Ольга ');
  await pressButton('Continue');

  expect(getRequestBodies('post', '/me')).toEqual([
    { name: 'Ольга', role: 'driver', cityId: 'ryazan', language: 'en' },
  ]);
});

test('a position outside every zone shows "Service not available here"', async () => {
  await renderSignUp(createFakePlatform({ position: MOSCOW }));

  expect(screen.getByText('Service not available here')).toBeOnTheScreen();
});

test('without location permission the city is chosen by hand', async () => {
  await renderSignUp(createFakePlatform({ permission: 'denied' }));

  await pressButton('City: Choose a city');
  fireEvent.press(screen.getByRole('radio', { name: /Ryazan/ }));

  expect(await screen.findByRole('button', { name: 'City: Ryazan' })).toBeOnTheScreen();
});

test('a city that has not opened cannot be chosen', async () => {
  await renderSignUp();

  await pressButton('City: Ryazan');

  expect(screen.getByRole('radio', { name: /Kasimov/ })).toBeDisabled();
});

test('a blank name is refused without a request', async () => {
  await renderSignUp();

  await typeText('Your name', '   ');
  await pressButton('Continue');

  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/me')).toEqual([]);
});

test('the code of an invite link is filled in and validated', async () => {
  usePreferencesStore.setState({ inviteCode: 'K7M4QX' });

  await renderSignUp();

  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('K7M4QX');
  expect(await screen.findByText('Code accepted: 50 ₽ off your first ride')).toBeOnTheScreen();
});

test('an incomplete code is not validated while it is typed', async () => {
  await renderSignUp();

  fireEvent(screen.getByLabelText(CODE_LABEL), 'focus');
  await typeText(CODE_LABEL, 'K7M');

  expect(getRequestBodies('post', '/referrals/validation')).toEqual([]);
});

test.each([
  ['unknown_referral_code', 'There is no such code. Check it with your friend.'],
  ['own_referral_code', 'You cannot use your own code'],
  ['phone_already_used', 'This number has had an account before, so it gets no discount'],
] as const)('%s is explained before sign-up', async (code, expectedMessage) => {
  server.onPost('/referrals/validation').reply(422, buildFieldErrorBody('referralCode', code));
  await renderSignUp();

  await typeText(CODE_LABEL, 'AAAAAA');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a field that the server refuses shows its message and keeps its text', async () => {
  server.onPost('/me').reply(422, buildFieldErrorBody('name', 'invalid'));
  await renderSignUp();

  await typeText('Your name', 'Ольга');
  await pressButton('Continue');

  expect(screen.getByText('Check this value')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ольга');
});

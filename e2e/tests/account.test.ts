import { openMenuItem, signInByPhone } from '../support/app-steps';
import { expect, test } from '../support/fixtures';
import { completeRide, getReferrals } from '../support/rides';

const MOSCOW = { lat: 55.7558, lon: 37.6173 };

test('Acceptance check 1: a new passenger signs up in Ryazan and has no rides', async ({
  backend,
  openApp,
}) => {
  const page = await openApp({ position: MOSCOW });
  await signInByPhone(page, backend);

  await expect(page.getByText('Service not available here')).toBeVisible();
  await page.getByLabel('Your name').fill('Ольга');
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('radio', { name: 'Ryazan' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
  await expect(page.getByText('Last time')).toBeHidden();
  await openMenuItem(page, 'Ride history');
  await expect(page.getByRole('heading', { name: 'No rides yet' })).toBeVisible();
});

test('an invite link gives the new passenger the first ride discount', async ({
  backend,
  openApp,
}) => {
  const inviter = await backend.createPassenger();
  const { code, link } = await getReferrals(inviter);
  const page = await openApp({ link });
  await signInByPhone(page, backend);

  await expect(page.getByLabel('Friend’s code')).toHaveValue(code);
  await expect(page.getByText('Code accepted: 50 ₽ off your first ride')).toBeVisible();
  await page.getByLabel('Your name').fill('Денис');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('−50 ₽ first ride')).toBeVisible();
  expect((await getReferrals(inviter)).invitees).toMatchObject([
    { name: 'Денис', status: 'joined' },
  ]);
});

test("the inviter is told of the reward as the friend's first ride ends", async ({
  backend,
  openApp,
}) => {
  const inviter = await backend.createPassenger();
  const friend = await backend.createPassenger({
    referralCode: (await getReferrals(inviter)).code,
  });
  const driver = await backend.createDriver();
  const page = await openApp(inviter);
  await openMenuItem(page, 'Invite friends');
  await expect(page.getByText('No rides yet')).toBeVisible();

  await completeRide(friend, driver);

  await expect(page.getByRole('alert')).toContainText('50');
  await expect(page.getByRole('button', { name: 'Bonus balance 50 ₽' })).toBeVisible();
});

test('"Order again" opens the price offer for the same route', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const { dropoff } = await completeRide(passenger, await backend.createDriver());
  const page = await openApp(passenger);

  await openMenuItem(page, 'Ride history');
  await page.getByRole('button', { name: dropoff.label }).click();
  await page.getByRole('button', { name: 'Order again' }).click();

  await expect(page.getByRole('button', { name: 'Find driver' })).toBeEnabled();
  await expect(page.getByRole('button', { name: `Destination: ${dropoff.label}` })).toBeVisible();
});

test('after a change of city, the search finds places of the new city', async ({
  backend,
  openApp,
}) => {
  const page = await openApp({ ...(await backend.createPassenger()), isLocationDenied: true });
  await openMenuItem(page, 'Profile');

  await page.getByRole('button', { name: 'City: Ryazan' }).click();
  await page.getByRole('radio', { name: 'Volgograd' }).click();
  await expect(page.getByRole('button', { name: 'City: Volgograd' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('textbox', { name: 'Destination' }).fill('ленина 5');

  await expect(page.getByRole('button', { name: /^улица Ленина, 5, Волгоград/ })).toBeVisible();
});

test('a passenger who changes role to driver is asked to apply', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createPassenger());
  await openMenuItem(page, 'Profile');

  await page.getByRole('button', { name: 'Role: Passenger' }).click();
  await page.getByRole('radio', { name: 'Driver' }).click();

  await expect(page.getByRole('button', { name: 'Send for approval' })).toBeVisible();
});

test('deleting the account returns to sign-in and revokes the session', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  const page = await openApp(passenger);

  await openMenuItem(page, 'Profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('No second discount')).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  expect((await passenger.api.GET('/me')).response.status).toBe(401);
});

test('a session that is revoked elsewhere returns to sign-in', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const page = await openApp(passenger);
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();

  await passenger.api.POST('/auth/sign-out');

  await expect(page.getByLabel('Phone number')).toBeVisible();
});

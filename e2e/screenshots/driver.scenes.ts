import { readBody } from '../support/api-client';
import { openMenuItem } from '../support/app-steps';
import { linkCard } from '../support/cards';
import { fillApplication, pressButton, restrictDriver } from '../support/driver-steps';
import { moveNorth, RYAZAN_CENTER } from '../support/geography';
import {
  advanceTrip,
  cancelOrder,
  completeRide,
  createOrder,
  createTrip,
  findPlace,
  getReferrals,
  rateOrder,
  selectById,
} from '../support/rides';
import { expect, scene } from '../support/scenes';

const SECONDS_PER_DAY = 86_400;

scene('application', async ({ backend, openApp, capture, texts, language }) => {
  const { application, status } = texts.driver;
  const page = await openApp(await backend.createDriver({ stage: 'signed_up' }));
  await expect(page.getByText(application.intro)).toBeVisible();
  await capture(page, 'onboarding');

  await fillApplication(page, 'Б123ВС62', texts);
  await page.setViewportSize({ width: 360, height: 640 });
  await page.getByRole('button', { name: application.takePhoto }).scrollIntoViewIfNeeded();
  await capture(page, 'onboarding-photo');
  await pressButton(page, application.submit);
  await expect(page.getByText(texts.errors.fields.invalid_plate)).toBeVisible();
  await capture(page, 'onboarding-invalid-plate');

  await page.getByLabel(application.plate).fill(language === 'ru' ? 'к507мн62' : 'k508mh62');
  await pressButton(page, application.submit);
  await expect(page.getByText(status.pendingTitle)).toBeVisible();
  await capture(page, 'pending');
});

scene('restrictions', async ({ backend, openApp, capture, texts, request }) => {
  const { status } = texts.driver;
  const driver = await backend.createDriver({ stage: 'pending' });
  const page = await openApp(driver);

  const reason = 'На фото не читается номер удостоверения.';
  await restrictDriver(request, backend, driver, { action: 'reject', reason });
  await expect(page.getByText(status.rejectedTitle)).toBeVisible();
  await capture(page, 'rejected');

  await pressButton(page, status.edit);
  await expect(page.getByText(texts.driver.application.carSection, { exact: true })).toBeVisible();
  await capture(page, 'my-car');

  await pressButton(page, texts.driver.application.submit);
  await expect(page.getByText(status.pendingTitle)).toBeVisible();
  await backend.approveDriver(driver);
  const suspension = { action: 'suspend', reason: 'Рейтинг ниже 4,0 после 20 оценок.' } as const;
  await restrictDriver(request, backend, driver, suspension);
  await expect(page.getByText(status.suspendedTitle)).toBeVisible();
  await expect(page.getByText(texts.driver.application.saved)).toBeHidden();
  await capture(page, 'suspended');
});

scene('location denied', async ({ backend, openApp, capture, texts }) => {
  const driver = await backend.createDriver({ stage: 'approved' });
  const page = await openApp({ ...driver, isLocationDenied: true });
  await expect(page.getByText(texts.driver.shift.deniedTitle)).toBeVisible();
  await capture(page, 'permission-denied');
});

scene('feed', async ({ backend, openApp, capture, texts }) => {
  const { shift, feed, counteroffer } = texts.driver;
  const page = await openApp(await backend.createDriver({ stage: 'approved' }));
  await expect(page.getByText(shift.today, { exact: true })).toBeVisible();
  await capture(page, 'offline');

  await pressButton(page, shift.goOnline);
  await expect(page.getByText(feed.emptyTitle)).toBeVisible();
  await capture(page, 'empty-feed');

  const passenger = await backend.createPassenger();
  const station = await findPlace(passenger, 'вокзал');
  const order = await createOrder(passenger, { dropoff: station, comment: 'С детским креслом' });
  await expect(page.getByText(`${feed.title} · 1`)).toBeVisible();
  await capture(page, 'one-order');

  const farPassenger = await backend.createPassenger({
    position: { ...moveNorth(RYAZAN_CENTER, 400), lon: RYAZAN_CENTER.lon + 0.02 },
  });
  const dropoff = await findPlace(farPassenger, 'улица Гагарина 13');
  await createOrder(farPassenger, { dropoff, offeredPrice: 350 });
  await expect(page.getByText(`${feed.title} · 2`)).toBeVisible();
  await capture(page, 'orders');

  await page.getByRole('button', { name: feed.counter }).first().click();
  await page.getByLabel(counteroffer.priceLabel).fill('700');
  await page.getByLabel(counteroffer.priceLabel).blur();
  await capture(page, 'counteroffer-too-high');
  await page.getByRole('radio', { name: '260' }).click();
  await capture(page, 'counteroffer');
  await page.getByRole('radio', { name: counteroffer.pickTime }).click();
  await capture(page, 'arrival-time');
  await pressButton(page, texts.common.done);
  await page.getByRole('button', { name: '260' }).click();
  await expect(page.getByRole('button', { name: feed.withdraw })).toBeVisible();
  await capture(page, 'offer-sent');

  const { items } = await readBody(passenger.api.GET('/orders/{id}/offers', selectById(order)));
  for (const offer of items) {
    await readBody(passenger.api.POST('/offers/{id}/decline', selectById(offer)));
  }
  await expect(page.getByRole('button', { name: feed.withdraw })).toBeHidden();
  await capture(page, 'declined');

  await page.getByRole('button', { name: feed.counter }).first().click();
  await cancelOrder(passenger, order);
  await expect(page.getByText(feed.taken)).toBeVisible();
  await capture(page, 'order-taken');
});

scene('trip', async ({ backend, openApp, capture, texts }) => {
  const { trip, summary } = texts.driver;
  const { code: referralCode } = await getReferrals(await backend.createPassenger());
  const passenger = await backend.createPassenger({ referralCode });
  const driver = await backend.createDriver();
  const dropoff = await findPlace(passenger, 'вокзал');
  await createTrip(passenger, driver, { dropoff, offeredPrice: 300, entranceNumber: '2' });
  const page = await openApp(driver);
  await expect(page.getByText(`${trip.toPickup} · `)).toBeVisible();
  await capture(page, 'trip-to-pickup');

  await pressButton(page, trip.navigate);
  await capture(page, 'navigators');
  await page.getByRole('dialog').getByRole('button', { name: texts.common.close }).click();

  await page
    .context()
    .setGeolocation({ latitude: RYAZAN_CENTER.lat, longitude: RYAZAN_CENTER.lon });
  await pressButton(page, trip.arrived);
  await expect(page.getByRole('button', { name: trip.start })).toBeEnabled();
  await capture(page, 'trip-waiting');

  await backend.advanceClock(300);
  await page.reload();
  await expect(page.getByText(texts.common.cancelReasons.passenger_no_show)).toBeVisible();
  await capture(page, 'trip-no-show');

  await page.context().setOffline(true);
  await pressButton(page, trip.start);
  await expect(page.getByRole('button', { name: trip.complete })).toBeEnabled();
  await capture(page, 'trip-queued-action');

  await page.context().setOffline(false);
  await expect(page.getByText(texts.errors.offline)).toBeHidden();
  await capture(page, 'trip-to-dropoff');

  await pressButton(page, trip.complete);
  await expect(page.getByText(summary.title)).toBeVisible();
  await capture(page, 'summary-cash');
});

scene('card payment', async ({ backend, openApp, capture, texts }) => {
  const { fare, summary } = texts.driver;
  const passenger = await backend.createPassenger();
  await linkCard(passenger, 'decline');
  const driver = await backend.createDriver({ position: RYAZAN_CENTER });
  const order = await createTrip(passenger, driver, { paymentMethod: 'card' });
  await advanceTrip(driver, order, 'on_trip');
  const page = await openApp(driver);
  await expect(page.getByText(fare.cardPayment)).toBeVisible();
  await capture(page, 'trip-card');

  await advanceTrip(driver, order, 'completed');
  await expect(page.getByText(summary.dueTitle)).toBeVisible();
  await capture(page, 'summary-card-declined');

  const body = { paymentMethod: 'cash' } as const;
  await readBody(passenger.api.POST('/orders/{id}/payment', { ...selectById(order), body }));
  await expect(page.getByText(summary.report)).toBeVisible();
  await capture(page, 'summary-switched-to-cash');

  await pressButton(page, summary.report);
  await capture(page, 'report-non-payment');
  await pressButton(page, summary.reportConfirm);
  await expect(page.getByText(summary.reported)).toBeVisible();
  await capture(page, 'summary-non-payment-reported');
});

scene('cancellation', async ({ backend, openApp, capture, texts }) => {
  const passenger = await backend.createPassenger({ name: 'Александра-Виктория Преображенская' });
  const driver = await backend.createDriver();
  const dropoff = {
    ...(await findPlace(passenger, 'улица Есенина 12')),
    label: 'Областная клиническая больница имени Семашко, приёмное отделение, корпус 3',
  };
  const comment = 'С животным, с багажом. Заезд со двора, шлагбаум откроют.';
  const order = await createTrip(passenger, driver, { dropoff, comment });
  const page = await openApp(driver);
  await expect(page.getByText(comment)).toBeVisible();
  await capture(page, 'trip-long-texts');

  await pressButton(page, texts.driver.trip.cancel);
  await capture(page, 'trip-cancel-reasons');

  await cancelOrder(passenger, order);
  await expect(page.getByText(texts.driver.trip.cancelledByPassenger)).toBeVisible();
  await capture(page, 'cancelled-by-passenger');
});

scene('loading and failure', async ({ backend, openApp, capture, texts }) => {
  const page = await openApp(await backend.createDriver());
  const dataUrl = /\/driver\/(orders|statistics)$/;
  await page.route(dataUrl, () => {});
  await page.addInitScript(() => localStorage.removeItem('query-cache'));
  await page.reload();
  await expect(page.getByRole('switch')).toBeVisible();
  await capture(page, 'feed-loading');

  await page.route(dataUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(texts.common.loadFailed)).toBeVisible();
  await capture(page, 'feed-error');

  await openMenuItem(page, texts.driver.statistics.title, texts);
  await expect(page.getByText(texts.common.loadFailed).last()).toBeVisible();
  await capture(page, 'statistics-error');
});

scene('statistics', async ({ backend, openApp, capture, texts }) => {
  const { statistics } = texts.driver;
  const driver = await backend.createDriver();
  const page = await openApp(driver);
  await openMenuItem(page, statistics.title, texts);
  await expect(page.getByText(statistics.noRides)).toBeVisible();
  await capture(page, 'statistics-empty');
  await page.close();

  for (const [index, offeredPrice] of [560, 720, 380, 840, 1180, 1020, 640].entries()) {
    await backend.advanceClock(SECONDS_PER_DAY);
    const passenger = await backend.createPassenger();
    const order = await completeRide(passenger, driver, { offeredPrice });
    await rateOrder(passenger, order, index === 0 ? 4 : 5);
  }
  const laterPage = await openApp(driver);
  await openMenuItem(laterPage, statistics.title, texts);
  await expect(laterPage.getByText(statistics.earned)).toBeVisible();
  await capture(laterPage, 'statistics-week');
  await laterPage.getByRole('radio', { name: statistics.month }).click();
  await capture(laterPage, 'statistics-month');
});

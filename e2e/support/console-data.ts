import { expect, type APIRequestContext } from '@playwright/test';
import type { OperatorDriverPage } from '@porukam/api';

import { readBody } from './api-client';
import type { Actor, Backend } from './backend';
import { linkCard } from './cards';
import { getOperatorCredentials } from './console-steps';
import {
  acceptOffer,
  advanceTrip,
  cancelOrder,
  completeRide,
  createOffer,
  createOrder,
  createTrip,
  getOrder,
  getReferrals,
  rateOrder,
  selectById,
} from './rides';

const SECONDS_PER_DAY = 86_400;
const DAILY_RIDE_COUNTS = [5, 8, 6, 9, 12, 7, 4];

const DRIVERS = [
  { name: 'Виктор Зайцев', car: { carMake: 'Lada', carModel: 'Granta', carColor: 'silver' } },
  { name: 'Алексей Морозов', car: { carMake: 'Skoda', carModel: 'Octavia', carColor: 'black' } },
  { name: 'Руслан Галиев', car: { carMake: 'Hyundai', carModel: 'Solaris', carColor: 'blue' } },
  { name: 'Константин Константинопольский-Задунайский', car: {} },
];
const PASSENGER_NAMES = ['Ольга', 'Денис', 'Екатерина', 'Павел', 'Наталья'];
const GOOD_COMMENTS = ['Приехал быстро, в машине чисто', undefined, 'Помог с чемоданом, спасибо!'];
const BAD_COMMENTS = [
  'Опоздал на пятнадцать минут и всю дорогу говорил по телефону',
  'В салоне накурено',
  undefined,
];

function getCyclic<Item>(items: Item[], index: number) {
  return items[index % items.length] as Item;
}

async function waitForPayment(backend: Backend, passenger: Actor, order: { id: string }) {
  await backend.advanceClock(1);
  await expect
    .poll(async () => (await getOrder(passenger, order)).paymentStatus)
    .not.toBe('pending');
}

/** A week of rated rides, after which the first driver is flagged. */
async function createWeekOfRides(backend: Backend, drivers: Actor[]) {
  let rideIndex = 0;
  for (const rideCount of DAILY_RIDE_COUNTS) {
    await backend.advanceClock(SECONDS_PER_DAY);
    for (const lastIndex = rideIndex + rideCount; rideIndex < lastIndex; rideIndex++) {
      const isBad = rideIndex % 2 === 0;
      const driver = getCyclic(drivers, isBad ? 0 : 1 + (rideIndex % 3));
      const passenger = await backend.createPassenger({
        name: getCyclic(PASSENGER_NAMES, rideIndex),
      });
      if (rideIndex % 4 === 1) {
        await cancelOrder(passenger, await createOrder(passenger));
      }
      const paymentMethod = rideIndex % 5 < 2 ? 'card' : 'cash';
      await linkCard(passenger);
      const order = await completeRide(passenger, driver, {
        paymentMethod,
        offeredPrice: 180 + (rideIndex % 9) * 30,
      });
      const stars = getCyclic(isBad ? [2, 4, 3, 5, 3, 1, 4] : [5, 5, 4], rideIndex);
      await rateOrder(
        passenger,
        order,
        stars,
        getCyclic(stars < 4 ? BAD_COMMENTS : GOOD_COMMENTS, rideIndex),
      );
    }
  }
}

/** An invitee's first ride with the inviter: a raise, two offers, a declined card and a non-payment report. */
async function createDisputedRide(backend: Backend, inviter: Actor, otherDriver: Actor) {
  const referralCode = (await getReferrals(inviter)).code;
  const passenger = await backend.createPassenger({ name: 'Игорь', referralCode });
  await linkCard(passenger, 'decline');
  const created = await createOrder(passenger, {
    paymentMethod: 'card',
    comment: 'Еду с багажом',
    entranceNumber: '3',
  });
  await backend.advanceClock(40);
  const order = await readBody(
    passenger.api.POST('/orders/{id}/price', {
      ...selectById(created),
      body: { offeredPrice: 240 },
    }),
  );
  await createOffer(otherDriver, order, { price: 300 });
  await acceptOffer(passenger, await createOffer(inviter, order, { price: 260 }));
  await advanceTrip(inviter, order, 'on_trip');
  await backend.advanceClock(600);
  await advanceTrip(inviter, order, 'completed');
  await waitForPayment(backend, passenger, order);
  await readBody(
    passenger.api.POST('/orders/{id}/payment', {
      ...selectById(order),
      body: { paymentMethod: 'cash' },
    }),
  );
  await readBody(inviter.api.POST('/orders/{id}/non-payment-report', selectById(order)));
  return order;
}

/** Returns the drawn licence of the seeded applicant. The default test photo is one pixel. */
async function fetchSamplePhoto(backend: Backend, request: APIRequestContext) {
  await request.post('/operator/session', { data: await getOperatorCredentials(backend) });
  const response = await request.get('/operator/drivers?filter=application');
  const { items }: OperatorDriverPage = await response.json();
  const photo = await request.get(`/operator/drivers/${items[0]?.profile.userId}/licence-photo`);
  return new Blob([new Uint8Array(await photo.body())]);
}

/** Fills every page of the console. */
export async function createConsoleData(backend: Backend, request: APIRequestContext) {
  const form = new FormData();
  form.append('photo', await fetchSamplePhoto(backend, request), 'licence.png');
  const upload = { body: { photo: '' }, bodySerializer: () => form };
  const drivers: Actor[] = [];
  for (const options of DRIVERS) {
    const driver = await backend.createDriver({ ...options, stage: 'pending' });
    await readBody(driver.api.PUT('/driver/profile/licence-photo', upload));
    await backend.approveDriver(driver);
    await backend.setOnline(driver);
    drivers.push(driver);
  }
  const [flaggedDriver, secondDriver, thirdDriver] = drivers as [Actor, Actor, Actor];
  await createWeekOfRides(backend, drivers);
  await backend.createDriver({ name: 'Тимур Ахметов', cityId: 'volgograd', stage: 'pending' });
  await backend.createDriver({ name: 'Елена Соколова', cityId: 'obninsk', stage: 'pending' });
  const disputedOrder = await createDisputedRide(backend, secondDriver, thirdDriver);
  const activeOrder = await createTrip(await backend.createPassenger(), thirdDriver);
  return { flaggedDriver, disputedOrder, activeOrder };
}

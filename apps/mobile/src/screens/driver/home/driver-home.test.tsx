import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { mockDriverProfile, mockFeed, renderDriverFlow } from '../../../../test/driver';
import { createFakePlatform, RYAZAN_CENTER } from '../../../../test/fake-platform';
import {
  buildDriverProfile,
  buildErrorBody,
  buildFeedItem,
  buildOffer,
} from '../../../../test/fixtures';
import { emitServerEvent, getRequestBodies, getRequests, server } from '../../../../test/render';
import { advanceTime, pressButton } from '../../../../test/render-app';

jest.useFakeTimers();

const OFFERS_URL = '/orders/order-1/offers';
const OFFLINE_PROFILE = buildDriverProfile({ online: false });

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function emitOrderTaken() {
  await emitServerEvent('order:status', { orderId: 'order-1', status: 'accepted', version: 2 });
  await advanceTime();
}

describe('going online', () => {
  test("sends the device's position", async () => {
    server.onPut('/driver/presence').reply(204);
    await renderDriverFlow({ profile: OFFLINE_PROFILE });
    mockDriverProfile(buildDriverProfile({ online: true }));

    await pressButton('Go online');

    await screen.findByText('Looking for orders');
    expect(getRequestBodies('put', '/driver/presence')).toEqual([
      { online: true, ...RYAZAN_CENTER },
    ]);
  });

  test('is refused without location permission', async () => {
    const platform = createFakePlatform({ permission: 'denied' });
    await renderDriverFlow({ profile: OFFLINE_PROFILE, platform });

    fireEvent.press(await screen.findByRole('switch', { name: 'Online' }));

    await waitFor(() => expect(platform.location.requestPermission).toHaveBeenCalled());
    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(getRequests('put', '/driver/presence')).toEqual([]);
  });

  test('leads to the system settings after a final refusal', async () => {
    const platform = createFakePlatform({ permission: 'denied' });
    await renderDriverFlow({ profile: OFFLINE_PROFILE, platform });

    await pressButton('Allow location');

    await waitFor(() => expect(platform.links.openSettings).toHaveBeenCalled());
  });

  test('explains a missing GPS position', async () => {
    const platform = createFakePlatform({ position: null });
    await renderDriverFlow({ profile: OFFLINE_PROFILE, platform });

    await pressButton('Go online');

    expect(await screen.findByText(/Could not find your position/)).toBeOnTheScreen();
  });
});

describe('the feed', () => {
  test('shows an order that arrives over the socket', async () => {
    await renderDriverFlow();
    await screen.findByText('Looking for orders');

    await emitServerEvent('order:new', buildFeedItem());
    await advanceTime();

    expect(await screen.findByText('3.1 km · 8 min · 65 ₽/km · Cash')).toBeOnTheScreen();
  });

  test('offers a retry when it fails to load', async () => {
    server.onGet('/driver/orders').reply(500, buildErrorBody('internal_error'));
    await renderDriverFlow();
    mockFeed(buildFeedItem());

    await pressButton('Try again');

    expect(await screen.findByText('Orders nearby · 1')).toBeOnTheScreen();
  });

  test("Accept offers the passenger's price", async () => {
    mockFeed(buildFeedItem());
    server.onPost(OFFERS_URL).reply(201, buildOffer());
    await renderDriverFlow();
    mockFeed(buildFeedItem({ offer: buildOffer({ price: 200 }) }));

    await pressButton('Accept');

    await screen.findByText('You offered 200 ₽');
    expect(getRequestBodies('post', OFFERS_URL)).toEqual([
      { price: 200, offeredPrice: 200, etaMin: 3 },
    ]);
  });

  test('names the new price when the passenger has raised it meanwhile', async () => {
    mockFeed(buildFeedItem());
    server.onPost(OFFERS_URL).reply(409, buildErrorBody('price_changed', { offeredPrice: 250 }));
    await renderDriverFlow();

    await pressButton('Accept');

    expect(await screen.findByText(/250 ₽/)).toBeOnTheScreen();
  });

  test('Withdraw withdraws the open offer', async () => {
    mockFeed(buildFeedItem({ offer: buildOffer() }));
    server.onPost('/offers/offer-1/withdraw').reply(204);
    await renderDriverFlow();
    mockFeed(buildFeedItem({ offer: buildOffer({ status: 'withdrawn' }) }));

    await pressButton('Withdraw');

    expect(getButton('Accept')).toBeEnabled();
    expect(getRequests('post', '/offers/offer-1/withdraw')).toHaveLength(1);
  });

  test("leaves no action after a decline at the passenger's own price", async () => {
    const offer = buildOffer({ price: 200, status: 'declined' });
    mockFeed(buildFeedItem({ offer, canAccept: false, maxCounterPrice: 199 }));

    await renderDriverFlow();

    await screen.findByText('The passenger declined 200 ₽');
    expect(screen.queryByRole('button', { name: /Accept|Offer my price/ })).toBeNull();
  });

  test('marks an order that another driver took', async () => {
    mockFeed(buildFeedItem());
    await renderDriverFlow();

    await emitOrderTaken();

    expect(await screen.findByText('This order is no longer available')).toBeOnTheScreen();
  });

  test('disables Accept without a connection', async () => {
    mockFeed(buildFeedItem());
    const { platform } = await renderDriverFlow();

    act(() => platform.device.setConnected(false));

    expect(getButton('Accept')).toBeDisabled();
  });
});

describe('the counteroffer', () => {
  beforeEach(async () => {
    mockFeed(buildFeedItem());
    server.onGet('/driver/orders/order-1/route').reply(200, { polyline: '' });
    server.onPost(OFFERS_URL).reply(201, buildOffer());
    await renderDriverFlow();
    await pressButton('Offer my price');
    await screen.findByText('My price');
  });

  function pickArrivalTime(minutesFromNow: number) {
    fireEvent.press(screen.getByRole('radio', { name: 'Arrival time' }));
    const time = addMinutes(new Date(), minutesFromNow);
    fireEvent(screen.getByTestId('time-picker'), 'confirm', time);
  }

  test('sends the chosen price and arrival time', async () => {
    fireEvent.press(screen.getByRole('radio', { name: /260/ }));
    fireEvent.press(screen.getByRole('radio', { name: /^10\smin/ }));
    await pressButton(/^Offer 260/);

    await screen.findByText('Orders nearby · 1');
    expect(getRequestBodies('post', OFFERS_URL)).toEqual([
      { price: 260, etaMin: 10, offeredPrice: 200 },
    ]);
  });

  test('refuses more than three times the price', async () => {
    fireEvent.changeText(screen.getByLabelText('Your price'), '601');

    expect(screen.getByText('The limit is 600 ₽, 3× the passenger’s price')).toBeOnTheScreen();
    expect(getButton(/^Offer 601/)).toBeDisabled();
  });

  test('follows a price that the passenger raises', async () => {
    const raisedItem = buildFeedItem({ version: 2, offeredPrice: 250, minCounterPrice: 251 });

    await emitServerEvent('order:new', raisedItem);

    expect(await screen.findByText('Offer at least 251 ₽')).toBeOnTheScreen();
  });

  test('converts a picked time to minutes', () => {
    pickArrivalTime(25);

    expect(screen.getByRole('radio', { name: /^25\smin/ })).toBeChecked();
  });

  test('refuses an arrival later than two hours', () => {
    pickArrivalTime(180);

    expect(screen.getByText('Choose a time within the next 2 h')).toBeOnTheScreen();
  });

  test('says when the order has gone', async () => {
    await emitOrderTaken();

    expect(getButton('Back to orders')).toBeOnTheScreen();
  });
});

import type { FeedItem, Offer } from '@porukam/api';

import { buildFeedItem, buildOffer } from '../../test/fixtures';
import { emitServerEvent, signIn } from '../../test/render';
import { openSocket } from '../lib/socket';
import { queryClient } from './client';
import { queryKeys } from './keys';
import { subscribeCacheToServerEvents } from './server-events';

let disposers: (() => void)[];

const getFeed = () => queryClient.getQueryData<FeedItem[]>(queryKeys.feed);
const getOffers = () => queryClient.getQueryData<Offer[]>(queryKeys.offers('order-1'));

beforeEach(async () => {
  await signIn();
  const callbacks = { onConnect: jest.fn(), onDisconnect: jest.fn(), onUnauthorized: jest.fn() };
  disposers = [openSocket({ url: '', token: '', ...callbacks }), subscribeCacheToServerEvents()];
  queryClient.setQueryData(queryKeys.feed, [
    buildFeedItem({ version: 2 }),
    buildFeedItem({ id: 'order-2' }),
  ]);
  queryClient.setQueryData(queryKeys.offers('order-1'), [buildOffer({ isBest: true })]);
});

afterEach(() => disposers.forEach((dispose) => dispose()));

test('a raised price updates the feed item without moving it', async () => {
  await emitServerEvent('order:new', buildFeedItem({ version: 3, offeredPrice: 250 }));

  expect(getFeed()).toMatchObject([{ id: 'order-1', offeredPrice: 250 }, { id: 'order-2' }]);
});

test('an older version of a feed item is ignored', async () => {
  await emitServerEvent('order:new', buildFeedItem({ version: 1, offeredPrice: 150 }));

  expect(getFeed()?.[0]?.offeredPrice).toBe(200);
});

test('a late event does not replace a refetched feed item of the same version', async () => {
  await emitServerEvent('order:new', buildFeedItem({ version: 2, canAccept: false }));

  expect(getFeed()?.[0]?.canAccept).toBe(true);
});

test('an order that another driver took leaves the feed', async () => {
  await emitServerEvent('order:status', { orderId: 'order-1', status: 'accepted', version: 3 });

  expect(getFeed()).toMatchObject([{ id: 'order-2' }]);
});

test('an order that left the feed does not return with an older version', async () => {
  await emitServerEvent('order:status', { orderId: 'order-1', status: 'accepted', version: 4 });

  await emitServerEvent('order:new', buildFeedItem({ version: 3 }));

  expect(getFeed()).toMatchObject([{ id: 'order-2' }]);
});

test('an order that left the feed returns with a newer version', async () => {
  await emitServerEvent('order:status', { orderId: 'order-1', status: 'searching', version: 3 });

  await emitServerEvent('order:new', buildFeedItem({ version: 4 }));

  expect(getFeed()).toMatchObject([{ id: 'order-2' }, { id: 'order-1' }]);
});

test('an older status event does not remove a feed item', async () => {
  await emitServerEvent('order:status', { orderId: 'order-1', status: 'searching', version: 1 });

  expect(getFeed()).toHaveLength(2);
});

test('a better offer is appended and takes the "Best offer" mark', async () => {
  await emitServerEvent('offer:new', buildOffer({ id: 'offer-2', isBest: true }));

  expect(getOffers()).toMatchObject([
    { id: 'offer-1', isBest: false },
    { id: 'offer-2', isBest: true },
  ]);
});

test('a withdrawn offer keeps its index in the list', async () => {
  await emitServerEvent('offer:withdrawn', {
    offerId: 'offer-1',
    orderId: 'order-1',
    status: 'withdrawn',
  });

  expect(getOffers()).toMatchObject([{ id: 'offer-1', status: 'withdrawn' }]);
});

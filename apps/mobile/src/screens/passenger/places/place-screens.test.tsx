import { act, screen } from '@testing-library/react-native';

import { TEST_DROPOFF, TEST_PICKUP } from '../../../../test/fixtures';
import {
  buildPlaceResult,
  getMapProps,
  pressControl,
  renderPassengerFlow,
  renderPriceOffer,
  typeText,
} from '../../../../test/passenger';
import { getRequestBodies, getRequests, renderScreen, server } from '../../../../test/render';
import { SavedPlacesFlow } from '../../../navigation/passenger-flow';

jest.useFakeTimers();

beforeEach(() => {
  server.onGet('/places/search').reply(200, { items: [buildPlaceResult(TEST_DROPOFF)] });
});

async function renderSearch() {
  await renderPassengerFlow();
  await pressControl('Where to?');
}

describe('address search', () => {
  it('opens the price offer for the chosen result', async () => {
    await renderSearch();

    await typeText('Destination', 'есенина 12');
    await pressControl(/улица Есенина, 12/);

    expect(await screen.findByText('Suggested fare 135 ₽')).toBeOnTheScreen();
  });

  it('says that nothing was found', async () => {
    server.onGet('/places/search').reply(200, { items: [] });
    await renderSearch();

    await typeText('Destination', 'йцукен');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  it('keeps the newer results when the older response arrives last', async () => {
    let resolveOlderSearch = () => {};
    const olderSearch = new Promise<void>((resolve) => (resolveOlderSearch = resolve));
    server.onGet('/places/search').reply(async ({ params }) => {
      if (params.query === 'есенина') return [200, { items: [buildPlaceResult(TEST_DROPOFF)] }];
      await olderSearch;
      return [200, { items: [] }];
    });
    await renderSearch();
    await typeText('Destination', 'е');
    await typeText('Destination', 'есенина');
    await screen.findByLabelText(/улица Есенина, 12/);

    await act(async () => resolveOlderSearch());

    expect(screen.getByLabelText(/улица Есенина, 12/)).toBeOnTheScreen();
  });

  it('swaps the pickup and the dropoff', async () => {
    await renderPriceOffer();
    await pressControl(/^Destination/);

    await pressControl('Swap');

    expect(getRequestBodies('post', '/quotes').at(-1)).toEqual({
      pickup: TEST_DROPOFF,
      dropoff: TEST_PICKUP,
    });
  });
});

it('choosing on the map sets the dropoff to the centre of the map', async () => {
  const center = { lat: 54.64, lon: 39.75 };
  await renderSearch();
  await pressControl('Choose on map');
  server.onGet('/places/reverse').reply(200, buildPlaceResult(TEST_DROPOFF));

  await act(async () => getMapProps().onUserMoveEnd?.(center));
  await pressControl('Done');

  expect(getRequestBodies('post', '/quotes')).toMatchObject([
    { dropoff: { label: TEST_DROPOFF.label, ...center } },
  ]);
});

describe('saved places', () => {
  it('saves the chosen result as Home', async () => {
    server.onPut('/places/saved/home').reply(200, { kind: 'home', place: TEST_DROPOFF });
    await renderScreen(<SavedPlacesFlow />);

    await pressControl(/Home/);
    await typeText('Home address', 'есенина 12');
    await pressControl(/улица Есенина, 12/);

    expect(getRequestBodies('put', '/places/saved/home')).toEqual([TEST_DROPOFF]);
  });

  it('removes Work', async () => {
    server.onGet('/places/saved').reply(200, { items: [{ kind: 'work', place: TEST_DROPOFF }] });
    server.onDelete('/places/saved/work').reply(204);
    await renderScreen(<SavedPlacesFlow />);

    await pressControl('Remove work address');

    expect(getRequests('delete', '/places/saved/work')).toHaveLength(1);
  });
});

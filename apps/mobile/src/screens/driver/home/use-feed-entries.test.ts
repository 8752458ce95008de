import type { FeedItem } from '@porukam/api';
import { act, renderHook } from '@testing-library/react-native';

import { buildFeedItem } from '../../../../test/fixtures';
import { TAKEN_ORDER_DISPLAY_MS, useFeedEntries } from './use-feed-entries';

const first = buildFeedItem({ id: 'first' });
const second = buildFeedItem({ id: 'second' });

function renderEntries(initialProps: FeedItem[]) {
  return renderHook((feed: FeedItem[]) => useFeedEntries(feed), { initialProps });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an older order that arrives later is appended', () => {
  const { result, rerender } = renderEntries([second]);

  rerender([first, second]);

  expect(result.current.map(({ item }) => item.id)).toEqual(['second', 'first']);
});

test('a taken order keeps its index', () => {
  const { result, rerender } = renderEntries([first, second]);

  rerender([second]);

  expect(result.current[0]).toEqual({ item: first, isTaken: true });
});

test('a taken order is removed after its display time', () => {
  const { result, rerender } = renderEntries([first, second]);
  rerender([second]);

  act(() => jest.advanceTimersByTime(TAKEN_ORDER_DISPLAY_MS));

  expect(result.current).toEqual([{ item: second, isTaken: false }]);
});

import { splitPlate } from '@porukam/api/format';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import { synchronizeClock } from '../lib/server-clock';
import { Button } from './button';
import { parsePrice, PriceStepper } from './price-stepper';
import { RatingLabel } from './rating';
import { Countdown } from './timers';
import { showToast, TOAST_DURATION_MS } from './toast';

afterEach(() => {
  jest.useRealTimers();
});

it('a loading Button ignores presses', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button loading label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  ['А123ВС62', { serial: 'А 123 ВС', region: '62' }],
  ['А123ВС134', { serial: 'А 123 ВС', region: '134' }],
  ['АВ12362', { serial: 'АВ 123', region: '62' }],
  ['unknown', { serial: 'unknown' }],
])('splitPlate splits %s', (plate, expected) => {
  expect(splitPlate(plate)).toEqual(expected);
});

it.each([
  ['200', 200],
  ['', 0],
  ['0200', 200],
  ['1 200 ₽', 1200],
  ['1,200', 1200],
  ['199,90', 199],
  ['250 руб.', 250],
  ['12345678', 123456],
])('parsePrice reads "%s" as %i', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

it.each([
  [200, 'Increase by 10 ₽', 210],
  [125, 'Decrease by 10 ₽', 120],
  [40, 'Increase by 10 ₽', 120],
  [900, 'Decrease by 10 ₽', 600],
])('PriceStepper from 120 to 600: at %i, "%s" gives %i', async (value, name, expected) => {
  const onChange = jest.fn();
  await renderScreen(
    <PriceStepper label="Price" value={value} min={120} max={600} onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('RatingLabel shows "New" for a driver without a rating', async () => {
  await renderScreen(<RatingLabel rating={undefined} />);

  expect(screen.getByText('New')).toBeVisible();
});

it("Countdown follows the server's clock, not the device's", async () => {
  jest.useFakeTimers({ now: Date.parse('2020-01-01T00:00:00Z') });
  await renderScreen(<Countdown until="2026-01-05T09:05:00Z" />);

  synchronizeClock('2026-01-05T09:00:00Z');
  act(() => jest.advanceTimersByTime(18_000));

  expect(screen.getByRole('timer')).toHaveTextContent('4:42');
});

it('a toast shows its detail under its message', async () => {
  await renderScreen(<></>);

  await act(async () => showToast('You got a bonus', 'highlight', 'We added 50 ₽.'));

  expect(screen.getByText('We added 50 ₽.')).toBeOnTheScreen();
});

it('a toast disappears after its duration', async () => {
  jest.useFakeTimers();
  await renderScreen(<></>);
  await act(async () => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

  expect(screen.queryByText('Saved')).toBeNull();
});

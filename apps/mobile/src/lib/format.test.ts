import { formatPhone } from '@porukam/api/format';
import fc from 'fast-check';

import { i18n } from '../i18n';
import {
  createFormatters,
  formatPlace,
  formatPrice,
  formatPriceChange,
  formatTimer,
} from './format';

const english = createFormatters(i18n.getFixedT('en'), 'en');
const russian = createFormatters(i18n.getFixedT('ru'), 'ru');

function replaceNoBreakSpaces(text: string) {
  return text.replaceAll('\u00A0', ' ');
}

describe('formatPlace', () => {
  it.each([
    ['en', '54.47000, 39.62000', 'Point on the map'],
    ['ru', '54.47000, 39.62000', 'Точка на карте'],
    ['en', 'улица Гагарина, 7', 'улица Гагарина, 7'],
  ])('in %s formats "%s" as "%s"', (language, label, expected) => {
    expect(formatPlace(i18n.getFixedT(language), { label })).toBe(expected);
  });
});

describe('formatPrice', () => {
  it.each([
    [0, '0 ₽'],
    [200, '200 ₽'],
    [1840, '1 840 ₽'],
    [1234567, '1 234 567 ₽'],
    [-50, '−50 ₽'],
  ])('formats %i as "%s"', (amount, expected) => {
    expect(replaceNoBreakSpaces(formatPrice(amount))).toBe(expected);
  });

  it('never contains a space at which a line can break', () => {
    fc.assert(
      fc.property(fc.integer(), (amount) => !formatPrice(amount).includes(' ')),
      { seed: 1 },
    );
  });
});

it('formatPriceChange marks an increase with a plus', () => {
  expect(replaceNoBreakSpaces(formatPriceChange(60))).toBe('+60 ₽');
});

it.each([
  [282, '4:42'],
  [5, '0:05'],
  [-3, '0:00'],
])('formatTimer formats %i seconds as "%s"', (durationS, expected) => {
  expect(formatTimer(durationS)).toBe(expected);
});

it.each([
  ['+79000000001', '+7 900 000-00-01'],
  ['112', '112'],
])('formatPhone formats %s as "%s"', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

describe('formatDistance', () => {
  it.each([
    [604, '600 m'],
    [997, '1 km'],
    [3000, '3 km'],
    [3140, '3.1 km'],
    [16_400, '16 km'],
  ])('formats %i metres as "%s"', (distanceM, expected) => {
    expect(replaceNoBreakSpaces(english.formatDistance(distanceM))).toBe(expected);
  });

  it('uses a decimal comma in Russian', () => {
    expect(replaceNoBreakSpaces(russian.formatDistance(3140))).toBe('3,1 км');
  });
});

it.each([
  [0, '1 min'],
  [480, '8 min'],
  [3590, '1 h'],
  [5100, '1 h 25 min'],
])('formatDuration formats %i seconds as "%s"', (durationS, expected) => {
  expect(replaceNoBreakSpaces(english.formatDuration(durationS))).toBe(expected);
});

it.each([
  ['Asia/Yekaterinburg', '6 Jan 2020, 02:30'],
  ['Europe/Moscow', '6 Jan 2020, 00:30'],
  ['UTC', '5 Jan 2020, 21:30'],
])('formatDateTime in %s gives "%s"', (timeZone, expected) => {
  expect(english.formatDateTime('2020-01-05T21:30:00Z', timeZone)).toBe(expected);
});

describe('formatCar', () => {
  const car = { carMake: 'Kia', carModel: 'Rio' };

  it('translates a known colour', () => {
    expect(russian.formatCar({ ...car, carColor: 'white' })).toBe('Белый Kia Rio');
  });

  it('keeps any other colour as it is', () => {
    expect(english.formatCar({ ...car, carColor: 'Графит' })).toBe('Графит Kia Rio');
  });
});

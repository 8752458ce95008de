import { i18n } from '.';
import * as en from './locales/en';
import * as ru from './locales/ru';

/** Lists "key {{parameter}}" for each parameter of each text. Plural forms share one key. */
function listParameters(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([name, value]: [string, string | object]) => {
    const key = prefix + name.replace(/_(one|few|many|other)$/, '');
    if (typeof value !== 'string') {
      return listParameters(value, `${key}.`);
    }
    const parameters = value.match(/\{\{.+?\}\}/g) ?? [];
    return parameters.map((parameter) => `${key} ${parameter}`);
  });
}

it('Russian and English texts use the same parameters', () => {
  expect(new Set(listParameters(ru))).toEqual(new Set(listParameters(en)));
});

it.each([
  [1, '1 предложение'],
  [3, '3 предложения'],
  [11, '11 предложений'],
  [21, '21 предложение'],
])('a count of %i selects the Russian form "%s"', (count, expected) => {
  expect(i18n.t('passenger.offers.count', { count, lng: 'ru' })).toBe(expected);
});

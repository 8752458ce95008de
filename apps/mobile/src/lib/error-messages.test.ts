import type { ErrorBody } from '@porukam/api';

import { buildErrorBody, buildFieldErrorBody } from '../../test/fixtures';
import { i18n } from '../i18n';
import { ApiError } from './api-error';
import { getErrorMessage, getFieldErrorMessage } from './error-messages';

afterEach(() => i18n.changeLanguage('en'));

test.each<[ErrorBody, string]>([
  [buildErrorBody('already_rated'), 'You have already rated this ride.'],
  [
    buildErrorBody('price_changed', { offeredPrice: 250 }),
    'The passenger changed the price to 250\u00A0₽.',
  ],
  [
    buildErrorBody('rate_limited', { retryAfterS: 42 }),
    'Too many attempts. Try again in 42\u00A0s.',
  ],
  [
    buildErrorBody('rate_limited', { retryAfterS: 3500 }),
    'Too many attempts. Try again in 59\u00A0min.',
  ],
  [buildFieldErrorBody('offeredPrice', 'too_low', { min: 120 }), 'The minimum fare is 120\u00A0₽'],
  [buildFieldErrorBody('etaMin', 'too_high', { max: 120 }), 'The maximum is 120'],
  [
    buildFieldErrorBody('photo', 'file_too_large', { max: 5_242_880 }),
    'The photo is too large. The limit is 5\u00A0MB.',
  ],
])('an error body is localised by its code and parameters (%#)', (body, expectedMessage) => {
  expect(getErrorMessage(new ApiError(body))).toBe(expectedMessage);
});

test('a message follows the current language', async () => {
  await i18n.changeLanguage('ru');

  const error = new ApiError(buildFieldErrorBody('offeredPrice', 'too_low', { min: 120 }));

  expect(getErrorMessage(error)).toBe('Минимальная цена — 120\u00A0₽');
});

test('a code from a newer server gets a general message', () => {
  const error = new ApiError(JSON.parse('{"code": "future_code", "message": "technical text"}'));

  expect(getErrorMessage(error)).toBe('Something went wrong on our side. Try again.');
});

test('a field that the server accepted has no message', () => {
  const error = new ApiError(buildFieldErrorBody('plate', 'invalid_plate'));

  expect(getFieldErrorMessage(error, 'licenceNo')).toBeUndefined();
});

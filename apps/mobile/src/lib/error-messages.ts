import type { FieldError } from '@porukam/api';

import { i18n } from '../i18n';
import { convertToApiError } from './api-error';
import { formatPrice } from './format';

const PRICE_FIELDS = ['offeredPrice', 'price'];
const BYTES_PER_MB = 1024 * 1024;

function localizeFieldError(field: string, { code, params = {} }: FieldError): string {
  const min = Number(params.min);
  const max = Number(params.max);
  if (PRICE_FIELDS.includes(field) && (code === 'too_low' || code === 'too_high')) {
    return i18n.t(`errors.prices.${code}`, { price: formatPrice(code === 'too_low' ? min : max) });
  }
  return i18n.t(`errors.fields.${code}`, {
    min,
    max,
    maxMb: Math.round(max / BYTES_PER_MB),
    attemptsLeft: Number(params.attemptsLeft),
    // A newer server may send a code that this version does not know.
    defaultValue: i18n.t('errors.fields.invalid'),
  });
}

/** The text for the server's refusal of `field`, or undefined when it refused something else. */
export function getFieldErrorMessage(error: unknown, field: string): string | undefined {
  const fieldError = convertToApiError(error).fields[field];
  return fieldError && localizeFieldError(field, fieldError);
}

/** The text for any failed request, in the current language. Of a 422 it describes the first field. */
export function getErrorMessage(error: unknown): string {
  const { code, params, fields } = convertToApiError(error);
  const [firstField] = Object.entries(fields);
  if (firstField) {
    return localizeFieldError(...firstField);
  }
  if (code === 'rate_limited' && typeof params.retryAfterS === 'number') {
    return params.retryAfterS <= 60
      ? i18n.t('errors.rateLimitedSeconds', { seconds: params.retryAfterS })
      : i18n.t('errors.rateLimitedMinutes', { minutes: Math.ceil(params.retryAfterS / 60) });
  }
  return i18n.t(`errors.codes.${code}`, {
    price: formatPrice(Number(params.offeredPrice)),
    defaultValue: i18n.t('errors.codes.internal_error'),
  });
}

import type { TFunction } from 'i18next';

import { common } from '../i18n/en/common';
import { ApiError } from './api';

const WORDED_CODES = Object.keys(common.errorCodes) as (keyof typeof common.errorCodes)[];

export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('common.errorCodes.internal_error');
  }
  if (!error.body) {
    return t('common.noConnection');
  }
  const { code, params } = error.body;
  const wordedCode = WORDED_CODES.find((candidate) => candidate === code) ?? 'internal_error';
  const retryAfterMin = Math.ceil(Number(params?.retryAfterS) / 60);
  return t(`common.errorCodes.${wordedCode}`, { retryAfterMin });
}

import type { TFunction } from 'i18next';
import { z } from 'zod';

import { extractNationalDigits } from './phone-input';

export const CODE_LENGTH = 6;
export const MAX_NAME_LENGTH = 60;
/** Fits a whole pasted invitation. */
export const MAX_REFERRAL_CODE_LENGTH = 500;

export function createPhoneSchema(t: TFunction) {
  return z.object({
    phone: z
      .string()
      .overwrite(extractNationalDigits)
      .length(10, t('errors.fields.invalid_phone'))
      .startsWith('9', t('errors.fields.not_mobile_phone'))
      .transform((digits) => `+7${digits}`),
  });
}

export const codeSchema = z.object({ code: z.string().length(CODE_LENGTH) });

export function createNameSchema(t: TFunction) {
  return z.object({ name: z.string().trim().min(1, t('auth.signUp.nameRequired')) });
}

export function createSignUpSchema(t: TFunction) {
  return createNameSchema(t).extend({
    role: z.enum(['passenger', 'driver']),
    cityId: z.string().min(1, t('auth.signUp.cityRequired')),
    referralCode: z.string().trim(),
  });
}

export type SignUpValues = z.infer<ReturnType<typeof createSignUpSchema>>;

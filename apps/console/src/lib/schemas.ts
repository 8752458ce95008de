import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MAX_REASON_LENGTH = 500;

// The console's Content-Security-Policy forbids the code that zod would otherwise compile.
z.config({ jitless: true });

export function createReasonSchema(t: TFunction) {
  return z.object({ reason: z.string().trim().min(1, t('common.reasonRequired')) });
}

export function createSignInSchema(t: TFunction) {
  return z.object({
    login: z.string().trim().min(1, t('signIn.loginRequired')),
    password: z.string().min(1, t('signIn.passwordRequired')),
  });
}

/** Reads whole roubles as people type or paste them: "1500", "1 500 ₽", "1,500 ₽", "1500,00". */
function createAmountSchema(maxAmount: number, message: string) {
  return z
    .string()
    .transform((text) => text.replace(/\s|₽|руб\.?|,(?=\d{3}\b)/g, '').replace(/[.,]00?$/, ''))
    .pipe(z.string().regex(/^\d+$/, message))
    .transform(Number)
    .pipe(z.number(message).min(1, message).max(maxAmount, message));
}

export function createPayoutSchema(owedAmount: number, amountMessage: string) {
  return z.object({ amount: createAmountSchema(owedAmount, amountMessage), reason: z.string() });
}

export function createFareSchema(maxFare: number, amountMessage: string) {
  return z.object({ minFare: createAmountSchema(maxFare, amountMessage) });
}

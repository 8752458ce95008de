import { readBody } from './api-client';
import type { Actor } from './backend';

/** The fake bank's cards: Mir 4417, Visa 4242, and Mastercard 0002, whose charges are declined. */
export type TestCardToken = 'approve' | 'approve-second' | 'decline';

export async function linkCard(passenger: Actor, token: TestCardToken = 'approve') {
  const { formUrl } = await readBody(passenger.api.POST('/card-sessions'));
  const response = await fetch(formUrl, { method: 'POST', body: new URLSearchParams({ token }) });
  if (!response.ok) {
    throw new Error(`${formUrl} returned ${response.status} for token "${token}"`);
  }
}

import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from '../lib/api';
import { queryKeys } from './keys';
import { PAGINATION_OPTIONS } from './pagination';

export function useReferrals() {
  return useQuery({ queryKey: queryKeys.referrals, queryFn: api.referrals.get });
}

export function useBonusEntries() {
  return useInfiniteQuery({
    queryKey: queryKeys.bonusEntries,
    queryFn: ({ pageParam }) => api.referrals.listBonusEntries(pageParam),
    ...PAGINATION_OPTIONS,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}

/** Validates a code before sign-up. An empty `referralCode` is not sent. */
export function useReferralCodeValidation(referralCode: string) {
  return useQuery({
    queryKey: queryKeys.referralCode(referralCode),
    queryFn: referralCode ? () => api.referrals.validateCode({ referralCode }) : skipToken,
  });
}

import type { OperatorCredentials } from '@porukam/api';
import { useMutation, useQuery } from '@tanstack/react-query';

import { api, hasErrorCode, readBody } from '../lib/api';
import { endSession, queryClient, SESSION_KEY } from './client';

async function fetchOperator() {
  try {
    return await readBody(api.GET('/operator/session'));
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) {
      return null;
    }
    throw error;
  }
}

/** The data is `null` when nobody is signed in. */
export function useOperator() {
  return useQuery({ queryKey: [SESSION_KEY], queryFn: fetchOperator });
}

export function useSignIn() {
  return useMutation({
    mutationFn: (body: OperatorCredentials) => readBody(api.POST('/operator/session', { body })),
    onSuccess: (operator) => queryClient.setQueryData([SESSION_KEY], operator),
  });
}

export function useSignOut() {
  return useMutation({
    mutationFn: () => readBody(api.DELETE('/operator/session')),
    onSuccess: endSession,
  });
}

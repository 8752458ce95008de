import type { ErrorBody, Language, OperatorDriver, paths } from '@porukam/api';
import createClient from 'openapi-fetch';

const REQUEST_TIMEOUT_MS = 10_000;

/** A refusal by the server, or with no `body` a request that received no response. */
export class ApiError extends Error {
  constructor(readonly body?: ErrorBody) {
    super(body?.message ?? 'the server did not answer');
  }
}

export const api = createClient<paths>({
  fetch: (request) => fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
});

type ApiResult<Body> = { data?: Body; error?: ErrorBody; response: Response };

/** Returns the body of a successful response, and throws an `ApiError` for any other outcome. */
export async function readBody<Body>(request: Promise<ApiResult<Body>>) {
  const result = await request.catch(() => undefined);
  if (!result?.response.ok) {
    // The error page of a reverse proxy has no code.
    throw new ApiError(result?.error?.code ? result.error : undefined);
  }
  return result.data as Body;
}

export function hasErrorCode(error: unknown, code: ErrorBody['code']) {
  return error instanceof ApiError && error.body?.code === code;
}

/** The query makes the browser load the photo again when the application changes. */
export function getLicencePhotoUrl({ profile, submittedAt }: OperatorDriver) {
  return `/operator/drivers/${profile.userId}/licence-photo?${new URLSearchParams({ submittedAt })}`;
}

export function getPayoutExportUrl(language: Language, cityId?: string) {
  return `/operator/payouts/export?${new URLSearchParams({ language, ...(cityId && { cityId }) })}`;
}

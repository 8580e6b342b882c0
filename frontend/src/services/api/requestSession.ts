import { isObject } from '../../utils/json';
import type { Session } from '../storage/SessionStorage';
import type { ApiError } from './apiError';
import type { SessionDto } from './generatedApi';
import {
  createUnexpectedBodyError,
  type HttpClient,
  type HttpRequest,
} from './HttpClient';

type SessionResult = { error: null; session: Session } | { error: ApiError };

/** Sends one of the requests that issue a token: sign-in, refresh or password change. */
export async function requestSession(
  httpClient: HttpClient,
  request: HttpRequest,
  now: Date,
): Promise<SessionResult> {
  const { error, body } = await httpClient.sendRequest(request);
  if (error) {
    return { error };
  }
  if (
    !isObject(body) ||
    typeof body.token !== 'string' ||
    !isObject(body.user)
  ) {
    return { error: createUnexpectedBodyError(request) };
  }
  const { token, user, company } = body as SessionDto;
  return {
    error: null,
    session: { token, user, company, tokenIssuedAtMs: now.getTime() },
  };
}

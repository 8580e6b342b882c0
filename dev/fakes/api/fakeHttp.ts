import axios, { type InternalAxiosRequestConfig } from 'axios';
import type { ErrorCode } from '../../../frontend/src/services/api/generatedApi';

export interface FakeRequest {
  method: string;
  path: string;
  params: Partial<Record<string, string>>;
  /** The parsed JSON, or the FormData of an upload. */
  body: unknown;
  token: string | null;
  etag: string | null;
  /** Set once the server has answered. */
  status?: number;
}

export interface FakeResponse {
  status: number;
  /** A string is sent as it is; any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

const DEFAULT_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'UNAUTHENTICATED',
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
  422: 'VALIDATION_FAILED',
  429: 'TOO_MANY_REQUESTS',
};

export function createErrorResponse(
  status: number,
  code = DEFAULT_CODE_BY_STATUS[status] ?? 'INTERNAL_ERROR',
): FakeResponse {
  return {
    status,
    body: { code, message: `Fake response with status ${status}` },
  };
}

export function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(
    axios.getUri({
      baseURL: 'http://fake.test',
      url: config.url,
      params: config.params as unknown,
    }),
  );
  const authorization = config.headers.get('Authorization');
  const etag = config.headers.get('If-None-Match');
  return {
    method: (config.method ?? 'GET').toUpperCase(),
    path: url.pathname,
    params: Object.fromEntries(url.searchParams),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token:
      typeof authorization === 'string'
        ? authorization.replace('Bearer ', '')
        : null,
    etag: typeof etag === 'string' ? etag : null,
  };
}

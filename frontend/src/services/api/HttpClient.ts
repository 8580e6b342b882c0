import {
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';
import { isObject, parseJson } from '../../utils/json';
import { createClientError, OFFLINE_ERROR, type ApiError } from './apiError';
import type { ErrorDto } from './generatedApi';

// Android applies no timeout by default, and a configured one covers the whole transfer.
const DEFAULT_TIMEOUT_MS = 30_000;

/** Lets the largest list arrive on a 2G connection. */
export const DOWNLOAD_TIMEOUT_MS = 90_000;

export interface HttpRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  /** Makes the request conditional: the result has status 304 when nothing changed. */
  etag?: string | null;
  timeoutMs?: number;
}

export interface HttpSuccess {
  error: null;
  status: number;
  /** A JSON object or array; null for status 204 and 304. */
  body: unknown;
  text: string;
  etag: string | null;
}

export interface HttpFailure {
  error: ApiError;
  body?: unknown;
  retryAfterMs?: number;
}

export type HttpResult = HttpSuccess | HttpFailure;

export interface HttpClientOptions {
  apiUrl: string;
  adapter: CreateAxiosDefaults['adapter'];
  isOnline: () => boolean;
  getToken?: () => string;
  onUnauthorized?: (rejectedToken: string) => void;
  onServerTime?: (serverTimeMs: number) => void;
}

export class HttpClient {
  private readonly axios: AxiosInstance;

  constructor(private readonly options: HttpClientOptions) {
    // No default Content-Type: with one, axios converts FormData to JSON and drops the photos.
    this.axios = createAxios({
      baseURL: options.apiUrl,
      adapter: options.adapter,
      responseType: 'text',
      validateStatus: null,
    });
  }

  /** Network and HTTP failures resolve to an `HttpFailure`; they never reject. */
  async sendRequest(request: HttpRequest): Promise<HttpResult> {
    const { isOnline, getToken, onUnauthorized, onServerTime } = this.options;
    if (!isOnline()) {
      return { error: OFFLINE_ERROR };
    }

    const token = getToken?.();
    let response: AxiosResponse<string>;
    try {
      response = await this.axios.request({
        url: request.url,
        method: request.method,
        params: request.params,
        data: request.body,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          // Without Cache-Control, a client may add "no-cache", to which Express never answers 304.
          ...(request.etag && {
            'If-None-Match': request.etag,
            'Cache-Control': 'max-age=0',
          }),
        },
      });
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      return {
        error: isOnline()
          ? createClientError('UNREACHABLE', error.message)
          : OFFLINE_ERROR,
      };
    }

    const result = toHttpResult(request, response);
    const serverTimeMs = Date.parse(getHeader(response, 'date') ?? '');
    if (!result.error && !Number.isNaN(serverTimeMs)) {
      onServerTime?.(serverTimeMs);
    }
    if (response.status === 401 && token) {
      onUnauthorized?.(token);
    }
    return result;
  }
}

export function createUnexpectedBodyError({ url }: HttpRequest): ApiError {
  return createClientError(
    'UNEXPECTED_RESPONSE',
    `The response to ${url} has an unexpected body`,
  );
}

function toHttpResult(
  request: HttpRequest,
  response: AxiosResponse<string>,
): HttpResult {
  const { status, data: text } = response;
  const etag = getHeader(response, 'etag');
  const isWrite = (request.method ?? 'GET') !== 'GET';
  if ((status === 204 && isWrite) || (status === 304 && request.etag)) {
    return { error: null, status, body: null, text, etag };
  }

  const body = parseJson(text);
  if (status >= 400) {
    return {
      error: toApiError(status, body),
      body,
      retryAfterMs: getRetryAfterMs(response),
    };
  }
  // A captive portal or a proxy can answer 200 with HTML.
  if (status >= 300 || !isObject(body)) {
    return { error: createUnexpectedBodyError(request) };
  }
  return { error: null, status, body, text, etag };
}

export function toApiError(status: number, body: unknown): ApiError {
  if (!isObject(body) || typeof body.code !== 'string') {
    return {
      code: 'UNEXPECTED_RESPONSE',
      status,
      message: `HTTP ${status} without an error code`,
    };
  }
  const { code, message, fieldErrors } = body as ErrorDto;
  return { code, status, message, fieldErrors };
}

/** Retry-After is a number of seconds or an HTTP date. */
function getRetryAfterMs(response: AxiosResponse): number {
  const retryAfter = getHeader(response, 'retry-after') ?? '0';
  if (/^\d+$/.test(retryAfter)) {
    return Number(retryAfter) * 1000;
  }
  return (
    Date.parse(retryAfter) - Date.parse(getHeader(response, 'date') ?? '') || 0
  );
}

function getHeader(response: AxiosResponse, name: string): string | null {
  const value: unknown = response.headers[name];
  return typeof value === 'string' ? value : null;
}

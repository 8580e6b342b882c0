import type { UnknownAction } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { CachedResponse } from '../storage/ResponseCache';
import type { UserServices } from '../userServices';
import { SIGNED_OUT_ERROR, type ApiError } from './apiError';
import { getRequestUrl } from './getRequestUrl';
import {
  DOWNLOAD_TIMEOUT_MS,
  type HttpRequest,
  type HttpResult,
} from './HttpClient';
import { queryDataLoaded, type QueryContext } from './queryContext';

export type CachedBaseQuery = BaseQueryFn<HttpRequest, unknown, ApiError>;

/** Returns the action that shows `data` in a cache entry, or null when the entry already has data. */
type HydrationActionCreator = (
  state: unknown,
  queryKey: string,
  data: unknown,
) => UnknownAction | null;

/** Sends a conditional GET and updates the stored response. Does not wait for the storage write. */
export async function revalidateResponse(
  { httpClient, responseCache, clock, reportError }: UserServices,
  url: string,
  etag: string | null,
): Promise<HttpResult> {
  const result = await httpClient.sendRequest({
    url,
    etag,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
  if (result.error) {
    return result;
  }
  const fetchedAtMs = clock.getNow().getTime();
  if (etag && result.status === 304) {
    responseCache.updateFetchTime(url, etag, fetchedAtMs).catch(reportError);
  } else {
    const response = { data: result.body, etag: result.etag, fetchedAtMs };
    responseCache.writeResponse(url, response, result.text).catch(reportError);
  }
  return result;
}

async function readCachedResponse(
  services: UserServices,
  url: string,
): Promise<CachedResponse | null> {
  try {
    return await services.responseCache.readResponse(url);
  } catch (error) {
    services.reportError(error);
    return null;
  }
}

/** Stale-while-revalidate: shows the stored response at once, then asks the server. */
export function createCachedBaseQuery(
  createHydrationAction: HydrationActionCreator,
): CachedBaseQuery {
  return async (
    request,
    { extra, dispatch, getState, queryCacheKey: queryKey = '' },
  ) => {
    const { getUserServices } = extra as QueryContext;
    const services = getUserServices();
    if (!services) {
      return { error: SIGNED_OUT_ERROR };
    }
    // Only the first page of a paged list is stored.
    if (request.params?.cursor) {
      const { error, body } = await services.httpClient.sendRequest(request);
      return error ? { error } : { data: body };
    }

    const url = getRequestUrl(request);
    const cached = await readCachedResponse(services, url);
    // Compare services: another user may have signed in during the read.
    if (getUserServices() !== services) {
      return { error: SIGNED_OUT_ERROR };
    }
    const hydrationAction =
      cached && createHydrationAction(getState(), queryKey, cached.data);
    if (cached && hydrationAction) {
      dispatch(hydrationAction);
      dispatch(queryDataLoaded({ queryKey, fetchedAtMs: cached.fetchedAtMs }));
    }

    const result = await revalidateResponse(
      services,
      url,
      cached?.etag ?? null,
    );
    if (result.error) {
      return { error: result.error };
    }
    dispatch(
      queryDataLoaded({
        queryKey,
        fetchedAtMs: services.clock.getNow().getTime(),
      }),
    );
    return { data: result.status === 304 ? cached?.data : result.body };
  };
}

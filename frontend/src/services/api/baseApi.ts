import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { createCachedBaseQuery } from './cachedBaseQuery';
import { getQueryKey } from './queryContext';

const STALE_AFTER_SECONDS = 60;
const KEEP_UNUSED_DATA_SECONDS = 600;

/** Marks an infinite query endpoint, whose cache entry wraps the response in a list of pages. */
const PAGED_ENDPOINT_SUFFIX = 'Pages';

interface ApiState {
  api: {
    queries: Partial<
      Record<
        string,
        { endpointName: string; originalArgs: unknown; data?: unknown }
      >
    >;
  };
}

function createHydrationAction(
  state: unknown,
  queryKey: string,
  data: unknown,
): UnknownAction | null {
  const entry = (state as ApiState).api.queries[queryKey];
  if (!entry || entry.data !== undefined) {
    return null;
  }
  const { endpointName, originalArgs } = entry;
  const value = endpointName.endsWith(PAGED_ENDPOINT_SUFFIX)
    ? { pages: [data], pageParams: [null] }
    : data;
  // The endpoints are injected later, so their names are not part of baseApi's type.
  const upsert = { endpointName, arg: originalArgs, value } as never;
  return baseApi.util.upsertQueryEntries([upsert], { keepRequestState: true });
}

/** `generatedApi.ts` injects the endpoints. Writes do not use it: they go through the sync engine. */
export const baseApi = createApi({
  baseQuery: createCachedBaseQuery(createHydrationAction),
  endpoints: () => ({}),
  serializeQueryArgs: ({ endpointName, queryArgs }) =>
    getQueryKey(endpointName, queryArgs),
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  keepUnusedDataFor: KEEP_UNUSED_DATA_SECONDS,
  // By default, a push message would wait for every running request, including the retailers.
  invalidationBehavior: 'immediately',
});

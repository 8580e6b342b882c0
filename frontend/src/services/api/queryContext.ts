import { createAction } from '@reduxjs/toolkit';
import { isObject } from '../../utils/json';
import type { UserServices } from '../userServices';

/** The store's thunk `extra` argument. */
export interface QueryContext {
  /** Null while nobody is signed in. */
  getUserServices: () => UserServices | null;
}

/** RTK Query's own timestamp cannot hold the fetch time of a response that came from storage. */
export const queryDataLoaded = createAction<{
  queryKey: string;
  fetchedAtMs: number;
}>('queries/dataLoaded');

/** The key of an RTK Query cache entry. Ignores the order of arguments and undefined ones. */
export function getQueryKey(endpointName: string, args: unknown): string {
  const sortedNames = isObject(args) ? Object.keys(args).sort() : null;
  return `${endpointName}(${JSON.stringify(args, sortedNames)})`;
}

import type { SerializedError } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import {
  createClientError,
  OFFLINE_ERROR,
  type ApiError,
} from '../../services/api/apiError';
import type { QueryResult } from '../../services/api/queryResult';
import { toTimestamp } from '../../utils/dates';
import { useIsOnline } from '../connectivity/useConnectivity';

/** The part of an RTK Query hook's result that describes its request. */
export interface RequestState {
  error?: ApiError | SerializedError;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

function normalizeError(error: RequestState['error']): ApiError | null {
  if (!error) {
    return null;
  }
  return 'status' in error
    ? error
    : createClientError('INTERNAL_ERROR', error.message ?? 'The query threw');
}

/** Ignores the failure of a request that was made offline, which no longer applies once online. */
export function getOnlineError(error: RequestState['error']): ApiError | null {
  return error?.code === 'OFFLINE' ? null : normalizeError(error);
}

/** Combines a request's state with its data into the result that the state components take. */
export function useQueryResult<Data>(
  { error, isFetching, isUninitialized, refetch }: RequestState,
  data: Data | undefined,
  fetchedAtMs: number | undefined,
): QueryResult<Data> {
  const isOnline = useIsOnline();

  const refresh = useCallback(async () => {
    // RTK Query throws when a skipped query is refetched.
    if (!isUninitialized) {
      await refetch();
    }
  }, [isUninitialized, refetch]);

  return useMemo(() => {
    if (data === undefined) {
      const settledError = isFetching ? null : normalizeError(error);
      return {
        data,
        updatedAt: null,
        error: settledError,
        isLoading: !settledError,
        refresh,
      };
    }
    return {
      data,
      updatedAt:
        fetchedAtMs === undefined ? null : toTimestamp(new Date(fetchedAtMs)),
      error: isOnline ? getOnlineError(error) : OFFLINE_ERROR,
      isLoading: false,
      refresh,
    };
  }, [data, error, fetchedAtMs, isFetching, isOnline, refresh]);
}

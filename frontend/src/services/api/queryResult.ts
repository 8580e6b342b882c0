import type { Timestamp } from '../../utils/dates';
import type { ApiError } from './apiError';

export interface QueryResult<Data> {
  /** Belongs to the current arguments. Comes from the phone's cache first, then from the server. */
  data: Data | undefined;
  /** When the server last confirmed `data`. */
  updatedAt: Timestamp | null;
  /** Why `data` is missing or may be out of date. */
  error: ApiError | null;
  /** True while there is neither `data` nor `error`. */
  isLoading: boolean;
  /** Never rejects: a failure appears in `error`. */
  refresh: () => Promise<void>;
}

export interface PagedQueryResult<Item> extends QueryResult<readonly Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

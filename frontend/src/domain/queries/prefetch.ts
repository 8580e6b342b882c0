import type { AppStore } from '../../bootstrap/createAppStore';
import { revalidateResponse } from '../../services/api/cachedBaseQuery';
import { api } from '../../services/api/generatedApi';
import { pagedApi } from '../../services/api/pagedApi';
import { recordsApi } from '../../services/api/recordsApi';
import { ROUTE_LIST_ARGS } from '../../services/api/routeListArgs';
import { RECORD_TYPES } from '../../services/sync/recordTypes';
import type { UserServices } from '../../services/userServices';
import { getMonth, type BusinessDate } from '../../utils/dates';

const PREFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

type Prefetch = Promise<{ error?: unknown }>;

/** In order of urgency: what Home shows comes first, and the retailers last. */
function prefetchSupervisorData(
  store: AppStore,
  services: UserServices,
  today: BusinessDate,
): Prefetch[] {
  const { dispatch } = store;
  const { endpoints } = api;
  const month = getMonth(today);
  return [
    dispatch(endpoints.getTargets.initiate({ month }, PREFETCH_OPTIONS)),
    ...RECORD_TYPES.map((type) =>
      dispatch(
        recordsApi.endpoints.downloadRecentRecords.initiate(
          type,
          PREFETCH_OPTIONS,
        ),
      ),
    ),
    dispatch(endpoints.getDistributors.initiate(undefined, PREFETCH_OPTIONS)),
    dispatch(endpoints.getRoutes.initiate(ROUTE_LIST_ARGS, PREFETCH_OPTIONS)),
    dispatch(endpoints.getStockists.initiate(undefined, PREFETCH_OPTIONS)),
    dispatch(endpoints.getSalesmen.initiate({ month }, PREFETCH_OPTIONS)),
    dispatch(endpoints.getOverview.initiate({ month }, PREFETCH_OPTIONS)),
    prefetchRetailers(store, services),
  ];
}

/** Stored retailers that no screen has asked for are revalidated without being read or parsed. */
async function prefetchRetailers(
  store: AppStore,
  services: UserServices,
): Prefetch {
  const url = '/retailers';
  const etag = await services.responseCache.readEtag(url);
  const { isUninitialized } = api.endpoints.getRetailers.select()(
    store.getState(),
  );
  return etag && isUninitialized
    ? revalidateResponse(services, url, etag)
    : store.dispatch(
        api.endpoints.getRetailers.initiate(undefined, PREFETCH_OPTIONS),
      );
}

function prefetchManagerData(
  { dispatch }: AppStore,
  today: BusinessDate,
): Prefetch[] {
  const month = getMonth(today);
  return [
    dispatch(api.endpoints.getTeam.initiate({ date: today }, PREFETCH_OPTIONS)),
    dispatch(api.endpoints.getOverview.initiate({ month }, PREFETCH_OPTIONS)),
    dispatch(
      api.endpoints.getTeamAttendance.initiate({ month }, PREFETCH_OPTIONS),
    ),
    dispatch(
      pagedApi.endpoints.getTeamFeedPages.initiate({}, PREFETCH_OPTIONS),
    ),
  ];
}

/**
 * Downloads what the signed-in user's screens need, so that a screen never opened before
 * works offline. Resolves to true when every request succeeded.
 */
export async function prefetchOfflineData(
  store: AppStore,
  services: UserServices,
  today: BusinessDate,
): Promise<boolean> {
  const isManager = store.getState().session.user?.role === 'manager';
  const results = await Promise.all(
    isManager
      ? prefetchManagerData(store, today)
      : prefetchSupervisorData(store, services, today),
  );
  return results.every(({ error }) => !error);
}

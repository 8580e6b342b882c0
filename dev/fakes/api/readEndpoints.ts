import type {
  DistributorDto,
  OverviewDto,
  RetailerDto,
  RetailerHistoryItemDto,
  RouteDto,
  SalesmanDto,
  StockistDto,
  TargetDto,
  TeamAttendanceDto,
  TeamFeedItemDto,
  TeamMemberDto,
  TeamVisitDto,
} from '../../../frontend/src/services/api/generatedApi';
import type { Page } from '../../../frontend/src/services/api/pagedApi';
import { buildOverview } from './builders';
import type { FakeRequest, FakeResponse } from './fakeHttp';

const DEFAULT_PAGE_SIZE = 20;

type Params = FakeRequest['params'];

/** A fixed response, or a function of the query and path parameters. */
type Source<Value> = Value | ((params: Params) => Value);

export interface FakeApiData {
  routes: Source<RouteDto[]>;
  retailers: Source<RetailerDto[]>;
  stockists: Source<StockistDto[]>;
  salesmen: Source<SalesmanDto[]>;
  distributors: Source<DistributorDto[]>;
  targets: Source<TargetDto[]>;
  overview: Source<OverviewDto>;
  team: Source<TeamMemberDto[]>;
  teamAttendance: Source<TeamAttendanceDto[]>;
  teamVisits: Source<TeamVisitDto[]>;
  teamTargets: Source<TargetDto[]>;
  /** All items; the server pages them. */
  teamFeed: Source<TeamFeedItemDto[]>;
  /** All items; the server pages them. */
  retailerHistory: Source<RetailerHistoryItemDto[]>;
}

const READ_ENDPOINTS: {
  pattern: RegExp;
  name: keyof FakeApiData;
  isPaged?: true;
}[] = [
  { pattern: /^\/routes$/, name: 'routes' },
  { pattern: /^\/retailers$/, name: 'retailers' },
  {
    pattern: /^\/retailers\/(?<id>[^/]+)\/history$/,
    name: 'retailerHistory',
    isPaged: true,
  },
  { pattern: /^\/stockists$/, name: 'stockists' },
  { pattern: /^\/salesmen$/, name: 'salesmen' },
  { pattern: /^\/distributors$/, name: 'distributors' },
  { pattern: /^\/targets$/, name: 'targets' },
  { pattern: /^\/overview$/, name: 'overview' },
  { pattern: /^\/team$/, name: 'team' },
  { pattern: /^\/team\/attendance$/, name: 'teamAttendance' },
  { pattern: /^\/team\/(?<userId>[^/]+)\/visits$/, name: 'teamVisits' },
  { pattern: /^\/team\/(?<userId>[^/]+)\/targets$/, name: 'teamTargets' },
  { pattern: /^\/team-feed$/, name: 'teamFeed', isPaged: true },
];

export function createEmptyData(): FakeApiData {
  return {
    routes: [],
    retailers: [],
    stockists: [],
    salesmen: [],
    distributors: [],
    targets: [],
    overview: buildOverview(),
    team: [],
    teamAttendance: [],
    teamVisits: [],
    teamTargets: [],
    teamFeed: [],
    retailerHistory: [],
  };
}

export function toPage<Item>(
  items: Item[],
  { cursor, limit }: Params,
): Page<Item> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + Number(limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

/** Returns null when no read endpoint matches `request`. */
export function handleReadRequest(
  data: FakeApiData,
  { path, params }: FakeRequest,
): FakeResponse | null {
  const endpoint = READ_ENDPOINTS.find(({ pattern }) => pattern.test(path));
  if (!endpoint) {
    return null;
  }
  const source = data[endpoint.name];
  const value =
    typeof source === 'function'
      ? source({ ...params, ...endpoint.pattern.exec(path)?.groups })
      : source;
  return {
    status: 200,
    body:
      endpoint.isPaged && Array.isArray(value)
        ? toPage<unknown>(value, params)
        : value,
  };
}

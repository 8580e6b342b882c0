import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'attendance',
  'auth',
  'distributors',
  'stores',
  'photos',
  'events',
  'health',
  'integration',
  'insights',
  'overview',
  'retailers',
  'routes',
  'salesmen',
  'stockists',
  'targets',
  'team-feed',
  'team',
  'visits',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAttendance: build.query<
        ListAttendanceApiResponse,
        ListAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            changesOnly: queryArg.changesOnly,
          },
        }),
        providesTags: ['attendance'],
      }),
      saveAttendance: build.mutation<
        SaveAttendanceApiResponse,
        SaveAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/${queryArg.date}`,
          method: 'PUT',
          body: queryArg.saveAttendanceDto,
        }),
        invalidatesTags: ['attendance'],
      }),
      deleteAttendance: build.mutation<
        DeleteAttendanceApiResponse,
        DeleteAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/${queryArg.date}`,
          method: 'DELETE',
          params: {
            baseRevision: queryArg.baseRevision,
          },
        }),
        invalidatesTags: ['attendance'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.signInDto,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: () => ({ url: `/auth/refresh`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: 'PUT',
          body: queryArg.changePasswordDto,
        }),
        invalidatesTags: ['auth'],
      }),
      getDistributors: build.query<
        GetDistributorsApiResponse,
        GetDistributorsApiArg
      >({
        query: () => ({ url: `/distributors` }),
        providesTags: ['distributors'],
      }),
      getDistributorCredit: build.query<
        GetDistributorCreditApiResponse,
        GetDistributorCreditApiArg
      >({
        query: (queryArg) => ({ url: `/distributors/${queryArg.id}/credit` }),
        providesTags: ['distributors'],
      }),
      listStores: build.query<ListStoresApiResponse, ListStoresApiArg>({
        query: () => ({ url: `/stores` }),
        providesTags: ['stores'],
      }),
      saveStore: build.mutation<SaveStoreApiResponse, SaveStoreApiArg>({
        query: (queryArg) => ({
          url: `/stores`,
          method: 'POST',
          body: queryArg.saveStoreDto,
        }),
        invalidatesTags: ['stores'],
      }),
      getStore: build.query<GetStoreApiResponse, GetStoreApiArg>({
        query: (queryArg) => ({ url: `/stores/${queryArg.id}` }),
        providesTags: ['stores'],
      }),
      deleteStore: build.mutation<DeleteStoreApiResponse, DeleteStoreApiArg>({
        query: (queryArg) => ({
          url: `/stores/${queryArg.id}`,
          method: 'DELETE',
          params: {
            baseRevision: queryArg.baseRevision,
          },
        }),
        invalidatesTags: ['stores'],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${queryArg.id}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['photos'],
      }),
      streamEvents: build.query<StreamEventsApiResponse, StreamEventsApiArg>({
        query: () => ({ url: `/events` }),
        providesTags: ['events'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      pingServer: build.mutation<PingServerApiResponse, PingServerApiArg>({
        query: () => ({ url: `/ping`, method: 'HEAD' }),
        invalidatesTags: ['health'],
      }),
      runImport: build.mutation<RunImportApiResponse, RunImportApiArg>({
        query: (queryArg) => ({
          url: `/integration/imports/${queryArg['type']}`,
          method: 'POST',
          body: queryArg.importBodyDto,
          params: {
            dryRun: queryArg.dryRun,
            skipInvalidRows: queryArg.skipInvalidRows,
            asOf: queryArg.asOf,
            snapshot: queryArg.snapshot,
          },
        }),
        invalidatesTags: ['integration'],
      }),
      listInsights: build.query<ListInsightsApiResponse, ListInsightsApiArg>({
        query: (queryArg) => ({
          url: `/insights`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            changesOnly: queryArg.changesOnly,
            from: queryArg['from'],
          },
        }),
        providesTags: ['insights'],
      }),
      saveInsight: build.mutation<SaveInsightApiResponse, SaveInsightApiArg>({
        query: (queryArg) => ({
          url: `/insights`,
          method: 'POST',
          body: queryArg.saveInsightDto,
        }),
        invalidatesTags: ['insights'],
      }),
      deleteInsight: build.mutation<
        DeleteInsightApiResponse,
        DeleteInsightApiArg
      >({
        query: (queryArg) => ({
          url: `/insights/${queryArg.id}`,
          method: 'DELETE',
          params: {
            baseRevision: queryArg.baseRevision,
          },
        }),
        invalidatesTags: ['insights'],
      }),
      getOverview: build.query<GetOverviewApiResponse, GetOverviewApiArg>({
        query: (queryArg) => ({
          url: `/overview`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['overview'],
      }),
      getRetailers: build.query<GetRetailersApiResponse, GetRetailersApiArg>({
        query: () => ({ url: `/retailers` }),
        providesTags: ['retailers'],
      }),
      getRetailerHistory: build.query<
        GetRetailerHistoryApiResponse,
        GetRetailerHistoryApiArg
      >({
        query: (queryArg) => ({
          url: `/retailers/${queryArg.id}/history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['retailers'],
      }),
      getRoutes: build.query<GetRoutesApiResponse, GetRoutesApiArg>({
        query: (queryArg) => ({
          url: `/routes`,
          params: {
            omitRetailerIds: queryArg.omitRetailerIds,
          },
        }),
        providesTags: ['routes'],
      }),
      getSalesmen: build.query<GetSalesmenApiResponse, GetSalesmenApiArg>({
        query: (queryArg) => ({
          url: `/salesmen`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['salesmen'],
      }),
      getStockists: build.query<GetStockistsApiResponse, GetStockistsApiArg>({
        query: () => ({ url: `/stockists` }),
        providesTags: ['stockists'],
      }),
      getTargets: build.query<GetTargetsApiResponse, GetTargetsApiArg>({
        query: (queryArg) => ({
          url: `/targets`,
          params: {
            month: queryArg.month,
            type: queryArg['type'],
          },
        }),
        providesTags: ['targets'],
      }),
      getTeamFeed: build.query<GetTeamFeedApiResponse, GetTeamFeedApiArg>({
        query: (queryArg) => ({
          url: `/team-feed`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            type: queryArg['type'],
            from: queryArg['from'],
            to: queryArg.to,
            userId: queryArg.userId,
          },
        }),
        providesTags: ['team-feed'],
      }),
      getTeam: build.query<GetTeamApiResponse, GetTeamApiArg>({
        query: (queryArg) => ({
          url: `/team`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ['team'],
      }),
      getTeamAttendance: build.query<
        GetTeamAttendanceApiResponse,
        GetTeamAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/team/attendance`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['team'],
      }),
      getTeamVisits: build.query<GetTeamVisitsApiResponse, GetTeamVisitsApiArg>(
        {
          query: (queryArg) => ({
            url: `/team/${queryArg.userId}/visits`,
            params: {
              date: queryArg.date,
            },
          }),
          providesTags: ['team'],
        },
      ),
      getTeamTargets: build.query<
        GetTeamTargetsApiResponse,
        GetTeamTargetsApiArg
      >({
        query: (queryArg) => ({
          url: `/team/${queryArg.userId}/targets`,
          params: {
            month: queryArg.month,
            type: queryArg['type'],
          },
        }),
        providesTags: ['team'],
      }),
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            changesOnly: queryArg.changesOnly,
          },
        }),
        providesTags: ['visits'],
      }),
      saveVisits: build.mutation<SaveVisitsApiResponse, SaveVisitsApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          method: 'PUT',
          body: queryArg.saveVisitsDto,
        }),
        invalidatesTags: ['visits'],
      }),
      saveVisit: build.mutation<SaveVisitApiResponse, SaveVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.saveVisitDto,
        }),
        invalidatesTags: ['visits'],
      }),
      deleteVisit: build.mutation<DeleteVisitApiResponse, DeleteVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${queryArg.id}`,
          method: 'DELETE',
          params: {
            baseRevision: queryArg.baseRevision,
          },
        }),
        invalidatesTags: ['visits'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListAttendanceApiResponse = /** status 200  */ AttendanceDto[];
export type ListAttendanceApiArg = {
  /** Default: the start of the longest range that ends at `to`, or 366 days ago. */
  from?: string;
  /** Inclusive. The range spans at most 732 days, which is also the default. */
  to?: string;
  /** Lets the server omit the records that are unchanged since the ETag in If-None-Match. */
  changesOnly?: boolean;
};
export type SaveAttendanceApiResponse = /** status 200  */ AttendanceDto;
export type SaveAttendanceApiArg = {
  date: string;
  saveAttendanceDto: SaveAttendanceDto;
};
export type DeleteAttendanceApiResponse = /** status 200  */ TombstoneDto;
export type DeleteAttendanceApiArg = {
  date: string;
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
};
export type SignInApiResponse = /** status 200  */ SessionDto;
export type SignInApiArg = {
  signInDto: SignInDto;
};
export type RefreshSessionApiResponse = /** status 200  */ SessionDto;
export type RefreshSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ChangePasswordApiResponse = /** status 200  */ SessionDto;
export type ChangePasswordApiArg = {
  changePasswordDto: ChangePasswordDto;
};
export type GetDistributorsApiResponse = /** status 200  */ DistributorDto[];
export type GetDistributorsApiArg = void;
export type GetDistributorCreditApiResponse = /** status 200  */ DistributorDto;
export type GetDistributorCreditApiArg = {
  id: string;
};
export type ListStoresApiResponse = /** status 200  */ StoreDto[];
export type ListStoresApiArg = void;
export type SaveStoreApiResponse = /** status 200  */ StoreDto;
export type SaveStoreApiArg = {
  saveStoreDto: SaveStoreDto;
};
export type GetStoreApiResponse = /** status 200  */ StoreDto;
export type GetStoreApiArg = {
  id: string;
};
export type DeleteStoreApiResponse = /** status 200  */ TombstoneDto;
export type DeleteStoreApiArg = {
  id: string;
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
};
export type GetPhotoApiResponse = /** status 200  */ Blob;
export type GetPhotoApiArg = {
  id: string;
  /** At most 1600 px (full, the default) or 320 px (thumbnail) on the long side. */
  size?: PhotoSize;
};
export type StreamEventsApiResponse =
  /** status 200 Unnamed events whose data is an EventDto, and a heartbeat comment at the start and every 25 seconds. Events are not replayed: refetch after every reconnection. */ EventDto;
export type StreamEventsApiArg = void;
export type GetHealthApiResponse = /** status 200  */ HealthDto;
export type GetHealthApiArg = void;
export type PingServerApiResponse = unknown;
export type PingServerApiArg = void;
export type RunImportApiResponse = /** status 200  */ ImportReportDto;
export type RunImportApiArg = {
  type: ImportType;
  /** Reports what would change and writes nothing. */
  dryRun?: boolean;
  /** Applies the valid rows and reports the others. */
  skipInvalidRows?: boolean;
  /** The date or time that DMS figures describe. The default is now. */
  asOf?: string;
  /** The orders or credit rows are complete: absent orders are closed, and absent balances become zero. */
  snapshot?: boolean;
  importBodyDto: ImportBodyDto;
};
export type ListInsightsApiResponse = /** status 200  */ InsightPageDto;
export type ListInsightsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
  /** Lets the server omit the records that are unchanged since the ETag in If-None-Match. */
  changesOnly?: boolean;
  /** The earliest capture date to include. */
  from?: string;
};
export type SaveInsightApiResponse = /** status 200  */ InsightDto;
export type SaveInsightApiArg = {
  saveInsightDto: SaveInsightDto;
};
export type DeleteInsightApiResponse = /** status 200  */ TombstoneDto;
export type DeleteInsightApiArg = {
  id: string;
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
};
export type GetOverviewApiResponse = /** status 200  */ OverviewDto;
export type GetOverviewApiArg = {
  /** Default: the current month in the company's time zone. */
  month?: string;
};
export type GetRetailersApiResponse = /** status 200  */ RetailerDto[];
export type GetRetailersApiArg = void;
export type GetRetailerHistoryApiResponse =
  /** status 200  */ RetailerHistoryPageDto;
export type GetRetailerHistoryApiArg = {
  id: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetRoutesApiResponse = /** status 200  */ RouteDto[];
export type GetRoutesApiArg = {
  /** For a client that has the retailers, which carry their routeId. */
  omitRetailerIds?: boolean;
};
export type GetSalesmenApiResponse = /** status 200  */ SalesmanDto[];
export type GetSalesmenApiArg = {
  /** Default: the current month in the company's time zone. */
  month?: string;
};
export type GetStockistsApiResponse = /** status 200  */ StockistDto[];
export type GetStockistsApiArg = void;
export type GetTargetsApiResponse = /** status 200  */ TargetDto[];
export type GetTargetsApiArg = {
  /** Default: the current month in the company's time zone. */
  month?: string;
  /** Default: both types. */
  type?: DistributorType;
};
export type GetTeamFeedApiResponse = /** status 200  */ TeamFeedPageDto;
export type GetTeamFeedApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
  /** Attendance or one insight type. Default: all. */
  type?: TeamFeedType;
  /** The first business date. */
  from?: string;
  /** The last business date. */
  to?: string;
  userId?: string;
};
export type GetTeamApiResponse = /** status 200  */ TeamMemberDto[];
export type GetTeamApiArg = {
  /** Default: today in the company's time zone. */
  date?: string;
};
export type GetTeamAttendanceApiResponse =
  /** status 200  */ TeamAttendanceDto[];
export type GetTeamAttendanceApiArg = {
  /** Default: the current month in the company's time zone. */
  month?: string;
};
export type GetTeamVisitsApiResponse = /** status 200  */ TeamVisitDto[];
export type GetTeamVisitsApiArg = {
  userId: string;
  /** Default: today in the company's time zone. */
  date?: string;
};
export type GetTeamTargetsApiResponse = /** status 200  */ TargetDto[];
export type GetTeamTargetsApiArg = {
  userId: string;
  /** Default: the current month in the company's time zone. */
  month?: string;
  /** Default: both types. */
  type?: DistributorType;
};
export type ListVisitsApiResponse = /** status 200  */ VisitDto[];
export type ListVisitsApiArg = {
  /** Default: the start of the longest range that ends at `to`, or 366 days ago. */
  from?: string;
  /** Inclusive. The range spans at most 732 days, which is also the default. */
  to?: string;
  /** Lets the server omit the records that are unchanged since the ETag in If-None-Match. */
  changesOnly?: boolean;
};
export type SaveVisitsApiResponse = /** status 200  */ VisitResultDto[];
export type SaveVisitsApiArg = {
  saveVisitsDto: SaveVisitsDto;
};
export type SaveVisitApiResponse = /** status 200  */ VisitDto;
export type SaveVisitApiArg = {
  id: string;
  saveVisitDto: SaveVisitDto;
};
export type DeleteVisitApiResponse = /** status 200  */ TombstoneDto;
export type DeleteVisitApiArg = {
  id: string;
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
};
export type AttendanceStatus = 'present' | 'leave' | 'holiday' | 'weekoff';
export type AttendanceDto = {
  revision: number;
  status: AttendanceStatus;
  date: string;
  /** The capture time, with the phone's UTC offset. */
  markedAt: string | null;
  /** Present was marked without a fix. */
  locationMissing: boolean;
  id: string;
  userId: string;
  /** When the current content reached the server. */
  receivedAt: string;
  /** Set on a tombstone. */
  deletedAt: string | null;
  lat: number | null;
  lng: number | null;
  accuracyMeters: number | null;
  /** Android reported that the fix came from a mock provider. */
  isMocked: boolean;
};
export type ErrorCode =
  | 'BAD_REQUEST'
  | 'UNAUTHENTICATED'
  | 'INVALID_CREDENTIALS'
  | 'FORBIDDEN'
  | 'PASSWORD_CHANGE_REQUIRED'
  | 'NOT_FOUND'
  | 'REVISION_CONFLICT'
  | 'PAYLOAD_TOO_LARGE'
  | 'TOO_MANY_REQUESTS'
  | 'INTERNAL_ERROR'
  | 'SERVICE_UNAVAILABLE'
  | 'VALIDATION_FAILED'
  | 'INCORRECT_PASSWORD'
  | 'PASSWORD_UNCHANGED'
  | 'ATTENDANCE_FINAL'
  | 'ATTENDANCE_DATE_MISMATCH'
  | 'ATTENDANCE_DATE_NOT_STARTED'
  | 'ATTENDANCE_DATE_OUT_OF_RANGE'
  | 'DAY_FULL'
  | 'DUPLICATE_VISIT'
  | 'FUTURE_VISIT_DONE'
  | 'PARTY_NOT_FOUND'
  | 'PHOTO_INVALID'
  | 'PHOTO_NOT_FOUND'
  | 'TOO_MANY_PHOTOS'
  | 'ROUTE_NOT_FOUND'
  | 'STORE_HANDED_OVER'
  | 'IMPORT_FILE_INVALID'
  | 'IMPORT_ROWS_INVALID';
export type FieldErrorDto = {
  field: string;
  message: string;
};
export type ErrorDto = {
  code: ErrorCode;
  /** Technical description. Clients derive the user's text from `code`. */
  message: string;
  fieldErrors?: FieldErrorDto[];
};
export type SaveAttendanceDto = {
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
  lat?: number | null;
  lng?: number | null;
  accuracyMeters?: number | null;
  isMocked?: boolean | null;
  status: AttendanceStatus;
  /** The capture time, with the phone's UTC offset. Required for status present; without it, the date is checked against the company's today. */
  markedAt?: string | null;
};
export type TombstoneDto = {
  revision: number;
  /** The key in the request path: the record's id, or the date for attendance. */
  id: string;
  deletedAt: string;
};
export type UserRole = 'supervisor' | 'manager';
export type UserDto = {
  role: UserRole;
  id: string;
  email: string;
  name: string;
  managerId: string | null;
  region: string;
  joinDate: string | null;
  /** While true, only the auth operations are allowed. */
  mustChangePassword: boolean;
};
export type Weekday =
  | 'sunday'
  | 'monday'
  | 'tuesday'
  | 'wednesday'
  | 'thursday'
  | 'friday'
  | 'saturday';
export type CompanyDto = {
  weeklyOffDay: Weekday;
  timeZone: string;
  currency: string;
  locale: string;
};
export type SessionDto = {
  token: string;
  expiresAt: string;
  user: UserDto;
  company: CompanyDto;
};
export type SignInDto = {
  /** Matched without case or surrounding spaces. */
  email: string;
  password: string;
};
export type ChangePasswordDto = {
  newPassword: string;
  currentPassword: string;
};
export type DistributorType = 'DD' | 'SD';
export type OrderStatus = 'open' | 'dispatched' | 'delivered' | 'cancelled';
export type OrderDto = {
  status: OrderStatus;
  date: string;
  id: string;
  distributorId: string;
  number: string;
  value: number;
};
export type DistributorDto = {
  type: DistributorType;
  creditLimit: number;
  outstanding: number;
  /** The time that creditLimit and outstanding describe. Null before the first credit import. */
  creditAsOf: string | null;
  /** Orders with status open or dispatched, newest first. */
  openOrders: OrderDto[];
  id: string;
  code: string;
  name: string;
};
export type StoreState = 'pending' | 'synced' | 'rejected';
export type StoreDto = {
  revision: number;
  lat: number;
  lng: number;
  state: StoreState;
  name: string;
  ownerLabel: string;
  channel: string;
  address: string;
  routeId: string;
  photoId: string | null;
  /** Relative to the API address. */
  photoUrl: string | null;
  /** The capture time, with the phone's UTC offset. */
  createdAt: string;
  /** Identifies the store to the DMS. It changes only on resubmission. */
  submissionId: string;
  /** Whether the store can be changed or deleted: the DMS does not have it yet, or has rejected it. */
  isEditable: boolean;
  dmsCode: string | null;
  /** The retailer that a synced store became. */
  retailerId: string | null;
  rejectReason: string | null;
  id: string;
  userId: string;
  /** When the current content reached the server. */
  receivedAt: string;
  /** Set on a tombstone. */
  deletedAt: string | null;
  accuracyMeters: number | null;
  /** Android reported that the fix came from a mock provider. */
  isMocked: boolean;
};
export type SaveStoreDto = {
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
  id: string;
  name: string;
  ownerLabel?: string;
  channel?: string;
  address?: string;
  /** The route on which the accepted store becomes a retailer. Default: the stored route, or the user's nearest. */
  routeId?: string;
  lat: number;
  lng: number;
  accuracyMeters?: number | null;
  isMocked?: boolean | null;
  /** The capture time, with the phone's UTC offset. Default: the time of the first save. */
  createdAt?: string;
  /** The stored photo, to keep it. An uploaded photo replaces it; with neither, it is removed. */
  keptPhotoIds?: string[];
  photo?: Blob;
};
export type PhotoSize = 'full' | 'thumbnail';
export type EventType =
  'targets' | 'credit' | 'salesmen' | 'territory' | 'stores' | 'team';
export type EventDto = {
  /** What to refetch. `targets`: /targets, /overview, /team and its targets.
    `credit`: /distributors. `salesmen`: /salesmen, /overview. `territory`:
    every list of master data. `stores`: /stores. `team`: /team, /team-feed. */
  type: EventType;
};
export type HealthDto = {
  status: 'ok';
};
export type RowErrorDto = {
  /** The row number in the spreadsheet, or the position in `rows` from 1. */
  row: number;
  /** The header as the file spells it. */
  column: string;
  value: string;
  cause: string;
};
export type ImportReportDto = {
  isDryRun: boolean;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Rows left out because the stored figures are newer than asOf. */
  outdatedCount: number;
  /** Orders closed, or balances set to zero, because a snapshot lacks them. */
  clearedCount: number;
  /** Invalid rows left out under skipInvalidRows. */
  skippedCount: number;
  rowErrors: RowErrorDto[];
  /** What was ignored or reinterpreted, such as unknown columns and total rows. */
  warnings: string[];
};
export type ImportErrorDto = {
  code: ErrorCode;
  /** Technical description. Clients derive the user's text from `code`. */
  message: string;
  fieldErrors?: FieldErrorDto[];
  /** Present with the code IMPORT_ROWS_INVALID. */
  rowErrors?: RowErrorDto[];
};
export type ImportType =
  | 'users'
  | 'distributors'
  | 'salesmen'
  | 'routes'
  | 'retailers'
  | 'stockists'
  | 'targets'
  | 'achievements'
  | 'credit'
  | 'orders'
  | 'salesman-activity'
  | 'store-results';
export type ImportBodyDto = {
  /** Reports what would change and writes nothing. */
  dryRun?: boolean;
  /** Applies the valid rows and reports the others. */
  skipInvalidRows?: boolean;
  /** The date or time that DMS figures describe. The default is now. */
  asOf?: string;
  /** The orders or credit rows are complete: absent orders are closed, and absent balances become zero. */
  snapshot?: boolean;
  /** Multipart only: a CSV or XLSX file. */
  file?: Blob;
  /** JSON only: one object for each row, with the column names as properties. */
  rows?: {
    [key: string]: unknown;
  }[];
};
export type InsightType = 'feedback' | 'competitor' | 'stock' | 'other';
export type StockLevel = 'out' | 'low' | 'ok';
export type InsightDto = {
  revision: number;
  type: InsightType;
  stockLevel: StockLevel | null;
  retailerId: string | null;
  retailerName: string | null;
  text: string;
  photoIds: string[];
  /** Relative to the API address, in the order of photoIds. */
  photoUrls: string[];
  /** The capture time, with the phone's UTC offset. */
  createdAt: string;
  /** The phone's local date at createdAt. */
  date: string;
  id: string;
  userId: string;
  /** When the current content reached the server. */
  receivedAt: string;
  /** Set on a tombstone. */
  deletedAt: string | null;
  lat: number | null;
  lng: number | null;
  accuracyMeters: number | null;
  /** Android reported that the fix came from a mock provider. */
  isMocked: boolean;
};
export type InsightPageDto = {
  items: InsightDto[];
  nextCursor: string | null;
};
export type SaveInsightDto = {
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
  lat?: number | null;
  lng?: number | null;
  accuracyMeters?: number | null;
  isMocked?: boolean | null;
  id: string;
  type: InsightType;
  retailerId?: string | null;
  text: string;
  /** Required for type stock, and ignored for the other types. */
  stockLevel?: StockLevel | null;
  /** The capture time, with the phone's UTC offset. */
  createdAt: string;
  /** Stored photos to keep, before the uploaded ones. Any other stored photo is removed. */
  keptPhotoIds?: string[];
  photos?: Blob[];
};
export type RatioDto = {
  numerator: number;
  denominator: number;
};
export type KpisDto = {
  /** Achieved value of target value. */
  target: RatioDto;
  /** Assigned retailers with a done visit by their supervisor, of active assigned retailers. */
  coverage: RatioDto;
  /** Present days of working days so far. */
  attendance: RatioDto;
  /** Done visits of visits due. */
  planAdherence: RatioDto;
  /** Retailers with an order in the month, of active assigned retailers. Null unless the month is the current one. */
  retailersBilled: RatioDto | null;
  /** Productive calls of all salesman calls. */
  productiveCalls: RatioDto;
};
export type SupervisorKpisDto = {
  /** Achieved value of target value. */
  target: RatioDto;
  /** Assigned retailers with a done visit by their supervisor, of active assigned retailers. */
  coverage: RatioDto;
  /** Present days of working days so far. */
  attendance: RatioDto;
  /** Done visits of visits due. */
  planAdherence: RatioDto;
  /** Retailers with an order in the month, of active assigned retailers. Null unless the month is the current one. */
  retailersBilled: RatioDto | null;
  /** Productive calls of all salesman calls. */
  productiveCalls: RatioDto;
  userId: string;
  name: string;
};
export type OverviewDto = {
  month: string;
  regionName: string;
  region: KpisDto;
  /** The supervisor's own figures, or the total of the manager's direct reports. */
  own: KpisDto;
  /** The manager's direct reports by name. Empty for a supervisor. */
  supervisors: SupervisorKpisDto[];
};
export type RetailerClass = 'A' | 'B' | 'C';
export type RetailerDto = {
  class: RetailerClass;
  /** From the user's latest stock insight. */
  lastStockLevel: StockLevel | null;
  id: string;
  code: string;
  name: string;
  routeId: string;
  address: string | null;
  channel: string | null;
  contactRole: string | null;
  lat: number | null;
  lng: number | null;
  lastOrderAt: string | null;
  /** The user's latest done visit. A visit marked done on a later day counts at the end of its own date. */
  lastVisitedAt: string | null;
};
export type PartyType = 'retailer' | 'stockist';
export type VisitStatus = 'planned' | 'done' | 'skipped' | 'rescheduled';
export type Recurrence = 'none' | 'weekly' | 'monthly';
export type VisitDto = {
  revision: number;
  partyType: PartyType;
  slot: number;
  status: VisitStatus;
  recurrence: Recurrence;
  partyId: string;
  /** The party's name when the visit was planned. */
  partyName: string;
  date: string;
  reason: string | null;
  /** When the visit was marked done, skipped or rescheduled, with the phone's UTC offset. */
  statusChangedAt: string | null;
  rescheduledToDate: string | null;
  isUnplanned: boolean;
  seriesId: string | null;
  seriesStartDate: string | null;
  id: string;
  userId: string;
  /** When the current content reached the server. */
  receivedAt: string;
  /** Set on a tombstone. */
  deletedAt: string | null;
  lat: number | null;
  lng: number | null;
  accuracyMeters: number | null;
  /** Android reported that the fix came from a mock provider. */
  isMocked: boolean;
};
export type RetailerHistoryItemDto = {
  /** Names the field that holds the record; the other is null. */
  kind: 'insight' | 'visit';
  id: string;
  date: string;
  visit: VisitDto | null;
  insight: InsightDto | null;
};
export type RetailerHistoryPageDto = {
  items: RetailerHistoryItemDto[];
  nextCursor: string | null;
};
export type RouteDto = {
  id: string;
  userId: string;
  code: string;
  name: string;
  distributorId: string | null;
  salesmanId: string | null;
  salesmanName: string | null;
  /** The route's active retailers. Absent only with omitRetailerIds. */
  retailerIds?: string[];
};
export type SalesmanDto = {
  id: string;
  code: string;
  name: string;
  distributorId: string;
  distributorName: string;
  /** The month that calls, productiveCalls and orderValue belong to. */
  month: string;
  calls: number;
  productiveCalls: number;
  orderValue: number;
  /** The time that the counters describe. Null, with zero counters, when the month has no activity report. */
  activityAsOf: string | null;
  /** The latest activity in any month. */
  lastActiveAt: string | null;
};
export type StockistDto = {
  id: string;
  code: string;
  name: string;
  town: string;
  stockValue: number;
  lastOrderAt: string | null;
  lat: number | null;
  lng: number | null;
};
export type DistributorSummaryDto = {
  type: DistributorType;
  id: string;
  code: string;
  name: string;
};
export type CategoryTargetDto = {
  category: string;
  targetValue: number;
  achievedValue: number;
};
export type TargetDto = {
  distributor: DistributorSummaryDto;
  month: string;
  targetValue: number;
  achievedValue: number;
  /** The time that the sales figures describe. Null before the month's first achievements import. */
  achievedAsOf: string | null;
  /** When a target or an achievement last changed. */
  updatedAt: string;
  /** Largest target first. */
  categories: CategoryTargetDto[];
};
export type TeamFeedItemDto = {
  /** Names the field that holds the record; the other is null. */
  kind: 'attendance' | 'insight';
  id: string;
  userId: string;
  userName: string;
  /** The record's business date. */
  date: string;
  /** When the record reached the server; the feed's sort key. */
  receivedAt: string;
  attendance: AttendanceDto | null;
  insight: InsightDto | null;
};
export type TeamFeedPageDto = {
  items: TeamFeedItemDto[];
  nextCursor: string | null;
};
export type TeamFeedType =
  'attendance' | 'feedback' | 'competitor' | 'stock' | 'other';
export type TeamMemberDto = {
  id: string;
  name: string;
  /** When one of the supervisor's phones last reached the server. */
  lastSeenAt: string | null;
  /** Null when the date is not marked. */
  attendance: AttendanceDto | null;
  /** Planned, done and skipped visits. */
  visitCount: number;
  doneVisitCount: number;
  skippedVisitCount: number;
  insightCount: number;
  /** Insights with stock level out. */
  outOfStockCount: number;
  /** For the month of the date. */
  targetValue: number;
  achievedValue: number;
};
export type TeamAttendanceDto = {
  id: string;
  name: string;
  joinDate: string | null;
  deactivationDate: string | null;
  presentDayCount: number;
  /** Working days so far. */
  workingDayCount: number;
  /** By date, including planned days. */
  records: AttendanceDto[];
};
export type TeamVisitDto = {
  revision: number;
  partyType: PartyType;
  slot: number;
  status: VisitStatus;
  recurrence: Recurrence;
  partyId: string;
  /** The party's name when the visit was planned. */
  partyName: string;
  date: string;
  reason: string | null;
  /** When the visit was marked done, skipped or rescheduled, with the phone's UTC offset. */
  statusChangedAt: string | null;
  rescheduledToDate: string | null;
  isUnplanned: boolean;
  seriesId: string | null;
  seriesStartDate: string | null;
  id: string;
  userId: string;
  /** When the current content reached the server. */
  receivedAt: string;
  /** Set on a tombstone. */
  deletedAt: string | null;
  lat: number | null;
  lng: number | null;
  accuracyMeters: number | null;
  /** Android reported that the fix came from a mock provider. */
  isMocked: boolean;
  partyLat: number | null;
  partyLng: number | null;
};
export type VisitResultDto = {
  /** The HTTP status that this change would have had as a request of its own. */
  status: number;
  id: string;
  /** The saved record for status 200, the stored record for 409, otherwise null. */
  record: VisitDto | null;
  error: ErrorDto | null;
};
export type VisitChangeDto = {
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
  lat?: number | null;
  lng?: number | null;
  accuracyMeters?: number | null;
  isMocked?: boolean | null;
  partyType: PartyType;
  partyId: string;
  date: string;
  /** The stop number within the day. */
  slot: number;
  status: VisitStatus;
  /** Required for status skipped. */
  reason?: string | null;
  /** When the visit was marked done, skipped or rescheduled, with the phone's UTC offset. */
  statusChangedAt?: string | null;
  rescheduledToDate?: string | null;
  isUnplanned?: boolean;
  recurrence?: Recurrence;
  seriesId?: string | null;
  seriesStartDate?: string | null;
  id: string;
  /** Deletes the visit. */
  isDeleted?: boolean;
};
export type SaveVisitsDto = {
  visits: VisitChangeDto[];
};
export type SaveVisitDto = {
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  baseRevision: number;
  lat?: number | null;
  lng?: number | null;
  accuracyMeters?: number | null;
  isMocked?: boolean | null;
  partyType: PartyType;
  partyId: string;
  date: string;
  /** The stop number within the day. */
  slot: number;
  status: VisitStatus;
  /** Required for status skipped. */
  reason?: string | null;
  /** When the visit was marked done, skipped or rescheduled, with the phone's UTC offset. */
  statusChangedAt?: string | null;
  rescheduledToDate?: string | null;
  isUnplanned?: boolean;
  recurrence?: Recurrence;
  seriesId?: string | null;
  seriesStartDate?: string | null;
};

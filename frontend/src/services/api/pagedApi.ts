import {
  api,
  type GetRetailerHistoryApiArg,
  type GetRetailerHistoryApiResponse,
  type GetTeamFeedApiArg,
  type GetTeamFeedApiResponse,
} from './generatedApi';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

/** The generator has no infinite queries. Each name must end in "Pages": see `baseApi`. */
export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTeamFeedPages: build.infiniteQuery<
      GetTeamFeedApiResponse,
      Omit<GetTeamFeedApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: '/team-feed',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['team-feed'],
    }),
    getRetailerHistoryPages: build.infiniteQuery<
      GetRetailerHistoryApiResponse,
      Pick<GetRetailerHistoryApiArg, 'id'>,
      string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/retailers/${queryArg.id}/history`,
        params: { cursor: pageParam },
      }),
      providesTags: ['retailers'],
    }),
  }),
});

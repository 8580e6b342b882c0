import type { QueryResult } from '../../services/api/queryResult';

/** The combined `data` is defined once every query has data; `updatedAt` is the oldest one. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
  [Name in keyof Data]: QueryResult<Data[Name]>;
}): QueryResult<Data> {
  const namedResults = Object.entries<QueryResult<unknown>>(queries);
  const results = namedResults.map(([, result]) => result);
  const resultsWithoutData = results.filter(({ data }) => data === undefined);
  const hasData = resultsWithoutData.length === 0;
  // While one query is loading, another's failed refresh must not turn the screen into an error.
  const error =
    (hasData ? results : resultsWithoutData).find((result) => result.error)
      ?.error ?? null;
  const [oldestUpdatedAt = null] = results
    .flatMap(({ updatedAt }) => updatedAt ?? [])
    .sort(
      (timestampA, timestampB) =>
        Date.parse(timestampA) - Date.parse(timestampB),
    );

  return {
    data: hasData
      ? (Object.fromEntries(
          namedResults.map(([name, { data }]) => [name, data]),
        ) as Data)
      : undefined,
    updatedAt: oldestUpdatedAt,
    error,
    isLoading: !hasData && !error,
    refresh: async () => {
      await Promise.all(results.map(({ refresh }) => refresh()));
    },
  };
}

import { api, type DistributorDto } from '../../services/api/generatedApi';
import type { QueryResult } from '../../services/api/queryResult';
import { useCachedQuery } from '../queries/useCachedQuery';

export function useDistributors(): QueryResult<DistributorDto[]> {
  return useCachedQuery(api.endpoints.getDistributors, undefined);
}

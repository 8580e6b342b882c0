import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { sortOverLimitFirst } from '../../../domain/credit/credit';
import { useDistributors } from '../../../domain/credit/useDistributors';
import type { DistributorDto } from '../../../services/api/generatedApi';
import type { QueryResult } from '../../../services/api/queryResult';
import { useSearchResults } from '../../../utils/useSearchResults';

interface CreditList {
  query: QueryResult<DistributorDto[]>;
  visibleDistributors: readonly DistributorDto[];
  /** True while the list holds only the distributor that the URL names. */
  isSingleDistributor: boolean;
  searchText: string;
  /** Also clears the URL's distributor filter. */
  changeSearchText: (searchText: string) => void;
}

function getSearchText({ name, code, openOrders }: DistributorDto): string {
  return [name, code, ...openOrders.map((order) => order.number)].join(' ');
}

export function useCreditList(): CreditList {
  const params = useLocalSearchParams<{ distributorId?: string }>();
  const [linkedDistributorId, setLinkedDistributorId] = useState(
    params.distributorId,
  );
  const [searchText, setSearchText] = useState('');
  const query = useDistributors();
  const distributors = useMemo(
    () => sortOverLimitFirst(query.data ?? []),
    [query.data],
  );
  const matches = useSearchResults(distributors, getSearchText, searchText);
  const linkedDistributor = distributors.find(
    ({ id }) => id === linkedDistributorId,
  );

  function changeSearchText(text: string): void {
    setLinkedDistributorId(undefined);
    setSearchText(text);
  }

  return {
    query,
    visibleDistributors: linkedDistributor ? [linkedDistributor] : matches,
    isSingleDistributor: linkedDistributor !== undefined,
    searchText,
    changeSearchText,
  };
}

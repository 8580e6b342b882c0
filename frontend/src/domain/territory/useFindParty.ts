import { useCallback } from 'react';
import {
  toRetailerParty,
  toStockistParty,
  type Party,
  type PartyType,
} from './party';
import { useRetailersById, useStockistsById } from './useTerritory';

/** Returns null while the territory loads, and for a party that is no longer assigned to the user. */
type FindParty = (partyType: PartyType, partyId: string) => Party | null;

export function useFindParty(): FindParty {
  const retailersById = useRetailersById();
  const stockistsById = useStockistsById();
  return useCallback(
    (partyType, partyId) => {
      if (partyType === 'retailer') {
        const retailer = retailersById.get(partyId);
        return retailer ? toRetailerParty(retailer) : null;
      }
      const stockist = stockistsById.get(partyId);
      return stockist ? toStockistParty(stockist) : null;
    },
    [retailersById, stockistsById],
  );
}

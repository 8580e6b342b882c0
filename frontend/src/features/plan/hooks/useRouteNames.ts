import {
  useRetailersById,
  useRoutesById,
} from '../../../domain/territory/useTerritory';

/** Returns a function that names the routes of the given parties: "Adyar Market, Mylapore". */
export function useRouteNames(): (partyIds: readonly string[]) => string {
  const retailersById = useRetailersById();
  const routesById = useRoutesById();
  return (partyIds) => {
    const routeIds = new Set(
      partyIds.flatMap((partyId) => retailersById.get(partyId)?.routeId ?? []),
    );
    return [...routeIds]
      .flatMap((routeId) => routesById.get(routeId)?.name ?? [])
      .join(', ');
  };
}

import type { RouteDto } from '../../services/api/generatedApi';
import type { WithDistance } from '../../utils/nearestFirst';
import type { Party } from './party';

export function getPartySearchText({
  item,
}: {
  item: Pick<Party, 'name' | 'code' | 'address'>;
}): string {
  return `${item.name} ${item.code} ${item.address ?? ''}`;
}

export function getRouteSearchText({ item }: WithDistance<RouteDto>): string {
  return `${item.name} ${item.code} ${item.salesmanName ?? ''}`;
}

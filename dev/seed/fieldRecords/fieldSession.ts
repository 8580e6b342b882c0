import type {
  PartyType,
  RetailerDto,
  RouteDto,
  StockistDto,
} from '../../../frontend/src/services/api/generatedApi';
import {
  hasCoordinates,
  type OptionalCoordinates,
} from '../../../frontend/src/utils/geo';
import type { Territory } from '../company/territory';
import { createRandom, type Random } from '../random';
import type { SeedApi, SendRequest } from '../seedApi';
import type { SeedCalendar } from '../seedCalendar';

export interface Party extends OptionalCoordinates {
  type: PartyType;
  id: string;
  name: string;
  routeId?: string;
}

/** A signed-in supervisor, with the territory as the server returns it. */
export interface FieldSession {
  territory: Territory;
  sendRequest: SendRequest;
  calendar: SeedCalendar;
  random: Random;
  routes: RouteDto[];
  parties: Party[];
}

export async function startFieldSession(
  api: SeedApi,
  territory: Territory,
  calendar: SeedCalendar,
): Promise<FieldSession> {
  const { email } = territory.supervisor;
  const sendRequest = await api.signIn(email);
  const routes = await sendRequest<RouteDto[]>('GET', '/routes');
  const retailers = await sendRequest<RetailerDto[]>('GET', '/retailers');
  const stockists = await sendRequest<StockistDto[]>('GET', '/stockists');
  return {
    territory,
    sendRequest,
    calendar,
    random: createRandom(`records-${email}`),
    routes,
    parties: [
      ...retailers.map((retailer): Party => ({
        ...retailer,
        type: 'retailer',
      })),
      ...stockists.map((stockist): Party => ({
        ...stockist,
        type: 'stockist',
      })),
    ],
  };
}

export function getByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item {
  const match = items.find((item) => item.name === name);
  if (!match) {
    throw new Error(`No seeded record has the name "${name}"`);
  }
  return match;
}

/** A location fix within about 20 m of `origin`, or none if `origin` has no coordinates. */
export function createFix(
  origin: OptionalCoordinates,
  random: Random,
): OptionalCoordinates & { accuracyMeters?: number } {
  if (!hasCoordinates(origin)) {
    return {};
  }
  const addJitter = (degrees: number): number =>
    Number((degrees + random.nextFloat(-0.00012, 0.00012)).toFixed(6));
  return {
    lat: addJitter(origin.lat),
    lng: addJitter(origin.lng),
    accuracyMeters: random.nextInteger(5, 18),
  };
}

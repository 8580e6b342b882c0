/** Valid write requests, of which a test overrides only the fields that it is about. */
import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { VisitResultDto } from '../../src/visits/dto/save-visits.dto.js';
import { createRetailer, createRoute } from './territory.js';
import type { TestServer } from './test-server.js';
import type { TestUser } from './users.js';

type Client = Pick<TestUser, 'http'>;
export type Fields = Record<string, unknown>;
export type FormFields = Record<string, string | number | boolean | string[]>;
export type VisitBody = Fields & { id: string };

/** Creates a route of `retailerCount` retailers for the user and returns their ids. */
export async function createRetailerIds(
  server: TestServer,
  userId: string,
  retailerCount: number,
): Promise<string[]> {
  const route = await createRoute(server, { userId });
  const retailerIds: string[] = [];
  while (retailerIds.length < retailerCount) {
    const retailer = await createRetailer(server, {
      routeId: route.id,
      name: `Retailer ${retailerIds.length}`,
    });
    retailerIds.push(retailer.id);
  }
  return retailerIds;
}

export function putAttendance(
  user: Client,
  date: string,
  fields: Fields = {},
): Test {
  return user.http.put(`/attendance/${date}`).send({
    baseRevision: 0,
    status: 'present',
    markedAt: '2025-03-10T09:00:00+05:30',
    ...fields,
  });
}

export function buildVisit(partyId: string, fields: Fields = {}): VisitBody {
  return {
    id: randomUUID(),
    baseRevision: 0,
    partyType: 'retailer',
    partyId,
    date: '2025-03-10',
    slot: 1,
    status: 'planned',
    ...fields,
  };
}

export function putVisit(
  user: Client,
  visit: VisitBody,
  fields: Fields = {},
): Test {
  return user.http.put(`/visits/${visit.id}`).send({ ...visit, ...fields });
}

export async function putVisits(
  user: Client,
  visits: VisitBody[],
): Promise<VisitResultDto[]> {
  const response = await user.http.put('/visits').send({ visits }).expect(200);
  return response.body as VisitResultDto[];
}

export function postInsight(
  user: Client,
  fields: FormFields = {},
  photos: Buffer[] = [],
): Test {
  const request = user.http.post('/insights').field({
    id: randomUUID(),
    baseRevision: 0,
    type: 'feedback',
    text: 'Asks for smaller packs',
    createdAt: '2025-03-10T11:00:00+05:30',
    ...fields,
  });
  for (const photo of photos) {
    request.attach('photos', photo, 'photo.jpg');
  }
  return request;
}

export function postStore(user: Client, fields: FormFields): Test {
  return user.http.post('/stores').field({
    id: randomUUID(),
    baseRevision: 0,
    name: 'Anand Traders',
    ownerLabel: 'Owner',
    channel: 'Kirana',
    address: '14 Canal Bank Road',
    lat: 13.0067,
    lng: 80.2571,
    createdAt: '2026-06-10T11:00:00+05:30',
    ...fields,
  });
}

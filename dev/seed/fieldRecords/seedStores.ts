import { setTimeout } from 'node:timers/promises';
import type {
  SaveStoreDto,
  StoreDto,
} from '../../../frontend/src/services/api/generatedApi';
import type { FakeDmsMode } from '../../fakes/dmsServer';
import { toFormData } from '../seedApi';
import { drawStorefrontPhoto } from './drawPhotos';
import { type FieldSession, getByName } from './fieldSession';

const RESULT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

// The last store leaves the fake DMS in its default mode.
const STORES = [
  {
    dmsMode: 'reject',
    dayOffset: -4,
    routeName: 'Kotturpuram',
    fields: {
      name: 'Gowri Fancy Corner',
      ownerLabel: 'Owner',
      channel: 'Kirana',
      address: '7 Ponniamman Koil Street, Kotturpuram',
      lat: 13.0228,
      lng: 80.2452,
    },
  },
  {
    dmsMode: 'accept',
    dayOffset: -2,
    routeName: 'Besant Nagar',
    fields: {
      name: 'Seaview Daily Needs',
      ownerLabel: 'Manager',
      channel: 'Supermarket',
      address: '31 6th Avenue, Besant Nagar',
      lat: 13.0021,
      lng: 80.2701,
    },
  },
] as const;

async function setDmsMode(dmsUrl: string, mode: FakeDmsMode): Promise<void> {
  const response = await fetch(`${dmsUrl}/mode/${mode}`, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(
      `DMS_BASE_URL ${dmsUrl} is not the fake DMS, which the seed needs`,
    );
  }
}

async function waitForDmsResult(
  { sendRequest }: FieldSession,
  storeId: string,
): Promise<void> {
  const deadlineMs = Date.now() + RESULT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const { state } = await sendRequest<StoreDto>('GET', `/stores/${storeId}`);
    if (state !== 'pending') {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Store ${storeId} has no DMS result after ${RESULT_TIMEOUT_MS} ms`,
  );
}

/** Submits one store that the fake DMS rejects, and one that it accepts. */
export async function seedStores(
  session: FieldSession,
  dmsUrl: string,
): Promise<void> {
  const { sendRequest, calendar, random, routes } = session;
  for (const { dmsMode, dayOffset, routeName, fields } of STORES) {
    const store: SaveStoreDto = {
      ...fields,
      id: random.nextUuid(),
      baseRevision: 0,
      routeId: getByName(routes, routeName).id,
      accuracyMeters: 8,
      createdAt: calendar.getTime(dayOffset, 15 * 60),
      photo: await drawStorefrontPhoto(random),
    };
    await setDmsMode(dmsUrl, dmsMode);
    await sendRequest('POST', '/stores', toFormData(store));
    await waitForDmsResult(session, store.id);
  }
}

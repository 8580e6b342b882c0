import type { SaveVisitsDto } from '../../../frontend/src/services/api/generatedApi';
import type { RecordType } from '../../../frontend/src/services/sync/recordTypes';
import { isObject } from '../../../frontend/src/utils/json';
import type { FakeRequest, FakeResponse } from './fakeHttp';
import type { FakeRecordTable, StoredRecord } from './FakeRecordTable';
import { toPage } from './readEndpoints';

const RECORD_TYPE_BY_COLLECTION: Partial<Record<string, RecordType>> = {
  attendance: 'attendance',
  visits: 'visit',
  insights: 'insight',
  stores: 'store',
};

const FORM_TEXT_FIELDS = {
  insight: [
    'id',
    'type',
    'text',
    'stockLevel',
    'retailerId',
    'retailerName',
    'createdAt',
  ],
  store: [
    'id',
    'name',
    'ownerLabel',
    'channel',
    'address',
    'routeId',
    'createdAt',
  ],
};
const FORM_NUMBER_FIELDS = ['baseRevision', 'lat', 'lng', 'accuracyMeters'];

/** A photo's server id is its local id in upper case: distinct from it, yet the same on a replay. */
function listPhotoIds(form: FormData, fieldName: string): unknown[] {
  const fileNames = form
    .getAll(fieldName)
    .map((part) => (typeof part === 'string' ? part : part.name));
  return [
    ...form.getAll('keptPhotoIds'),
    ...fileNames.map((fileName) => fileName.replace('.jpg', '').toUpperCase()),
  ];
}

function parseForm(
  type: 'insight' | 'store',
  form: FormData,
): Record<string, unknown> {
  const content: Record<string, unknown> = {
    isMocked: form.getAll('isMocked')[0] === 'true',
  };
  for (const name of FORM_TEXT_FIELDS[type]) {
    content[name] = form.getAll(name)[0] ?? null;
  }
  for (const name of FORM_NUMBER_FIELDS) {
    content[name] = form.getAll(name).map(Number)[0] ?? null;
  }
  return type === 'insight'
    ? { ...content, photoIds: listPhotoIds(form, 'photos') }
    : { ...content, photoId: listPhotoIds(form, 'photo')[0] ?? null };
}

function listRecords(
  type: RecordType,
  records: StoredRecord[],
  { params }: FakeRequest,
): unknown {
  const { from = '0000', to = '9999' } = params;
  const recordsInRange = records.filter(
    (record) =>
      !('date' in record) || (record.date >= from && record.date <= to),
  );
  if (type !== 'insight') {
    return recordsInRange;
  }
  const insights = recordsInRange
    .filter((record) => 'createdAt' in record)
    .sort(
      (recordA, recordB) =>
        Date.parse(recordB.createdAt) - Date.parse(recordA.createdAt),
    );
  return toPage(insights, params);
}

function saveVisits(
  table: FakeRecordTable,
  userId: string,
  { visits }: SaveVisitsDto,
): FakeResponse {
  const results = visits.map(({ baseRevision, isDeleted, ...content }) => {
    const reference = { userId, key: content.id, baseRevision };
    const { status, body } = isDeleted
      ? table.deleteRecord(reference)
      : table.writeRecord(reference, content);
    return status === 409 && isObject(body)
      ? { id: content.id, status, record: body.record, error: body }
      : { id: content.id, status, record: body, error: null };
  });
  return { status: 200, body: results };
}

/** Returns null when `request` is not for one of the four record types. */
export function handleRecordRequest(
  tables: Record<RecordType, FakeRecordTable>,
  userId: string,
  request: FakeRequest,
): FakeResponse | null {
  const [, collection = '', key = ''] = request.path.split('/');
  const type = RECORD_TYPE_BY_COLLECTION[collection];
  if (!type) {
    return null;
  }
  const table = tables[type];
  if (request.method === 'GET') {
    return key
      ? table.getRecord(userId, key)
      : {
          status: 200,
          body: listRecords(type, table.listRecords(userId), request),
        };
  }
  if (request.method === 'DELETE') {
    return table.deleteRecord({
      userId,
      key,
      baseRevision: Number(request.params.baseRevision),
    });
  }
  if (type === 'visit') {
    return saveVisits(table, userId, request.body as SaveVisitsDto);
  }
  const { baseRevision, ...content } =
    type === 'attendance'
      ? (request.body as Record<string, unknown>)
      : parseForm(type, request.body as FormData);
  return table.writeRecord(
    {
      userId,
      key: key || String(content.id),
      baseRevision: Number(baseRevision),
    },
    content,
  );
}

import { isObject } from '../../../utils/json';
import type { SaveVisitsDto } from '../../api/generatedApi';
import { createUnexpectedBodyError, toApiError } from '../../api/HttpClient';
import { MAX_VISITS_PER_REQUEST } from '../../api/inputLimits';
import type { LocalChange, ServerState } from '../recordEntry';
import {
  FIX_FIELD_NAMES,
  type RecordDefinition,
  type UploadResult,
} from './recordDefinition';

const BATCH_TIMEOUT_MS = 60_000;

/** True when the change can free a day's capacity, or a party's one visit of a day. */
function isReleasingCapacity({
  isDeleted,
  fields,
  changedFields,
}: LocalChange<'visit'>): boolean {
  return (
    isDeleted ||
    fields.status === 'rescheduled' ||
    changedFields.includes('date') ||
    changedFields.includes('partyId')
  );
}

/** A mere reorder never restores a visit deleted elsewhere, and removing a plan never deletes a visit done elsewhere. */
function isSuperseded(
  { isDeleted, fields, changedFields, mayHaveArrived }: LocalChange<'visit'>,
  { record }: ServerState<'visit'>,
): boolean {
  if (record === null) {
    return changedFields.every((name) => name === 'slot');
  }
  const mayBeOwnStatus = mayHaveArrived && changedFields.includes('status');
  const isDoneElsewhere =
    record.status === 'done' && fields.status === 'planned' && !mayBeOwnStatus;
  return isDeleted && isDoneElsewhere;
}

function toUploadResult(item: Record<string, unknown>): UploadResult {
  return item.error
    ? { error: toApiError(Number(item.status), item.error), body: item }
    : { error: null, body: item.record };
}

export const visitDefinition: RecordDefinition<'visit'> = {
  fieldGroups: [
    ['id', 'isUnplanned'],
    ['partyType', 'partyId', 'partyName'],
    ['date'],
    ['slot'],
    ['recurrence', 'seriesId', 'seriesStartDate'],
    [
      'status',
      'reason',
      'statusChangedAt',
      'rescheduledToDate',
      ...FIX_FIELD_NAMES,
    ],
  ],
  getKey: (visit) => visit.id,
  getDate: (visit) => visit.date,
  toFields: (visit) => visit,
  maxBatchSize: MAX_VISITS_PER_REQUEST,

  async uploadBatch(batch, { httpClient }) {
    const body: SaveVisitsDto = {
      visits: batch.map(({ change: { fields, baseRevision, isDeleted } }) => ({
        ...fields,
        baseRevision,
        isDeleted,
      })),
    };
    const request = {
      method: 'PUT',
      url: '/visits',
      body,
      timeoutMs: BATCH_TIMEOUT_MS,
    };
    const result = await httpClient.sendRequest(request);
    if (result.error) {
      return result;
    }
    return Array.isArray(result.body) && result.body.every(isObject)
      ? result.body.map(toUploadResult)
      : { error: createUnexpectedBodyError(request) };
  },

  isSuperseded,
  isPrerequisite: isReleasingCapacity,
  prerequisiteErrorCodes: ['DAY_FULL', 'DUPLICATE_VISIT'],
};

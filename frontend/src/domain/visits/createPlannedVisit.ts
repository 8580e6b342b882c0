import { toFixFields } from '../location/toFixFields';
import { createRecordId } from '../../services/sync/createRecordId';
import type { VisitFields } from '../../services/sync/recordTypes';
import type { BusinessDate } from '../../utils/dates';
import type { Party } from '../territory/party';

export type VisitParty = Pick<
  VisitFields,
  'partyType' | 'partyId' | 'partyName'
>;

export function toVisitParty({
  type,
  id,
  name,
}: Pick<Party, 'type' | 'id' | 'name'>): VisitParty {
  return { partyType: type, partyId: id, partyName: name };
}

/** `PlanEditor` assigns the final `slot`. */
export function createPlannedVisit(
  { partyType, partyId, partyName }: VisitParty,
  date: BusinessDate,
): VisitFields {
  return {
    id: createRecordId(),
    partyType,
    partyId,
    partyName,
    date,
    slot: 1,
    status: 'planned',
    reason: null,
    statusChangedAt: null,
    rescheduledToDate: null,
    isUnplanned: false,
    recurrence: 'none',
    seriesId: null,
    seriesStartDate: null,
    ...toFixFields(null),
  };
}

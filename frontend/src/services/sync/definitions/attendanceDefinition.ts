import type { SaveAttendanceDto } from '../../api/generatedApi';
import { FIX_FIELD_NAMES, type RecordDefinition } from './recordDefinition';
import { sendDeletion } from './uploadRequests';

export const attendanceDefinition: RecordDefinition<'attendance'> = {
  fieldGroups: [['date', 'status', 'markedAt', ...FIX_FIELD_NAMES]],
  getKey: (attendance) => attendance.date,
  hasNaturalKey: true,
  getDate: (attendance) => attendance.date,
  toFields: (attendance) => attendance,
  maxBatchSize: 1,

  async uploadBatch([entry], context) {
    const { fields, baseRevision, isDeleted } = entry.change;
    if (isDeleted) {
      return [await sendDeletion('/attendance', entry, context)];
    }
    const body: SaveAttendanceDto = { ...fields, baseRevision };
    return [
      await context.httpClient.sendRequest({
        method: 'PUT',
        url: `/attendance/${entry.key}`,
        body,
      }),
    ];
  },

  // Present is final, so marking it again on a second phone changes nothing.
  isSuperseded: (change, stored) =>
    change.fields.status === 'present' && stored.record?.status === 'present',
};

import { getCaptureDate } from './getCaptureDate';
import type { SaveInsightDto } from '../../api/generatedApi';
import {
  FIX_FIELD_NAMES,
  PHOTO_FIELD_NAMES,
  type RecordDefinition,
} from './recordDefinition';
import { sendDeletion, sendForm } from './uploadRequests';

export const insightDefinition: RecordDefinition<'insight'> = {
  fieldGroups: [
    ['id', 'createdAt'],
    ['type', 'stockLevel'],
    ['text'],
    ['retailerId', 'retailerName'],
    FIX_FIELD_NAMES,
    PHOTO_FIELD_NAMES,
  ],
  getKey: (insight) => insight.id,
  getDate: getCaptureDate,
  toFields: (insight) => ({
    ...insight,
    photoIds: [],
    keptPhotoIds: insight.photoIds,
  }),
  maxBatchSize: 1,

  async uploadBatch([entry], context) {
    if (entry.change.isDeleted) {
      return [await sendDeletion('/insights', entry, context)];
    }
    const { photoIds, ...fields } = entry.change.fields;
    const values = {
      ...fields,
      baseRevision: entry.change.baseRevision,
    } satisfies SaveInsightDto;
    return [
      await sendForm(
        { url: '/insights', values, photoFieldName: 'photos', photoIds },
        context,
      ),
    ];
  },
};

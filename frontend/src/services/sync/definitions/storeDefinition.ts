import type { SaveStoreDto } from '../../api/generatedApi';
import { getCaptureDate } from './getCaptureDate';
import {
  FIX_FIELD_NAMES,
  PHOTO_FIELD_NAMES,
  type RecordDefinition,
} from './recordDefinition';
import { sendDeletion, sendForm } from './uploadRequests';

export const storeDefinition: RecordDefinition<'store'> = {
  fieldGroups: [
    ['id', 'createdAt'],
    ['name'],
    ['ownerLabel'],
    ['channel'],
    ['address'],
    ['routeId'],
    FIX_FIELD_NAMES,
    PHOTO_FIELD_NAMES,
  ],
  getKey: (store) => store.id,
  getDate: getCaptureDate,
  toFields: (store) => ({
    ...store,
    photoIds: [],
    keptPhotoIds: store.photoId ? [store.photoId] : [],
  }),
  maxBatchSize: 1,

  async uploadBatch([entry], context) {
    if (entry.change.isDeleted) {
      return [await sendDeletion('/stores', entry, context)];
    }
    const { photoIds, ...fields } = entry.change.fields;
    const values = {
      ...fields,
      baseRevision: entry.change.baseRevision,
    } satisfies SaveStoreDto;
    return [
      await sendForm(
        { url: '/stores', values, photoFieldName: 'photo', photoIds },
        context,
      ),
    ];
  },
};

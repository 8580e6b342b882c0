import type { PhotoFileAdapter } from '../../../device/photoFiles';
import type { BusinessDate } from '../../../utils/dates';
import type { ApiErrorCode } from '../../api/apiError';
import type { HttpClient, HttpFailure } from '../../api/HttpClient';
import type { LocalChange, ServerState, UnsyncedEntry } from '../recordEntry';
import type { RecordFields, RecordType, ServerRecord } from '../recordTypes';

export const FIX_FIELD_NAMES = [
  'lat',
  'lng',
  'accuracyMeters',
  'isMocked',
] as const;
export const PHOTO_FIELD_NAMES = ['photoIds', 'keptPhotoIds'] as const;

export interface UploadContext {
  httpClient: HttpClient;
  photoFiles: PhotoFileAdapter;
}

export type UploadBatch<Type extends RecordType = RecordType> = [
  UnsyncedEntry<Type>,
  ...UnsyncedEntry<Type>[],
];

/** The server's answer for one record. */
export type UploadResult = { error: null; body: unknown } | HttpFailure;

/** Everything that the sync engine needs to know about one record type. */
export interface RecordDefinition<Type extends RecordType> {
  /** Every field, grouped. A conflict takes each group whole from one side. */
  fieldGroups: readonly (readonly (keyof RecordFields<Type> & string)[])[];
  getKey: (fields: RecordFields<Type>) => string;
  /** True when two phones can create the same key independently. */
  hasNaturalKey?: boolean;
  getDate: (fields: RecordFields<Type>) => BusinessDate;
  /** The result may have additional keys. */
  toFields: (record: ServerRecord<Type>) => RecordFields<Type>;
  maxBatchSize: number;
  /** Resolves to one result per entry, or to the failure of the whole request. */
  uploadBatch: (
    batch: UploadBatch<Type>,
    context: UploadContext,
  ) => Promise<UploadResult[] | HttpFailure>;
  /** True when `stored` should replace `change` in a conflict, instead of being merged with it. */
  isSuperseded?: (
    change: LocalChange<Type>,
    stored: ServerState<Type>,
  ) => boolean;
  /** True when the server may accept other changes only after this one, which is then sent first. */
  isPrerequisite?: (change: LocalChange<Type>) => boolean;
  /** The refusals that are retried while a prerequisite is still on its way. */
  prerequisiteErrorCodes?: readonly ApiErrorCode[];
}

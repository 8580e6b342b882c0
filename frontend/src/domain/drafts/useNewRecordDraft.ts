import type { ZodType } from 'zod/v3';
import type { RecordType } from '../../services/sync/recordTypes';
import { selectRecord } from '../records/recordSelectors';
import { useAppSelector } from '../useAppStore';
import { useDraft, type Draft } from './useDraft';

interface NewRecordDraftOptions<Values> {
  type: RecordType;
  name: string;
  schema: ZodType<Values>;
  hasUserInput: (draft: Values) => boolean;
}

/** `useDraft` for a form that creates a record. It ignores a draft that is empty or already saved. */
export function useNewRecordDraft<Values extends { id: string }>({
  type,
  name,
  schema,
  hasUserInput,
}: NewRecordDraftOptions<Values>): Draft<Values> {
  const { draft, ...draftState } = useDraft(name, schema);
  // The app can be killed after storing the record and before clearing its draft.
  const isSaved = useAppSelector(
    (state) =>
      draft !== null && selectRecord(state, type, draft.id) !== undefined,
  );
  return {
    ...draftState,
    draft: draft && hasUserInput(draft) && !isSaved ? draft : null,
  };
}

import { isObject } from '../../utils/json';
import {
  createClientError,
  isTransientError,
  type ApiError,
} from '../api/apiError';
import type { UploadResult } from './definitions/recordDefinition';
import {
  getEntryId,
  type ServerState,
  type UnsyncedEntry,
} from './recordEntry';
import type { RecordType, ServerRecord } from './recordTypes';

export type UploadOutcome =
  | { kind: 'accepted'; stored: ServerState }
  | { kind: 'conflict'; stored: ServerState }
  /** Fails the record at once. */
  | { kind: 'refused'; error: ApiError }
  /** Counts as one attempt. */
  | { kind: 'transient'; error: ApiError; retryAfterMs?: number }
  /** Ends the pass and counts no attempt. */
  | { kind: 'paused' };

export function classifyResult(
  sent: UnsyncedEntry,
  result: UploadResult | undefined,
): UploadOutcome {
  if (!result?.error) {
    const stored = parseServerState(sent, result?.body);
    return stored && (stored.record === null) === sent.change.isDeleted
      ? { kind: 'accepted', stored }
      : createUnexpectedOutcome(sent);
  }

  const { error, body, retryAfterMs } = result;
  if (
    error.code === 'OFFLINE' ||
    error.code === 'PASSWORD_CHANGE_REQUIRED' ||
    error.status === 401
  ) {
    return { kind: 'paused' };
  }
  if (error.code === 'REVISION_CONFLICT') {
    const stored = isObject(body) && parseServerState(sent, body.record);
    // A conflict with the revision that was sent would be resent without end.
    return stored && stored.revision !== sent.change.baseRevision
      ? { kind: 'conflict', stored }
      : createUnexpectedOutcome(sent);
  }
  return isTransientError(error)
    ? { kind: 'transient', error, retryAfterMs }
    : { kind: 'refused', error };
}

/** Returns null unless `body` is the record of `sent` or its tombstone. */
function parseServerState(
  sent: UnsyncedEntry,
  body: unknown,
): ServerState | null {
  if (!isObject(body) || typeof body.revision !== 'number') {
    return null;
  }
  if (body.id !== sent.key && body.date !== sent.key) {
    return null;
  }
  return toServerState(body as ServerRecord<RecordType>);
}

export function toServerState<Type extends RecordType>(
  record: ServerRecord<Type>,
): ServerState<Type> {
  return {
    revision: record.revision,
    record: record.deletedAt ? null : record,
  };
}

function createUnexpectedOutcome(sent: UnsyncedEntry): UploadOutcome {
  return {
    kind: 'transient',
    error: createClientError(
      'UNEXPECTED_RESPONSE',
      `The response is not record ${getEntryId(sent)}`,
    ),
  };
}

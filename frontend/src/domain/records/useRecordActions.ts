import { useMemo } from 'react';
import type {
  RecordFields,
  RecordType,
  RecordWrite,
} from '../../services/sync/recordTypes';
import type { SyncEngine } from '../../services/sync/SyncEngine';
import type { SessionManager } from '../session/SessionManager';
import { useSessionManager } from '../session/useSessionManager';

/**
 * Each action resolves after the storage write, rejects when that write fails, and never waits for
 * the network. Passing the resolved `RecordWrite` to `writeRecords` undoes the action.
 */
export interface RecordActions {
  writeRecords: <Type extends RecordType>(
    type: Type,
    write: RecordWrite<Type>,
  ) => Promise<RecordWrite<Type>>;
  saveRecord: <Type extends RecordType>(
    type: Type,
    fields: RecordFields<Type>,
  ) => Promise<RecordWrite<Type>>;
  deleteRecord: <Type extends RecordType>(
    type: Type,
    key: string,
  ) => Promise<RecordWrite<Type>>;
  retryRecord: (type: RecordType, key: string) => Promise<void>;
  retryAllRecords: () => Promise<void>;
  /** Restores the last server copy. */
  discardRecord: (type: RecordType, key: string) => Promise<void>;
}

function createRecordActions(sessionManager: SessionManager): RecordActions {
  async function runAction<Result>(
    action: (syncEngine: SyncEngine) => Promise<Result>,
  ): Promise<Result> {
    return action(sessionManager.getUserServices().syncEngine);
  }

  return {
    writeRecords: (type, write) =>
      runAction((engine) => engine.writeRecords(type, write)),
    saveRecord: (type, fields) =>
      runAction((engine) => engine.writeRecords(type, { save: [fields] })),
    deleteRecord: (type, key) =>
      runAction((engine) => engine.writeRecords(type, { delete: [key] })),
    retryRecord: (type, key) =>
      runAction((engine) => engine.retryRecord(type, key)),
    retryAllRecords: () => runAction((engine) => engine.retryAllRecords()),
    discardRecord: (type, key) =>
      runAction((engine) => engine.discardRecord(type, key)),
  };
}

export function useRecordActions(): RecordActions {
  const sessionManager = useSessionManager();
  return useMemo(() => createRecordActions(sessionManager), [sessionManager]);
}

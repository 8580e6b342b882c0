import type { LocalStore } from '../../services/sync/recordTypes';

/** `failed` is a failed upload; `rejected` is the DMS's answer. */
export type StoreStatus = 'pending' | 'synced' | 'rejected' | 'failed';

type StoreStates = Pick<LocalStore, 'syncState' | 'serverCopy'>;

/** Combines the upload state and the DMS state. A store is `synced` only once the DMS has accepted it. */
export function getStoreStatus({
  syncState,
  serverCopy,
}: StoreStates): StoreStatus {
  return syncState === 'synced' ? (serverCopy?.state ?? 'pending') : syncState;
}

/** A store can be edited or deleted until the DMS has it, and again after a rejection. */
export function isStoreEditable({ serverCopy }: StoreStates): boolean {
  return serverCopy?.isEditable ?? true;
}

export function isAwaitingDms({ syncState, serverCopy }: StoreStates): boolean {
  return syncState === 'synced' && serverCopy?.state === 'pending';
}

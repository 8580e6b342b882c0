import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { type Store, StoreState } from './store.entity.js';

export function isStoreEditable(store: Store): boolean {
  return store.handedOverAt === null || store.state === StoreState.Rejected;
}

export function assertStoreEditable(store: Store): void {
  if (!isStoreEditable(store)) {
    throw new ApiException(
      ErrorCode.StoreHandedOver,
      `Store ${store.id} has been handed over to the DMS`,
    );
  }
}

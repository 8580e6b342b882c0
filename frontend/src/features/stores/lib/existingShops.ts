import type { RetailerDto } from '../../../services/api/generatedApi';
import type { LocalStore } from '../../../services/sync/recordTypes';

export type ExistingShop = RetailerDto | LocalStore;

export function isOwnStore(shop: ExistingShop): shop is LocalStore {
  return 'syncState' in shop;
}

/** What the store `storeId` could duplicate. An accepted store is left out, because it is a retailer by now. */
export function listExistingShops(
  storeId: string,
  retailers: readonly RetailerDto[],
  stores: readonly LocalStore[],
): ExistingShop[] {
  return [
    ...retailers,
    ...stores.filter(
      (store) => store.id !== storeId && store.serverCopy?.state !== 'synced',
    ),
  ];
}

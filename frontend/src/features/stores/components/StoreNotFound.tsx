import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { storeText } from '../../../locales/stores';

export function StoreNotFound(): ReactElement {
  return (
    <EmptyState
      icon="storefront-outline"
      title={storeText.notFoundTitle}
      message={storeText.notFoundMessage}
      action={{
        label: storeText.showStores,
        onPress: () => router.dismissTo('/stores'),
      }}
    />
  );
}

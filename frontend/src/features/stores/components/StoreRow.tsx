import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { useToday } from '../../../domain/clock/useToday';
import { useStorePolling } from '../../../domain/records/useStorePolling';
import { getStoreStatus } from '../../../domain/stores/storeStatus';
import { storeText } from '../../../locales/stores';
import type { LocalStore } from '../../../services/sync/recordTypes';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { toBusinessDate } from '../../../utils/dates';
import { joinCaption } from '../../../utils/text';
import { describeStoreStatus, STORE_APPEARANCE } from '../lib/storeAppearance';
import { StoreFailureNotice } from './StoreFailureNotice';

interface StoreRowProps {
  store: LocalStore;
  routeName?: string;
}

function renderErrorNotice(store: LocalStore): ReactElement | null {
  if (getStoreStatus(store) === 'rejected') {
    return (
      <Notice
        tone="danger"
        message={describeStoreStatus(store)}
        action={{
          label: storeText.correct,
          onPress: () => router.navigate(`/stores/${store.id}/edit`),
        }}
      />
    );
  }
  return (
    store.failure && (
      <StoreFailureNotice storeId={store.id} failure={store.failure} />
    )
  );
}

export const StoreRow = memo(function StoreRow({
  store,
  routeName,
}: StoreRowProps): ReactElement {
  const today = useToday();
  const status = getStoreStatus(store);
  useStorePolling(store.id);
  return (
    <ListRow
      testID="store-row"
      title={store.name}
      subtitle={
        <>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {joinCaption(
              formatRelativeDate(toBusinessDate(store.createdAt), today),
              routeName,
            )}
          </AppText>
          {(status === 'pending' || status === 'synced') && (
            <AppText variant="captionStrong" color="secondary">
              {describeStoreStatus(store)}
            </AppText>
          )}
        </>
      }
      leading={<IconBadge icon="storefront-outline" />}
      trailing={<Pill {...STORE_APPEARANCE[status]} />}
      hasChevron={false}
      footer={renderErrorNotice(store)}
      onPress={() => router.navigate(`/stores/${store.id}`)}
    />
  );
});

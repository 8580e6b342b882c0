import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useToday } from '../../../domain/clock/useToday';
import { useStorePolling } from '../../../domain/records/useStorePolling';
import { getStoreStatus } from '../../../domain/stores/storeStatus';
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
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {joinCaption(
              formatRelativeDate(toBusinessDate(store.createdAt), today),
              routeName,
            )}
          </AppText>
          <AppText
            variant="captionStrong"
            color={status === 'rejected' ? 'danger' : 'secondary'}
            numberOfLines={3}
          >
            {describeStoreStatus(store)}
          </AppText>
        </>
      }
      leading={<IconBadge icon="storefront-outline" />}
      trailing={<Pill {...STORE_APPEARANCE[status]} />}
      hasChevron={false}
      footer={
        store.failure && (
          <StoreFailureNotice storeId={store.id} failure={store.failure} />
        )
      }
      onPress={() => router.push(`/stores/${store.id}`)}
    />
  );
});

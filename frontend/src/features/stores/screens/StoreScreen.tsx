import type { ReactElement, ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { PhotoStrip } from '../../../components/PhotoStrip';
import { Pill } from '../../../components/Pill';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { listRecordPhotos } from '../../../domain/photos/recordPhotos';
import {
  getStoreStatus,
  isAwaitingDms,
  isStoreEditable,
} from '../../../domain/stores/storeStatus';
import { ShopCard } from '../../../domain/territory/ShopCard';
import { storeText } from '../../../locales/stores';
import type { LocalStore } from '../../../services/sync/recordTypes';
import { PinCard } from '../components/PinCard';
import { RejectionNotice } from '../components/RejectionNotice';
import {
  AcceptedStoreActions,
  EditableStoreActions,
} from '../components/StoreActions';
import { StoreFailureNotice } from '../components/StoreFailureNotice';
import { StoreNotFound } from '../components/StoreNotFound';
import { StoreProgress } from '../components/StoreProgress';
import { useStoreFromUrl } from '../hooks/useStoreFromUrl';
import { STORE_APPEARANCE } from '../lib/storeAppearance';

function renderActions(store: LocalStore): ReactNode {
  const retailerId = store.serverCopy?.retailerId;
  if (retailerId) {
    return <AcceptedStoreActions retailerId={retailerId} />;
  }
  return isStoreEditable(store) && <EditableStoreActions store={store} />;
}

function StoreDetails({ store }: { store: LocalStore }): ReactElement {
  const photos = listRecordPhotos(store);
  return (
    <>
      <RejectionNotice store={store} />
      {store.failure && (
        <StoreFailureNotice storeId={store.id} failure={store.failure} />
      )}
      <ShopCard
        shop={store}
        contactRole={store.ownerLabel}
        badge={<Pill {...STORE_APPEARANCE[getStoreStatus(store)]} />}
      >
        {photos.length > 0 && <PhotoStrip photos={photos} />}
      </ShopCard>
      <SectionLabel label={storeText.progress.title} />
      <StoreProgress store={store} />
      {isAwaitingDms(store) && !isStoreEditable(store) && (
        <Notice
          icon="lock-closed-outline"
          title={storeText.lockedTitle}
          message={storeText.lockedMessage}
        />
      )}
      <SectionLabel label={storeText.pin.label} />
      <PinCard pin={store} />
    </>
  );
}

export function StoreScreen(): ReactElement {
  const query = useStoreFromUrl();
  return (
    <Screen
      title={storeText.detailTitle}
      bottomBar={query.data && renderActions(query.data)}
    >
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {(store) =>
          store ? (
            <ScrollBody onRefresh={query.refresh}>
              <StoreDetails store={store} />
            </ScrollBody>
          ) : (
            <StoreNotFound />
          )
        }
      </QueryView>
    </Screen>
  );
}

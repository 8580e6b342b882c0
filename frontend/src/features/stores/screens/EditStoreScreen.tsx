import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { navigateBack } from '../../../components/navigateBack';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { useDraft } from '../../../domain/drafts/useDraft';
import { isStoreEditable } from '../../../domain/stores/storeStatus';
import { storeText } from '../../../locales/stores';
import type { LocalStore } from '../../../services/sync/recordTypes';
import { StoreForm } from '../components/StoreForm';
import { StoreNotFound } from '../components/StoreNotFound';
import { useStoreFromUrl } from '../hooks/useStoreFromUrl';
import { storeDraftSchema, toStoreFormValues } from '../lib/storeForm';

function EditStoreForm({ store }: { store: LocalStore }): ReactElement | null {
  const { isLoaded, ...draftOptions } = useDraft(
    `store/${store.id}`,
    storeDraftSchema,
  );
  return isLoaded ? (
    <StoreForm
      {...draftOptions}
      initialValues={toStoreFormValues(store)}
      editedStore={store}
      onSaved={navigateBack}
    />
  ) : null;
}

export function EditStoreScreen(): ReactElement {
  const query = useStoreFromUrl();

  if (query.data && isStoreEditable(query.data)) {
    return <EditStoreForm store={query.data} />;
  }
  return (
    <Screen title={storeText.form.editTitle}>
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {(store) =>
          store ? (
            <EmptyState
              icon="lock-closed-outline"
              title={storeText.lockedTitle}
              message={storeText.lockedMessage}
              action={{ label: storeText.goBack, onPress: navigateBack }}
            />
          ) : (
            <StoreNotFound />
          )
        }
      </QueryView>
    </Screen>
  );
}

import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { LastUpdated } from '../../../components/LastUpdated';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { SplitRow } from '../../../components/SplitRow';
import { useRecords } from '../../../domain/records/useRecords';
import { useRoutesById } from '../../../domain/territory/useTerritory';
import { storeText } from '../../../locales/stores';
import type { LocalStore } from '../../../services/sync/recordTypes';
import { useSearchResults } from '../../../utils/useSearchResults';
import { StoreRow } from '../components/StoreRow';

function getSearchText({ name, address, serverCopy }: LocalStore): string {
  return `${name} ${address} ${serverCopy?.dmsCode ?? ''}`;
}

function sortNewestFirst(stores: readonly LocalStore[]): LocalStore[] {
  return [...stores].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export function StoresScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useRecords('store');
  const routesById = useRoutesById();
  const stores = useMemo(() => sortNewestFirst(query.data ?? []), [query.data]);
  const matches = useSearchResults(stores, getSearchText, searchText);
  const hasStores = stores.length > 0;

  return (
    <Screen
      title={storeText.listTitle}
      search={
        hasStores
          ? {
              value: searchText,
              onChangeText: setSearchText,
              placeholder: storeText.searchPlaceholder,
            }
          : undefined
      }
      bottomBar={
        <Button
          label={storeText.add}
          icon="add-outline"
          onPress={() => router.navigate('/stores/new')}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <CardList
            items={matches}
            getKey={(store) => store.id}
            renderRow={(store) => (
              <StoreRow
                store={store}
                routeName={routesById.get(store.routeId)?.name}
              />
            )}
            header={
              matches.length > 0 && (
                <SplitRow>
                  <SectionLabel label={storeText.count(matches.length)} />
                  <LastUpdated query={query} />
                </SplitRow>
              )
            }
            empty={
              hasStores ? (
                <NoMatchesState onClear={() => setSearchText('')} />
              ) : (
                <EmptyState
                  icon="storefront-outline"
                  title={storeText.emptyTitle}
                  message={storeText.emptyMessage}
                />
              )
            }
            onRefresh={query.refresh}
          />
        )}
      </QueryView>
    </Screen>
  );
}

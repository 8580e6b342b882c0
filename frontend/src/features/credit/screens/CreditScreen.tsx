import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { LastUpdated } from '../../../components/LastUpdated';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { SplitRow } from '../../../components/SplitRow';
import { countOverLimit } from '../../../domain/credit/credit';
import { creditText } from '../../../locales/credit';
import { DistributorCreditCard } from '../components/DistributorCreditCard';
import { OpenOrdersSheet } from '../components/OpenOrdersSheet';
import { useCreditList } from '../hooks/useCreditList';

export function CreditScreen(): ReactElement {
  const {
    query,
    visibleDistributors,
    isSingleDistributor,
    searchText,
    changeSearchText,
  } = useCreditList();
  const [sheetDistributorId, setSheetDistributorId] = useState<string | null>(
    null,
  );
  const sheetDistributor = query.data?.find(
    ({ id }) => id === sheetDistributorId,
  );
  const showAllDistributors = (): void => changeSearchText('');

  return (
    <Screen
      title={SCREEN_LINKS.credit.title}
      search={{
        value: searchText,
        onChangeText: changeSearchText,
        placeholder: creditText.searchPlaceholder,
      }}
    >
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {(distributors) =>
          distributors.length === 0 ? (
            <EmptyState
              icon={SCREEN_LINKS.credit.icon}
              title={creditText.emptyTitle}
              message={creditText.emptyMessage}
              onRefresh={query.refresh}
            />
          ) : (
            <CardList
              variant="cards"
              items={visibleDistributors}
              getKey={(distributor) => distributor.id}
              renderRow={(distributor) => (
                <DistributorCreditCard
                  distributor={distributor}
                  onShowOrders={setSheetDistributorId}
                />
              )}
              header={
                <SplitRow>
                  <AppText variant="caption" color="secondary">
                    {creditText.overLimitCount(
                      countOverLimit(distributors),
                      distributors.length,
                    )}
                  </AppText>
                  <LastUpdated query={query} />
                </SplitRow>
              }
              footer={
                isSingleDistributor && (
                  <Button
                    variant="secondary"
                    label={creditText.showAll}
                    onPress={showAllDistributors}
                  />
                )
              }
              empty={<NoMatchesState onClear={showAllDistributors} />}
              onRefresh={query.refresh}
            />
          )
        }
      </QueryView>
      {sheetDistributor && (
        <OpenOrdersSheet
          distributor={sheetDistributor}
          onClose={() => setSheetDistributorId(null)}
        />
      )}
    </Screen>
  );
}

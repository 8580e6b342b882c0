import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import {
  SkeletonBody,
  SkeletonCard,
  SkeletonRows,
} from '../../../components/Skeleton';
import {
  useRetailers,
  useRetailersById,
} from '../../../domain/territory/useTerritory';
import { dashboardText } from '../../../locales/dashboards';
import { territoryText } from '../../../locales/territory';
import { RetailerDetails } from '../components/RetailerDetails';

const text = dashboardText.retailer;

const SKELETON = (
  <SkeletonBody>
    <SkeletonCard />
    <SkeletonRows rowCount={4} />
  </SkeletonBody>
);

export function RetailerScreen(): ReactElement {
  const { retailerId } = useLocalSearchParams<{ retailerId: string }>();
  const query = useRetailers();
  const retailer = useRetailersById().get(retailerId);

  return (
    <Screen
      title={text.title}
      bottomBar={
        retailer && (
          <>
            <Button
              label={territoryText.planVisit}
              icon="calendar-outline"
              variant="secondary"
              onPress={() =>
                router.navigate(
                  `/plan?partyType=retailer&partyId=${retailerId}`,
                )
              }
            />
            <Button
              label={text.newInsight}
              icon="add-outline"
              onPress={() =>
                router.navigate(`/insights/new?retailerId=${retailerId}`)
              }
            />
          </>
        )
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {() =>
          retailer ? (
            <RetailerDetails retailer={retailer} retailersQuery={query} />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={text.notFoundTitle}
              message={text.notFoundMessage}
              action={{
                label: text.showRetailers,
                onPress: () => router.replace('/dashboards?tab=retailers'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

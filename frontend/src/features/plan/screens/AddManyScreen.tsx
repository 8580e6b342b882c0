import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useLocationState } from '../../../domain/location/useCurrentLocation';
import { RoutePicker } from '../../../domain/territory/RoutePicker';
import { getPartySearchText } from '../../../domain/territory/searchText';
import { useRoutesById } from '../../../domain/territory/useTerritory';
import { OmissionNotice } from '../../../domain/visits/OmissionNotice';
import { planText } from '../../../locales/plan';
import { territoryText } from '../../../locales/territory';
import type { RetailerDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { useSearchResults } from '../../../utils/useSearchResults';
import { AddManyFields } from '../components/add-many/AddManyFields';
import { RetailerCheckbox } from '../components/add-many/RetailerCheckbox';
import { PlanLoader, type LoadedPlan } from '../components/PlanLoader';
import { useAddMany } from '../hooks/useAddMany';

const text = planText.addMany;

export function AddManyScreen(): ReactElement {
  return (
    <PlanLoader title={text.title}>
      {(loadedPlan) => <AddManyContent {...loadedPlan} />}
    </PlanLoader>
  );
}

function getRetailerSearchText(retailer: RetailerDto): string {
  return getPartySearchText({ item: retailer });
}

function AddManyContent({ plan, query }: LoadedPlan): ReactElement {
  const form = useAddMany(plan);
  const route = useRoutesById().get(form.routeId ?? '');
  const { fix } = useLocationState();
  const [isPickerOpen, setIsPickerOpen] = useState(form.routeId === null);
  const [searchText, setSearchText] = useState('');
  const matches = useSearchResults(
    form.retailers,
    getRetailerSearchText,
    searchText,
  );
  const { addedVisits, omissions } = form.preview;
  const dayCount = new Set(addedVisits.map((visit) => visit.date)).size;
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <Screen
      title={text.title}
      search={
        route && {
          value: searchText,
          onChangeText: setSearchText,
          placeholder: territoryText.searchParties,
        }
      }
      bottomBar={
        route && (
          <Button
            icon="add-outline"
            label={
              dayCount > 1
                ? planText.addVisitsOnDays(addedVisits.length, dayCount)
                : planText.addVisits(addedVisits.length)
            }
            isDisabled={addedVisits.length === 0}
            isLoading={form.isSaving}
            onPress={form.saveVisits}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          route ? (
            <CardList
              items={matches}
              getKey={(retailer) => retailer.id}
              header={
                searchText === '' && (
                  <AddManyFields
                    form={form}
                    routeName={route.name}
                    onRoutePress={openPicker}
                  />
                )
              }
              renderRow={(retailer) => (
                <RetailerCheckbox
                  retailer={retailer}
                  isChecked={form.checkedIds.has(retailer.id)}
                  isAlreadyPlanned={form.plannedIds.has(retailer.id)}
                  onToggle={form.toggleRetailer}
                />
              )}
              empty={
                form.retailers.length > 0 ? (
                  <NoMatchesState onClear={() => setSearchText('')} />
                ) : (
                  <EmptyState
                    isCompact
                    icon="storefront-outline"
                    title={text.emptyTitle}
                    message={text.emptyMessage}
                  />
                )
              }
            />
          ) : (
            <EmptyState
              icon="map-outline"
              title={text.noRouteTitle}
              message={text.noRouteMessage}
              action={{ label: text.routePlaceholder, onPress: openPicker }}
            />
          )
        }
      </QueryView>
      {/* During a search the notice and the keyboard would cover the matches. */}
      {omissions.length > 0 && searchText === '' && (
        <View style={styles.omissions}>
          <OmissionNotice omissions={omissions} />
        </View>
      )}
      <RoutePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        origin={fix}
        selectedRouteId={form.routeId}
        onSelect={({ id }) => form.selectRoute(id)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  omissions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

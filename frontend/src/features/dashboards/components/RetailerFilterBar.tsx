import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useLocationState } from '../../../domain/location/useCurrentLocation';
import { RoutePicker } from '../../../domain/territory/RoutePicker';
import { useRoutesById } from '../../../domain/territory/useTerritory';
import { dashboardText } from '../../../locales/dashboards';
import { territoryText } from '../../../locales/territory';
import { spacing } from '../../../theme/metrics';
import type { RetailerFilter } from '../lib/retailerFilter';

const text = dashboardText.retailers;

const RETAILER_CLASSES = ['A', 'B', 'C'] as const;

interface RetailerFilterBarProps {
  filter: RetailerFilter;
  onChange: (changes: Partial<RetailerFilter>) => void;
}

interface ToggleChipProps {
  label: string;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function ToggleChip({
  label,
  isSelected,
  onChange,
}: ToggleChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={isSelected ? 'checkmark' : undefined}
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}

export function RetailerFilterBar({
  filter,
  onChange,
}: RetailerFilterBarProps): ReactElement {
  const [isRoutePickerOpen, setIsRoutePickerOpen] = useState(false);
  const { fix } = useLocationState();
  const routesById = useRoutesById();
  const route = filter.routeId ? routesById.get(filter.routeId) : undefined;

  function selectAllRoutes(): void {
    onChange({ routeId: null });
    setIsRoutePickerOpen(false);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={route?.name ?? text.allRoutes}
          icon="map-outline"
          isSelected={filter.routeId !== null}
          onPress={() => setIsRoutePickerOpen(true)}
        />
        <ToggleChip
          label={text.notBilled}
          isSelected={filter.isNotBilled}
          onChange={(isNotBilled) => onChange({ isNotBilled })}
        />
        <ToggleChip
          label={text.notVisited}
          isSelected={filter.isNotVisited}
          onChange={(isNotVisited) => onChange({ isNotVisited })}
        />
        {RETAILER_CLASSES.map((retailerClass) => (
          <ToggleChip
            key={retailerClass}
            label={territoryText.retailerClass(retailerClass)}
            isSelected={filter.retailerClass === retailerClass}
            onChange={(isSelected) =>
              onChange({ retailerClass: isSelected ? retailerClass : null })
            }
          />
        ))}
      </ScrollView>
      <RoutePicker
        isOpen={isRoutePickerOpen}
        onClose={() => setIsRoutePickerOpen(false)}
        origin={fix}
        selectedRouteId={filter.routeId}
        onSelect={({ id }) => onChange({ routeId: id })}
        header={
          <ListRow
            title={text.allRoutes}
            leading={
              route ? (
                <IconBadge icon="layers-outline" tone="neutral" />
              ) : (
                <IconBadge icon="checkmark" />
              )
            }
            hasChevron={false}
            onPress={selectAllRoutes}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});

import { useEffect, useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { SelectField } from '../../../components/SelectField';
import { RoutePicker } from '../../../domain/territory/RoutePicker';
import { useRoutesNearestFirst } from '../../../domain/territory/useRoutesNearestFirst';
import { storeText } from '../../../locales/stores';
import type { StoreFormValues, ValidStoreValues } from '../lib/storeForm';

interface RouteFieldProps {
  form: UseFormReturn<StoreFormValues, unknown, ValidStoreValues>;
}

/** Follows the route nearest to the pin until the user chooses one. */
export function RouteField({
  form: { control, setValue },
}: RouteFieldProps): ReactElement {
  const {
    field: { value: routeId, onChange },
    fieldState,
  } = useController({ control, name: 'routeId' });
  const pin = useWatch({ control, name: 'pin' });
  const isRouteChosen = useWatch({ control, name: 'isRouteChosen' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: routes = [] } = useRoutesNearestFirst(pin);
  const nearestRouteId = routes.find(({ distanceKm }) => distanceKm !== null)
    ?.item.id;

  useEffect(() => {
    if (!isRouteChosen && nearestRouteId && nearestRouteId !== routeId) {
      onChange(nearestRouteId);
    }
  }, [isRouteChosen, nearestRouteId, routeId, onChange]);

  return (
    <>
      <SelectField
        label={storeText.form.route}
        placeholder={storeText.form.routePlaceholder}
        value={
          routes.find(({ item }) => item.id === routeId)?.item.name ?? null
        }
        detail={
          routeId === nearestRouteId ? storeText.form.nearestRoute : undefined
        }
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <RoutePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        origin={pin}
        selectedRouteId={routeId}
        onSelect={(route) => {
          setValue('isRouteChosen', true);
          onChange(route.id);
        }}
      />
    </>
  );
}

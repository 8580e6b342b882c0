import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Field } from '../../../components/Field';
import { LocationNotice } from '../../../components/LocationNotice';
import { Notice } from '../../../components/Notice';
import { storeText } from '../../../locales/stores';
import { formatDistance } from '../../../utils/geo';
import { usePinCapture } from '../hooks/usePinCapture';
import type { StoreFormValues, ValidStoreValues } from '../lib/storeForm';
import { PinCard } from './PinCard';

const text = storeText.pin;

/** A restored draft keeps its pin, which beyond this distance may belong to another shop. */
const MAX_NEARBY_DISTANCE_KM = 0.2;

interface PinFieldProps {
  control: Control<StoreFormValues, unknown, ValidStoreValues>;
  isNewStore: boolean;
  /** Null when there is no map to place the pin on. */
  onOpenEditor: (() => void) | null;
}

export function PinField({
  control,
  isNewStore,
  onOpenEditor,
}: PinFieldProps): ReactElement {
  const {
    field: { value: pin, onChange },
    fieldState,
  } = useController({ control, name: 'pin' });
  const { isLocating, distanceKm, capturePin } = usePinCapture(pin, onChange);
  return (
    <>
      <Field label={text.label} error={fieldState.error?.message}>
        <PinCard
          pin={pin}
          isLocating={isLocating}
          buttons={
            <ButtonRow>
              <Button
                label={text.useMyLocation}
                icon="locate-outline"
                variant="secondary"
                size="compact"
                isLoading={isLocating}
                onPress={capturePin}
              />
              {onOpenEditor && (
                <Button
                  label={pin ? text.move : text.place}
                  icon="move-outline"
                  variant="secondary"
                  size="compact"
                  onPress={onOpenEditor}
                />
              )}
            </ButtonRow>
          }
        />
      </Field>
      {isNewStore &&
        distanceKm !== null &&
        distanceKm > MAX_NEARBY_DISTANCE_KM && (
          <Notice
            tone="warning"
            message={text.distantPin(formatDistance(distanceKm))}
          />
        )}
      <LocationNotice reason={text.locationReason} />
    </>
  );
}

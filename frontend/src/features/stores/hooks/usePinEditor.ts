import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../../device/adapters';
import { useLocationState } from '../../../domain/location/useCurrentLocation';
import { useRetailers } from '../../../domain/territory/useTerritory';
import {
  calculateDistanceKm,
  hasCoordinates,
  type Coordinates,
} from '../../../utils/geo';
import type { StoreFormValues, ValidStoreValues } from '../lib/storeForm';

/** A map at rest reports its centre only to about a metre. */
const MIN_MOVE_DISTANCE_KM = 0.002;

interface PinEditorState {
  /** What the open editor first shows; null while it is closed. */
  initialPositions: readonly Coordinates[] | null;
  /** Null without a map, or without any position to open it at. */
  openEditor: (() => void) | null;
  closeEditor: () => void;
  confirmPosition: (position: Coordinates) => void;
}

export function usePinEditor({
  control,
  setValue,
}: UseFormReturn<StoreFormValues, unknown, ValidStoreValues>): PinEditorState {
  const { map } = useAdapters();
  const { fix } = useLocationState();
  const { data: retailers = [] } = useRetailers();
  const pin = useWatch({ control, name: 'pin' });
  const [initialPositions, setInitialPositions] = useState<
    readonly Coordinates[] | null
  >(null);
  const startPosition = pin ?? fix;
  const canOpen =
    map.isAvailable &&
    (startPosition !== null || retailers.some(hasCoordinates));

  function openEditor(): void {
    Keyboard.dismiss();
    setInitialPositions(
      startPosition ? [startPosition] : retailers.filter(hasCoordinates),
    );
  }

  function closeEditor(): void {
    setInitialPositions(null);
  }

  function confirmPosition({ lat, lng }: Coordinates): void {
    // An unmoved pin keeps its GPS accuracy.
    if (
      !pin ||
      calculateDistanceKm(pin, { lat, lng }) >= MIN_MOVE_DISTANCE_KM
    ) {
      setValue(
        'pin',
        { lat, lng, accuracyMeters: null, isMocked: pin?.isMocked ?? null },
        { shouldValidate: true },
      );
    }
    closeEditor();
  }

  return {
    initialPositions,
    openEditor: canOpen ? openEditor : null,
    closeEditor,
    confirmPosition,
  };
}

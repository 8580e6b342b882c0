import { useEffect } from 'react';
import { useToast } from '../../../components/ToastProvider';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { useLocationTracker } from '../../../domain/location/useLocationTracker';
import { storeText } from '../../../locales/stores';
import { findDistanceKm } from '../../../utils/geo';
import type { StorePin } from '../lib/storeForm';

interface PinCapture {
  isLocating: boolean;
  /** From the current fix to the pin; null when either is missing. */
  distanceKm: number | null;
  /** Replaces the pin with a new fix. */
  capturePin: () => Promise<void>;
}

/** Sets a missing pin from the first fix. An existing pin moves only when the user asks. */
export function usePinCapture(
  pin: StorePin | null,
  onChange: (pin: StorePin) => void,
): PinCapture {
  const { fix, isLocating } = useCurrentLocation({ shouldAsk: true });
  const { captureFix, getRecentFix } = useLocationTracker();
  const showToast = useToast();

  useEffect(() => {
    // `fix` can be the system's last known position, which is too old for a pin.
    const recentFix = fix && getRecentFix();
    if (!pin && recentFix) {
      onChange(recentFix);
    }
  }, [pin, fix, getRecentFix, onChange]);

  async function capturePin(): Promise<void> {
    const newFix = await captureFix({ shouldAsk: true });
    if (newFix) {
      onChange(newFix);
    } else {
      showToast({ message: storeText.pin.locateFailed, tone: 'danger' });
    }
  }

  return {
    isLocating,
    distanceKm: pin && findDistanceKm(fix, pin),
    capturePin,
  };
}

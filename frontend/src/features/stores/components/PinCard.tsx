import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useAdapters } from '../../../device/adapters';
import { MapCard } from '../../../domain/map/MapCard';
import { useMapCamera } from '../../../domain/map/useMapCamera';
import { storeText } from '../../../locales/stores';
import type { Tone } from '../../../theme/themes';
import type { StorePin } from '../lib/storeForm';
import { CenterPinMap } from './CenterPinMap';

const text = storeText.pin;

const MAP_HEIGHT = 120;

/** Beyond the radius of the duplicate check, a pin can be on the wrong shop. */
const MAX_GOOD_ACCURACY_METERS = 30;

interface PinCardProps {
  pin: StorePin | null;
  isLocating?: boolean;
  buttons?: ReactNode;
}

function describePin(
  pin: StorePin | null,
  isLocating: boolean,
): { title: string; subtitle: string; tone: Tone } {
  if (!pin) {
    return isLocating
      ? { title: text.locating, subtitle: text.locatingHint, tone: 'info' }
      : { title: text.missing, subtitle: text.missingHint, tone: 'neutral' };
  }
  const coordinates = `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`;
  if (pin.accuracyMeters === null) {
    return { title: text.placed, subtitle: coordinates, tone: 'info' };
  }
  const title = text.accuracy(Math.ceil(pin.accuracyMeters));
  return pin.accuracyMeters > MAX_GOOD_ACCURACY_METERS
    ? { title, subtitle: text.weakSignal, tone: 'warning' }
    : { title, subtitle: coordinates, tone: 'success' };
}

/** Ignores touches, so that a drag over it scrolls the page. */
function PinPreview({ pin }: { pin: StorePin }): ReactElement {
  const mapCamera = useMapCamera([pin]);
  return (
    <View aria-hidden style={styles.preview}>
      <CenterPinMap mapCamera={mapCamera} userPosition={null} />
    </View>
  );
}

export function PinCard({
  pin,
  isLocating = false,
  buttons,
}: PinCardProps): ReactElement {
  const { map } = useAdapters();
  const { title, subtitle, tone } = describePin(pin, isLocating);
  return (
    <MapCard
      mapHeight={MAP_HEIGHT}
      footer={
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={<IconBadge icon="location-outline" tone={tone} />}
          footer={buttons}
        />
      }
    >
      {map.isAvailable && pin && <PinPreview pin={pin} />}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAdapters } from '../../device/adapters';
import { mapText } from '../../locales/map';
import { MapCard, type MapCardProps } from './MapCard';
import { PinMapView, type PinMapViewProps } from './PinMapView';

type PinMapProps = PinMapViewProps & Omit<MapCardProps, 'children'>;

/** A map card. Without a map in this build, or without pins, a notice replaces the map and the footer stays. */
export function PinMap({
  mapHeight,
  footer,
  ...viewProps
}: PinMapProps): ReactElement {
  const { isAvailable } = useAdapters().map;

  if (!isAvailable || viewProps.pins.length === 0) {
    return (
      <>
        <Notice
          icon="map-outline"
          tone="neutral"
          message={isAvailable ? mapText.noPins : mapText.unavailable}
        />
        {footer && <MapCard footer={footer} />}
      </>
    );
  }
  return (
    <MapCard mapHeight={mapHeight} footer={footer}>
      <PinMapView {...viewProps} />
    </MapCard>
  );
}

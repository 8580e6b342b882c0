import type { MapMarker } from '../../device/map';
import { mapText } from '../../locales/map';
import type { Cluster } from './clustering';
import type { MapPin } from './mapPin';
import { PinMarker, type PinMarkerProps } from './PinMarker';

/** A marker has room for three characters. */
function formatMemberCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k+`;
}

function countVisited(pins: readonly MapPin[]): number {
  return pins.filter((pin) => pin.tone === 'success').length;
}

function getAppearance(
  { members }: Cluster<MapPin>,
  isSelected: boolean,
): PinMarkerProps {
  const { tone, label, icon } = members[0];
  if (members.length === 1) {
    return { tone, label, icon, isSelected, visitedShare: null };
  }
  return {
    tone: 'brand',
    label: formatMemberCount(members.length),
    isSelected,
    visitedShare: countVisited(members) / members.length,
  };
}

export function createMarker(
  cluster: Cluster<MapPin>,
  selectedPinId: string | null,
  onPress: () => void,
): MapMarker {
  const { lat, lng, members } = cluster;
  const [firstPin] = members;
  const isSelected = members.some((pin) => pin.id === selectedPinId);
  const appearance = getAppearance(cluster, isSelected);
  return {
    key: `${firstPin.id}:${JSON.stringify(appearance)}`,
    lat,
    lng,
    accessibleName:
      members.length > 1
        ? mapText.cluster(members.length, countVisited(members))
        : mapText.pin(firstPin.name, firstPin.description),
    isSelected,
    content: <PinMarker {...appearance} />,
    onPress,
  };
}

import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import type { Destination } from '../../device/externalApps';
import { commonText } from '../../locales/common';
import { mapText } from '../../locales/map';
import { useOpenDirections } from './useOpenDirections';

interface DestinationBarProps {
  destination: Destination;
  caption: string;
  onPress?: () => void;
}

/** A map's footer: names the destination that Navigate opens. */
export function DestinationBar({
  destination,
  caption,
  onPress,
}: DestinationBarProps): ReactElement {
  const openDirections = useOpenDirections();
  return (
    <ListRow
      title={destination.name}
      titleLineCount={1}
      subtitle={caption}
      onPress={onPress}
      actions={
        <Button
          label={commonText.navigate}
          aria-label={mapText.navigateTo(destination.name)}
          icon="navigate-outline"
          size="compact"
          onPress={() => openDirections(destination)}
        />
      }
    />
  );
}

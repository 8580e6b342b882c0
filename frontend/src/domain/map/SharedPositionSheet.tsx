import type { ReactElement } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { mapText } from '../../locales/map';
import type { MapPin } from './mapPin';

/** A master can give a whole market one coordinate; a longer list is virtualised. */
const MAX_UNVIRTUALIZED_ROWS = 6;

interface SharedPositionSheetProps {
  pins: readonly MapPin[];
  onSelectPin: (pinId: string) => void;
  onClose: () => void;
}

/** Lists pins that no zoom can separate. */
export function SharedPositionSheet({
  pins,
  onSelectPin,
  onClose,
}: SharedPositionSheetProps): ReactElement {
  const isVirtualized = pins.length > MAX_UNVIRTUALIZED_ROWS;

  function renderRow(pin: MapPin): ReactElement {
    return (
      <ListRow
        key={pin.id}
        title={pin.name}
        subtitle={pin.description}
        leading={
          <IconBadge icon={pin.icon ?? 'storefront-outline'} tone={pin.tone} />
        }
        onPress={() => {
          onSelectPin(pin.id);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={mapText.sharedPositionTitle(pins.length)}
      size={isVirtualized ? 'tall' : 'content'}
    >
      {isVirtualized ? (
        <SheetList
          items={pins}
          getKey={(pin) => pin.id}
          renderRow={renderRow}
        />
      ) : (
        <RowGroup>{pins.map(renderRow)}</RowGroup>
      )}
    </Sheet>
  );
}

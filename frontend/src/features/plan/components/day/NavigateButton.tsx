import type { ReactElement } from 'react';

import { IconButton } from '../../../../components/IconButton';
import { useOpenDirections } from '../../../../domain/map/useOpenDirections';
import { useFindParty } from '../../../../domain/territory/useFindParty';
import { mapText } from '../../../../locales/map';
import type { VisitFields } from '../../../../services/sync/recordTypes';
import { hasCoordinates } from '../../../../utils/geo';

/** Renders nothing for a party without coordinates. */
export function NavigateButton({
  visit,
}: {
  visit: VisitFields;
}): ReactElement | null {
  const party = useFindParty()(visit.partyType, visit.partyId);
  const openDirections = useOpenDirections();
  if (!party || !hasCoordinates(party)) {
    return null;
  }
  return (
    <IconButton
      icon="navigate-outline"
      label={mapText.navigateTo(party.name)}
      onPress={() => openDirections(party)}
    />
  );
}

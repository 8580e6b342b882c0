import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import type { PressHandler } from '../../../../components/Touchable';
import { useOpenDirections } from '../../../../domain/map/useOpenDirections';
import { useFindParty } from '../../../../domain/territory/useFindParty';
import { commonText } from '../../../../locales/common';
import { mapText } from '../../../../locales/map';
import { planText } from '../../../../locales/plan';
import type { VisitFields } from '../../../../services/sync/recordTypes';
import { hasCoordinates } from '../../../../utils/geo';

interface NextStopButtonsProps {
  visit: VisitFields;
  hasNavigateLabel: boolean;
  onDone: PressHandler;
}

/** A party without coordinates has no Navigate button. */
export function NextStopButtons({
  visit,
  hasNavigateLabel,
  onDone,
}: NextStopButtonsProps): ReactElement {
  const party = useFindParty()(visit.partyType, visit.partyId);
  const openDirections = useOpenDirections();

  function renderNavigateButton(): ReactElement | null {
    if (!party || !hasCoordinates(party)) {
      return null;
    }
    const accessibleName = mapText.navigateTo(party.name);
    const buttonProps = {
      icon: 'navigate-outline',
      onPress: () => openDirections(party),
    } as const;
    return hasNavigateLabel ? (
      <Button
        variant="secondary"
        size="compact"
        label={commonText.navigate}
        aria-label={accessibleName}
        {...buttonProps}
      />
    ) : (
      <IconButton label={accessibleName} {...buttonProps} />
    );
  }

  return (
    <>
      {renderNavigateButton()}
      <Button
        size="compact"
        label={commonText.done}
        aria-label={planText.row.markDone(visit.partyName)}
        onPress={onDone}
      />
    </>
  );
}

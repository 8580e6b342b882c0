import type { ReactElement, ReactNode } from 'react';
import { LocationNotice } from '../../components/LocationNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { territoryText } from '../../locales/territory';
import { joinCaption } from '../../utils/text';
import { useLocationState } from '../location/useCurrentLocation';

interface NearestFirstHeaderProps {
  /** Such as "12 routes". */
  countLabel: string;
  detail?: string;
  /** False when no item has coordinates, so that the list is in name order despite a fix. */
  hasLocatedItems?: boolean;
  children: ReactNode;
}

/** The header of a list sorted by distance: why location is missing, `children`, then the count and the order. */
export function NearestFirstHeader({
  countLabel,
  detail,
  hasLocatedItems = true,
  children,
}: NearestFirstHeaderProps): ReactElement {
  const { fix } = useLocationState();
  return (
    <>
      <LocationNotice reason={territoryText.locationReason} />
      {children}
      <SectionLabel
        label={joinCaption(
          countLabel,
          fix && hasLocatedItems
            ? territoryText.nearestFirst
            : territoryText.byName,
        )}
        detail={detail}
      />
    </>
  );
}

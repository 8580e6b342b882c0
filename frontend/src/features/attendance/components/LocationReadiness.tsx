import type { ReactElement } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { LocationNotice } from '../../../components/LocationNotice';
import { RowGroup } from '../../../components/RowGroup';
import type { LocationState } from '../../../domain/location/LocationTracker';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { attendanceText } from '../../../locales/attendance';

const text = attendanceText.location;

function getReadinessTitle({ access, fix, isLocating }: LocationState): string {
  if (access === 'undetermined') {
    return text.notAsked;
  }
  if (fix) {
    return text.ready;
  }
  return access === null || isLocating ? text.searching : text.notFound;
}

/** Requests a fix before Mark present is tapped, and says whether the record will have one. */
export function LocationReadiness(): ReactElement {
  const location = useCurrentLocation({ shouldAsk: false });
  if (location.access === 'denied' || location.access === 'servicesOff') {
    return <LocationNotice reason={text.reason} />;
  }
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconBadge
            icon="location-outline"
            tone={location.fix ? 'success' : 'neutral'}
          />
        }
        title={getReadinessTitle(location)}
        subtitle={text.savedWithPresent}
      />
    </RowGroup>
  );
}

import type { ReactElement } from 'react';

import { useChangeLocationAccess } from '../domain/location/useChangeLocationAccess';
import { useLocationState } from '../domain/location/useCurrentLocation';
import { commonText } from '../locales/common';
import { Notice } from './Notice';

const text = commonText.location;

/** Explains missing location access and links to its remedy. `reason` says how location helps on this screen. */
export function LocationNotice({
  reason,
}: {
  reason: string;
}): ReactElement | null {
  const { access } = useLocationState();
  const changeLocationAccess = useChangeLocationAccess();
  if (access === null || access === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      title={
        access === 'servicesOff' ? text.servicesOffTitle : text.permissionTitle
      }
      message={reason}
      action={{
        label: access === 'undetermined' ? text.allow : text.openSettings,
        onPress: changeLocationAccess,
      }}
    />
  );
}

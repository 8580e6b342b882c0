import type { ReactElement } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { useAdapters } from '../../../device/adapters';
import type { LocationAccess } from '../../../device/location';
import { useChangeLocationAccess } from '../../../domain/location/useChangeLocationAccess';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import { useCameraPermission } from '../../../domain/photos/useCameraPermission';
import { settingsText } from '../../../locales/settings';
import type { Tone } from '../../../theme/themes';

const ACCESS_TONES: Record<LocationAccess, Tone> = {
  granted: 'success',
  denied: 'warning',
  servicesOff: 'warning',
  undetermined: 'neutral',
};

function AccessPill({
  access,
}: {
  access: LocationAccess | null;
}): ReactElement | null {
  return (
    access && (
      <Pill label={settingsText.access[access]} tone={ACCESS_TONES[access]} />
    )
  );
}

export function PermissionRows(): ReactElement {
  const { externalApps } = useAdapters();
  const location = useCurrentLocation({ shouldAsk: false });
  const changeLocationAccess = useChangeLocationAccess();
  const camera = useCameraPermission();

  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon="location-outline" />}
        title={settingsText.location}
        subtitle={settingsText.locationHint}
        trailing={<AccessPill access={location.access} />}
        onPress={changeLocationAccess}
      />
      <ListRow
        leading={<IconBadge icon="camera-outline" />}
        title={settingsText.camera}
        subtitle={settingsText.cameraHint}
        trailing={<AccessPill access={camera.permission} />}
        onPress={
          camera.permission === 'undetermined'
            ? camera.requestPermission
            : externalApps.openAppSettings
        }
      />
    </RowGroup>
  );
}

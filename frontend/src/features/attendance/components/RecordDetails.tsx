import type { ReactElement } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { SyncStatePill } from '../../../components/SyncStatePill';
import type { PressHandler } from '../../../components/Touchable';
import { attendanceText } from '../../../locales/attendance';
import { getErrorMessage } from '../../../locales/errors';
import type { LocalAttendance } from '../../../services/sync/recordTypes';
import { hasCoordinates } from '../../../utils/geo';

interface RecordDetailsProps {
  record: LocalAttendance;
  onRetry: PressHandler;
}

export function RecordDetails({
  record,
  onRetry,
}: RecordDetailsProps): ReactElement {
  const uploadText = attendanceText.upload[record.syncState];
  return (
    <RowGroup>
      {record.status === 'present' && <LocationRow record={record} />}
      <ListRow
        leading={
          <IconBadge
            icon="cloud-upload-outline"
            tone={record.syncState === 'synced' ? 'success' : 'neutral'}
          />
        }
        title={uploadText.title}
        subtitle={uploadText.hint}
        trailing={<SyncStatePill syncState={record.syncState} />}
        footer={
          record.syncState === 'failed' &&
          record.failure && (
            <SyncFailureNotice
              reason={getErrorMessage(record.failure)}
              onRetry={onRetry}
            />
          )
        }
      />
    </RowGroup>
  );
}

function LocationRow({ record }: { record: LocalAttendance }): ReactElement {
  const text = attendanceText.location;
  if (!hasCoordinates(record)) {
    return (
      <ListRow
        leading={<IconBadge icon="location-outline" tone="warning" />}
        title={text.missing}
        subtitle={text.missingHint}
      />
    );
  }
  return (
    <ListRow
      leading={<IconBadge icon="location-outline" tone="success" />}
      title={text.attached}
      subtitle={
        record.accuracyMeters !== null &&
        text.accuracy(Math.round(record.accuracyMeters))
      }
    />
  );
}

import type { ReactElement } from 'react';

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { attendanceText } from '../../../locales/attendance';
import { commonText } from '../../../locales/common';
import type { LocalAttendance } from '../../../services/sync/recordTypes';
import { formatTime } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import { PillLink } from './PillLink';

const { href } = SCREEN_LINKS.attendance;

export function AttendancePill({
  record,
}: {
  record: LocalAttendance | null;
}): ReactElement {
  if (!record) {
    return <PillLink href={href} label={attendanceText.notMarked} />;
  }
  const { label, tone, icon } = ATTENDANCE_APPEARANCE[record.status];
  if (record.syncState === 'failed') {
    return (
      <PillLink
        href={href}
        tone="danger"
        icon="alert-circle"
        label={joinCaption(label, commonText.syncState.failed)}
      />
    );
  }
  const time = record.status === 'present' && formatTime(record.markedAt);
  return (
    <PillLink
      href={href}
      tone={tone}
      icon={icon}
      label={joinCaption(label, time)}
    />
  );
}

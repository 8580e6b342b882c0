import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { attendanceText } from '../../../locales/attendance';
import { commonText } from '../../../locales/common';
import type { LocalAttendance } from '../../../services/sync/recordTypes';
import { formatTime } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import { PillLink } from './PillLink';

const { href } = SCREEN_LINKS.attendance;

/** On a narrower screen the heading beside the pill needs the icon's space. */
const MIN_WIDTH_WITH_ICON = 375;

export function AttendancePill({
  record,
}: {
  record: LocalAttendance | null;
}): ReactElement {
  const { width } = useWindowDimensions();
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
  const time =
    record.status === 'present' &&
    record.markedAt &&
    formatTime(record.markedAt);
  return (
    <PillLink
      href={href}
      tone={tone}
      icon={width < MIN_WIDTH_WITH_ICON ? undefined : icon}
      label={joinCaption(label, time)}
    />
  );
}

import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../domain/clock/useToday';
import { attendanceText } from '../../../locales/attendance';
import { teamText } from '../../../locales/team';
import { formatDateTime } from '../../../utils/dateFormat';
import type { BusinessDate } from '../../../utils/dates';
import { GRID_APPEARANCE } from '../lib/attendanceGrid';
import { describeAttendance } from '../lib/recordCaptions';
import type { MemberDay } from '../lib/teamDay';

const text = teamText.member;

export function MemberAttendanceRow({
  member,
}: {
  member: MemberDay;
}): ReactElement {
  const today = useToday();
  const { label, tone, icon } =
    GRID_APPEARANCE[member.dayStatus ?? 'notMarked'];
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={label}
      subtitle={
        <AppText variant="caption" color="secondary">
          {describeDay(member, today)}
        </AppText>
      }
    />
  );
}

function describeDay(
  { attendance, dayStatus, lastSeenAt }: MemberDay,
  today: BusinessDate,
): string {
  if (attendance) {
    return attendanceText.markedAt(
      describeAttendance(attendance, attendance.date),
    );
  }
  if (dayStatus === 'weekoff') {
    return text.weeklyOff;
  }
  return lastSeenAt === null
    ? text.phoneNeverOnline
    : text.phoneLastOnline(formatDateTime(lastSeenAt, today));
}

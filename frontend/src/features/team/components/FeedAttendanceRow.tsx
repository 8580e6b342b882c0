import { memo, type ReactElement } from 'react';
import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { Avatar } from '../../../components/Avatar';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import type { AttendanceDto } from '../../../services/api/generatedApi';
import type { BusinessDate } from '../../../utils/dates';
import { openTeamMember } from '../lib/openTeamMember';
import { describeAttendance } from '../lib/recordCaptions';

interface FeedAttendanceRowProps {
  userName: string;
  attendance: AttendanceDto;
  receivedDate: BusinessDate;
}

export const FeedAttendanceRow = memo(function FeedAttendanceRow({
  userName,
  attendance,
  receivedDate,
}: FeedAttendanceRowProps): ReactElement {
  const { label, tone } = ATTENDANCE_APPEARANCE[attendance.status];
  return (
    <ListRow
      testID="feed-attendance"
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={
        <AppText variant="caption" color="secondary">
          {describeAttendance(attendance, receivedDate)}
        </AppText>
      }
      trailing={<Pill label={label} tone={tone} />}
      hasChevron={false}
      onPress={() => openTeamMember(attendance.userId, attendance.date)}
    />
  );
});

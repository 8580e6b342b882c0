import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../domain/clock/useToday';
import { AchievementPill } from '../../../domain/targets/components/AchievementPill';
import { attendanceText } from '../../../locales/attendance';
import { teamText } from '../../../locales/team';
import { formatTime } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import type { DayStatus } from '../../../utils/workingDays';
import { openTeamMember } from '../lib/openTeamMember';
import { describeLastOnline } from '../lib/recordCaptions';
import type { MemberDay } from '../lib/teamDay';

export function TeamMemberRow({ member }: { member: MemberDay }): ReactElement {
  const today = useToday();
  return (
    <ListRow
      testID="team-member"
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={
        member.dayStatus === null ? (
          <AppText variant="caption" color="secondary">
            <AppText variant="captionStrong" color="warning">
              {attendanceText.notMarked}
            </AppText>
            {` · ${describeLastOnline(member.lastSeenAt, today)}`}
          </AppText>
        ) : (
          describeMarkedDay(member, member.dayStatus)
        )
      }
      trailing={<AchievementPill percent={member.targetPercent} />}
      onPress={() => openTeamMember(member.id)}
    />
  );
}

function describeMarkedDay(
  { attendance, visitCount, doneVisitCount }: MemberDay,
  status: DayStatus,
): string {
  if (status !== 'present' || !attendance?.markedAt) {
    return ATTENDANCE_APPEARANCE[status].label;
  }
  return joinCaption(
    teamText.presentAt(formatTime(attendance.markedAt)),
    visitCount === 0
      ? teamText.home.noVisits
      : teamText.home.visitProgress(doneVisitCount, visitCount),
  );
}

import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { useListRowStyles } from '../../../components/ListRow.styles';
import { PersonRowContent } from '../../../components/PersonRowContent';
import { Touchable } from '../../../components/Touchable';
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
  const rowStyles = useListRowStyles();
  const today = useToday();
  return (
    <Touchable
      testID="team-member"
      onPress={() => openTeamMember(member.id)}
      style={rowStyles.row}
      pressedStyle={rowStyles.pressed}
    >
      <PersonRowContent
        name={member.name}
        caption={
          member.dayStatus === null ? (
            <>
              <AppText variant="captionStrong" color="warning">
                {attendanceText.notMarked}
              </AppText>
              {` · ${describeLastOnline(member.lastSeenAt, today)}`}
            </>
          ) : (
            describeMarkedDay(member, member.dayStatus)
          )
        }
        pill={<AchievementPill percent={member.targetPercent} />}
        hasChevron
      />
    </Touchable>
  );
}

function describeMarkedDay(
  { attendance, visitCount, doneVisitCount }: MemberDay,
  status: DayStatus,
): string {
  if (status !== 'present' || !attendance?.markedAt) {
    return status === 'leave'
      ? teamText.home.onLeave
      : attendanceText.status[status];
  }
  return joinCaption(
    teamText.presentAt(formatTime(attendance.markedAt)),
    visitCount === 0
      ? teamText.home.noVisits
      : teamText.home.visitProgress(doneVisitCount, visitCount),
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { useListRowStyles } from '../../../components/ListRow.styles';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../domain/clock/useToday';
import { AchievementPill } from '../../../domain/targets/components/AchievementPill';
import { attendanceText } from '../../../locales/attendance';
import { teamText } from '../../../locales/team';
import { spacing } from '../../../theme/metrics';
import { formatTime } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import type { DayStatus } from '../../../utils/workingDays';
import { openTeamMember } from '../lib/openTeamMember';
import { describeLastOnline } from '../lib/recordCaptions';
import type { MemberDay } from '../lib/teamDay';

/** Unlike in ListRow, the caption runs under the pill, so that it fits one line on a small phone. */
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
      <Avatar name={member.name} />
      <View style={rowStyles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            style={rowStyles.text}
          >
            {member.name}
          </AppText>
          <AchievementPill percent={member.targetPercent} />
          <Icon name="chevron-forward-outline" size={18} color="secondary" />
        </View>
        <AppText variant="caption" color="secondary">
          {member.dayStatus === null ? (
            <>
              <AppText variant="captionStrong" color="warning">
                {attendanceText.notMarked}
              </AppText>
              {` · ${describeLastOnline(member.lastSeenAt, today)}`}
            </>
          ) : (
            describeMarkedDay(member, member.dayStatus)
          )}
        </AppText>
      </View>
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

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xxs,
  },
});

import { calculateAchievementPercent } from '../../../domain/targets/achievement';
import type { TeamMemberDto } from '../../../services/api/generatedApi';
import type { BusinessDate } from '../../../utils/dates';
import { comparePercents } from '../../../utils/percent';
import { sumBy } from '../../../utils/sumBy';
import { compareNames } from '../../../utils/text';
import {
  getDayStatus,
  type DayStatus,
  type Weekday,
} from '../../../utils/workingDays';

export interface MemberDay extends TeamMemberDto {
  /** Null when a working day is not marked. */
  dayStatus: DayStatus | null;
  targetPercent: number | null;
}

export interface TeamTotals {
  memberCount: number;
  presentCount: number;
  visitCount: number;
  doneVisitCount: number;
  insightCount: number;
  outOfStockCount: number;
}

export function toMemberDay(
  member: TeamMemberDto,
  date: BusinessDate,
  weeklyOffDay: Weekday,
): MemberDay {
  return {
    ...member,
    dayStatus: getDayStatus(date, {
      weeklyOffDay,
      attendanceByDate: { [date]: member.attendance ?? undefined },
    }),
    targetPercent: calculateAchievementPercent(member),
  };
}

/** Not marked first, then those in the field, then those with the day off; each group by lowest target percentage. */
export function sortByAttention(members: readonly MemberDay[]): MemberDay[] {
  return members
    .slice()
    .sort(
      (memberA, memberB) =>
        getAttentionRank(memberA) - getAttentionRank(memberB) ||
        comparePercents(memberA.targetPercent, memberB.targetPercent) ||
        compareNames(memberA.name, memberB.name),
    );
}

function getAttentionRank({ dayStatus }: MemberDay): number {
  if (dayStatus === null) {
    return 0;
  }
  return dayStatus === 'present' ? 1 : 2;
}

export function calculateTeamTotals(
  members: readonly TeamMemberDto[],
): TeamTotals {
  return {
    memberCount: members.length,
    presentCount: members.filter(
      (member) => member.attendance?.status === 'present',
    ).length,
    visitCount: sumBy(members, (member) => member.visitCount),
    doneVisitCount: sumBy(members, (member) => member.doneVisitCount),
    insightCount: sumBy(members, (member) => member.insightCount),
    outOfStockCount: sumBy(members, (member) => member.outOfStockCount),
  };
}

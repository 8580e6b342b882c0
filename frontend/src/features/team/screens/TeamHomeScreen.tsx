import type { ReactElement } from 'react';
import { HomeFrame } from '../../../components/HomeFrame';
import { QuerySection } from '../../../components/QuerySection';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonCard } from '../../../components/Skeleton';
import { StaleBanner } from '../../../components/StaleBanner';
import { useToday } from '../../../domain/clock/useToday';
import { useCompany } from '../../../domain/session/useSession';
import { teamText } from '../../../locales/team';
import { getMonth } from '../../../utils/dates';
import { NoTeamState } from '../components/NoTeamState';
import { TeamMemberRow } from '../components/TeamMemberRow';
import { TeamTiles } from '../components/TeamTiles';
import { TeamTotalsCard } from '../components/TeamTotalsCard';
import { useTeam, useTeamAttendance } from '../hooks/useTeam';
import { calculateAttendanceTotal } from '../lib/attendanceGrid';
import {
  calculateTeamTotals,
  sortByAttention,
  toMemberDay,
} from '../lib/teamDay';

export function TeamHomeScreen(): ReactElement {
  const today = useToday();
  const { weeklyOffDay } = useCompany();
  const teamQuery = useTeam(today);
  const attendanceQuery = useTeamAttendance(getMonth(today));
  const totals = calculateTeamTotals(teamQuery.data ?? []);

  return (
    <HomeFrame
      onRefresh={() =>
        Promise.all([teamQuery.refresh(), attendanceQuery.refresh()])
      }
    >
      {teamQuery.data && <StaleBanner query={teamQuery} />}
      {teamQuery.isLoading && <SkeletonCard />}
      {totals.memberCount > 0 && (
        <TeamTotalsCard totals={totals} query={teamQuery} />
      )}
      <TeamTiles
        outOfStockCount={totals.outOfStockCount}
        attendancePercent={
          calculateAttendanceTotal(attendanceQuery.data ?? []).percent
        }
      />
      <QuerySection query={teamQuery}>
        {(members) =>
          members.length === 0 ? (
            <NoTeamState onRefresh={teamQuery.refresh} />
          ) : (
            <>
              <SectionLabel
                label={teamText.home.supervisors}
                detail={teamText.home.targetColumn}
              />
              <RowGroup>
                {sortByAttention(
                  members.map((member) =>
                    toMemberDay(member, today, weeklyOffDay),
                  ),
                ).map((member) => (
                  <TeamMemberRow key={member.id} member={member} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QuerySection>
    </HomeFrame>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { IconBadge } from '../../../components/IconBadge';
import { LastUpdated } from '../../../components/LastUpdated';
import { ListRow } from '../../../components/ListRow';
import { navigateBack } from '../../../components/navigateBack';
import { QuerySection } from '../../../components/QuerySection';
import { QueryView } from '../../../components/QueryView';
import { RowGroup } from '../../../components/RowGroup';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToday } from '../../../domain/clock/useToday';
import { combineQueries } from '../../../domain/queries/combineQueries';
import { useCachedQuery } from '../../../domain/queries/useCachedQuery';
import { useCompany } from '../../../domain/session/useSession';
import { commonText } from '../../../locales/common';
import { teamText } from '../../../locales/team';
import { api, type TeamMemberDto } from '../../../services/api/generatedApi';
import type { BusinessDate } from '../../../utils/dates';
import { useTeam } from '../hooks/useTeam';
import { toMemberDay } from '../lib/teamDay';
import { MemberAttendanceRow } from './MemberAttendanceRow';
import { MemberVisitList } from './MemberVisitList';

const text = teamText.member;

interface MemberDayTabProps {
  userId: string;
  date: BusinessDate;
}

export function MemberDayTab({
  userId,
  date,
}: MemberDayTabProps): ReactElement {
  const today = useToday();
  const { weeklyOffDay } = useCompany();
  const teamQuery = useTeam(date);
  const visitsQuery = useCachedQuery(api.endpoints.getTeamVisits, {
    userId,
    date,
  });
  const dayQuery = combineQueries({ team: teamQuery, visits: visitsQuery });
  // Attendance is shown without waiting for the visits, which report their own first load.
  const screenQuery = dayQuery.data
    ? { ...dayQuery, data: teamQuery.data }
    : teamQuery;

  function renderDay(members: TeamMemberDto[]): ReactElement {
    const member = members.find(({ id }) => id === userId);
    if (!member) {
      return (
        <EmptyState
          icon="person-outline"
          title={text.missingTitle}
          message={text.missingMessage}
          action={{ label: commonText.back, onPress: navigateBack }}
        />
      );
    }
    const memberDay = toMemberDay(member, date, weeklyOffDay);
    return (
      <ScrollBody key={date} onRefresh={dayQuery.refresh}>
        <RowGroup>
          {(date <= today || memberDay.dayStatus !== null) && (
            <MemberAttendanceRow member={memberDay} />
          )}
          {member.insightCount > 0 && (
            <ListRow
              leading={<IconBadge icon={SCREEN_LINKS.insights.icon} />}
              title={text.insightCount(member.insightCount)}
              subtitle={text.openFeed}
              onPress={() =>
                router.navigate({
                  pathname: SCREEN_LINKS.teamFeed.href,
                  params: { userId, date },
                })
              }
            />
          )}
        </RowGroup>
        <QuerySection query={visitsQuery}>
          {(visits) => <MemberVisitList visits={visits} />}
        </QuerySection>
        <LastUpdated query={screenQuery} />
      </ScrollBody>
    );
  }

  return <QueryView query={screenQuery}>{renderDay}</QueryView>;
}

import { useState, type ReactElement } from 'react';
import { CardList } from '../../../components/CardList';
import { MonthToolbar } from '../../../components/MonthToolbar';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { getLastPlannableDate } from '../../../domain/attendance/attendanceRules';
import { useSelectedMonth } from '../../../domain/clock/useSelectedMonth';
import { useToday } from '../../../domain/clock/useToday';
import { teamText } from '../../../locales/team';
import { getMonth } from '../../../utils/dates';
import { AttendanceGridRow } from '../components/AttendanceGridRow';
import { AttendanceTotalCard } from '../components/AttendanceTotalCard';
import { MemberMonthSheet } from '../components/MemberMonthSheet';
import { NoTeamState } from '../components/NoTeamState';
import { useTeamAttendance } from '../hooks/useTeam';
import { calculateAttendanceTotal } from '../lib/attendanceGrid';
import { openTeamMember } from '../lib/openTeamMember';

export function TeamAttendanceScreen(): ReactElement {
  const today = useToday();
  const { month, setMonth } = useSelectedMonth();
  const query = useTeamAttendance(month);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedMember = query.data?.find(({ id }) => id === selectedUserId);

  return (
    <Screen
      title={SCREEN_LINKS.teamAttendance.title}
      toolbar={
        <MonthToolbar
          subject={teamText.attendance.subject}
          query={query}
          month={month}
          onChange={setMonth}
          maxMonth={getMonth(getLastPlannableDate(today))}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {(members) => (
          <CardList
            items={members}
            getKey={(member) => member.id}
            renderRow={(member) => (
              <AttendanceGridRow
                member={member}
                month={month}
                onPress={setSelectedUserId}
              />
            )}
            header={
              members.length > 0 && (
                <AttendanceTotalCard
                  total={calculateAttendanceTotal(members)}
                />
              )
            }
            empty={<NoTeamState onRefresh={query.refresh} />}
            onRefresh={query.refresh}
          />
        )}
      </QueryView>
      {selectedMember && (
        <MemberMonthSheet
          userId={selectedMember.id}
          name={selectedMember.name}
          initialMonth={month}
          onSelectDate={(date) => openTeamMember(selectedMember.id, date)}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </Screen>
  );
}

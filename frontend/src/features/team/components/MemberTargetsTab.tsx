import { useMemo, useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { useToday } from '../../../domain/clock/useToday';
import { useCachedQuery } from '../../../domain/queries/useCachedQuery';
import { useCompany } from '../../../domain/session/useSession';
import { CategoryChart } from '../../../domain/targets/components/CategoryChart';
import { GapCard } from '../../../domain/targets/components/GapCard';
import { TargetList } from '../../../domain/targets/components/TargetList';
import {
  listPaceDates,
  summarizeTargets,
} from '../../../domain/targets/targetSummary';
import type { TargetFilter } from '../../../domain/targets/useTargetFilter';
import { api } from '../../../services/api/generatedApi';
import { getMonth, type BusinessDate, type Month } from '../../../utils/dates';
import { joinCaption } from '../../../utils/text';
import { useTeamAttendance } from '../hooks/useTeam';
import { createMemberCalendar } from '../lib/attendanceGrid';

interface MemberTargetsTabProps {
  userId: string;
  filter: TargetFilter;
}

export function MemberTargetsTab({
  userId,
  filter,
}: MemberTargetsTabProps): ReactElement {
  const { month } = filter;
  const query = useCachedQuery(api.endpoints.getTeamTargets, { userId, month });
  const paceDates = useMemberPaceDates(userId, month);
  const [selectedDistributorId, setSelectedDistributorId] = useState<
    string | null
  >(null);
  const selectedProgress = summarizeTargets(
    query.data ?? [],
    paceDates,
  ).distributors.find(
    ({ distributor }) => distributor.id === selectedDistributorId,
  );

  return (
    <>
      <TargetList
        query={query}
        filter={filter}
        paceDates={paceDates}
        onDistributorPress={setSelectedDistributorId}
      />
      {selectedProgress && (
        <Sheet
          isOpen
          title={selectedProgress.distributor.name}
          subtitle={joinCaption(
            selectedProgress.distributor.type,
            selectedProgress.distributor.code,
          )}
          onClose={() => setSelectedDistributorId(null)}
        >
          <GapCard month={month} progress={selectedProgress} />
          <CategoryChart categories={selectedProgress.categories} />
        </Sheet>
      )}
    </>
  );
}

/** Uses the supervisor's own holidays and week-offs, so that manager and supervisor see the same pace. */
function useMemberPaceDates(userId: string, month: Month): BusinessDate[] {
  const today = useToday();
  const { weeklyOffDay } = useCompany();
  const records = useTeamAttendance(getMonth(today)).data?.find(
    ({ id }) => id === userId,
  )?.records;
  return useMemo(
    () =>
      listPaceDates(
        month,
        today,
        createMemberCalendar(records ?? [], weeklyOffDay),
      ),
    [month, today, records, weeklyOffDay],
  );
}

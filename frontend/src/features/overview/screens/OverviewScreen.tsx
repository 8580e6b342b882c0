import { useState, type ReactElement } from 'react';
import { CardList } from '../../../components/CardList';
import { MonthToolbar } from '../../../components/MonthToolbar';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { useSelectedMonth } from '../../../domain/clock/useSelectedMonth';
import { useCachedQuery } from '../../../domain/queries/useCachedQuery';
import { useCurrentUser } from '../../../domain/session/useSession';
import { overviewText } from '../../../locales/overview';
import { api } from '../../../services/api/generatedApi';
import { KpiCard } from '../components/KpiCard';
import { KpiRows } from '../components/KpiRows';
import { SupervisorKpiRow } from '../components/SupervisorKpiRow';
import { SupervisorKpiSheet } from '../components/SupervisorKpiSheet';
import {
  PRIMARY_KPI_NAMES,
  SECONDARY_KPI_NAMES,
  sortByTargetPercent,
} from '../lib/kpis';

export function OverviewScreen(): ReactElement {
  const user = useCurrentUser();
  const { month, setMonth, currentMonth } = useSelectedMonth();
  const query = useCachedQuery(api.endpoints.getOverview, { month });
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedSupervisor = query.data?.supervisors.find(
    ({ userId }) => userId === selectedUserId,
  );

  return (
    <Screen
      title={SCREEN_LINKS.overview.title}
      toolbar={
        <MonthToolbar
          subject={query.data?.regionName ?? user.region}
          query={query}
          month={month}
          onChange={setMonth}
          maxMonth={currentMonth}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {({ region, own, supervisors }) => (
          <CardList
            items={sortByTargetPercent(supervisors)}
            getKey={(supervisor) => supervisor.userId}
            renderRow={(supervisor) => (
              <SupervisorKpiRow
                supervisor={supervisor}
                onPress={setSelectedUserId}
              />
            )}
            header={
              <>
                {PRIMARY_KPI_NAMES.map((name) => (
                  <KpiCard
                    key={name}
                    name={name}
                    regionRatio={region[name]}
                    ownRatio={own[name]}
                  />
                ))}
                <KpiRows
                  names={SECONDARY_KPI_NAMES}
                  kpis={region}
                  ownKpis={own}
                />
                {supervisors.length > 0 && (
                  <SectionLabel
                    label={overviewText.supervisors}
                    detail={overviewText.supervisorOrder}
                  />
                )}
              </>
            }
            onRefresh={query.refresh}
          />
        )}
      </QueryView>
      {selectedSupervisor && (
        <SupervisorKpiSheet
          supervisor={selectedSupervisor}
          month={month}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </Screen>
  );
}

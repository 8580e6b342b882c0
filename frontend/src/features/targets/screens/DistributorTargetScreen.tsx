import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { QuerySection } from '../../../components/QuerySection';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { useToday } from '../../../domain/clock/useToday';
import { CategoryChart } from '../../../domain/targets/components/CategoryChart';
import { GapCard } from '../../../domain/targets/components/GapCard';
import { SalesFreshness } from '../../../domain/targets/components/SalesFreshness';
import {
  usePaceDates,
  useTargetSummary,
} from '../../../domain/targets/useTargets';
import { targetText } from '../../../locales/targets';
import { formatDate } from '../../../utils/dateFormat';
import { getMonth } from '../../../utils/dates';
import { TargetBlockerList } from '../components/TargetBlockerList';
import { useTargetBlockers } from '../hooks/useTargetBlockers';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

export function DistributorTargetScreen(): ReactElement {
  const { distributorId, month: monthParam = '' } = useLocalSearchParams<{
    distributorId: string;
    month?: string;
  }>();
  const currentMonth = getMonth(useToday());
  const month = MONTH_PATTERN.test(monthParam) ? monthParam : currentMonth;
  const summaryQuery = useTargetSummary(month);
  const blockersQuery = useTargetBlockers(distributorId);
  const paceDates = usePaceDates(month);
  const progress = summaryQuery.data?.distributors.find(
    ({ distributor }) => distributor.id === distributorId,
  );

  return (
    <Screen title={progress?.distributor.name ?? targetText.distributor.title}>
      <QueryView query={summaryQuery} skeleton={<SkeletonCards />}>
        {() =>
          progress ? (
            <ScrollBody
              onRefresh={() =>
                Promise.all([summaryQuery.refresh(), blockersQuery.refresh()])
              }
            >
              <GapCard month={month} progress={progress} />
              <CategoryChart categories={progress.categories} />
              {/* Credit, billing and activity describe today, so they explain no other month. */}
              {month === currentMonth && (
                <>
                  <SectionLabel label={targetText.blockers.title} />
                  <QuerySection query={blockersQuery}>
                    {(targetBlockers) => (
                      <TargetBlockerList
                        targetBlockers={targetBlockers}
                        distributorId={distributorId}
                      />
                    )}
                  </QuerySection>
                </>
              )}
              <SalesFreshness
                achievedAsOf={progress.achievedAsOf}
                query={summaryQuery}
                paceDates={paceDates}
              />
            </ScrollBody>
          ) : (
            <EmptyState
              icon={SCREEN_LINKS.targets.icon}
              title={targetText.empty.title(formatDate(month, 'longMonth'))}
              message={targetText.distributor.missingMessage}
              action={{
                label: targetText.distributor.showAll,
                onPress: () => router.dismissTo(SCREEN_LINKS.targets.href),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { AppText } from '../../../../components/AppText';
import { LocationNotice } from '../../../../components/LocationNotice';
import { useBodyPadding } from '../../../../components/useBodyPadding';
import { useLocationState } from '../../../../domain/location/useCurrentLocation';
import { useFindParty } from '../../../../domain/territory/useFindParty';
import type { Plan } from '../../../../domain/visits/plan';
import { isPlanned } from '../../../../domain/visits/visitStatus';
import { planText } from '../../../../locales/plan';
import type { LocalVisit } from '../../../../services/sync/recordTypes';
import { spacing } from '../../../../theme/metrics';
import type { BusinessDate } from '../../../../utils/dates';
import { useDayOrder } from '../../hooks/useDayOrder';
import { useDragGesture } from '../../hooks/useDragGesture';
import { useInitialScroll } from '../../hooks/useInitialScroll';
import { useMarkDone } from '../../hooks/useMarkDone';
import { describeVisit } from '../../lib/describeVisit';
import type { OpenSheet } from '../../lib/planSheet';
import { DaySummary } from './DaySummary';
import { EmptyDay } from './EmptyDay';
import { MoveVisitsNotice } from './MoveVisitsNotice';
import { VisitRow } from './VisitRow';

interface DayViewProps {
  plan: Plan;
  date: BusinessDate;
  onOpenSheet: OpenSheet;
}

// There is no pull to refresh: on Android, RefreshControl conflicts with the list's pan gesture.
export function DayView({
  plan,
  date,
  onOpenSheet,
}: DayViewProps): ReactElement {
  const { fix } = useLocationState();
  const isToday = date === plan.today;
  const origin = isToday ? fix : null;
  const { visits, remainingKm, moveStop, applyNearestOrder } = useDayOrder(
    plan,
    date,
    origin,
  );
  const { markDone } = useMarkDone();
  const findParty = useFindParty();
  const bodyPadding = useBodyPadding();
  const { panGesture, hasTouchEnded } = useDragGesture();
  const scrollProps = useInitialScroll<LocalVisit>(
    isToday ? visits.findIndex(isPlanned) : 0,
  );

  if (visits.length === 0) {
    return <EmptyDay plan={plan} date={date} />;
  }

  const firstPlannedVisit = visits.find(isPlanned);

  return (
    <ReorderableList
      {...scrollProps}
      data={visits}
      keyExtractor={(visit) => visit.id}
      panGesture={panGesture}
      onReorder={moveStop}
      contentContainerStyle={bodyPadding}
      renderItem={({ item: visit, index }) => (
        <VisitRow
          visit={visit}
          stopNumber={index + 1}
          caption={describeVisit(
            visit,
            findParty(visit.partyType, visit.partyId),
            origin,
          )}
          isNext={isToday && visit === firstPlannedVisit}
          isLast={index === visits.length - 1}
          hasTouchEnded={hasTouchEnded}
          onMarkDone={markDone}
          onOpenSheet={onOpenSheet}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <DaySummary
            plan={plan}
            date={date}
            remainingKm={remainingKm}
            onNearestOrder={applyNearestOrder}
          />
          <MoveVisitsNotice plan={plan} date={date} onOpenSheet={onOpenSheet} />
          {isToday && <LocationNotice reason={planText.day.locationReason} />}
        </View>
      }
      ListFooterComponent={
        firstPlannedVisit && (
          <AppText
            variant="caption"
            color="secondary"
            align="center"
            style={styles.hint}
          >
            {date > plan.today
              ? planText.day.futureGestureHint
              : planText.day.gestureHint}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: spacing.md },
  // The bottom padding lets the last row scroll clear of the Undo toast.
  hint: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});

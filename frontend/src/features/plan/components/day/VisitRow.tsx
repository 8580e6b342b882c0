import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { ButtonRow } from '../../../../components/ButtonRow';
import { CardListCell } from '../../../../components/CardListCell';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { Pill } from '../../../../components/Pill';
import { SyncFailureNotice } from '../../../../components/SyncFailureNotice';
import { useSaveAction } from '../../../../components/useSaveAction';
import { useToday } from '../../../../domain/clock/useToday';
import { useRecordActions } from '../../../../domain/records/useRecordActions';
import { VISIT_APPEARANCE } from '../../../../domain/visits/visitAppearance';
import {
  getDisplayStatus,
  isPlanned,
  isStop,
} from '../../../../domain/visits/visitStatus';
import { commonText } from '../../../../locales/common';
import { getErrorMessage } from '../../../../locales/errors';
import { planText } from '../../../../locales/plan';
import type { LocalVisit } from '../../../../services/sync/recordTypes';
import { sizes, spacing } from '../../../../theme/metrics';
import { playLightHaptic } from '../../../../utils/haptics';
import { joinCaption } from '../../../../utils/text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { OpenSheet } from '../../lib/planSheet';
import { canEditVisit, canMarkDone } from '../../lib/statusRules';
import { StopBadge } from '../StopBadge';
import { NextStopButtons } from './NextStopButtons';
import { SwipeableVisit } from './SwipeableVisit';
import { VisitCaption } from './VisitCaption';

/** Every prop but `visit` is a primitive or stable, so a change to one visit leaves the other rows unrendered. */
interface VisitRowProps {
  visit: LocalVisit;
  stopNumber: number;
  caption: string;
  isNext: boolean;
  isLast: boolean;
  hasTouchEnded: SharedValue<boolean>;
  onMarkDone: (visit: LocalVisit) => Promise<void>;
  onOpenSheet: OpenSheet;
}

export const VisitRow = memo(function VisitRow({
  visit,
  stopNumber,
  caption,
  isNext,
  isLast,
  hasTouchEnded,
  onMarkDone,
  onOpenSheet,
}: VisitRowProps): ReactElement {
  const today = useToday();
  const drag = useReorderableDrag();
  const { retryRecord } = useRecordActions();
  const runSave = useSaveAction();
  const status = getDisplayStatus(visit, today);
  const { label: statusLabel, tone } = VISIT_APPEARANCE[status];
  const isDraggable = canEditVisit(visit, today);
  const hasButtonsBelow = useIsNarrowLayout() && isNext;
  const fullCaption = joinCaption(isNext && planText.row.next, caption);

  function startDrag(): void {
    // The list drops a row when the touch ends. A drag started after that would stay lifted and block scrolling.
    if (!hasTouchEnded.get()) {
      playLightHaptic();
      drag();
    }
  }

  const nextStopButtons = (
    <NextStopButtons
      visit={visit}
      hasNavigateLabel={hasButtonsBelow}
      onDone={() => onMarkDone(visit)}
    />
  );
  const footer = (visit.failure !== null || hasButtonsBelow) && (
    <View style={styles.footer}>
      {visit.failure && (
        <SyncFailureNotice
          reason={getErrorMessage(visit.failure)}
          onRetry={() => runSave(() => retryRecord('visit', visit.id))}
        />
      )}
      {hasButtonsBelow && <ButtonRow>{nextStopButtons}</ButtonRow>}
    </View>
  );
  // Screen readers reorder through Edit, because the handle responds only to a drag.
  const dragHandle = (
    <Pressable
      testID="drag-handle"
      aria-hidden
      tabIndex={-1}
      onPressIn={startDrag}
      style={styles.dragHandle}
    >
      <Icon name="reorder-three-outline" size={22} color="secondary" />
    </Pressable>
  );

  return (
    <CardListCell isFirst={stopNumber === 1} isLast={isLast}>
      <SwipeableVisit
        isEnabled={isPlanned(visit)}
        onDone={canMarkDone(visit, today) ? () => onMarkDone(visit) : undefined}
        onReschedule={() => onOpenSheet({ type: 'reschedule', visit })}
        onSkip={() => onOpenSheet({ type: 'skip', visit })}
      >
        <ListRow
          testID="visit-row"
          title={visit.partyName}
          subtitle={
            <VisitCaption caption={fullCaption} syncState={visit.syncState} />
          }
          aria-label={joinCaption(
            visit.partyName,
            isStop(visit) && planText.row.stop(stopNumber),
            statusLabel,
            fullCaption,
            visit.syncState !== 'synced' &&
              commonText.syncState[visit.syncState],
          )}
          leading={<StopBadge status={status} stopNumber={stopNumber} />}
          trailing={
            status !== 'planned' && <Pill label={statusLabel} tone={tone} />
          }
          actions={
            isNext && !hasButtonsBelow
              ? nextStopButtons
              : isDraggable && dragHandle
          }
          footer={footer}
          hasChevron={false}
          onPress={() => onOpenSheet({ type: 'actions', visit })}
          onLongPress={isDraggable ? startDrag : undefined}
        />
      </SwipeableVisit>
    </CardListCell>
  );
});

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  dragHandle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
  },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { PhotoStrip } from '../../../components/PhotoStrip';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { useToday } from '../../../domain/clock/useToday';
import { getInsightAppearance } from '../../../domain/insights/insightAppearance';
import { listRecordPhotos } from '../../../domain/photos/recordPhotos';
import { VISIT_APPEARANCE } from '../../../domain/visits/visitAppearance';
import { getDisplayStatus } from '../../../domain/visits/visitStatus';
import { dashboardText } from '../../../locales/dashboards';
import { formatDate, formatTime } from '../../../utils/dateFormat';
import { toBusinessDate } from '../../../utils/dates';
import { joinCaption } from '../../../utils/text';
import { formatHistoryDate } from '../lib/formatHistoryDate';
import type { TimelineEntry, TimelineVisit } from '../lib/timeline';

const text = dashboardText.timeline;

function describeVisit({
  status,
  date,
  slot,
  reason,
  statusChangedAt,
  rescheduledToDate,
}: TimelineVisit): string | null {
  switch (status) {
    case 'planned':
      return text.stop(slot);
    case 'done':
      // A visit marked done on a later day has no time of its own.
      return statusChangedAt && toBusinessDate(statusChangedAt) === date
        ? formatTime(statusChangedAt)
        : null;
    case 'skipped':
      return reason;
    case 'rescheduled':
      return rescheduledToDate && text.movedTo(formatDate(rescheduledToDate));
  }
}

function VisitRow({
  entry,
}: {
  entry: TimelineEntry & { kind: 'visit' };
}): ReactElement {
  const today = useToday();
  const { label, icon, tone } =
    VISIT_APPEARANCE[getDisplayStatus(entry.visit, today)];
  return (
    <ListRow
      testID="timeline-row"
      title={text.visit(label)}
      subtitle={joinCaption(
        formatHistoryDate(entry.date, today),
        describeVisit(entry.visit),
      )}
      leading={<IconBadge icon={icon} tone={tone} />}
      trailing={
        entry.syncState && <SyncStatePill syncState={entry.syncState} />
      }
      onPress={() => router.navigate(`/plan?date=${entry.date}`)}
    />
  );
}

function InsightRow({
  entry: { insight, date, syncState },
}: {
  entry: TimelineEntry & { kind: 'insight' };
}): ReactElement {
  const dateText = formatHistoryDate(date, useToday());
  const { label, icon, tone } = getInsightAppearance(insight);
  const rowProps = {
    testID: 'timeline-row',
    title: label,
    leading: <IconBadge icon={icon} tone={tone} />,
  };

  // The insight screen shows only records on the phone, so an older one is shown in full here.
  if (syncState === null) {
    const photos = listRecordPhotos(insight);
    return (
      <ListRow
        {...rowProps}
        subtitle={
          <AppText variant="caption" color="secondary">
            {joinCaption(dateText, insight.text)}
          </AppText>
        }
        footer={
          photos.length > 0 && <PhotoStrip key={insight.id} photos={photos} />
        }
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={joinCaption(dateText, insight.text)}
      trailing={<SyncStatePill syncState={syncState} />}
      onPress={() => router.navigate(`/insights/${insight.id}`)}
    />
  );
}

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  return entry.kind === 'visit' ? (
    <VisitRow entry={entry} />
  ) : (
    <InsightRow entry={entry} />
  );
}

import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import type { IconName } from '../../../components/Icon';
import { getInsightAppearance } from '../../../domain/insights/insightAppearance';
import { VISIT_APPEARANCE } from '../../../domain/visits/visitAppearance';
import { commonText } from '../../../locales/common';
import { photoText } from '../../../locales/photos';
import { unsyncedText } from '../../../locales/unsynced';
import type { UnsyncedEntry } from '../../../services/sync/recordEntry';
import type {
  PhotoFields,
  RecordType,
} from '../../../services/sync/recordTypes';
import type { Tone } from '../../../theme/themes';
import { joinCaption } from '../../../utils/text';

export interface EntryDescription {
  title: string;
  /** What the user did to the record. */
  summary: string;
  icon: IconName;
  tone: Tone;
  /** The screen on which the record can be changed. */
  editLink: { label: string; href: string } | null;
}

const recordText = unsyncedText.record;

function describeDeletion(title: string, summary: string): EntryDescription {
  return {
    title,
    summary,
    icon: 'trash-outline',
    tone: 'neutral',
    editLink: null,
  };
}

function describePhotos({ photoIds }: PhotoFields): string | null {
  return photoIds.length > 0 ? photoText.count(photoIds.length) : null;
}

function describeAttendance({
  change,
}: UnsyncedEntry<'attendance'>): EntryDescription {
  const { label, icon, tone } = ATTENDANCE_APPEARANCE[change.fields.status];
  if (change.isDeleted) {
    return describeDeletion(
      recordText.attendance,
      recordText.attendanceRemoved(label),
    );
  }
  const editLink = { label: unsyncedText.openCalendar, href: '/calendar' };
  return { title: recordText.attendance, summary: label, icon, tone, editLink };
}

function describeVisit({
  change,
  server,
}: UnsyncedEntry<'visit'>): EntryDescription {
  const { partyName, status, slot, date } = change.fields;
  if (change.isDeleted) {
    return describeDeletion(partyName, recordText.visitDeleted);
  }
  const { icon, tone } = VISIT_APPEARANCE[status];
  const isReorder =
    server.record !== null && change.changedFields.join() === 'slot';
  return {
    title: partyName,
    summary: isReorder
      ? recordText.visitReordered(slot)
      : recordText.visit[status],
    icon: isReorder ? 'swap-vertical-outline' : icon,
    tone,
    editLink: { label: unsyncedText.openPlan, href: `/plan?date=${date}` },
  };
}

function describeInsight({
  key,
  change,
}: UnsyncedEntry<'insight'>): EntryDescription {
  const { fields } = change;
  if (change.isDeleted) {
    return describeDeletion(fields.text, recordText.insightDeleted);
  }
  const { label, icon, tone } = getInsightAppearance(fields);
  const editLink = { label: commonText.edit, href: `/insights/${key}/edit` };
  return {
    title: fields.text,
    summary: joinCaption(label, describePhotos(fields)),
    icon,
    tone,
    editLink,
  };
}

function describeStore({
  key,
  change,
  server,
}: UnsyncedEntry<'store'>): EntryDescription {
  const { fields } = change;
  if (change.isDeleted) {
    return describeDeletion(fields.name, recordText.storeDeleted);
  }
  const isHandedOver =
    server.record?.isEditable === false ||
    change.failure?.code === 'STORE_HANDED_OVER';
  return {
    title: fields.name,
    summary: joinCaption(
      server.record ? recordText.storeEdited : recordText.storeAdded,
      describePhotos(fields),
    ),
    icon: 'storefront-outline',
    tone: 'brand',
    editLink: isHandedOver
      ? null
      : { label: commonText.edit, href: `/stores/${key}/edit` },
  };
}

const DESCRIBERS: {
  [Type in RecordType]: (entry: UnsyncedEntry<Type>) => EntryDescription;
} = {
  attendance: describeAttendance,
  visit: describeVisit,
  insight: describeInsight,
  store: describeStore,
};

export function describeEntry<Type extends RecordType>(
  entry: UnsyncedEntry<Type>,
): EntryDescription {
  return DESCRIBERS[entry.type](entry);
}

/** Pending attendance and visits change on their own screens, which enforce the rules of the day. */
export function isDiscardable({ type, change }: UnsyncedEntry): boolean {
  return (
    change.syncState === 'failed' ||
    (!change.isDeleted && (type === 'insight' || type === 'store'))
  );
}

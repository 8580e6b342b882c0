import { getInsightAppearance } from '../../../domain/insights/insightAppearance';
import type { TargetSummary } from '../../../domain/targets/targetSummary';
import { sortVisits } from '../../../domain/visits/visitOrder';
import { calculateVisitProgress } from '../../../domain/visits/visitStatus';
import { attendanceText } from '../../../locales/attendance';
import { dailyReportText as text } from '../../../locales/dailyReport';
import { targetText } from '../../../locales/targets';
import { visitText } from '../../../locales/visits';
import type {
  AttendanceFields,
  InsightFields,
  StoreFields,
  VisitFields,
} from '../../../services/sync/recordTypes';
import {
  formatDate,
  formatDateTime,
  formatTime,
} from '../../../utils/dateFormat';
import {
  toBusinessDate,
  type BusinessDate,
  type Timestamp,
} from '../../../utils/dates';
import type { MoneyFormatter } from '../../../utils/money';
import { formatPercent } from '../../../utils/percent';
import { joinCaption } from '../../../utils/text';

/** A source is undefined until it has been downloaded once, which the report tells apart from "none". */
export interface DailyReportInputs {
  date: BusinessDate;
  user: { name: string; region: string };
  /** Records of `date` only. */
  attendance: readonly AttendanceFields[] | undefined;
  /** Records of `date` only. */
  visits: readonly VisitFields[] | undefined;
  insights: readonly InsightFields[] | undefined;
  stores: readonly StoreFields[] | undefined;
  targets: TargetSummary | undefined;
}

interface ReportLine {
  label: string;
  detail: string;
}

interface SectionContent {
  summary: string;
  lines: ReportLine[];
}

export interface ReportSection extends SectionContent {
  kind: 'attendance' | 'visits' | 'insights' | 'stores' | 'sales';
  title: string;
}

export interface DailyReport {
  date: BusinessDate;
  author: string;
  sections: ReportSection[];
}

const UNAVAILABLE: SectionContent = { summary: text.unavailable, lines: [] };

export function buildDailyReport(
  {
    date,
    user,
    attendance,
    visits,
    insights,
    stores,
    targets,
  }: DailyReportInputs,
  formatter: MoneyFormatter,
): DailyReport {
  return {
    date,
    author: joinCaption(user.name, user.region),
    sections: [
      {
        kind: 'attendance',
        title: text.attendance.title,
        ...(attendance ? describeAttendance(attendance[0]) : UNAVAILABLE),
      },
      {
        kind: 'visits',
        title: text.visits.title,
        ...(visits ? describeVisits(visits) : UNAVAILABLE),
      },
      {
        kind: 'insights',
        title: text.insights.title,
        ...(insights
          ? describeInsights(filterCreatedOn(insights, date))
          : UNAVAILABLE),
      },
      {
        kind: 'stores',
        title: text.stores.title,
        ...(stores
          ? describeStores(filterCreatedOn(stores, date))
          : UNAVAILABLE),
      },
      {
        kind: 'sales',
        title: text.sales.title(formatDate(date, 'longMonth')),
        ...(targets ? describeSales(targets, date, formatter) : UNAVAILABLE),
      },
    ],
  };
}

/** Plain text, which reads the same in a chat app, an email and an SMS. */
export function formatDailyReport({
  date,
  author,
  sections,
}: DailyReport): string {
  const heading = [text.heading(formatDate(date, 'dayMonthYear')), author];
  const paragraphs = sections.map(({ title, summary, lines }) => [
    `${title}: ${summary}`,
    ...lines.map(({ label, detail }) =>
      detail === '' ? `- ${label}` : `- ${label}: ${detail}`,
    ),
  ]);
  return [heading, ...paragraphs].map((lines) => lines.join('\n')).join('\n\n');
}

/** Oldest first. */
function filterCreatedOn<Item extends { createdAt: Timestamp }>(
  items: readonly Item[],
  date: BusinessDate,
): Item[] {
  return items
    .filter(({ createdAt }) => toBusinessDate(createdAt) === date)
    .sort(
      (itemA, itemB) =>
        Date.parse(itemA.createdAt) - Date.parse(itemB.createdAt),
    );
}

function describeAttendance(
  record: AttendanceFields | undefined,
): SectionContent {
  if (record?.status === 'present' && record.markedAt !== null) {
    return {
      summary: text.attendance.presentAt(formatTime(record.markedAt)),
      lines: [],
    };
  }
  return {
    summary: record
      ? attendanceText.status[record.status]
      : attendanceText.notMarked,
    lines: [],
  };
}

function describeVisits(visits: readonly VisitFields[]): SectionContent {
  if (visits.length === 0) {
    return { summary: text.visits.none, lines: [] };
  }
  const { totalCount, doneCount, skippedCount } =
    calculateVisitProgress(visits);
  const rescheduledCount = visits.length - totalCount;
  return {
    summary: joinCaption(
      totalCount > 0 && text.visits.progress(doneCount, totalCount),
      skippedCount > 0 && text.visits.skippedCount(skippedCount),
      rescheduledCount > 0 && text.visits.rescheduledCount(rescheduledCount),
    ),
    lines: sortVisits(visits)
      .filter(({ status }) => status === 'done' || status === 'skipped')
      .map(({ partyName, status, reason, statusChangedAt }) => ({
        label: partyName,
        detail: joinCaption(
          visitText.status[status],
          status === 'skipped'
            ? reason
            : statusChangedAt && formatTime(statusChangedAt),
        ),
      })),
  };
}

function describeInsights(insights: readonly InsightFields[]): SectionContent {
  return {
    summary:
      insights.length === 0
        ? text.noneToday
        : text.insights.count(insights.length),
    lines: insights.map((insight) => ({
      label: joinCaption(
        getInsightAppearance(insight).label,
        insight.retailerName,
      ),
      detail: insight.text.replace(/\s+/g, ' '),
    })),
  };
}

function describeStores(stores: readonly StoreFields[]): SectionContent {
  return {
    summary:
      stores.length === 0 ? text.noneToday : text.stores.count(stores.length),
    lines: stores.map((store) => ({
      label: store.name,
      detail: joinCaption(store.channel, store.address),
    })),
  };
}

function describeSales(
  { total, distributors }: TargetSummary,
  date: BusinessDate,
  { formatMoney }: MoneyFormatter,
): SectionContent {
  const { targetValue, achievedValue, percent, gap, pace, achievedAsOf } =
    total;
  if (distributors.length === 0) {
    return { summary: text.sales.none, lines: [] };
  }
  if (gap === null) {
    return {
      summary: text.sales.withoutTarget(formatMoney(achievedValue)),
      lines: [],
    };
  }

  const lines: ReportLine[] = [
    { label: targetText.gap, detail: formatMoney(gap) },
  ];
  if (pace && gap > 0) {
    lines.push({
      label: targetText.distributor.neededPerDay,
      detail: formatMoney(Math.ceil(pace.requiredDailyValue)),
    });
  }
  if (achievedAsOf !== null) {
    lines.push({
      label: text.sales.asOf,
      detail: formatDateTime(achievedAsOf, date),
    });
  }
  return {
    summary: text.sales.progress(
      formatMoney(achievedValue),
      formatMoney(targetValue),
      formatPercent(percent),
    ),
    lines,
  };
}

import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionLabel } from '../../../components/SectionLabel';
import { StaleBanner } from '../../../components/StaleBanner';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../device/adapters';
import { dailyReportText } from '../../../locales/dailyReport';
import { formatDate } from '../../../utils/dateFormat';
import { ReportSectionCard } from '../components/ReportSectionCard';
import { useDailyReport } from '../hooks/useDailyReport';
import { formatDailyReport } from '../lib/dailyReport';

export function DailyReportScreen(): ReactElement {
  const { externalApps } = useAdapters();
  const showToast = useToast();
  const { report, query } = useDailyReport();

  async function shareReport(): Promise<void> {
    try {
      await externalApps.shareText(formatDailyReport(report));
    } catch {
      showToast({ message: dailyReportText.shareFailed, tone: 'danger' });
    }
  }

  return (
    <Screen
      title={SCREEN_LINKS.dailyReport.title}
      bottomBar={
        <Button
          icon="share-social-outline"
          label={dailyReportText.share}
          onPress={shareReport}
        />
      }
    >
      <ScrollBody onRefresh={query.refresh}>
        <StaleBanner query={query} />
        <SectionLabel
          label={formatDate(report.date, 'weekdayDayLongMonth')}
          detail={report.author}
        />
        {report.sections.map((section) => (
          <ReportSectionCard key={section.kind} section={section} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

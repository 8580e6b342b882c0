import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { SplitRow } from '../../../components/SplitRow';
import { spacing } from '../../../theme/metrics';
import type { ReportSection } from '../lib/dailyReport';

const SECTION_ICONS: Record<ReportSection['kind'], IconName> = {
  attendance: SCREEN_LINKS.attendance.icon,
  visits: SCREEN_LINKS.plan.icon,
  insights: SCREEN_LINKS.insights.icon,
  stores: SCREEN_LINKS.stores.icon,
  sales: SCREEN_LINKS.targets.icon,
};

export function ReportSectionCard({
  section,
}: {
  section: ReportSection;
}): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon={SECTION_ICONS[section.kind]} />}
        title={section.title}
        subtitle={section.summary}
      />
      {section.lines.length > 0 && (
        <View style={styles.lines}>
          {section.lines.map(({ label, detail }, index) => (
            <SplitRow key={index}>
              <AppText variant="captionStrong" style={styles.text}>
                {label}
              </AppText>
              <AppText variant="caption" color="secondary" style={styles.text}>
                {detail}
              </AppText>
            </SplitRow>
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  text: { flexShrink: 1 },
});

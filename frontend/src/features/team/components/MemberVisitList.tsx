import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconBadge } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { SectionLabel } from '../../../components/SectionLabel';
import { useToday } from '../../../domain/clock/useToday';
import { VISIT_APPEARANCE } from '../../../domain/visits/visitAppearance';
import { sortVisits } from '../../../domain/visits/visitOrder';
import {
  calculateVisitProgress,
  getDisplayStatus,
} from '../../../domain/visits/visitStatus';
import { teamText } from '../../../locales/team';
import type { TeamVisitDto } from '../../../services/api/generatedApi';
import { describeVisit } from '../lib/recordCaptions';

const text = teamText.member;

export function MemberVisitList({
  visits,
}: {
  visits: readonly TeamVisitDto[];
}): ReactElement {
  if (visits.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={SCREEN_LINKS.plan.icon}
          title={text.noVisitsTitle}
          message={text.noVisitsMessage}
        />
      </Card>
    );
  }
  const { doneCount, totalCount } = calculateVisitProgress(visits);
  return (
    <>
      <SectionLabel
        label={text.visits}
        detail={text.visitProgress(doneCount, totalCount)}
      />
      <RowGroup>
        {sortVisits(visits).map((visit) => (
          <MemberVisitRow key={visit.id} visit={visit} />
        ))}
      </RowGroup>
    </>
  );
}

function MemberVisitRow({ visit }: { visit: TeamVisitDto }): ReactElement {
  const today = useToday();
  const { label, tone, icon } =
    VISIT_APPEARANCE[getDisplayStatus(visit, today)];
  return (
    <ListRow
      testID="member-visit"
      leading={<IconBadge isRound size="small" icon={icon} tone={tone} />}
      title={visit.partyName}
      subtitle={
        <AppText variant="caption" color="secondary">
          {describeVisit(visit)}
        </AppText>
      }
      trailing={<Pill label={label} tone={tone} />}
    />
  );
}

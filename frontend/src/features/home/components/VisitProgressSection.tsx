import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { SCREEN_LINKS, type ScreenLink } from '../../../components/screenLinks';
import type { DayVisits } from '../../../domain/visits/useDayVisits';
import { homeText } from '../../../locales/home';
import { calculatePercent } from '../../../utils/percent';
import { NextStop } from './NextStop';

/** The day's progress and its next step: plan visits, go to the next stop, or share the report. */
export function VisitProgressSection({
  dayVisits: { progress, nextVisit },
}: {
  dayVisits: DayVisits;
}): ReactElement {
  if (progress.totalCount === 0) {
    return (
      <LinkButton link={SCREEN_LINKS.plan} label={homeText.visits.planToday} />
    );
  }
  return (
    <>
      <ProgressBar
        label={homeText.visits.progressLabel}
        tone="success"
        percent={calculatePercent(progress.doneCount, progress.totalCount)}
      />
      {nextVisit ? (
        <NextStop visit={nextVisit} />
      ) : (
        <LinkButton
          link={SCREEN_LINKS.dailyReport}
          label={homeText.visits.openReport}
        />
      )}
    </>
  );
}

function LinkButton({
  link,
  label,
}: {
  link: ScreenLink;
  label: string;
}): ReactElement {
  return (
    <Button
      variant="secondary"
      size="compact"
      icon={link.icon}
      label={label}
      onPress={() => router.navigate(link.href)}
    />
  );
}

import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { formatDateSpan } from '../../../domain/visits/describeChange';
import { planText } from '../../../locales/plan';
import { sumBy } from '../../../utils/sumBy';
import { joinCaption } from '../../../utils/text';
import { PlanLoader, type LoadedPlan } from '../components/PlanLoader';
import { DraftProgress, EmptyDraft } from '../components/suggest/DraftStatus';
import { SuggestedDayHeader } from '../components/suggest/SuggestedDayHeader';
import { SuggestedStopRow } from '../components/suggest/SuggestedStopRow';
import { SuggestionFields } from '../components/suggest/SuggestionFields';
import { getStopKey, useSuggestions } from '../hooks/useSuggestions';
import type { SuggestedDay, SuggestedStop } from '../lib/suggest/suggestVisits';

const text = planText.suggest;

/** A stop, or without one the header of its day. */
interface DraftRow {
  key: string;
  day: SuggestedDay;
  stop?: SuggestedStop;
}

export function SuggestScreen(): ReactElement {
  return (
    <PlanLoader title={text.title}>
      {(loadedPlan) => <SuggestContent {...loadedPlan} />}
    </PlanLoader>
  );
}

function createDayRows(day: SuggestedDay): DraftRow[] {
  return [
    { key: day.date, day },
    ...day.stops.map((stop) => ({
      key: getStopKey(day.date, stop.id),
      day,
      stop,
    })),
  ];
}

function SuggestContent({
  plan: currentPlan,
  retailers,
  query,
}: LoadedPlan): ReactElement {
  const { plan, settings, days, acceptedDays, ...suggestions } = useSuggestions(
    currentPlan,
    retailers,
  );
  const rows = useMemo(() => days?.flatMap(createDayRows) ?? [], [days]);
  const visitCount = sumBy(acceptedDays, (day) => day.stops.length);

  function renderRow(
    { key, day, stop }: DraftRow,
    index: number,
  ): ReactElement {
    if (!stop) {
      return (
        <SuggestedDayHeader plan={plan} day={day} isFirstDay={index === 0} />
      );
    }
    return (
      <SuggestedStopRow
        stopKey={key}
        stop={stop}
        isLast={stop === day.stops.at(-1)}
        isChecked={!suggestions.excludedKeys.has(key)}
        onToggle={suggestions.toggleStop}
      />
    );
  }

  const header = (
    <>
      <SuggestionFields
        plan={plan}
        settings={settings}
        onChange={suggestions.updateSettings}
      />
      {rows.length > 0 && (
        <View>
          <AppText variant="bodyStrong">
            {joinCaption(
              text.summary(visitCount, acceptedDays.length),
              formatDateSpan(acceptedDays.map((day) => day.date)),
            )}
          </AppText>
          <AppText variant="caption" color="secondary">
            {text.hint}
          </AppText>
        </View>
      )}
    </>
  );
  const empty =
    days === null ? (
      <DraftProgress percent={suggestions.progressPercent} />
    ) : (
      <EmptyDraft
        hasRetailers={retailers.length > 0}
        hasOpenDates={suggestions.hasOpenDates}
        visitsPerDay={settings.visitsPerDay}
      />
    );

  return (
    <Screen
      title={text.title}
      bottomBar={
        <Button
          icon="checkmark-outline"
          label={planText.addVisits(visitCount)}
          isDisabled={visitCount === 0}
          isLoading={suggestions.isSaving}
          onPress={suggestions.saveVisits}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <CardList
            variant="plain"
            items={rows}
            getKey={(row) => row.key}
            getItemType={(row) => (row.stop ? 'stop' : 'day')}
            renderRow={renderRow}
            header={header}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}

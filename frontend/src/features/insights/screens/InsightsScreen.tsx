import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { PagedListFooter } from '../../../components/PagedListFooter';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { INSIGHT_TYPES } from '../../../domain/insights/insightAppearance';
import { useInsightPages } from '../../../domain/records/useInsightPages';
import { insightText } from '../../../locales/insights';
import type { InsightType } from '../../../services/api/generatedApi';
import { InsightRow } from '../components/InsightRow';

const text = insightText.list;

const FILTER_OPTIONS = [
  { value: 'all' as const, label: text.allTypes },
  ...INSIGHT_TYPES.map((value) => ({ value, label: insightText.types[value] })),
];

export function InsightsScreen(): ReactElement {
  const query = useInsightPages();
  const [typeFilter, setTypeFilter] = useState<InsightType | 'all'>('all');
  const hasInsights = Boolean(query.data?.length);

  return (
    <Screen
      title={text.title}
      toolbar={
        hasInsights && (
          <ChipGroup
            label={text.filter}
            options={FILTER_OPTIONS}
            value={typeFilter}
            onChange={setTypeFilter}
            isScrollable
          />
        )
      }
      bottomBar={
        <Button
          icon="add-outline"
          label={insightText.newInsight}
          onPress={() => router.navigate('/insights/new')}
        />
      }
    >
      <QueryView query={query}>
        {(insights) => (
          <CardList
            key={typeFilter}
            items={insights.filter(
              ({ type }) => typeFilter === 'all' || type === typeFilter,
            )}
            getKey={(insight) => insight.id}
            renderRow={(insight) => <InsightRow insight={insight} />}
            onRefresh={query.refresh}
            footer={query.hasMore && <PagedListFooter query={query} />}
            empty={
              hasInsights ? (
                <NoMatchesState
                  message={text.noMatchesMessage}
                  onClear={() => setTypeFilter('all')}
                />
              ) : (
                <EmptyState
                  icon="bulb-outline"
                  title={text.emptyTitle}
                  message={text.emptyMessage}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

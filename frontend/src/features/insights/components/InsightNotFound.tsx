import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { insightText } from '../../../locales/insights';

export function InsightNotFound(): ReactElement {
  const text = insightText.detail;
  return (
    <Screen title={text.title}>
      <EmptyState
        icon="bulb-outline"
        title={text.notFoundTitle}
        message={text.notFoundMessage}
        action={{
          label: text.showAll,
          onPress: () => router.dismissTo('/insights'),
        }}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { targetText } from '../../../locales/targets';
import type { DistributorType } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dateFormat';
import type { TargetFilter } from '../useTargetFilter';

interface NoTargetsStateProps {
  filter: TargetFilter;
  /** The other distributor type, when the month has targets of that type. */
  availableType: DistributorType | undefined;
  onRefresh: () => Promise<void>;
}

export function NoTargetsState({
  filter,
  availableType,
  onRefresh,
}: NoTargetsStateProps): ReactElement {
  const text = targetText.empty;
  const monthName = formatDate(filter.month, 'longMonth');

  function getAction(): { label: string; onPress: () => unknown } | undefined {
    if (availableType) {
      return {
        label: text.showType(availableType),
        onPress: () => filter.setType(availableType),
      };
    }
    if (filter.month !== filter.currentMonth) {
      return {
        label: text.showThisMonth,
        onPress: () => filter.setMonth(filter.currentMonth),
      };
    }
    return undefined;
  }

  return (
    <EmptyState
      icon={SCREEN_LINKS.targets.icon}
      title={
        availableType
          ? text.typeTitle(filter.type, monthName)
          : text.title(monthName)
      }
      message={text.message}
      action={getAction()}
      onRefresh={onRefresh}
    />
  );
}

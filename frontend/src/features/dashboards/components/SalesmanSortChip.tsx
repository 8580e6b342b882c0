import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { Chip } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { dashboardText } from '../../../locales/dashboards';
import { SALESMAN_SORT_KEYS, type SalesmanSortKey } from '../lib/salesmen';

const text = dashboardText.salesmen;

const SORT_ICONS: Record<SalesmanSortKey, IconName> = {
  orderValue: 'cash-outline',
  calls: 'footsteps-outline',
  productiveShare: 'trending-up-outline',
  lastActive: 'time-outline',
  name: 'text-outline',
};

interface SalesmanSortChipProps {
  sortKey: SalesmanSortKey;
  onChange: (sortKey: SalesmanSortKey) => void;
}

export function SalesmanSortChip({
  sortKey,
  onChange,
}: SalesmanSortChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = text.sortOptions[sortKey];
  return (
    <>
      <Chip
        label={label}
        aria-label={text.sortedBy(label)}
        icon="swap-vertical-outline"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={text.sortTitle}
        actions={SALESMAN_SORT_KEYS.map((key) => ({
          ...text.sortOptions[key],
          icon: key === sortKey ? 'checkmark' : SORT_ICONS[key],
          tone: key === sortKey ? 'brand' : 'neutral',
          onPress: () => onChange(key),
        }))}
      />
    </>
  );
}

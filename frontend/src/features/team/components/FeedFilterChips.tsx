import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { INSIGHT_TYPES } from '../../../domain/insights/insightAppearance';
import { insightText } from '../../../locales/insights';
import { teamText } from '../../../locales/team';
import type { FeedFilter } from '../hooks/useTeamFeed';
import { formatDateFilter } from '../lib/dateFilter';

const text = teamText.feed;

const TYPE_OPTIONS: { value: FeedFilter['type']; label: string }[] = [
  { value: undefined, label: text.allTypes },
  { value: 'attendance', label: text.attendanceType },
  ...INSIGHT_TYPES.map((type) => ({
    value: type,
    label: insightText.types[type],
  })),
];

interface FeedFilterChipsProps {
  filter: FeedFilter;
  /** The name that belongs to `filter.userId`. */
  personName: string;
  onChange: (changes: Partial<FeedFilter>) => void;
  onDatesPress: () => void;
}

export function FeedFilterChips({
  filter,
  personName,
  onChange,
  onDatesPress,
}: FeedFilterChipsProps): ReactElement {
  return (
    <ChipGroup
      isScrollable
      label={text.typeFilter}
      options={TYPE_OPTIONS}
      value={filter.type}
      onChange={(type) => onChange({ type })}
      leading={
        <>
          {filter.userId !== undefined && (
            <Chip
              isSelected
              icon="close"
              label={personName}
              aria-label={text.clearPerson(personName)}
              onPress={() => onChange({ userId: undefined })}
            />
          )}
          <Chip
            icon="calendar-outline"
            label={formatDateFilter(filter.dates)}
            isSelected={filter.dates !== 'all'}
            onPress={onDatesPress}
          />
        </>
      }
    />
  );
}

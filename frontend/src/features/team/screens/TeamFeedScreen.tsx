import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { useToday } from '../../../domain/clock/useToday';
import { commonText } from '../../../locales/common';
import { teamText } from '../../../locales/team';
import { getGivenName } from '../../../utils/personName';
import { DateFilterSheet } from '../components/DateFilterSheet';
import { FeedFilterChips } from '../components/FeedFilterChips';
import { FeedList } from '../components/FeedList';
import { PersonFilterSheet } from '../components/PersonFilterSheet';
import { useTeam } from '../hooks/useTeam';
import { useTeamFeed, type FeedFilter } from '../hooks/useTeamFeed';

const text = teamText.feed;

export function TeamFeedScreen(): ReactElement {
  const { query, filter, isFiltered, changeFilter, clearFilter } =
    useTeamFeed();
  const teamQuery = useTeam(useToday());
  const [openSheet, setOpenSheet] = useState<'dates' | 'person' | null>(null);
  const selectedMember = teamQuery.data?.find(({ id }) => id === filter.userId);
  const closeSheet = (): void => setOpenSheet(null);

  function applyFilter(changes: Partial<FeedFilter>): void {
    closeSheet();
    changeFilter(changes);
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={commonText.search.noMatchesTitle}
      message={text.noMatchesMessage}
      action={{ label: text.clearFilters, onPress: clearFilter }}
    />
  ) : (
    <EmptyState
      icon={SCREEN_LINKS.teamFeed.icon}
      title={text.emptyTitle}
      message={text.emptyMessage}
      onRefresh={query.refresh}
    />
  );

  return (
    <Screen
      title={SCREEN_LINKS.teamFeed.title}
      actions={
        <IconButton
          icon="people-outline"
          label={text.personFilter}
          isSelected={filter.userId !== undefined}
          onPress={() => setOpenSheet('person')}
        />
      }
      toolbar={
        <FeedFilterChips
          filter={filter}
          personName={
            selectedMember
              ? getGivenName(selectedMember.name)
              : teamText.member.title
          }
          onChange={changeFilter}
          onDatesPress={() => setOpenSheet('dates')}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <FeedList
            key={JSON.stringify(filter)}
            query={query}
            empty={emptyState}
          />
        )}
      </QueryView>
      {openSheet === 'dates' && (
        <DateFilterSheet
          value={filter.dates}
          onChange={(dates) => applyFilter({ dates })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'person' && (
        <PersonFilterSheet
          teamQuery={teamQuery}
          selectedUserId={filter.userId}
          onSelect={(userId) => applyFilter({ userId })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

import { memo, useMemo, useState, type ReactElement } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, SheetSection } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { territoryText } from '../../locales/territory';
import type { QueryResult } from '../../services/api/queryResult';
import { formatDistance } from '../../utils/geo';
import { sortNearestFirst, type WithDistance } from '../../utils/nearestFirst';
import { joinCaption } from '../../utils/text';
import { useSearchResults } from '../../utils/useSearchResults';
import { useLocationState } from '../location/useCurrentLocation';
import {
  toRetailerParty,
  toStockistParty,
  type Party,
  type PartyType,
} from './party';
import { getPartySearchText } from './searchText';
import { TerritoryEmptyState } from './TerritoryEmptyState';
import { useRetailers, useStockists } from './useTerritory';

const PARTY_TYPE_OPTIONS: { value: PartyType; label: string }[] = [
  { value: 'retailer', label: territoryText.picker.retailers },
  { value: 'stockist', label: territoryText.picker.stockists },
];

interface PartyListProps {
  hasStockists?: boolean;
  onSelect: (party: Party) => void;
}

interface PartyPickerProps extends PartyListProps {
  title?: string;
  isOpen: boolean;
  onClose: () => void;
}

function useParties(partyType: PartyType): QueryResult<Party[]> {
  const retailers = useRetailers();
  const stockists = useStockists();
  const data = useMemo(
    () =>
      partyType === 'retailer'
        ? retailers.data?.map(toRetailerParty)
        : stockists.data?.map(toStockistParty),
    [partyType, retailers.data, stockists.data],
  );
  return { ...(partyType === 'retailer' ? retailers : stockists), data };
}

const PartyRow = memo(function PartyRow({
  item: party,
  distanceKm,
  onSelect,
}: WithDistance<Party> & Pick<PartyListProps, 'onSelect'>): ReactElement {
  return (
    <ListRow
      testID="party-row"
      title={party.name}
      subtitle={joinCaption(
        party.retailer
          ? territoryText.retailerClass(party.retailer.class)
          : territoryText.stockist,
        party.address,
      )}
      leading={
        <IconBadge
          icon={party.retailer ? 'storefront-outline' : 'business-outline'}
        />
      }
      value={formatDistance(distanceKm)}
      hasChevron={false}
      onPress={() => onSelect(party)}
    />
  );
});

function PartyList({ hasStockists, onSelect }: PartyListProps): ReactElement {
  const [partyType, setPartyType] = useState<PartyType>('retailer');
  const [searchText, setSearchText] = useState('');
  const { fix } = useLocationState();
  const query = useParties(partyType);
  const parties = useMemo(
    () => sortNearestFirst(query.data ?? [], fix),
    [query.data, fix],
  );
  const matches = useSearchResults(parties, getPartySearchText, searchText);

  return (
    <>
      <SheetSection>
        {hasStockists && (
          <SegmentedControl
            label={territoryText.picker.partyType}
            options={PARTY_TYPE_OPTIONS}
            value={partyType}
            onChange={setPartyType}
          />
        )}
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={territoryText.searchParties}
        />
      </SheetSection>
      <QueryView query={query}>
        {() => (
          <SheetList
            items={matches}
            getKey={({ item }) => item.id}
            renderRow={(entry) => <PartyRow {...entry} onSelect={onSelect} />}
            empty={
              <TerritoryEmptyState
                listName={partyType === 'retailer' ? 'retailers' : 'stockists'}
                query={query}
                onClearFilters={() => setSearchText('')}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

/** A searchable sheet of the territory, nearest first. It closes after a selection. */
export function PartyPicker({
  title = territoryText.picker.retailerTitle,
  isOpen,
  onClose,
  hasStockists = false,
  onSelect,
}: PartyPickerProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} size="tall">
      <PartyList
        hasStockists={hasStockists}
        onSelect={(party) => {
          onSelect(party);
          onClose();
        }}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListRowContent } from '../../../components/ListRow';
import { useListRowStyles } from '../../../components/ListRow.styles';
import { QuerySection } from '../../../components/QuerySection';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { teamText } from '../../../locales/team';
import type { TeamMemberDto } from '../../../services/api/generatedApi';
import type { QueryResult } from '../../../services/api/queryResult';

interface PersonFilterSheetProps {
  teamQuery: QueryResult<TeamMemberDto[]>;
  /** Undefined means everyone. */
  selectedUserId: string | undefined;
  onSelect: (userId: string | undefined) => void;
  onClose: () => void;
}

export function PersonFilterSheet({
  teamQuery,
  selectedUserId,
  onSelect,
  onClose,
}: PersonFilterSheetProps): ReactElement {
  const rowStyles = useListRowStyles();
  return (
    <Sheet isOpen title={teamText.feed.personFilter} onClose={onClose}>
      <QuerySection query={teamQuery}>
        {(members) => (
          <RowGroup>
            {[{ id: undefined, name: teamText.feed.everyone }, ...members].map(
              ({ id, name }) => (
                <Touchable
                  key={id ?? name}
                  role="radio"
                  aria-label={name}
                  aria-checked={id === selectedUserId}
                  onPress={() => onSelect(id)}
                  style={rowStyles.row}
                  pressedStyle={rowStyles.pressed}
                >
                  <ListRowContent
                    leading={
                      id === undefined ? (
                        <IconBadge icon="people-outline" />
                      ) : (
                        <Avatar name={name} />
                      )
                    }
                    title={name}
                    trailing={
                      id === selectedUserId && (
                        <Icon name="checkmark" color="brand" />
                      )
                    }
                  />
                </Touchable>
              ),
            )}
          </RowGroup>
        )}
      </QuerySection>
    </Sheet>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../locales/common';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { SearchField, type SearchFieldProps } from './SearchField';
import type { PressHandler } from './Touchable';

export interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
  /** Adds a search button that shows this field under the title. */
  search?: SearchFieldProps;
  /** `null` removes the Back button. */
  onBack?: PressHandler | null;
}

export function ScreenHeader({
  title,
  actions,
  search,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch(): void {
    search?.onChangeText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={commonText.back}
            onPress={onBack}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          color="title"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {search && (
          <IconButton
            icon={isSearchOpen ? 'close-outline' : 'search-outline'}
            label={
              isSearchOpen ? commonText.search.close : commonText.search.open
            }
            onPress={toggleSearch}
          />
        )}
        {actions}
      </View>
      {search && isSearchOpen && <SearchField autoFocus {...search} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1, minWidth: 0, marginLeft: spacing.xxs },
});

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';

import { createUseStyles } from '../theme/createUseStyles';
import type { ListProps } from './CardList';

/** The virtualised list of a tall Sheet. Dragging it past its top closes the sheet. */
export function SheetList<Item>({
  items,
  getKey,
  renderRow,
  header,
  empty,
}: ListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }: ListRenderItemInfo<Item>) => (
        <View style={styles.row}>{renderRow(item, index)}</View>
      )}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={empty}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));

import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { CardListCell } from './CardListCell';
import { useBodyPadding } from './useBodyPadding';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';

export interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  empty?: ReactElement | null;
}

interface CardListProps<Item> extends ListProps<Item> {
  /** `rows`: dense rows in one card. `cards`: a gap after each item. `plain`: no frame and no gap. */
  variant?: 'rows' | 'cards' | 'plain';
  footer?: ReactNode;
  getItemType?: (item: Item) => string;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  listRef?: Ref<FlashListRef<Item>>;
}

// FlashList follows the first visible row by default, which scrolls a re-sorted or filtered list away from its top.
const NO_SCROLL_ANCHORING = { disabled: true };

export function CardList<Item>({
  items,
  getKey,
  renderRow,
  variant = 'rows',
  header,
  footer,
  empty,
  getItemType,
  onRefresh,
  onEndReached,
  listRef,
}: CardListProps<Item>): ReactElement {
  const bodyPadding = useBodyPadding();
  const refreshControl = useRefreshControl(onRefresh);

  // Depends on `items`: FlashList does not render a row again when only its index has changed.
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) =>
      variant === 'rows' ? (
        <CardListCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </CardListCell>
      ) : (
        <View
          style={
            variant === 'cards' && index < items.length - 1 && styles.cardGap
          }
        >
          {renderRow(item, index)}
        </View>
      ),
    [items, renderRow, variant],
  );

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      ListEmptyComponent={empty}
      contentContainerStyle={
        items.length === 0 ? { ...bodyPadding, flexGrow: 1 } : bodyPadding
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  cardGap: { paddingBottom: spacing.md },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState, NoMatchState } from './empty-state';
import { Column } from './layout';
import { FLOATING_BUTTON_CLEARANCE, ScrollArea } from './scroll-area';
import { RADIUS, SPACING, useColors } from './theme';

interface PagedListProps<Item> {
  /** Undefined during the first load. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** Returns a `ListRow` or a `ListItem`. Rows are recycled, so they must hold no state. */
  renderItem: (item: Item, index: number) => ReactNode;
  onEndReached?: () => void;
  /** Shown when there are no items and `isFiltered` is false. */
  emptyState: ReactNode;
  isFiltered?: boolean;
  onClearFilters?: () => void;
  /** A change scrolls to the top. Unlike a new `key`, it keeps the rows mounted. */
  scrollResetKey?: string;
  /** Scrolls with the rows. It remounts when the list becomes empty, so keep text inputs out. */
  header?: ReactNode;
  footer?: ReactNode;
}

// With FlashList's default, a row inserted at index 0 would stay hidden above the viewport.
const SCROLL_ANCHORING = { disabled: true };
/** How far beyond the viewport rows are mounted, in dp. */
const DRAW_DISTANCE = 250;
// By default FlashList mounts its first rows two at a time, with a layout after each pair.
const FIRST_DRAW = { initialDrawBatchSize: 8 };

/** A virtualized list drawn as one card. Its screen must have `isScrollable={false}`. */
export function PagedList<Item>({
  items,
  getKey,
  renderItem,
  onEndReached,
  emptyState,
  isFiltered,
  onClearFilters,
  scrollResetKey,
  header,
  footer,
}: PagedListProps<Item>): ReactNode {
  const colors = useColors();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  if (!items) return <LoadingState />;
  if (items.length === 0) {
    return (
      <ScrollArea contentStyle={styles.content}>
        {header}
        {isFiltered ? <NoMatchState onClear={onClearFilters} /> : emptyState}
        {footer}
      </ScrollArea>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.card, borderColor: colors.border },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});

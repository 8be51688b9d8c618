import { phrase } from '@smart-community/core/phrase';
import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { corner, raisedShadow, space } from '../constants/theme';
import { usePalette, type Wording } from '../hooks/appearance';
import type { PagedReply } from '../hooks/replies';
import { ActionButton } from './Buttons';
import { Icon } from './Icon';
import { column, Frame, scrollsByKeyboard, usePullToRefresh, type FrameProps } from './Page';
import { Divider } from './Rows';
import { Loaded, Message, type MessageProps } from './States';
import { Tappable } from './Tappable';

interface ListPageProps<Item> extends Omit<FrameProps, 'children' | 'reply'> {
  list: PagedReply<Item>;
  /** A `Row`, or with `layout="cards"` a `Panel`. */
  renderItem(item: Item): ReactNode;
  layout?: 'rows' | 'cards';
  empty: MessageProps;
  /** Search and filters, above the first item. */
  children?: ReactNode;
  /** The round button that adds an item. */
  add?: { label: Wording; onPress(): unknown } | false;
}

export const noMatches: MessageProps = {
  icon: 'search-off',
  title: phrase('Nothing matches', '没有匹配的结果'),
  hint: phrase('Try fewer or other words.', '请换个关键词试试。'),
};

interface CellProps<Item> extends Pick<ListPageProps<Item>, 'renderItem' | 'layout'> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

// In a browser, the list would otherwise draw every row again each time that it adds a few.
const Cell = memo(function Cell({
  item,
  renderItem,
  layout,
  isFirst,
  isLast,
}: CellProps<unknown>): ReactElement {
  const { card } = usePalette();
  if (layout === 'cards') return <View style={styles.card}>{renderItem(item)}</View>;
  return (
    <View style={[{ backgroundColor: card }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {renderItem(item)}
    </View>
  );
});

/** A screen that is one long list, with its loading, empty, error and offline states. */
export function ListPage<Item extends { id: string }>({
  list,
  renderItem,
  layout = 'rows',
  empty,
  children,
  add,
  ...frame
}: ListPageProps<Item>): ReactElement {
  const { tones, onInk } = usePalette();
  const items = list.data ?? [];
  return (
    <Frame {...frame} reply={list}>
      {/* Before the list, so that a keyboard or a screen reader need not pass every row to reach it. */}
      {add && (
        <Tappable {...add} style={[styles.add, { backgroundColor: tones.brand.ink }]}>
          <Icon name="add" color={onInk} size={28} />
        </Tappable>
      )}
      <FlatList
        {...scrollsByKeyboard}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Cell {...{ item, renderItem, layout }} isFirst={index === 0} isLast={index === items.length - 1} />
        )}
        ListHeaderComponent={children ? <View style={styles.controls}>{children}</View> : null}
        ListEmptyComponent={<Loaded reply={list}>{() => <Message {...empty} />}</Loaded>}
        ListFooterComponent={
          list.hasMore ? (
            <ActionButton variant="quiet" label={phrase('Show more', '显示更多')} onPress={list.loadMore} />
          ) : null
        }
        onEndReached={() => list.error || list.loadMore()}
        initialNumToRender={14}
        windowSize={7}
        refreshControl={usePullToRefresh()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, add ? styles.clearOfButton : null]}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, marginBottom: space.md },
  first: { borderTopLeftRadius: corner.lg, borderTopRightRadius: corner.lg },
  last: { borderBottomLeftRadius: corner.lg, borderBottomRightRadius: corner.lg },
  card: { marginBottom: space.sm },
  clearOfButton: { paddingBottom: 88 },
  add: {
    position: 'absolute',
    zIndex: 1,
    right: space.md,
    bottom: space.md,
    width: 56,
    height: 56,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: raisedShadow,
  },
});

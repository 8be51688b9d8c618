import type { Listing } from '@smart-community/core/directory/answering';
import { categories, categoryNames, type ServicePhone } from '@smart-community/core/directory/entries';
import { phrase } from '@smart-community/core/phrase';
import { startTransition, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import {
  arrangeDirectory,
  type DirectoryFilter,
  type DirectoryRow,
} from '../../../domain/directory-sections';
import { SearchBox } from '../../components/Inputs';
import { Stack } from '../../components/Layout';
import { noMatches } from '../../components/ListPage';
import { column, usePullToRefresh } from '../../components/Page';
import { Pills, type Option } from '../../components/Pills';
import { Divider } from '../../components/Rows';
import { Loaded, Message, type MessageProps } from '../../components/States';
import { Words } from '../../components/Words';
import { corner, space } from '../../constants/theme';
import { usePalette } from '../../hooks/appearance';
import type { Reply } from '../../hooks/replies';
import { useBookmarks } from './bookmarks';
import { callNumber } from './calls';
import { EntrySheet } from './EntrySheet';
import { useListings } from './listings';
import { EmergencyTiles, PhoneRow } from './PhoneRow';
import { searchLabel } from './wording';

const nothingYet: MessageProps = {
  icon: 'contact-phone',
  title: phrase('No numbers yet', '暂无服务电话'),
  hint: phrase(
    'Ask the property office to add them. In an emergency, call 110, 119 or 120.',
    '请联系物业添加。紧急情况请拨打 110、119 或 120。',
  ),
};

function filtersFor(listings: Listing[], recents: string[]): Option<DirectoryFilter>[] {
  const used = new Set(listings.map(({ entry }) => entry.category));
  const hasRecents = listings.some(({ id }) => recents.includes(id));
  return [
    { value: 'all', label: phrase('All', '全部') },
    ...(hasRecents ? [{ value: 'recent' as const, label: phrase('Recent', '最近') }] : []),
    ...categories
      .filter(value => used.has(value) && value !== 'emergency')
      .map(value => ({ value, label: categoryNames[value] })),
  ];
}

function SectionRow({ heading, isLast, children }: DirectoryRow & { children: ReactNode }): ReactElement {
  return (
    <>
      {heading && (
        <Words role="heading" weight="medium" style={styles.heading}>
          {heading}
        </Words>
      )}
      <View style={[{ backgroundColor: usePalette().card }, heading && styles.first, isLast && styles.last]}>
        {!heading && <Divider />}
        {children}
      </View>
    </>
  );
}

/** Holds the typed text itself, so that a letter shows before the list is drawn again. */
function Search({ onChange }: { onChange(search: string): void }): ReactElement {
  const [typed, setTyped] = useState('');
  function type(text: string): void {
    setTyped(text);
    startTransition(() => onChange(text));
  }
  return <SearchBox label={searchLabel} value={typed} onChange={type} />;
}

// Rows hold no state, and keyed by place they are reused, not rebuilt, as a search narrows.
const placeOf = (_row: DirectoryRow, index: number): string => String(index);

/** The directory as someone living in `buildings` sees it. */
export function DirectoryList({
  reply,
  buildings,
}: {
  reply: Reply<ServicePhone[]>;
  buildings: string[];
}): ReactElement {
  const listings = useListings(reply.data);
  const { favourites, recents, noteCall, toggleFavourite } = useBookmarks();
  const [search, setSearch] = useState('');
  const [chosen, setFilter] = useState<DirectoryFilter>('all');
  const [openId, setOpenId] = useState<string | null>(null);

  const filters = useMemo(() => filtersFor(listings, recents), [listings, recents]);
  const filter = filters.some(({ value }) => value === chosen) ? chosen : 'all';
  const { tiles, rows } = useMemo(
    () => arrangeDirectory(listings, { search, filter, buildings, favourites, recents }),
    [listings, search, filter, buildings, favourites, recents],
  );
  const call = useCallback(
    ({ id, line }: Pick<Listing, 'id' | 'line'>) => {
      noteCall(id);
      return callNumber(line);
    },
    [noteCall],
  );
  const renderRow = useCallback(
    ({ item }: { item: DirectoryRow }) => (
      <SectionRow {...item}>
        <PhoneRow listing={item.listing} onCall={call} onOpen={setOpenId} />
      </SectionRow>
    ),
    [call],
  );
  const opened = openId && listings.find(({ id }) => id === openId);

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={placeOf}
        renderItem={renderRow}
        ListHeaderComponent={
          listings.length > 0 ? (
            <Stack>
              <Search onChange={setSearch} />
              {tiles.length > 0 && <EmergencyTiles listings={tiles} onCall={call} />}
              {filters.length > 2 && search.trim() === '' && (
                <ScrollView
                  horizontal
                  showsHorizontalScrollIndicator={false}
                  style={styles.filters}
                  contentContainerStyle={styles.filterRow}
                >
                  <Pills options={filters} value={filter} onChange={setFilter} />
                </ScrollView>
              )}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <Loaded reply={reply}>
            {() => tiles.length === 0 && <Message {...(listings.length > 0 ? noMatches : nothingYet)} />}
          </Loaded>
        }
        initialNumToRender={12}
        // Each keystroke draws every mounted row, so a search keeps few beyond the screen.
        windowSize={search ? 1.5 : 3}
        refreshControl={usePullToRefresh()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
      />
      {opened && (
        <EntrySheet
          listing={opened}
          isFavourite={favourites.includes(opened.id)}
          onToggleFavourite={() => toggleFavourite(opened.id)}
          onCall={call}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -space.md },
  filterRow: { paddingHorizontal: space.md },
  heading: { marginTop: 12, marginBottom: space.sm },
  first: { borderTopLeftRadius: corner.lg, borderTopRightRadius: corner.lg },
  last: { borderBottomLeftRadius: corner.lg, borderBottomRightRadius: corner.lg },
});

import { serves, type Listing } from '@smart-community/core/directory/answering';
import type { Category } from '@smart-community/core/directory/entries';
import { matcherFor } from '@smart-community/core/directory/search';
import { phrase, type Phrase } from '@smart-community/core/phrase';

export type DirectoryFilter = 'all' | 'recent' | Category;

/** More tiles than this would push everything else off the screen, so the rest become rows. */
const MAX_TILES = 6;

const titles = {
  emergency: phrase('Emergency', '紧急电话'),
  favourites: phrase('Favourites', '收藏'),
  recent: phrase('Recently called', '最近拨打'),
  open: phrase('Answering now', '现在可接听'),
  closed: phrase('Closed now', '现在休息'),
  elsewhere: phrase('Other buildings', '其他楼栋'),
};
type SectionName = keyof typeof titles;

/** One row of the list. The first of a section carries its heading. */
export interface DirectoryRow {
  listing: Listing;
  heading: Phrase | null;
  isLast: boolean;
}

export interface DirectoryView {
  search: string;
  filter: DirectoryFilter;
  buildings: string[];
  favourites: string[];
  recents: string[];
}

/** Sorts the directory into what a resident sees. The tiles stay up under any filter, until a search begins. */
export function arrangeDirectory(
  listings: Listing[],
  { search, filter, buildings, favourites, recents }: DirectoryView,
): { tiles: Listing[]; rows: DirectoryRow[] } {
  const isSearching = search.trim() !== '';
  const isUrgent = ({ entry, isOpen }: Listing): boolean =>
    entry.emergency && isOpen && serves(entry, buildings);
  const tiles = isSearching ? [] : listings.filter(isUrgent).slice(0, MAX_TILES);

  function sectionOf(listing: Listing): SectionName | null {
    const { id, entry, isOpen } = listing;
    // A search covers every category, so that a forgotten filter hides nothing.
    if (!isSearching && filter === 'recent') return recents.includes(id) ? 'recent' : null;
    if (!isSearching && (filter === 'all' ? tiles.includes(listing) : entry.category !== filter)) return null;
    if (isUrgent(listing)) return 'emergency';
    if (favourites.includes(id)) return 'favourites';
    return !serves(entry, buildings) ? 'elsewhere' : isOpen ? 'open' : 'closed';
  }

  const matches = matcherFor(search);
  const sections = new Map(Object.keys(titles).map(name => [name as SectionName | null, [] as Listing[]]));
  for (const listing of listings) if (matches(listing.entry)) sections.get(sectionOf(listing))?.push(listing);
  sections.get('recent')?.sort((one, other) => recents.indexOf(one.id) - recents.indexOf(other.id));
  const rows = [...sections].flatMap(([name, listed]) =>
    listed.map((listing, index) => ({
      listing,
      heading: index === 0 ? titles[name!] : null,
      isLast: index === listed.length - 1,
    })),
  );
  return { tiles, rows };
}

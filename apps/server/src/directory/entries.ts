import { problems } from '@smart-community/core/api/problem';
import { directoryApi, linesOf, type ServicePhone } from '@smart-community/core/directory/entries';
import { directoryProblems, MAX_ENTRIES, type EntryDetails } from '@smart-community/core/directory/manage';
import { publicViewOf } from '@smart-community/core/directory/public-view';
import { toIso } from '@smart-community/core/time';
import { inSlices } from '../platform/database/paging';
import { takeTurn, type Db, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { closeReports } from './reports';

export type Speller = (label: string) => string;

/** The dictionary is large, so it loads on first use. Await this before a write, not inside one. */
export async function loadSpeller(): Promise<Speller> {
  const { pinyin } = await import('pinyin-pro');
  return label =>
    pinyin(label.normalize('NFKC'), { toneType: 'none', nonZh: 'consecutive', v: true })
      .toLowerCase()
      .match(/[a-z]+|\d/g)
      ?.join(' ') ?? '';
}

function readRows(db: Db, communityId: string): Promise<Row<'servicePhones'>[]> {
  return db
    .selectFrom('servicePhones')
    .selectAll()
    .where('communityId', '=', communityId)
    .orderBy('position')
    .execute();
}

const entryIn = ({ entry }: Row<'servicePhones'>): ServicePhone => JSON.parse(entry) as ServicePhone;

export async function readEntries(db: Db, communityId: string): Promise<ServicePhone[]> {
  return (await readRows(db, communityId)).map(entryIn);
}

/** What a report can be about. */
function reachOf(entry: Pick<ServicePhone, keyof EntryDetails>): string {
  const shifts = entry.rota.map(({ hours }) => hours);
  return JSON.stringify([linesOf(entry).map(({ dial }) => dial), entry.hours, entry.holidays, shifts]);
}

/**
 * One community's directory, held for change within one write. It is saved as a whole, because what
 * pending members may see of one entry depends on the others.
 */
export class DirectoryEdit {
  private readonly byId: Map<string, ServicePhone>;
  private lastOrder: number;

  private constructor(
    private readonly server: Server,
    private readonly tx: Tx,
    private readonly communityId: string,
    private readonly rows: Map<string, Row<'servicePhones'>>,
  ) {
    this.byId = new Map([...rows].map(([id, row]) => [id, entryIn(row)]));
    this.lastOrder = this.entries.at(-1)?.order ?? 0;
  }

  static async begin(server: Server, tx: Tx, communityId: string): Promise<DirectoryEdit> {
    await takeTurn(tx, 'communities', communityId);
    const rows = await readRows(tx, communityId);
    return new DirectoryEdit(server, tx, communityId, new Map(rows.map(row => [row.id, row])));
  }

  get entries(): ServicePhone[] {
    return [...this.byId.values()];
  }

  has(id: string): boolean {
    return this.byId.has(id);
  }

  get(id: string): ServicePhone {
    const entry = this.byId.get(id);
    if (!entry) throw problems.notFound();
    return entry;
  }

  /** Adds an entry at the end, or replaces one. New numbers or hours count as a check. */
  put(id: string, details: EntryDetails, spell: Speller): ServicePhone {
    const old = this.byId.get(id);
    if (!old && this.byId.size >= MAX_ENTRIES) throw directoryProblems.full();
    const entry = {
      id,
      communityId: this.communityId,
      ...details,
      pinyin: old?.label === details.label ? old.pinyin : spell(details.label),
      order: old?.order ?? ++this.lastOrder,
      checkedAt: old && reachOf(old) === reachOf(details) ? old.checkedAt : toIso(this.tx.now),
    };
    this.byId.set(id, entry);
    return entry;
  }

  change(id: string, fields: Partial<Pick<ServicePhone, 'order' | 'checkedAt' | 'fallbackId'>>): void {
    this.byId.set(id, { ...this.get(id), ...fields });
  }

  async remove(id: string): Promise<void> {
    await closeReports(this.server, this.tx, this.get(id), 'removed');
    await this.tx.deleteFrom('servicePhones').where('id', '=', id).execute();
    this.byId.delete(id);
    for (const entry of this.entries)
      if (entry.fallbackId === id) this.change(entry.id, { fallbackId: null });
  }

  /** Writes the rows that differ, and tells the phones. */
  async save(): Promise<void> {
    const { server, tx, communityId, entries } = this;
    const publicView = publicViewOf(entries);
    const added: Row<'servicePhones'>[] = [];
    for (const entry of entries) {
      const { id, order: position } = entry;
      const old = this.rows.get(id);
      const checkedAt = Date.parse(entry.checkedAt);
      const row = {
        position,
        checkedAt,
        entry: JSON.stringify(entry),
        publicEntry: JSON.stringify(publicView.get(id)) ?? null,
        remindedAt: old?.checkedAt === checkedAt ? old.remindedAt : null,
      };
      if (!old) added.push({ ...row, id, communityId, createdAt: tx.now });
      else if (old.entry !== row.entry || old.publicEntry !== row.publicEntry) {
        await tx.updateTable('servicePhones').set(row).where('id', '=', id).execute();
        if (reachOf(entryIn(old)) !== reachOf(entry)) await closeReports(server, tx, entry, 'fixed');
      }
    }
    for (const slice of inSlices(added)) await tx.insertInto('servicePhones').values(slice).execute();
    server.live.stale(tx, rooms.applicants(communityId), directoryApi.list);
  }
}

import { SECOND } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import {
  addIndex,
  communityTable,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import { inSlices } from '../platform/database/paging';
import type { Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import type { ImportPlan } from './importer';
import { giveWay, pacer } from './pace';

declare module '../platform/database/store' {
  interface Tables {
    /** Changes that have been accepted and are yet to be made, as a JSON list. */
    importBatches: CommunityRow & { kind: string; changes: string };
  }
}

export async function createBatchTable(db: AnyDb): Promise<void> {
  await communityTable(db, 'importBatches')
    .addColumn('kind', 'text', required)
    .addColumn('changes', 'text', required)
    .execute();
  await addIndex(db, 'importBatches', ['kind', 'communityId', 'id']);
}

const BATCH_ROWS = 125;

export interface BatchKind<Change> {
  name: string;
  /** Nothing can be refused by now, so a change that no longer fits is passed over. */
  save(tx: Tx, communityId: string, changes: Change[]): Promise<unknown>;
  /** Runs in the write of the last batch. */
  announce(tx: Tx, communityId: string): void;
}

/**
 * Saves more rows than one write may hold without delaying unlocks. One short write stores them
 * all as text, and that decides the matter: before it there is nothing, and after it each batch is
 * saved exactly once, by the request or, if the server dies, by the next to run.
 */
export class Batches<Change> {
  constructor(
    private readonly server: Server,
    private readonly kind: BatchKind<Change>,
  ) {
    server.sweeps.add(`unfinished ${kind.name} imports`, 10 * SECOND, () => this.finishAll());
  }

  async plan(
    communityId: string,
    changes: Change[],
    progress: (done: number, total: number) => void = () => {},
  ): Promise<Required<Pick<ImportPlan, 'apply' | 'finish'>>> {
    const pace = pacer();
    const batches: { id: string; changes: string }[] = [];
    for (const slice of inSlices(changes, BATCH_ROWS)) {
      batches.push({ id: newId(), changes: JSON.stringify(slice) });
      await pace();
    }
    return {
      apply: async tx => {
        const shared = { communityId, kind: this.kind.name, createdAt: tx.now };
        for (const batch of batches)
          await tx
            .insertInto('importBatches')
            .values({ ...shared, ...batch })
            .execute();
      },
      finish: () =>
        this.finish(communityId, done => progress(Math.min(done, changes.length), changes.length)),
    };
  }

  /** Call it before comparing a file with what is stored. */
  async finish(communityId: string, progress: (done: number) => void = () => {}): Promise<void> {
    const { store } = this.server;
    const waiting = await store.read
      .selectFrom('importBatches')
      .select('id')
      .where(where => where.and({ kind: this.kind.name, communityId }))
      .orderBy('id')
      .execute();
    for (const [index, { id }] of waiting.entries()) {
      await store.write(async tx => {
        const batch = await tx
          .deleteFrom('importBatches')
          .where('id', '=', id)
          .returning('changes')
          .executeTakeFirst();
        if (!batch) return;
        await this.kind.save(tx, communityId, JSON.parse(batch.changes) as Change[]);
        if (index === waiting.length - 1) this.kind.announce(tx, communityId);
      });
      progress((index + 1) * BATCH_ROWS);
      await giveWay();
    }
  }

  private async finishAll(): Promise<void> {
    const communities = await this.server.store.read
      .selectFrom('importBatches')
      .select('communityId')
      .distinct()
      .where('kind', '=', this.kind.name)
      .execute();
    for (const { communityId } of communities) await this.finish(communityId);
  }
}

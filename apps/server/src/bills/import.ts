import { billApi, billLabel, billLimits, billProblems } from '@smart-community/core/bills/api';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { randomUUID } from 'node:crypto';
import { addImporter } from '../imports/importer';
import { notify } from '../inbox/notify';
import { inSlices } from '../platform/database/paging';
import {
  isForeignKeyViolation,
  isUniqueViolation,
  refuseOn,
  type Db,
  type Tx,
} from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { billViews, payersOf } from './debtors';
import { compareBills } from './import-plan';
import { billSheet } from './sheet-format';
import type { BillFacts } from './tables';

const SLICE = 250;
const factColumns = [
  'id',
  'communityId',
  'createdAt',
  'unitId',
  'occupancyId',
  'period',
  'item',
  'itemKey',
  'amountCents',
  'dueDate',
] as const;

/** Grows whenever a household moves in or out. */
async function countMoves(db: Db, communityId: string): Promise<number> {
  const { begun, ended } = await db
    .selectFrom('occupancies')
    .select(({ fn }) => [fn.countAll().as('begun'), fn.count('endedAt').as('ended')])
    .where('communityId', '=', communityId)
    .executeTakeFirstOrThrow();
  return Number(begun) + Number(ended);
}

/** Refuses unless every staged row is new, or changes a bill that is still unpaid. */
async function applyStaged(tx: Tx, importId: string, expected: number): Promise<void> {
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('bills')
    .columns(factColumns)
    .expression(tx.selectFrom('stagedBills').select(factColumns).where('importId', '=', importId))
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => ({
          amountCents: ref('excluded.amountCents'),
          dueDate: ref('excluded.dueDate'),
        }))
        .where('bills.status', '=', 'unpaid'),
    )
    .executeTakeFirstOrThrow()
    .catch(
      refuseOn(
        error => isUniqueViolation(error) || isForeignKeyViolation(error),
        billProblems.changedMeanwhile,
      ),
    );
  if (Number(numInsertedOrUpdatedRows) !== expected) throw billProblems.changedMeanwhile();
}

/** One message for each person, however many bills they got. */
async function tellPayers(server: Server, communityId: string, bills: BillFacts[]): Promise<void> {
  const { store, live } = server;
  const households = new Map(bills.map(bill => [bill.occupancyId ?? bill.unitId, bill]));
  const told = new Set<string>();
  for (const slice of inSlices([...households.values()], SLICE)) {
    const userIds = (await payersOf(store.read, slice)).filter(userId => !told.has(userId));
    for (const userId of userIds) told.add(userId);
    await store.write(tx =>
      notify(server, tx, {
        communityId,
        userIds,
        topic: 'office',
        title: phrase('Your bills have been updated', '您的账单已更新'),
        body: phrase(
          'The office has issued or corrected bills for your home.',
          '物业为您的房屋开具或更正了账单。',
        ),
        link: { screen: 'Bills' },
      }),
    );
  }
  await store.write(async tx => live.stale(tx, rooms.community(communityId), ...billViews));
}

export function addBillImport(server: Server): void {
  const { store, clock, log } = server;
  addImporter(server, {
    ...billSheet,
    route: billApi.import,
    subject: phrase('bills', '账单'),
    maxRows: billLimits.importRows,
    staged: true,
    describe: bill =>
      joinPhrases([
        unitLabel(bill),
        billLabel(bill),
        bill.dueDate && phrase(`due ${bill.dueDate}`, `${bill.dueDate} 截止`),
      ]),
    async plan(db, lines, job) {
      const { communityId } = job.caller;
      const moves = await countMoves(db, communityId);
      const { created, updated } = await compareBills(db, lines, job, clock.now());
      const changed = [...created, ...updated];
      const importId = randomUUID();
      const slices = inSlices(changed, SLICE);
      let isSaved = false;
      return {
        created: created.length,
        updated: updated.length,
        unchanged: lines.length - changed.length,
        async stage() {
          for (const [index, slice] of slices.entries()) {
            await store.write(tx =>
              tx
                .insertInto('stagedBills')
                .values(slice.map(bill => ({ ...bill, importId })))
                .execute(),
            );
            job.saving(index * SLICE, changed.length);
          }
        },
        async apply(tx) {
          if (changed.length === 0) return;
          if ((await countMoves(tx, communityId)) !== moves) throw billProblems.changedMeanwhile();
          await applyStaged(tx, importId, changed.length);
          tx.afterCommit(() => void (isSaved = true));
        },
        async discard() {
          // The bills are saved or not by now, and trouble here must not say otherwise.
          try {
            if (isSaved) await tellPayers(server, communityId, changed);
            for (const slice of slices) {
              const ids = slice.map(({ id }) => id);
              await store.write(tx =>
                tx
                  .deleteFrom('stagedBills')
                  .where('importId', '=', importId)
                  .where('id', 'in', ids)
                  .execute(),
              );
            }
          } catch (err) {
            log.error({ err }, 'A bill import could not be rounded off');
          }
        },
      };
    },
  });
}

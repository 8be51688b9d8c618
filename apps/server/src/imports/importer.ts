import {
  importLimits,
  importProblems,
  templateRouteOf,
  type ImportProgress,
  type ImportReport,
  type ImportRoute,
} from '@smart-community/core/imports/api';
import { joinPhrases, phrase, say, type Language, type Phrase } from '@smart-community/core/phrase';
import { audit } from '../audit/record';
import type { Caller } from '../platform/caller';
import { takeTurn, type Db, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import type { Column } from './columns';
import type { FileFormat, Line, Place } from './read-lines';
import { xlsxFile } from './write-sheet';

export type { Line } from './read-lines';

export interface ImportJob {
  caller: Caller;
  /** Reports a row that the database shows to be wrong. Nothing is then applied. */
  reject(place: Place, words: Phrase): void;
  saving(done: number, total: number): void;
}

export type Counts = Pick<ImportReport, 'created' | 'updated' | 'unchanged'>;

export interface ImportPlan extends Counts {
  /** Only for a `staged` importer: puts the rows aside in many short writes. */
  stage?(): Promise<void>;
  /** Makes every change, in one write. It is not called for a preview. */
  apply(tx: Tx): Promise<unknown>;
  /** Runs once that write is on disk, and before the reply. */
  finish?(): Promise<void>;
  /** Clears what `stage` put aside, however the import ended. */
  discard?(): Promise<void>;
}

export interface Importer<Key extends string, Item> extends FileFormat<Key, Item> {
  route: ImportRoute;
  /** What is imported, in the plural: "units". It names the template and the audit entry. */
  subject: Phrase;
  maxRows?: number;
  /** One item in the preview. */
  describe(item: Item): Phrase | string;
  /** Compares the file with what is stored. It only reads. */
  plan(db: Db, lines: Line<Item>[], job: ImportJob): Promise<ImportPlan>;
  /**
   * For files so long that planning inside the write would hold up unlocks. `plan` then runs
   * before it, so saving must settle races by a unique index. See batches.ts.
   */
  staged?: true;
}

const PREVIEW_ROWS = 5;
const TEMPLATE_ROWS = 2000;
const PROGRESS_GAP_MS = 200;
/** Each holds its whole file in memory. */
const MAX_AT_ONCE = 4;
let running = 0;

interface Upload {
  caller: Caller;
  bytes: Buffer;
  language: Language;
  dryRun: boolean;
}

function progressOf(
  { io }: Server,
  { communityId, userId }: Caller,
  about: Pick<ImportProgress, 'path' | 'step'>,
): (done: number, total: number) => void {
  let dueAt = 0;
  return (done, total) => {
    if (performance.now() < dueAt) return;
    dueAt = performance.now() + PROGRESS_GAP_MS;
    io.to(rooms.user(communityId, userId)).emit('import:progress', { ...about, done, total });
  };
}

async function runImport<Key extends string, Item>(
  server: Server,
  importer: Importer<Key, Item>,
  { caller, bytes, language, dryRun }: Upload,
): Promise<ImportReport> {
  const { store } = server;
  const { route, subject, maxRows = importLimits.rows } = importer;
  const errors: ImportReport['errors'] = [];
  const job: ImportJob = {
    caller,
    reject: ({ sheet, row }, words) =>
      errors.push({ row, message: joinPhrases([sheet, words], ': ')[language] }),
    saving: progressOf(server, caller, { path: route.path, step: 'saving' }),
  };
  const { readLines } = await import('./read-lines');
  const { lines, used, ignored } = await readLines(bytes, importer, maxRows, {
    reject: job.reject,
    progress: progressOf(server, caller, { path: route.path, step: 'checking' }),
  });

  async function commit(tx: Tx, plan: ImportPlan): Promise<ImportPlan> {
    if (errors.length > 0) return plan;
    await plan.apply(tx);
    const what = phrase(
      `Imported ${subject.en}: ${plan.created} new, ${plan.updated} changed`,
      `导入了${subject.zh}：新增 ${plan.created} 条，更新 ${plan.updated} 条`,
    );
    await audit(tx, caller, what);
    return plan;
  }

  async function carryOut(): Promise<ImportPlan> {
    if (dryRun || errors.length > 0) return importer.plan(store.read, lines, job);
    if (!importer.staged) {
      return store.write(async tx => {
        await takeTurn(tx, 'communities', caller.communityId);
        return commit(tx, await importer.plan(tx, lines, job));
      });
    }
    const plan = await importer.plan(store.read, lines, job);
    if (errors.length > 0) return plan;
    try {
      await plan.stage?.();
      return await store.write(tx => commit(tx, plan));
    } finally {
      await plan.discard?.();
    }
  }

  const plan = await carryOut();
  if (errors.length > 0) {
    const moreErrors = errors.length - importLimits.errors;
    const first = errors.sort((a, b) => a.row - b.row).slice(0, importLimits.errors);
    return { created: 0, updated: 0, unchanged: 0, errors: first, ...(moreErrors > 0 && { moreErrors }) };
  }
  if (!dryRun) await plan.finish?.();
  const { created, updated, unchanged } = plan;
  const rows = lines.slice(0, PREVIEW_ROWS).map(({ item }) => say(importer.describe(item), language));
  return { created, updated, unchanged, errors, ...(dryRun && { preview: { rows, used, ignored } }) };
}

/** Adds `POST /imports/<kind>` and `GET /imports/<kind>/template`. */
export function addImporter<Key extends string, Item>(server: Server, importer: Importer<Key, Item>): void {
  server.router.add(importer.route, async ({ caller, body: bytes, language, query: { dryRun } }) => {
    if (running >= MAX_AT_ONCE) throw importProblems.busy();
    running += 1;
    try {
      return await runImport(server, importer, { caller, bytes, language, dryRun });
    } finally {
      running -= 1;
    }
  });

  server.router.add(templateRouteOf(importer.route), ({ language }) => {
    const optional = phrase(' (optional)', '（选填）')[language];
    const headings = Object.values<Column>(importer.columns).map(
      ({ heading, required }) => heading[language] + (required ? '' : optional),
    );
    // Blank cells formatted as text keep the zero of 0101 and every digit of a phone number.
    const blanks = Array.from({ length: Math.min(TEMPLATE_ROWS, importer.maxRows ?? TEMPLATE_ROWS) }, () =>
      headings.map(() => ''),
    );
    return xlsxFile(importer.subject[language], headings, blanks);
  });
}

import { numberLabel } from '@smart-community/core/directory/entries';
import { directoryManageApi, MAX_ENTRIES } from '@smart-community/core/directory/manage';
import { joinPhrases, phrase, say } from '@smart-community/core/phrase';
import { describeHours } from '@smart-community/core/weekly-hours';
import { addImporter } from '../imports/importer';
import { csvFile, xlsxFile } from '../imports/write-sheet';
import type { Server } from '../platform/server';
import { DirectoryEdit, loadSpeller, readEntries } from './entries';
import { changesIn } from './import-plan';
import { columns, readRow, writeRow, type ColumnKey } from './sheet-format';

const subject = phrase('service phones', '服务电话');
const keys = Object.keys(columns) as ColumnKey[];

export function addSpreadsheetRoutes(server: Server): void {
  addImporter(server, {
    route: directoryManageApi.import,
    subject,
    maxRows: MAX_ENTRIES,
    columns,
    readRow,
    // Entries may share a name and a number, so only the plan can tell a repeat from another entry.
    keyOf: row => JSON.stringify(row),
    describe: ({ details }) =>
      joinPhrases([details.label, numberLabel(details), details.hours && describeHours(details.hours)]),
    async plan(db, lines, { caller: { communityId }, reject }) {
      const changes = changesIn(lines, await readEntries(db, communityId), reject);
      const created = changes.filter(({ isNew }) => isNew).length;
      // The preview that comes first loads the dictionary, so that the write seldom waits for it.
      const spell = await loadSpeller();
      return {
        created,
        updated: changes.length - created,
        unchanged: lines.length - changes.length,
        async apply(tx) {
          const edit = await DirectoryEdit.begin(server, tx, communityId);
          for (const { id, details } of changes) edit.put(id, details, spell);
          await edit.save();
        },
      };
    },
  });

  server.router.add(directoryManageApi.export, async ({ caller, query: { format }, language }) => {
    const entries = await readEntries(server.store.read, caller.communityId);
    const labels = new Map<string | null, string>(entries.map(({ id, label }) => [id, label]));
    const headings = keys.map(key => columns[key].heading[language]);
    const rows = entries
      .map(entry => writeRow(entry, labels.get(entry.fallbackId)))
      .map(cells => keys.map(key => say(cells[key], language) || null));
    return format === 'csv'
      ? csvFile(subject[language], headings, [rows])
      : xlsxFile(subject[language], headings, rows);
  });
}

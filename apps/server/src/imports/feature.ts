import { importApi } from '@smart-community/core/imports/api';
import { unitInput, unitKey, unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import { inSlices } from '../platform/database/paging';
import type { Feature, Server } from '../platform/server';
import { addImporter } from './importer';

/** They are saved in one write, which must not hold up unlocks for long. */
const MAX_UNITS = 5000;

/** Some programs save building 3 as 3.0. */
const code = (cell: string): string => cell.replace(/^(\d+)\.0+$/, '$1');

function addUnitImport(server: Server): void {
  const { building, entrance, number, areaM2 } = unitInput.shape;
  addImporter(server, {
    route: importApi.units,
    subject: phrase('units', '房屋'),
    maxRows: MAX_UNITS,
    columns: {
      building: {
        heading: phrase('Building', '楼栋'),
        synonyms: ['楼号', '栋号', '楼栋号', '幢', '栋', 'Block'],
        required: true,
        fillsDown: true,
      },
      entrance: { heading: phrase('Entrance', '单元'), synonyms: ['单元号', 'Staircase'], fillsDown: true },
      number: {
        heading: phrase('Number', '房号'),
        synonyms: ['房间号', '门牌号', '室号', 'Room', 'Unit', 'Unit No', 'Apartment'],
        required: true,
      },
      area: { heading: phrase('Area', '面积'), synonyms: ['建筑面积', 'areaM2', 'Floor area'] },
    },
    readRow: row => ({
      building: row.parse('building', building, code(row.cells.building)),
      entrance: row.parse('entrance', entrance, code(row.cells.entrance)),
      number: row.parse('number', number, code(row.cells.number)),
      areaM2: row.parse('area', areaM2, row.number('area')),
    }),
    keyOf: unit => unitKey(unit),
    describe: unit => unitLabel(unit),
    async plan(db, lines, { caller: { communityId } }) {
      const stored = await db
        .selectFrom('units')
        .select(['sortKey', 'areaM2'])
        .where('communityId', '=', communityId)
        .execute();
      const areas = new Map(stored.map(unit => [unit.sortKey, unit.areaM2]));
      const units = lines.map(({ item }) => ({ ...item, sortKey: unitKey(item) }));
      // A blank area leaves the stored one alone.
      const changed = units.filter(
        unit => !areas.has(unit.sortKey) || (unit.areaM2 !== null && unit.areaM2 !== areas.get(unit.sortKey)),
      );
      const created = changed.filter(({ sortKey }) => !areas.has(sortKey)).length;
      return {
        created,
        updated: changed.length - created,
        unchanged: units.length - changed.length,
        async apply(tx) {
          for (const slice of inSlices(changed)) {
            await tx
              .insertInto('units')
              .values(slice.map(unit => ({ ...unit, id: newId(), communityId, createdAt: tx.now })))
              .onConflict(conflict =>
                conflict
                  .columns(['communityId', 'sortKey'])
                  .doUpdateSet(({ ref }) => ({ areaM2: ref('excluded.areaM2') })),
              )
              .execute();
          }
        },
      };
    },
  });
}

export const imports: Feature = { migrations: {}, tables: {}, register: addUnitImport };

import { communityApi } from '@smart-community/core/communities/api';
import { importApi } from '@smart-community/core/imports/api';
import { addressesIn, layoutApi } from '@smart-community/core/people/layout';
import { unitApi, unitInput, unitKey, unitLabel, type UnitAddress } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import type { Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { Batches } from './batches';
import { addImporter, type ImportJob, type ImportPlan } from './importer';
import { pacer, readAll } from './pace';
import { readUnitAddress, unitColumns } from './unit-cells';

type UnitDetails = UnitAddress & { areaM2: number | null };

function saveUnits(tx: Tx, communityId: string, units: UnitDetails[]): Promise<unknown> {
  return tx
    .insertInto('units')
    .values(
      units.map(unit => ({ ...unit, id: newId(), communityId, sortKey: unitKey(unit), createdAt: tx.now })),
    )
    .onConflict(conflict =>
      conflict
        .columns(['communityId', 'sortKey'])
        .doUpdateSet(({ fn }) => ({ areaM2: fn.coalesce('excluded.areaM2', 'units.areaM2') })),
    )
    .execute();
}

/** Adds many units at once: from a file, or from the layout of the buildings. */
export function addBulkUnitRoutes(server: Server): void {
  const { router, store, live } = server;
  const batches = new Batches(server, {
    name: 'units',
    save: saveUnits,
    announce: (tx, communityId) =>
      live.stale(tx, rooms.staff(communityId, 'staff'), unitApi.list, communityApi.overview),
  });

  async function planUnits(
    communityId: string,
    units: UnitDetails[],
    saving?: ImportJob['saving'],
  ): Promise<ImportPlan> {
    await batches.finish(communityId);
    const areas = new Map<string, number | null>();
    const stored = store.read
      .selectFrom('units')
      .select(['sortKey', 'areaM2'])
      .where('communityId', '=', communityId);
    await readAll(stored, ['sortKey'], ({ sortKey, areaM2 }) => areas.set(sortKey, areaM2));
    const changes: UnitDetails[] = [];
    const pace = pacer();
    let created = 0;
    for (const unit of units) {
      const area = areas.get(unitKey(unit));
      if (area === undefined) created += 1;
      // A blank area leaves the stored one alone.
      if (area === undefined || (unit.areaM2 ?? area) !== area) changes.push(unit);
      await pace();
    }
    const counts = { created, updated: changes.length - created, unchanged: units.length - changes.length };
    return { ...counts, ...(await batches.plan(communityId, changes, saving)) };
  }

  addImporter(server, {
    route: importApi.units,
    subject: phrase('units', '房屋'),
    staged: true,
    columns: {
      ...unitColumns,
      area: { heading: phrase('Area', '面积'), synonyms: ['建筑面积', 'areaM2', 'Floor area'] },
    },
    readRow: row => ({
      ...readUnitAddress(row),
      areaM2: row.parse('area', unitInput.shape.areaM2, row.number('area')),
    }),
    keyOf: unit => unitKey(unit),
    describe: unit => joinPhrases([unitLabel(unit), unit.areaM2 !== null && `${unit.areaM2} m²`]),
    plan: (_db, lines, { caller, saving }) =>
      planUnits(
        caller.communityId,
        lines.map(({ item }) => item),
        saving,
      ),
  });

  router.add(layoutApi.generate, async ({ caller, body }) => {
    const plan = await planUnits(
      caller.communityId,
      addressesIn(body).map(address => ({ ...address, areaM2: null })),
    );
    const { created, unchanged } = plan;
    await store.write(async tx => {
      await plan.apply(tx);
      await audit(tx, caller, phrase(`Generated ${created} units`, `批量生成了 ${created} 套房屋`));
    });
    await plan.finish?.();
    return { created, unchanged };
  });
}

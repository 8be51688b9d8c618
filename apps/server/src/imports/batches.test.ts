import { communityApi } from '@smart-community/core/communities/api';
import { importApi } from '@smart-community/core/imports/api';
import { layoutApi } from '@smart-community/core/people/layout';
import { unitApi } from '@smart-community/core/people/units';
import { afterEach, expect, test, vi } from 'vitest';
import { useWorld } from '../../../../testing/use-world';

const world = useWorld({ logTo: { write() {} } });
afterEach(() => vi.restoreAllMocks());

const ROWS = 1200;
const file = (...more: string[]) =>
  Buffer.from(
    ['building,number', ...Array.from({ length: ROWS }, (_, index) => `1,${index + 1}`), ...more].join('\n'),
  );
const unitsOf = async admin => (await admin.call(communityApi.overview)).units;

/** Fails every write from the nth on that stores or saves a batch, as a server that dies would. */
function dieAtWrite(fatal: number) {
  const { store } = world.server;
  const write = store.write.bind(store);
  let count = 0;
  vi.spyOn(store, 'write').mockImplementation(work =>
    write(async tx => {
      const waiting = async () => (await tx.selectFrom('importBatches').select('id').execute()).length;
      const [before, result] = [await waiting(), await work(tx)];
      if ((await waiting()) !== before && (count += 1) >= fatal) throw new Error('The server died');
      return result;
    }),
  );
}

test('a wrong last row keeps all the others out', async () => {
  const { admin } = await world.estate({ units: 0 });
  expect((await admin.call(importApi.units, { upload: file('1,') })).errors).toMatchObject([
    { row: ROWS + 2 },
  ]);
  expect(await unitsOf(admin)).toBe(0);
});

test.each([
  [1, 0],
  [2, ROWS],
  [4, ROWS],
])('a server that dies at write %i of a long import has %i units once it is back', async (fatal, units) => {
  const { admin } = await world.estate({ units: 0 });
  dieAtWrite(fatal);
  await expect(admin.call(importApi.units, { upload: file() })).rejects.toMatchObject({ status: 500 });
  expect(await unitsOf(admin)).toBeLessThan(ROWS);
  await world.restart();
  await world.advance(1);
  expect(await unitsOf(admin)).toBe(units);
  expect(await admin.call(importApi.units, { upload: file() })).toMatchObject({
    created: ROWS - units,
    unchanged: units,
  });
});

test('a layout makes a unit for each room, and leaves those that exist as they are', async () => {
  const { admin } = await world.estate({ units: 0 });
  await admin.call(unitApi.create, { body: { building: '2', entrance: '1', number: '0301', areaM2: 90 } });
  const body = { buildings: '2-3', entrances: '1, 2', floors: '3, 5', roomsPerFloor: '2' };
  expect(await admin.call(layoutApi.generate, { body })).toEqual({ created: 15, unchanged: 1 });
  expect(await admin.call(layoutApi.generate, { body })).toEqual({ created: 0, unchanged: 16 });
  const { items } = await admin.call(unitApi.list, { query: { building: '2', entrance: '1' } });
  expect(items).toMatchObject([
    { number: '0301', areaM2: 90 },
    { number: '302' },
    { number: '501' },
    { number: '502' },
  ]);
});

import { doorApi } from '@smart-community/core/doors/api';
import { photoApi } from '@smart-community/core/files/api';
import { backUp, restore } from '@smart-community/server/backup';
import { readSettings } from '@smart-community/server/platform/settings';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../testing/database';
import { startBuiltStandIn } from '../testing/processes';
import { useWorld } from '../testing/use-world';
import { ApiClient } from './api-client';

const world = useWorld();

test('a backup taken while serving restores whole, through SQLite and on into the engine under test', async () => {
  const estate = await world.estate({ units: 3, events: 1200 });
  const { proofId: id } = await world.applicant(estate);
  const photoFrom = async client =>
    Buffer.from(await (await client.fetch(photoApi.download, { params: { id } })).arrayBuffer());
  const [middle, last] = [await scratchDatabase(), await scratchDatabase()];
  onTestFinished(() => Promise.all([middle.remove(), last.remove()]).then(() => {}));
  const [first, second] = ['first.backup', 'second.backup'].map(name => join(middle.env.DATA_DIR, name));
  const sqlite = readSettings({ DATA_DIR: middle.env.DATA_DIR });

  await backUp(world.server.options.settings, first);
  await restore(sqlite, first);
  await backUp(sqlite, second);
  await restore(readSettings(last.env), second);

  const restored = await startBuiltStandIn(last.env);
  onTestFinished(() => restored.stop());
  const admin = new ApiClient(restored.url, estate.admin.accessToken);
  expect(await photoFrom(admin)).toEqual(await photoFrom(estate.admin));
  expect(await admin.call(doorApi.events)).toEqual(await estate.admin.call(doorApi.events));
  expect(await admin.call(doorApi.unlock, { params: { id: estate.gateId }, body: {} })).toEqual({
    result: 'ok',
  });

  await expect(backUp(sqlite, first)).rejects.toThrow('already exists');
  await expect(restore(sqlite, first)).rejects.toThrow('already holds a community');
  writeFileSync(second, 'Not a database');
  await expect(restore(sqlite, second)).rejects.toThrow('is damaged, or is not');
});

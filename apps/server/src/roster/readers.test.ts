import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { rosterApi } from '@smart-community/core/doors/roster';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { myCodeOf, twoHourPass } from '../../../../testing/codes';
import { command, startProcess } from '../../../../testing/processes';
import { World } from '../../../../testing/world';
import { readLines } from '../../../gateway/src/readers/serial-reader';

test('with the server stopped and the gateway killed and restarted, an HTTP reader admits a resident and a visitor, and each is logged once', async () => {
  const world = await new World().start();
  onTestFinished(() => world.stop());
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const env = { GATEWAY_READER_HOST: '127.0.0.1', GATEWAY_READER_PORT: `${probe.address().port}` };
  await once(probe.close(), 'close');

  const {
    admin,
    residents: [resident],
  } = await world.estate();
  const { id: gatewayId, pairingCode } = await admin.call(gatewayApi.create, { body: { name: 'Gatehouse' } });
  const { id } = await admin.call(doorRegistryApi.create, {
    body: { name: 'Gate', kind: 'common', driver: 'simulated', gatewayId },
  });
  const { postPath } = await admin.call(rosterApi.setReader, { params: { id }, body: { kind: 'http' } });
  const [codeAt, pass] = [await myCodeOf(resident), await twoHourPass(world, resident, [id])];
  const args = [command, 'gateway', '--data', join(world.server.options.settings.DATA_DIR, 'gateway')];
  const first = await startProcess([...args, '--server', world.url, '--pair', pairingCode], env, /Connected/);
  const rosterAt = async () =>
    (
      await world.server.store.read
        .selectFrom('gateways')
        .select('rosterAt')
        .where('id', '=', gatewayId)
        .executeTakeFirst()
    ).rosterAt;
  await expect.poll(rosterAt).toBeGreaterThan(0);
  await first.stop('SIGKILL');
  await world.standIn.close();

  const second = await startProcess(args, env, /No connection/);
  onTestFinished(() => second.stop());
  const post = async (path, body) =>
    (await fetch(`http://127.0.0.1:${env.GATEWAY_READER_PORT}${path}`, { method: 'POST', body })).text();
  expect(await post(`${postPath}x`, pass.code)).toBe('');
  expect(await post(postPath, `vgdecoderesult=${codeAt(Date.now())}&&devicenumber=1&&otherparams=`)).toBe(
    'code=0000',
  );
  expect(await post(postPath, `${pass.code}\r\n`)).toBe('code=0000');
  const backAt = Date.now();

  await world.start();
  const stored = () =>
    world.server.store.read
      .selectFrom('accessEvents')
      .selectAll()
      .where('doorId', '=', id)
      .orderBy('at')
      .execute();
  await expect.poll(stored).toMatchObject([
    { userId: resident.userId, result: 'ok' },
    { passId: pass.id, result: 'ok' },
  ]);
  expect((await stored())[1].at).toBeLessThan(backAt + 1000);
});

test('a serial reader’s lines are read across chunks, and noise is dropped', async () => {
  const [port, lines] = [new PassThrough(), []];
  readLines(port, line => lines.push(line));
  for (const chunk of ['FIR', 'ST\r', '\nSECOND\n', '\xff'.repeat(100_000), '\rTHIRD\r']) port.write(chunk);
  await once(port.end(), 'end');
  expect(lines.filter(line => line.length < 100)).toEqual(['FIRST', 'SECOND', 'THIRD']);
});

import { doorApi } from '@smart-community/core/doors/api';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { World } from '../../../../testing/world';

test('metrics count requests and sockets, name no ids, and are not on the public port', async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const world = await new World({ env: { METRICS_PORT: `${port}` } }).start();
  onTestFinished(() => world.stop());
  const { admin, gateId } = await world.estate();
  await admin.call(doorApi.unlock, { params: { id: gateId }, body: {} });
  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(text).toContain(
    'http_request_duration_seconds_count{method="POST",route="/doors/:id/unlock",status="200"} 1',
  );
  expect(text).toContain('connected_gateways 1');
  expect(text).not.toContain(gateId);
  expect((await fetch(`${world.url}/metrics`)).status).toBe(404);
});

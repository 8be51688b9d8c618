import { signInApi } from '@smart-community/core/accounts/sign-in';
import { doorApi } from '@smart-community/core/doors/api';
import { MINUTE } from '@smart-community/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { freshEmail, World } from '../../../../testing/world';

async function limitedWorld(env = {}) {
  const world = await new World({ rateLimits: true, env }).start();
  onTestFinished(() => world.stop());
  return world;
}

async function statusesOf(count, send) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  return [200, 429].map(status => replies.filter(reply => reply.status === status).length);
}

const requestCode = (world, from) =>
  world.stranger.fetch(signInApi.requestCode, {
    body: { to: freshEmail() },
    headers: { 'x-forwarded-for': from },
  });

test('one person’s flood of taps is cut off for a minute, and the door still opens for others', async () => {
  const world = await limitedWorld();
  const {
    gateId,
    residents: [eager, calm],
  } = await world.estate();
  const tap = person => person.fetch(doorApi.unlock, { params: { id: gateId }, body: {} });
  expect(await statusesOf(65, () => tap(eager))).toEqual([60, 5]);
  expect((await tap(calm)).status).toBe(200);
  await world.advance(MINUTE);
  expect((await tap(eager)).status).toBe(200);
});

test('a client cannot dodge its limit by naming another address', async () => {
  const world = await limitedWorld();
  expect(await statusesOf(125, index => requestCode(world, `192.0.2.${index}`))).toEqual([120, 5]);
});

test('behind a declared proxy, each client has its own limit', async () => {
  const world = await limitedWorld({ TRUSTED_PROXY: '127.0.0.1' });
  expect(await statusesOf(125, index => requestCode(world, `198.51.100.${index}, 192.0.2.1`))).toEqual([
    120, 5,
  ]);
  expect((await requestCode(world, '192.0.2.2')).status).toBe(200);
});

import { decodeMyCode } from '@smart-community/core/doors/my-code';
import { HOUR } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { standInApi } from '../cli/stand-in/api';
import { phoneKeyOf } from '../testing/phone-key';
import { codeOnScreen, holdUpToCamera } from './my-code-screen';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test.each([{}, { dark: true, width: 360 }])(
  'a screenshot of My Code opens a door, once, with %o',
  async look => {
    const { residents, gateId } = await world.estate();
    const phone = await openPhone({ as: residents[0], ...look });
    const scan = async (id: string, code: string) =>
      (await world.stranger.call(standInApi.scan, { params: { id }, body: { code } })).opened;
    await phone.tap('My Code');
    const { data: code, version } = await codeOnScreen(phone);
    expect(version).toBeLessThanOrEqual(6);
    await expect.poll(() => scan(gateId, code)).toBe(true);
    expect(await scan(gateId, code)).toBe(false);
    expect(await scan(residents[1].doorId, code)).toBe(false);
    expect(await scan(residents[0].doorId, code)).toBe(true);
    await phone.tap('New code now');
    expect(await scan(gateId, (await codeOnScreen(phone)).data)).toBe(true);
    expect(world.pulses(gateId)).toBe(2);
  },
);

test('a code is made offline, and changes after sixty seconds', async () => {
  const { residents } = await world.estate();
  const phone = await openPhone({ as: residents[0] });
  await phone.tap('My Code');
  await codeOnScreen(phone);
  await phone.loseSignal();
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.tap('Main gate', 'Show My Code');
  await phone.missing('No connection to the server');
  const first = decodeMyCode((await codeOnScreen(phone)).data);
  expect(first.userId).toBe(residents[0].userId);
  await phone.page.clock.fastForward(60_000);
  await expect
    .poll(async () => decodeMyCode((await codeOnScreen(phone)).data).issuedAt - first.issuedAt)
    .toBeGreaterThanOrEqual(60_000);
});

test('signing out erases the key from the phone and the server', async () => {
  const { residents } = await world.estate();
  const phone = await openPhone({ as: residents[0] });
  await phone.tap('My Code');
  const { keyId } = decodeMyCode((await codeOnScreen(phone)).data);
  await phone.tap('Profile', 'Sign out', 'Sign out');
  await expect.poll(() => phone.page.evaluate("localStorage.getItem('secret.phone-key')")).toBeNull();
  await expect
    .poll(() =>
      world.server.store.read.selectFrom('phoneKeys').selectAll().where('keyId', '=', keyId).execute(),
    )
    .toEqual([]);
});

test('a guard’s camera checks codes online, then offline without names, until the list expires', async () => {
  const estate = await world.estate();
  const lin = await world.member(estate, {
    role: 'family',
    unitId: estate.residents[0].unitId,
    name: 'Lin Wei',
  });
  const key = await phoneKeyOf(lin);
  const outsider = await phoneKeyOf((await world.estate()).residents[0]);
  const phone = await openPhone({ as: await world.staff(estate, 'guard') });
  async function scan(code: string, verdict: string, button = 'Scan the next') {
    await holdUpToCamera(phone, code);
    await phone.tap(button);
    await phone.sees(verdict);
  }
  await phone.tap('Manage');
  await scan(key.codeAt(world.now()), 'May enter', 'Scan a code');
  await phone.sees('Lin Wei');

  await phone.loseSignal();
  await phone.page.reload();
  await phone.tap('Manage');
  await scan(key.codeAt(world.now()), 'May enter', 'Scan a code');
  await phone.sees('Checked offline');
  await phone.missing('Lin Wei');
  await scan(key.codeAt(world.now() - 91_000), 'This code has expired');
  await scan(outsider.codeAt(world.now()), 'May not enter');
  await scan(key.codeAt(world.now()).slice(0, -8) + 'A'.repeat(8), 'Not a valid My Code');

  await phone.page.clock.setSystemTime(Date.now() + 25 * HOUR);
  await scan(key.codeAt(world.now() + 25 * HOUR), 'Cannot check this code');
});

test('a resident orders their doors and is asked before one opens, also after a restart', async () => {
  const { residents, gateId } = await world.estate();
  const phone = await openPhone({ as: residents[0] });
  await phone.tap('Arrange', 'Move Main gate down', 'Ask before opening', 'Back');
  await phone.page.reload();
  await phone.sees('Main gate');
  const tiles = phone.page.getByRole('button', { name: /Tap to open/ });
  expect(await tiles.last().getAttribute('aria-label')).toMatch(/^Main gate/);
  await phone.tap('Main gate');
  await phone.sees('Open Main gate?');
  await phone.tap('Cancel');
  expect(world.pulses(gateId)).toBe(0);
  await phone.tap('Main gate', 'Open');
  await phone.sees('Main gate is open');
  expect(world.pulses(gateId)).toBe(1);
});

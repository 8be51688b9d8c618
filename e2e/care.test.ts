import { HOUR, MINUTE } from '@smart-community/core/time';
import { readSettings } from '@smart-community/server/platform/settings';
import { expect, onTestFinished, test } from 'vitest';
import { startDemo } from '../cli/demo/demo';
import { fitSensor, linked } from '../testing/sensors';
import { webRoot } from './phone';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('acceptance check 10: the ward agrees, the server restarts, and after 6 h the guardian is alerted', async () => {
  const estate = await world.estate();
  const [guardian, { unitId }] = estate.residents;
  const ward = await world.member(estate, { role: 'family', unitId, name: 'Mother' });
  const [mine, hers] = [await openPhone({ as: guardian }), await openPhone({ as: ward })];
  await mine.tap('Guardianship', 'Watch over someone');
  await mine.fill({ 'Their phone number or e-mail': ward.address, 'Alert after hours without access': '5' });
  await mine.tap('Send the request');
  await mine.sees(/at least 6/i);
  await mine.fill({ 'Alert after hours without access': '6' });
  await mine.tap('Send the request');
  await mine.sees('Waiting');

  await hers.tap('Guardianship', /Asks to watch over you/, 'Agree');
  await hers.sees('Consent given');
  await hers.tap('Back', 'Back', 'Main gate');
  await hers.sees('Opened');
  await mine.tap('Mother');
  await mine.sees('Main gate');
  await mine.tap('Back', 'Back');

  await world.restart();
  await expect
    .poll(() => world.server.io.in(`sockets:${guardian.userId}`).fetchSockets(), { timeout: 60_000 })
    .toHaveLength(1);
  await world.advance(6 * HOUR);
  await mine.sees('Mother: no door used for 6 h');
  await mine.tap('Acknowledge');
  await mine.missing('Open alerts');

  await hers.tap('Guardianship', /Watches over you/, 'End the link');
  await hers.sees('The other side is told');
  await hers.tap('End the link');
  await hers.sees('Nobody is linked yet');
});

test('someone is enrolled with consent, and their unanswered sos reaches a guard, who acknowledges it', async () => {
  const estate = await world.estate();
  const [head] = estate.residents;
  const elder = await world.member(estate, { role: 'family', unitId: head.unitId, name: 'Grandfather' });
  const button = await fitSensor(world, estate, 'button', { unitId: head.unitId });
  const mine = await openPhone({ as: head });
  await mine.tap('Smart Care', 'Enrol someone', 'Grandfather', 'Test button', 'Ask for their consent');
  await mine.sees('Waiting');
  const his = await openPhone({ as: elder });
  await his.tap('Smart Care', 'Grandfather', 'Agree');
  await his.sees('Consent given');

  await button.send({ sos: true });
  await mine.sees('Open alerts (1)');
  const gatehouse = await openPhone({ as: await world.staff(estate, 'guard') });
  await world.advance(2 * MINUTE);
  await gatehouse.sees('Emergency call: Grandfather');
  await gatehouse.tap('Acknowledge');
  await mine.missing('Open alerts');
  await mine.tap('Care alerts');
  await mine.sees(/Acknowledged · Test guard/);
});

test('field case 20: an alert raised while the phone is disconnected appears once on its return', async () => {
  const [guardian, ward] = (await world.estate()).residents;
  await linked(guardian, ward);
  const phone = await openPhone({ as: guardian, path: '/health' });
  let hasSignal = false;
  await phone.page.routeWebSocket(
    /socket\.io/,
    socket => void (hasSignal ? socket.connectToServer() : socket.close()),
  );
  await Promise.all([phone.page.waitForResponse(/\/alerts\?/), phone.page.goto(world.url)]);
  await world.advance(6 * HOUR);
  expect(await phone.text('no door used').count()).toBe(0);
  hasSignal = true;
  await phone.sees('Open alerts (1)');
  expect(await phone.text('no door used for 6 h').count()).toBe(1);
});

test('in the demo, the simulated button alerts the sample resident', async () => {
  const demo = await startDemo({
    settings: readSettings({ PORT: '0' }),
    inMemory: true,
    webRoot,
    logTo: { write() {} },
  });
  onTestFinished(() => demo.close());
  const [phone, devices] = [
    await openPhone({}, demo.url),
    await openPhone({ path: '/demo/doors' }, demo.url),
  ];
  await phone.tap('Resident');
  await phone.sees('Smart Care');
  await devices.tap(/^Press SOS/);
  await phone.sees('Emergency call: Sample Grandmother');
});

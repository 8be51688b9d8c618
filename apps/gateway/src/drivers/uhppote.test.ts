import { expect, test } from 'vitest';
import { plugIn, wire } from '../../../../testing/controllers';
import { UhppoteSimulator } from '../simulators/uhppote';

async function rig(traits = {}, settings = {}) {
  const device = Object.assign(new UhppoteSimulator(), traits);
  return { device, door: wire('uhppote', { ...(await plugIn(device)), contact: true, ...settings }) };
}

test('opens with the published packet, and reads the contact and the relay', async () => {
  const { device, door } = await rig();
  expect(await door.look()).toEqual({ trouble: null, contact: 'closed', isReleased: false });
  expect(await door.open()).toBe('accepted');
  expect(device.lastOpen.toString('hex')).toBe('1740000078372a1801'.padEnd(128, '0'));
  device.isOpen = true;
  expect(await door.look()).toEqual({ trouble: null, contact: 'open', isReleased: true });
  expect(device.pulses).toBe(1);
});

test.each([
  ['a refusal', { fault: 'refuses' }, 'refused', 0],
  ['success from a door set to stay shut', { isKeptShut: true }, 'refused', 0],
  ['a lost reply, which is not asked for again', { fault: 'mute' }, 'unknown', 1],
])('tells %s', async (_name, traits, ...expected) => {
  const { device, door } = await rig(traits);
  expect([await door.open(2000), device.pulses]).toEqual(expected);
});

test('another board’s success and a short packet are not this door’s reply', async () => {
  const noise = [Buffer.from('1740000079372a1801'.padEnd(128, '0'), 'hex'), Buffer.from('1740', 'hex')];
  const { door } = await rig({ fault: 'refuses', isReleased: true, noise });
  expect(await door.open()).toBe('refused');
});

test('a wrong serial number shows as silence', async () => {
  const { door } = await rig({}, { serial: 123456789 });
  expect((await door.look()).trouble).toBe('silent');
});

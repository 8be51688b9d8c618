import { HikvisionSimulator } from '@smart-community/gateway/simulators/hikvision';
import { expect, test } from 'vitest';
import { onSiteGateway, plugIn } from '../testing/controllers';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('a manager sets up a real controller, led by what each test says, and sees it forced', async () => {
  const { admin } = await world.estate();
  await onSiteGateway(world, admin);
  const device = new HikvisionSimulator();
  const { address, password } = await plugIn(device);
  const phone = await openPhone({ as: admin });

  await phone.tap('Manage', 'Doors', 'Add a door', 'Shelly Gen2+', 'Hikvision');
  await phone.fill({ 'Controller address': '192.168.1', Password: 'wrong' });
  await phone.tap('Test the connection');
  await phone.sees('Enter an address such as');
  await phone.fill({ 'Controller address': address });
  await phone.tap('Test the connection');
  await phone.sees('The user name or password was rejected');
  await phone.fill({ Name: 'Side gate', Password: password });
  await phone.missing('The user name or password was rejected');
  await phone.tap('A door contact is wired', 'Alarm when forced open', 'Test the connection');
  await phone.sees('The controller answers · The door is closed');
  await phone.tap('Save', 'Side gate');
  await phone.sees('The door is closed');

  device.isOpen = true;
  await phone.sees('Forced open');
  await phone.tap('Test-open');
  await phone.sees('Side gate is open');
  expect(device.pulses).toBe(1);

  await phone.tap('Edit the door');
  await phone.fill({ 'Controller address': address.replace('127.0.0.1', 'localhost') });
  await phone.tap('Save');
  await phone.sees('Enter the password again');
  await phone.fill({ 'Controller address': address, Name: 'West gate' });
  await phone.tap('Save');
  await phone.missing('Enter the password again');
  await phone.sees('West gate');
  await phone.tap('Test the connection');
  await phone.sees('The controller answers · The door is open');
});

test('field case 11: a guard’s open screen shows offline and last-seen when the heartbeat stops', async () => {
  const estate = await world.estate();
  const phone = await openPhone({ as: await world.staff(estate, 'guard') });
  await phone.tap('Manage', 'Door alarms');
  await phone.sees('No alarms now');
  await world.faults({ uplinkDown: true });
  await world.advance(50_000);
  await phone.sees('Last seen:');
  await phone.sees('The gateway is not connected');
  await world.faults({});
  await phone.sees('No alarms now');
});

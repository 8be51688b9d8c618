import { SimulatedElevator } from '@smart-community/gateway/simulators/elevator';
import { expect, test } from 'vitest';
import { onSiteGateway, plugIn } from '../testing/controllers';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('staff register a relay board, and a resident calls the car and sees what the controller says', async () => {
  const { admin, residents } = await world.estate({ units: 1 });
  await onSiteGateway(world, admin);
  const car = new SimulatedElevator([-1, 1, 2, 3], 200);
  const resident = await openPhone({ as: residents[0] });
  const office = await openPhone({ as: admin });
  await office.tap('Manage', 'Elevators', 'Add an elevator');
  await office.fill({
    Name: 'East',
    Floors: 'B1, 1-3',
    'Building (optional)': '1栋',
    Address: await plugIn(car),
  });
  await office.sees(/Relay 6: floor 3 down/);
  // The only gateway is chosen unasked.
  await office.tap('Save');
  await office.sees('Gateway online');

  await resident.tap('Call Elevator', 'Floor 2', 'Up', 'Call to floor 2');
  await resident.sees('Call sent: floor 2, going up');

  await office.tap('East');
  await office.fill({ 'Position register (optional)': '0' });
  await office.tap('Save');
  await office.sees('Gateway online');
  await resident.tap('Floor B1', 'Call to floor B1');
  await resident.sees('The elevator has reached floor B1');

  car.fault = 'dead';
  await resident.tap('Call to floor B1');
  await resident.sees('Elevator did not respond');
  car.fault = null;
  expect(car.presses).toEqual(['2 up', '-1 up']);
  await expect.poll(() => car.relaysOn.size).toBe(0);
});

import { MINUTE } from '@smart-community/core/time';
import { intakeOf } from '@smart-community/gateway/sensors/intake';
import { createReaderServer } from '@smart-community/gateway/readers/http-reader';
import { SimulatedSensor } from '@smart-community/gateway/simulators/sensors';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { onSiteGateway } from '../testing/controllers';
import { usePhones } from './use-phones';

const { world, openPhone } = usePhones();

test('staff register a sensor, and a resident sees its readings, its chart, and when they go stale', async () => {
  const estate = await world.estate();
  const { gateway } = await onSiteGateway(world, estate.admin);
  const port = createReaderServer(gateway).listen(0, '127.0.0.1');
  await once(port, 'listening');
  onTestFinished(() => void port.close());

  const office = await openPhone({ as: await world.staff(estate, 'maintenance') });
  await office.tap('Manage', 'Sensors', 'Add a sensor', 'Outdoor air', 'Gatehouse');
  await office.fill({ Name: 'Garden' });
  await office.tap('Save');
  const path = await office.text(/^\/sensors\//).innerText();
  await office.tap('Done');
  await expect.poll(() => intakeOf(gateway).all()).toHaveLength(1);
  const device = new SimulatedSensor('outdoor', `http://127.0.0.1:${port.address().port}${path}`);
  await device.post('{"aqi": 900}');
  await office.sees('aqi is 900, outside 0 to 500');
  await device.post('{"aqi": 48, "temperature": 21.54}');
  await office.sees('Reporting');

  const phone = await openPhone({ as: estate.residents[0] });
  await phone.tap('Environment');
  await phone.sees('Excellent');
  await phone.tap('Temperature');
  await phone.sees('Last 24 h: 21.5 to 21.5 °C');
  await world.advance(30 * MINUTE);
  await phone.page.reload();
  await phone.tap('Environment');
  await phone.sees('Out of date');

  await office.tap('Add a sensor', 'Emergency button', 'Gatehouse');
  await office.fill({ Name: 'Bedside' });
  await office.tap('Save');
  await office.sees('Choose the home that it is in');
  await office.tap(/^Building 1 · 2$/, 'Save', 'Done');
  await office.sees(/Emergency button · Building 1 · 2/);
});

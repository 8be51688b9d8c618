import { expect, test, vi } from 'vitest';
import { air } from '../testing/air';
import { doorWithRadio } from '../testing/bluetooth-door';
import type { Phone } from './phone';
import { usePhones } from './use-phones';

vi.mock('@stoprocent/bleno', async () => (await import('../testing/air')).bleno);

const { world, openPhone } = usePhones();

/** Gives the page a Web Bluetooth that reaches the simulated air, from its next load. */
async function fitRadio({ page }: Phone) {
  let link;
  await page.exposeFunction('radio', (step: string, value) => {
    if (step === 'isOn') return air.phone.state === 'PoweredOn';
    if (step === 'isNear') return air.phone.isNear;
    if (step === 'write') return link.write(Buffer.from(value));
    if (step === 'close') return link.close();
    link = air.connect(air.advertising(value)[0], packet => void page.evaluate(`hear([${[...packet]}])`));
  });
  await page.addInitScript(`{
    const channel = Object.assign(new EventTarget(), {
      startNotifications: async () => {},
      writeValueWithoutResponse: packet => radio('write', [...packet]),
    });
    window.hear = bytes => {
      channel.value = new DataView(Uint8Array.from(bytes).buffer);
      channel.dispatchEvent(new Event('characteristicvaluechanged'));
    };
    const requestDevice = async ({ filters }) => {
      if (!(await radio('isNear'))) throw new DOMException('None chosen', 'NotFoundError');
      const getPrimaryService = async () => ({ getCharacteristic: async () => channel });
      const connect = () => radio('connect', filters[0].services[0]);
      return { gatt: { connect, getPrimaryService, disconnect: () => radio('close') } };
    };
    Object.defineProperty(navigator, 'bluetooth', { value: { getAvailability: () => radio('isOn'), requestDevice } });
  }`);
}

test('a manager turns Bluetooth on, and a resident who starts the app with no signal gets in by it', async () => {
  const estate = await world.estate();
  const phone = await openPhone({ as: estate.residents[0] });
  await phone.tap('My Code');
  await phone.sees('New code in');
  await phone.tap('Home');
  const rig = await doorWithRadio(world, estate);

  const manager = await openPhone({ as: await world.staff(estate, 'manager') });
  const hasDoorKey = phone.page.waitForResponse(/bluetooth-doors/);
  await manager.tap('Manage', 'Doors', 'Garage', 'Open by Bluetooth');
  await expect.poll(() => air.advertising()).toHaveLength(1);
  await (await hasDoorKey).finished();

  await fitRadio(phone);
  await phone.tap('Main gate');
  await phone.sees('Main gate is open');
  await phone.loseSignal();
  await phone.page.reload();
  air.phone.state = 'PoweredOff';
  await phone.tap('Garage', 'Try Bluetooth');
  await phone.sees('Bluetooth is off');
  Object.assign(air.phone, { state: 'PoweredOn', isNear: false });
  await phone.tap('Try Bluetooth');
  await phone.sees('Too far away');
  air.phone.isNear = true;
  await phone.tap('Try Bluetooth');
  await phone.sees('Garage is open');
  expect(rig.pulses()).toBe(1);
});

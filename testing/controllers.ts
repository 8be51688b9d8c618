import { gatewayApi } from '@smart-community/core/gateways/api';
import { systemClock } from '@smart-community/core/time';
import { Doors } from '@smart-community/gateway/doors';
import { drivers } from '@smart-community/gateway/drivers/index';
import { Gateway } from '@smart-community/gateway/gateway';
import { pair } from '@smart-community/gateway/pairing';
import { SimulatedDoors } from '@smart-community/gateway/simulators/simulated-doors';
import { openState } from '@smart-community/gateway/state';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';

const log = pino({ level: 'silent' });

/** Starts a simulator for the length of the test, and answers the settings of a door on it. */
export async function plugIn(device) {
  const settings = await device.start();
  onTestFinished(() => device.stop());
  return settings;
}

/** Doors `0`, `1`… as a gateway drives them, with no server. */
export function wire(driver: string, ...settings) {
  const doors = new Doors(openState(null), drivers, { simulatedDoors: new SimulatedDoors(systemClock) }, log);
  const listed = settings.map((each, index) => ({ id: String(index), name: 'Gate', driver, settings: each }));
  doors.apply({ complete: true, doors: listed, removedIds: [] });
  onTestFinished(() => doors.close());
  return {
    open: (timeLeft = 8000, id = '0') => doors.open(id, () => timeLeft),
    look: (index = 0) => doors.all()[index].look(),
    check: () => doors.check(listed[0]),
  };
}

/** Pairs a gateway that has the real drivers, and runs it on the world's clock for the length of the test. */
export async function onSiteGateway(world, admin, name = 'Gatehouse') {
  const { id, pairingCode } = await admin.call(gatewayApi.create, { body: { name } });
  const { clock } = world.server;
  const state = openState(null);
  const identity = await pair(state, world.url, pairingCode);
  const gateway = new Gateway({
    identity,
    state,
    clock,
    log,
    drivers,
    simulatedDoors: new SimulatedDoors(clock),
  });
  gateway.start();
  onTestFinished(() => gateway.stop());
  await expect.poll(() => world.server.gateways.link(id)?.isReady).toBe(true);
  return { gatewayId: id, gateway };
}

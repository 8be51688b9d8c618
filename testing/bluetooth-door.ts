import { bluetoothApi } from '@smart-community/core/bluetooth/api';
import { SIMULATED } from '@smart-community/core/doors/drivers';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { simulated } from '@smart-community/gateway/drivers/simulated';
import { Gateway } from '@smart-community/gateway/gateway';
import { pair } from '@smart-community/gateway/pairing';
import { SimulatedDoors } from '@smart-community/gateway/simulators/simulated-doors';
import { openState } from '@smart-community/gateway/state';
import { systemClock as clock } from '@smart-community/core/time';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { expect, onTestFinished, vi } from 'vitest';
import { air } from './air';
import type { World } from './world';

/** A common door with a real gateway of its own, on disk. The test file replaces bleno with `air`'s. */
export async function doorWithRadio(world: World, { admin }, { name = 'Garage', adapter = 'hci0' } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'gateway-'));
  const simulatedDoors = new SimulatedDoors(clock);
  const { id: gatewayId, pairingCode } = await admin.call(gatewayApi.create, { body: { name } });
  let state = openState(folder);
  const identity = await pair(state, world.url, pairingCode);

  function start() {
    vi.stubEnv('GATEWAY_BLUETOOTH', adapter);
    const log = pino({ level: 'silent' });
    const gateway = new Gateway({
      identity,
      state,
      clock,
      log,
      simulatedDoors,
      drivers: { [SIMULATED]: simulated },
    });
    vi.unstubAllEnvs();
    gateway.start();
    return gateway;
  }
  async function stop() {
    await rig.gateway.stop();
    state.close();
  }

  const details = { name, kind: 'common' as const, driver: SIMULATED, gatewayId };
  const { id } = await admin.call(doorRegistryApi.create, { body: details });
  const rig = {
    ...{ id, details, bleId: '' },
    gateway: start(),
    pulses: () => simulatedDoors.stateOf(id).pulses,
    setup: () => admin.call(bluetoothApi.setup, { params: { id } }),
    advertised: () => expect.poll(() => air.advertising(rig.bleId)).toHaveLength(1),
    async enable() {
      rig.bleId = (await admin.call(bluetoothApi.change, { params: { id }, body: { enabled: true } })).bleId;
      await rig.advertised();
      return rig;
    },
    async restart() {
      await stop();
      state = openState(folder);
      rig.gateway = start();
      await rig.advertised();
    },
  };
  onTestFinished(async () => {
    await stop();
    rmSync(folder, { recursive: true });
  });
  await expect.poll(async () => (await rig.setup()).radio).not.toBe('absent');
  return rig;
}

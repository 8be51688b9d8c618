import { systemClock as clock } from '@smart-community/core/time';
import { drivers } from '@smart-community/gateway/drivers/index';
import { Gateway } from '@smart-community/gateway/gateway';
import { pair, storedIdentity } from '@smart-community/gateway/pairing';
import { SimulatedDoors } from '@smart-community/gateway/simulators/simulated-doors';
import { openState } from '@smart-community/gateway/state';
import { parseArgs } from 'node:util';
import { destination, pino } from 'pino';
import { stopOnSignal } from '../process';

export async function run(args: string[]): Promise<void> {
  const options = { server: { type: 'string' }, pair: { type: 'string' }, data: { type: 'string' } } as const;
  const {
    server,
    pair: code,
    data = process.env.GATEWAY_DATA_DIR ?? 'gateway-data',
  } = parseArgs({ args, options }).values;
  const state = openState(data);
  const stored = storedIdentity(state);
  const serverUrl = server ?? stored?.serverUrl;
  const identity =
    serverUrl && (code ? await pair(state, serverUrl, code) : stored && { ...stored, serverUrl });
  if (!identity) {
    throw new Error(
      'This gateway is not paired. Add it under Manage → Gateways, then run it with --server ADDRESS --pair CODE',
    );
  }
  const logging = { level: process.env.LOG_LEVEL ?? 'info', base: null };
  const log = pino(logging);
  // This line is a simulated door's only trace, so it is written at once and outlasts a kill.
  const pulseLog = pino(logging, destination({ sync: true }));
  const simulatedDoors = new SimulatedDoors(clock, ({ name }) =>
    pulseLog.info({ door: name }, 'A simulated door opened'),
  );
  const gateway = new Gateway({ identity, state, clock, log, drivers, simulatedDoors });
  gateway.start();
  stopOnSignal(async () => {
    await gateway.stop();
    state.close();
  });
}

import { SIMULATED } from '@smart-community/core/doors/drivers';
import { systemClock } from '@smart-community/core/time';
import { simulated } from '@smart-community/gateway/drivers/simulated';
import { Gateway } from '@smart-community/gateway/gateway';
import { SimulatedDoors } from '@smart-community/gateway/simulators/simulated-doors';
import { openState, type State } from '@smart-community/gateway/state';
import { buildServer, type BuiltServer } from '@smart-community/server/build-server';
import type { ServerOptions } from '@smart-community/server/platform/server';
import { join } from 'node:path';

/** A server, with the built-in gateways that drive its simulated doors. */
export interface Product {
  server: BuiltServer;
  simulatedDoors: SimulatedDoors;
  /** By gateway id. */
  gateways: Map<string, Gateway>;
  /** Stops a built-in gateway and starts it again from its stored state. */
  restartGateway(id: string): Promise<void>;
  close(): Promise<void>;
}

type Hosting = Parameters<NonNullable<ServerOptions['hostSimulator']>>[0];

/** With no `gatewayFolder`, the built-in gateways keep their state in memory. */
export async function buildProduct(options: ServerOptions, gatewayFolder?: string): Promise<Product> {
  const clock = options.clock ?? systemClock;
  const simulatedDoors = new SimulatedDoors(clock);
  const gateways = new Map<string, Gateway>();
  const hosted = new Map<string, Hosting & { state: State }>();

  function run(id: string): void {
    const { state, ...identity } = hosted.get(id)!;
    const log = server.log.child({ gateway: 'simulated' });
    if (log.level === 'info') log.level = 'warn';
    const gateway = new Gateway({
      identity,
      state,
      clock,
      log,
      simulatedDoors,
      drivers: { [SIMULATED]: simulated },
    });
    gateways.set(id, gateway);
    gateway.start();
  }

  const server = await buildServer({
    ...options,
    async hostSimulator(hosting) {
      hosted.set(hosting.id, {
        ...hosting,
        state: openState(gatewayFolder ? join(gatewayFolder, hosting.id) : null),
      });
      run(hosting.id);
    },
  });

  return {
    server,
    simulatedDoors,
    gateways,
    async restartGateway(id) {
      await gateways.get(id)?.stop();
      run(id);
    },
    async close() {
      await server.router.drained();
      await Promise.all([...gateways.values()].map(gateway => gateway.stop()));
      for (const { state } of hosted.values()) state.close();
      await server.close();
    },
  };
}

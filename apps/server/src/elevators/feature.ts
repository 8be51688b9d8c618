import { DAY, HOUR } from '@smart-community/core/time';
import type { Feature } from '../platform/server';
import { addCallRoutes } from './calls';
import { answerGateways } from './dispatch';
import { addElevatorRegistry } from './registry';
import { createElevatorTables } from './tables';

export const elevators: Feature = {
  migrations: { '0350-elevators': createElevatorTables },
  tables: { elevators: 'none', elevatorCalls: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    const { sweeps, store } = server;
    addElevatorRegistry(server);
    addCallRoutes(server);
    answerGateways(server);
    sweeps.add('old elevator calls', HOUR, now =>
      store.write(tx =>
        tx
          .deleteFrom('elevatorCalls')
          .where('createdAt', '<', now - DAY)
          .execute(),
      ),
    );
  },
};

import { environmentApi } from '@smart-community/core/environment/api';
import { HOUR } from '@smart-community/core/time';
import { rooms } from '../platform/live';
import type { Feature } from '../platform/server';
import { forgetOldReadings, storeReadings } from './readings';
import { addEnvironmentRoutes } from './routes';
import { createReadingTables } from './tables';

export const environment: Feature = {
  migrations: { '0301-environment': createReadingTables },
  tables: { envReadings: 'none', latestReadings: 'none' },
  register(server) {
    const { hooks, live, sweeps, store } = server;
    addEnvironmentRoutes(server);
    // Readings are not announced: every phone in the estate would hear of each. An open screen asks.
    hooks.on('airMeasured', storeReadings);
    hooks.on('sensorChanged', (tx, { communityId, before, after }) => {
      if (!(before ?? after)!.unitId) live.stale(tx, rooms.community(communityId), environmentApi.current);
    });
    sweeps.add('forget old readings', HOUR, now => forgetOldReadings(store, now));
  },
};

import type { Feature } from '../platform/server';
import { addCallRoutes } from './calls';
import { addListRoutes } from './lists';
import { endCallsInTime } from './ringing';
import { relayCalls } from './rooms';
import { addStationRoutes } from './stations';
import { createIntercomTables } from './tables';
import { addTabletRoutes } from './tablet';

export const intercom: Feature = {
  migrations: { '0330-intercom': createIntercomTables },
  tables: {
    doorStations: 'none',
    intercomCalls: { by: 'callerId', onDeletion: 'erase', secret: ['callerSession', 'answeredSession'] },
  },
  register(server) {
    addStationRoutes(server);
    addTabletRoutes(server);
    addCallRoutes(server);
    addListRoutes(server);
    relayCalls(server);
    endCallsInTime(server);
  },
};

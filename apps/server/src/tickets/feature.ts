import type { Feature } from '../platform/server';
import { addDispatchRoutes } from './dispatch';
import { followPeopleAndTime } from './lifecycle';
import { addRequestRoutes } from './requests';
import { createTicketTables } from './tables';

export const tickets: Feature = {
  migrations: { '0240-tickets': createTicketTables },
  // A ticket takes its steps and replies with it. What staff wrote on other people's tickets stays.
  tables: {
    tickets: { by: 'userId', onDeletion: 'erase' },
    ticketSteps: { by: 'userId', onDeletion: 'keep' },
    ticketReplies: { by: 'userId', onDeletion: 'keep' },
  },
  register(server) {
    addRequestRoutes(server);
    addDispatchRoutes(server);
    followPeopleAndTime(server);
  },
};

import type { Feature } from '../platform/server';
import { addBookingRoutes } from './bookings';
import { addDeskRoutes } from './desk';
import { createVenueTables } from './tables';
import { addVenueRoutes } from './venues';

export const venues: Feature = {
  migrations: { '0290-venues': createVenueTables },
  tables: { venues: 'none', bookings: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addVenueRoutes(server);
    addBookingRoutes(server);
    addDeskRoutes(server);
  },
};

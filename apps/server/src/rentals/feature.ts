import type { Feature } from '../platform/server';
import { closeListings } from './listings';
import { addBrowsingRoutes, addListingRoutes } from './routes';
import { createListingTable } from './tables';

export const rentals: Feature = {
  migrations: { '0266-rentals': createListingTable },
  tables: { rentalListings: { by: 'ownerId', onDeletion: 'erase' } },
  register(server) {
    addBrowsingRoutes(server);
    addListingRoutes(server);
    server.hooks.on('membershipEnded', (tx, { id }) => closeListings(server, tx, { membershipId: id }));
    // Letting ends the owners' occupancy. An absent owner's listing outlasts the tenants who leave.
    server.hooks.on('occupancyEnded', (tx, { id }) => closeListings(server, tx, { occupancyId: id }));
  },
};

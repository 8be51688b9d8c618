import { HOUR } from '@smart-community/core/time';
import type { Feature } from '../platform/server';
import { addAnswerRoutes } from './answers';
import { addHouseholdRoutes } from './household';
import { dropInvitations } from './invitations';
import { addLettingRoutes } from './letting';
import { addMoveOutRoutes } from './move-out';
import { createInvitationTable } from './tables';

export const households: Feature = {
  migrations: { '0150-invitations': createInvitationTable },
  tables: { invitations: { by: 'invitedBy', onDeletion: 'erase' } },
  register(server) {
    const { hooks, sweeps, store } = server;
    addHouseholdRoutes(server);
    addAnswerRoutes(server);
    addLettingRoutes(server);
    addMoveOutRoutes(server);

    hooks.on('membershipEnded', (tx, { id }) => dropInvitations(server, tx, { inviterSeatId: id }));
    hooks.on('occupancyEnded', (tx, { communityId, unitId }) =>
      dropInvitations(server, tx, { communityId, unitId }),
    );
    hooks.on('accountDeleting', async (tx, { phone, email }) => {
      for (const address of [phone, email]) if (address) await dropInvitations(server, tx, { address });
    });
    sweeps.add('expired invitations', HOUR, now =>
      store.write(tx => tx.deleteFrom('invitations').where('expiresAt', '<=', now).execute()),
    );
  },
};

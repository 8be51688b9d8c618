import type { Feature } from '../platform/server';
import { addBillChanges } from './changes';
import { adoptBills, reportArrears } from './debtors';
import { addBillImport } from './import';
import { addPaymentMethodRoutes } from './payment-methods';
import { createBillTables } from './tables';
import { addBillViews } from './views';

export const bills: Feature = {
  migrations: { '0340-bills': createBillTables },
  tables: { bills: { by: 'claimedBy', onDeletion: 'keep' }, paymentMethods: 'none' },
  register(server) {
    const { hooks } = server;
    addBillViews(server);
    addBillChanges(server);
    addBillImport(server);
    addPaymentMethodRoutes(server);

    hooks.on('membershipChanged', (tx, membership) => adoptBills(server, tx, membership));
    hooks.on('occupancyEnded', (tx, occupancy) => reportArrears(server, tx, occupancy));
    hooks.on('accountDeleting', (tx, { userId }) =>
      tx
        .updateTable('bills')
        .set({ claimedBy: null, claimNote: '' })
        .where('claimedBy', '=', userId)
        .execute(),
    );
  },
};

import { HOUR, SECOND } from '@smart-community/core/time';
import type { Feature } from '../platform/server';
import { addAlertRoutes, forgetOldAlerts } from './alerts';
import { listenToDevices } from './devices';
import { addGuardianRoutes } from './guardian-routes';
import { followMoveOuts } from './leaving';
import { sendDueLetters, startLetters } from './letters';
import { escalateDue } from './raise';
import { addSubjectRoutes } from './subject-routes';
import { createCareTables } from './tables';
import { findSilences } from './watches';

export const care: Feature = {
  migrations: { '0302-care': createCareTables },
  tables: {
    // A waiting request's `wardId` would show whether the address asked is a member's.
    guardianLinks: { by: 'guardianId', alsoBy: 'wardId', onDeletion: 'erase', secret: ['wardId'] },
    careSubjects: { by: 'userId', onDeletion: 'erase' },
    careDevices: 'none',
    careWatches: { by: 'personId', onDeletion: 'erase' },
    careAlerts: { by: 'personId', onDeletion: 'erase' },
    alertRecipients: { by: 'userId', onDeletion: 'erase' },
  },
  register(server) {
    addGuardianRoutes(server);
    addSubjectRoutes(server);
    addAlertRoutes(server);
    listenToDevices(server);
    followMoveOuts(server);
    const { sweeps, store } = server;
    sweeps.add('find silences', 30 * SECOND, now => findSilences(server, now));
    sweeps.add('pass unanswered calls to staff', 5 * SECOND, now => escalateDue(server, now));
    sweeps.add('send care alerts by e-mail or SMS', 5 * SECOND, async () => sendDueLetters(server));
    sweeps.add('forget old care alerts', HOUR, now => forgetOldAlerts(store, now));
  },
  start: startLetters,
};

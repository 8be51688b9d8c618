import type { Feature } from '../platform/server';
import { addPhoneKeys } from './phone-keys';
import { createPhoneKeyTable } from './tables';

export const codeChecks: Feature = {
  migrations: { '0090-phone-keys': createPhoneKeyTable },
  tables: { phoneKeys: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addPhoneKeys(server);
  },
};

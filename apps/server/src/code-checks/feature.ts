import type { Feature } from '../platform/server';
import { addCheckRoutes } from './checks';
import { addPhoneKeys } from './phone-keys';
import { addRadios } from './radios';
import { createPhoneKeyTable, createRadioTable } from './tables';

export const codeChecks: Feature = {
  migrations: { '0090-phone-keys': createPhoneKeyTable, '0091-gateway-radios': createRadioTable },
  tables: { phoneKeys: { by: 'userId', onDeletion: 'erase' }, gatewayRadios: 'none' },
  register(server) {
    addPhoneKeys(server);
    addCheckRoutes(server);
    addRadios(server);
  },
};

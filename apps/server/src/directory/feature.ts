import type { Feature } from '../platform/server';
import { addListRoute } from './list';
import { addLobbySheetRoute } from './lobby-sheet';
import { addManageRoutes } from './manage';
import { addCheckReminders } from './reminders';
import { addReportRoutes } from './reports';
import { addSpreadsheetRoutes } from './spreadsheets';
import { createDirectoryTables } from './tables';

export const directory: Feature = {
  migrations: { '0170-service-phones': createDirectoryTables },
  tables: { servicePhones: 'none', servicePhoneReports: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addListRoute(server);
    addManageRoutes(server);
    addReportRoutes(server);
    addSpreadsheetRoutes(server);
    addLobbySheetRoute(server);
    addCheckReminders(server);
  },
};

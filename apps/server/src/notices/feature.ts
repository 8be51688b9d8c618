import type { Feature } from '../platform/server';
import { addPreviewRoute } from '../rich-text/preview';
import { addEditingRoutes } from './editing';
import { addReadingRoutes } from './reading';
import { createNoticeTables } from './tables';

export const notices: Feature = {
  migrations: { '0220-notices': createNoticeTables },
  tables: { notices: 'none', noticeReads: { by: 'userId', onDeletion: 'erase' } },
  register(server) {
    addReadingRoutes(server);
    addEditingRoutes(server);
    addPreviewRoute(server);
  },
};

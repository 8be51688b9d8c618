import { route } from '@smart-community/core/api/route';
import { PostgresAdapter, sql } from 'kysely';
import { z } from 'zod';
import type { Feature } from './server';

const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the server can read its database',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
});

const openApi = route({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This description of the API',
  access: 'public',
  reply: z.looseObject({}),
});

export const status: Feature = {
  migrations: {
    // Where the Socket.IO adapter puts messages too large for PostgreSQL's NOTIFY.
    '0001-socket-attachments': async db => {
      if (!(db.getExecutor().adapter instanceof PostgresAdapter)) return;
      await sql`create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(
        db,
      );
    },
  },
  tables: {},
  register({ router, store, http }) {
    router.add(health, async () => {
      await store.read.selectFrom('communities').select('id').limit(1).execute();
      return { status: 'ok' };
    });
    router.add(openApi, async () => ({ ...http.swagger() }));
  },
};

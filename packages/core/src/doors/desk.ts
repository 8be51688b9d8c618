import { z } from 'zod';
import { id } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';

export const deskApi = {
  board: route({
    method: 'GET',
    path: '/door-board',
    summary: 'Every door with its health, alarms and pending removals, those in trouble first',
    access: 'doors.watch',
    query: pageQuery,
    reply: pageOf(z.object({ id })),
  }),
};

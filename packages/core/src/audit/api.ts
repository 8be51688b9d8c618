import { z } from 'zod';
import { calendarDate, id, instant, optionalText, phraseSchema } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';

export const auditApi = {
  list: route({
    method: 'GET',
    path: '/audit',
    summary: 'What staff changed, newest first. `search` matches who and what; `day` is a local date',
    access: 'audit.read',
    query: pageQuery.extend({ search: optionalText(60).optional(), day: calendarDate.optional() }),
    reply: pageOf(z.object({ id, userId: id, userName: z.string(), what: phraseSchema, at: instant })),
  }),
};

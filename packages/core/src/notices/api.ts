import { z } from 'zod';
import { done, id, instant, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { richTextFields, richTextInput } from '../rich-text/api';

const noticeSummarySchema = z.object({
  id,
  communityId: id,
  title: z.string(),
  publishedAt: instant,
  read: z.boolean(),
});
export type NoticeSummary = z.output<typeof noticeSummarySchema>;

const noticeSchema = noticeSummarySchema.extend({
  ...richTextFields,
  /** Every reader for those who may edit it. Anyone else finds at most themselves here. */
  readBy: z.array(id),
});
export type Notice = z.output<typeof noticeSchema>;

export const noticeInput = z.object({ title: text(100), body: richTextInput });

export const noticeApi = {
  list: route({
    method: 'GET',
    path: '/notices',
    summary: 'The notices without their bodies, newest first',
    access: 'applicant',
    query: pageQuery,
    reply: pageOf(noticeSummarySchema),
  }),
  get: route({
    method: 'GET',
    path: '/notices/:id',
    summary: 'One notice, with its body as sanitised HTML',
    access: 'applicant',
    reply: noticeSchema,
  }),
  markRead: route({
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark a notice as read by the caller',
    access: 'applicant',
    reply: done,
  }),
  create: route({
    method: 'POST',
    path: '/notices',
    summary: 'Publish a notice. `body` is Markdown or HTML',
    access: 'content.manage',
    body: noticeInput.extend({ requestId }),
    reply: noticeSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/notices/:id',
    summary: 'Correct a notice. Its date and read marks stay',
    access: 'content.manage',
    body: noticeInput,
    reply: noticeSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/notices/:id',
    summary: 'Delete a notice',
    access: 'content.manage',
    reply: done,
  }),
};

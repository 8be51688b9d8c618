import { z } from 'zod';
import { done, id, instant, requestId } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { richTextFields, richTextInput } from '../rich-text/api';

const conventionSummarySchema = z.object({
  id,
  communityId: id,
  version: z.int(),
  publishedAt: instant,
  /** When the caller acknowledged this version. */
  acknowledgedAt: instant.nullable(),
});
export type ConventionSummary = z.output<typeof conventionSummarySchema>;

const conventionSchema = conventionSummarySchema.extend({
  ...richTextFields,
  isCurrent: z.boolean(),
  /** How many people acknowledged it, for those who may edit it. */
  acknowledgements: z.int().nullable(),
});
export type Convention = z.output<typeof conventionSchema>;

export const conventionInput = z.object({ body: richTextInput });

export const conventionApi = {
  list: route({
    method: 'GET',
    path: '/conventions',
    summary: 'The versions without their bodies. The first is in force',
    access: 'member',
    query: pageQuery,
    reply: pageOf(conventionSummarySchema),
  }),
  get: route({
    method: 'GET',
    path: '/conventions/:id',
    summary: 'One version, with its body as sanitised HTML',
    access: 'member',
    reply: conventionSchema,
  }),
  acknowledge: route({
    method: 'POST',
    path: '/conventions/:id/ack',
    summary: 'Acknowledge the version in force',
    access: 'member',
    reply: z.object({ userId: id, version: z.int() }),
  }),
  publish: route({
    method: 'POST',
    path: '/conventions',
    summary: 'Publish the next version. `body` is Markdown or HTML',
    access: 'content.manage',
    body: conventionInput.extend({ requestId }),
    reply: conventionSchema,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/conventions/:id',
    summary: 'Withdraw a version. Its number is never used again',
    access: 'content.manage',
    reply: done,
  }),
};

export const conventionProblems = {
  replaced: problem(
    409,
    'convention_replaced',
    'A newer version is in force. Read that one first',
    '已有新版公约，请先阅读新版',
  ),
};

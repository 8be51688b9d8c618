import { z } from 'zod';
import { done, id, instant, phraseSchema } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';

/** `security` covers sign-ins and changes to one's home. Neither it nor `care` can be muted. */
export const inboxTopics = [
  'security',
  'membership',
  'visitors',
  'doors',
  'office',
  'neighbors',
  'care',
] as const;
export type InboxTopic = (typeof inboxTopics)[number];

/** The app screen that a message leads to. */
const screenLinkSchema = z.object({
  screen: z.string(),
  params: z.record(z.string(), z.string()).optional(),
});

const inboxMessageSchema = z.object({
  id,
  communityId: id,
  topic: z.enum(inboxTopics),
  title: phraseSchema,
  body: phraseSchema,
  link: screenLinkSchema.nullable(),
  createdAt: instant,
  read: z.boolean(),
});
export type InboxMessage = z.output<typeof inboxMessageSchema>;

export const inboxApi = {
  list: route({
    method: 'GET',
    path: '/inbox',
    summary: 'The caller’s messages, newest first',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(inboxMessageSchema),
  }),
  unread: route({
    method: 'GET',
    path: '/inbox/unread',
    summary: 'How many messages are unread',
    access: 'signedIn',
    reply: z.object({ count: z.number() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/inbox/read',
    summary: 'Mark every message up to a time as read',
    access: 'signedIn',
    body: z.object({ upTo: instant }),
    reply: done,
  }),
};

import { z } from 'zod';
import { done, id, instant, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { unitAddressSchema } from '../people/units';

export const MAX_MESSAGE_LENGTH = 2000;

export const threadKinds = ['steward', 'rental'] as const;
export type ThreadKind = (typeof threadKinds)[number];
/** A resident or an enquirer asks. A steward or a listing's owner answers. */
export const sides = ['asker', 'answerer'] as const;
export type Side = (typeof sides)[number];

/** A conversation of two, as one of them sees it. It carries no way to reach the other outside the app. */
export const threadSchema = z.object({
  id,
  kind: z.enum(threadKinds),
  side: z.enum(sides),
  otherName: z.string(),
  /** The home that it is about. */
  unit: unitAddressSchema,
  unread: z.number(),
  /** The start of the last message. */
  last: z.object({ text: z.string(), at: instant }).nullable(),
});
export type Thread = z.output<typeof threadSchema>;

const chatMessageSchema = z.object({
  id,
  threadId: id,
  /** Counts from 1 within the thread. */
  position: z.number(),
  authorId: id,
  text: z.string(),
  at: instant,
});
export type ChatMessage = z.output<typeof chatMessageSchema>;

export const messageInput = z.object({ text: text(MAX_MESSAGE_LENGTH), requestId });

export const chatApi = {
  list: route({
    method: 'GET',
    path: '/chats',
    summary: 'The caller’s conversations of one kind that have a message, latest first',
    access: 'member',
    query: pageQuery.extend({ kind: z.enum(threadKinds).default('steward'), side: z.enum(sides).optional() }),
    reply: pageOf(threadSchema),
  }),
  get: route({
    method: 'GET',
    path: '/chats/:id',
    summary: 'One of the caller’s conversations, and whether it still takes messages',
    access: 'member',
    reply: threadSchema.extend({ isOpen: z.boolean() }),
  }),
  messages: route({
    method: 'GET',
    path: '/chats/:id/messages',
    summary: 'A conversation’s messages, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(chatMessageSchema),
  }),
  send: route({
    method: 'POST',
    path: '/chats/:id/messages',
    summary: 'Store a message, and send it to both people as chat:message',
    access: 'member',
    body: messageInput,
    reply: chatMessageSchema,
  }),
  markRead: route({
    method: 'POST',
    path: '/chats/:id/read',
    summary: 'Mark the messages up to a position as read',
    access: 'member',
    body: z.object({ upTo: z.int32().min(0) }),
    reply: done,
  }),
};

export const chatProblems = {
  ended: problem(409, 'chat_ended', 'This conversation has ended', '该对话已结束'),
  withSelf: problem(409, 'chat_with_self', 'You cannot write to yourself', '不能给自己发消息'),
};

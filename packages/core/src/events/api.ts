import { z } from 'zod';
import {
  done,
  id,
  instant,
  instantInput,
  optionalText,
  phraseSchema,
  requestId,
  text,
  typedNumber,
} from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';

export const MAX_EVENT_CAPACITY = 2000;

export const eventInput = z.object({
  title: text(80),
  startsAt: instantInput,
  capacity: typedNumber(z.int().min(1).max(MAX_EVENT_CAPACITY)),
  place: optionalText(80).default(''),
  description: optionalText(2000).default(''),
  requestId,
});

const eventSchema = z.object({
  id,
  title: z.string(),
  startsAt: instant,
  capacity: z.number(),
  place: z.string(),
  description: z.string(),
  /** User ids. Organisers get everyone's, and other people only their own. */
  signups: z.array(id),
  /** How many have signed up. */
  taken: z.number(),
});
export type CommunityEvent = z.output<typeof eventSchema>;

export type EventState = 'started' | 'going' | 'full' | 'open';

/** Where one person stands with an event. */
export function eventStateFor(event: CommunityEvent, userId: string, now: number): EventState {
  if (Date.parse(event.startsAt) <= now) return 'started';
  if (event.signups.includes(userId)) return 'going';
  return event.taken >= event.capacity ? 'full' : 'open';
}

const attendeeSchema = z.object({
  id,
  userId: id,
  name: z.string(),
  place: phraseSchema.nullable(),
  createdAt: instant,
});

export const eventApi = {
  list: route({
    method: 'GET',
    path: '/events',
    summary: 'Upcoming events, soonest first, or past ones, latest first',
    access: 'member',
    query: pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') }),
    reply: pageOf(eventSchema),
  }),
  get: route({
    method: 'GET',
    path: '/events/:id',
    summary: 'One event',
    access: 'member',
    reply: eventSchema,
  }),
  create: route({
    method: 'POST',
    path: '/events',
    summary: 'Publish an event',
    access: 'content.manage',
    body: eventInput,
    reply: eventSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/events/:id',
    summary: 'Change an event. Those who signed up are told of a new time or place',
    access: 'content.manage',
    body: eventInput,
    reply: eventSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete an event. If it is still to come, those who signed up are told',
    access: 'content.manage',
    reply: done,
  }),
  signUp: route({
    method: 'POST',
    path: '/events/:id/signup',
    summary: 'Take a place, while there is one. Asking twice takes one',
    access: 'member',
    reply: eventSchema,
  }),
  cancel: route({
    method: 'DELETE',
    path: '/events/:id/signup',
    summary: 'Give up one’s place before the start',
    access: 'member',
    reply: eventSchema,
  }),
  attendees: route({
    method: 'GET',
    path: '/events/:id/signups',
    summary: 'Who has signed up, in the order that they did',
    access: 'content.manage',
    query: pageQuery,
    reply: pageOf(attendeeSchema),
  }),
};

export const eventProblems = {
  full: problem(409, 'event_full', 'Full: every place is taken', '名额已满'),
  started: problem(409, 'event_started', 'This event has already started', '活动已开始'),
};

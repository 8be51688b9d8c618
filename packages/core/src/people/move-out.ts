import { z } from 'zod';
import { done, id } from '../api/fields';
import { route } from '../api/route';
import { housemateSchema } from './households';

const doorSchema = z.object({ id, name: z.string() });

const moveOutPreviewSchema = z.object({
  /** The member first, then whoever leaves with them. */
  people: z.array(housemateSchema),
  /** Others who live there and are not affected. */
  staying: z.array(housemateSchema),
  /** Those that the member can open now and will not afterwards. */
  doors: z.array(doorSchema),
  /** Phones that hold a key for My Code and Bluetooth. */
  keys: z.number(),
  passes: z.number(),
  invitations: z.number(),
});
export type MoveOutPreview = z.output<typeof moveOutPreviewSchema>;

/** Anyone may end their own membership, a head their family's, and the office any that it does not rank below. */
export const moveOutApi = {
  preview: route({
    method: 'GET',
    path: '/memberships/:id/move-out',
    summary: 'What ending a membership would end',
    access: 'member',
    query: z.object({ wholeHousehold: z.stringbool().default(false) }),
    reply: moveOutPreviewSchema,
  }),
  carryOut: route({
    method: 'POST',
    path: '/memberships/:id/move-out',
    summary: 'Leave, or move someone out. Only the office can move out a whole household',
    access: 'member',
    body: z.object({ wholeHousehold: z.boolean().default(false) }),
    reply: done,
  }),
  confirmations: route({
    method: 'GET',
    path: '/memberships/:id/confirmations',
    summary: 'The doors that an ended membership opened, and whether each has learnt of the end',
    access: 'people.manage',
    reply: z.object({ doors: z.array(doorSchema.extend({ confirmed: z.boolean() })) }),
  }),
};

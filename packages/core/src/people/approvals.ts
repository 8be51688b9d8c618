import { z } from 'zod';
import { id, optionalText } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { DAY } from '../time';
import { memberSchema } from './memberships';

/** How long a proof photo is kept after the decision. */
export const PROOF_LIFETIME = 30 * DAY;
export const MAX_APPROVED_AT_ONCE = 100;

const applicantSchema = memberSchema.extend({
  /** The names of those who live in the home now. */
  livingThere: z.array(z.string()),
  otherApplicants: z.number(),
});
export type Applicant = z.output<typeof applicantSchema>;

export const approvalApi = {
  queue: route({
    method: 'GET',
    path: '/applications',
    summary: 'Applications that await a decision, oldest first, with who lives in each home',
    access: 'people.manage',
    query: pageQuery.extend({ search: optionalText(60).optional() }),
    reply: pageOf(applicantSchema),
  }),
  approveMany: route({
    method: 'POST',
    path: '/applications/approve',
    summary: 'Approve several applications. Those that cannot be approved are skipped, with the reason',
    access: 'people.manage',
    body: z.object({ ids: z.array(id).min(1).max(MAX_APPROVED_AT_ONCE) }),
    reply: z.object({ approved: z.number(), skipped: z.array(z.object({ id, message: z.string() })) }),
    unaudited: true,
  }),
};

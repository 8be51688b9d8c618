import { z } from 'zod';
import { id, instant, phraseSchema } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { unitAddressSchema } from '../people/units';
import { phrase, type Phrase } from '../phrase';

export const alertTypes = ['sos', 'no_motion', 'no_access'] as const;
export type AlertType = (typeof alertTypes)[number];

/** An sos that nobody has acknowledged in this time goes to staff. */
export const ESCALATION_MINUTES = 2;

const alertSchema = z.object({
  id,
  /** The care subject. For a guardian link it is the ward's user id, and for a button that is nobody's, the button's id. */
  subjectId: id,
  type: z.enum(alertTypes),
  at: instant,
  title: phraseSchema,
  unit: unitAddressSchema.nullable(),
  /** A gateway that could have brought a sign of life was offline, so the silence may be its. */
  gatewayOffline: z.boolean(),
  staffTold: z.boolean(),
  ackBy: id.nullable(),
  ackByName: z.string().nullable(),
  ackAt: instant.nullable(),
});
export type CareAlert = z.output<typeof alertSchema>;

export function alertTitle(type: AlertType, name: string, hours: number | null): Phrase {
  switch (type) {
    case 'sos':
      return phrase(`Emergency call: ${name}`, `紧急求助：${name}`);
    case 'no_motion':
      return phrase(`${name}: no movement at home for ${hours} h`, `${name}：家中 ${hours} 小时无活动`);
    case 'no_access':
      return phrase(`${name}: no door used for ${hours} h`, `${name}：${hours} 小时无通行记录`);
  }
}

export const gatewayOfflineNote = phrase(
  'A gateway was offline, so activity may not have been reported.',
  '当时有网关离线，活动记录可能未上报。',
);

export const alertApi = {
  list: route({
    method: 'GET',
    path: '/alerts',
    summary: 'The alerts sent to the caller, newest first. `open` leaves out the acknowledged',
    access: 'member',
    query: pageQuery.extend({ open: z.enum(['true']).optional() }),
    reply: pageOf(alertSchema),
  }),
  acknowledge: route({
    method: 'POST',
    path: '/alerts/:id/ack',
    summary: 'Say that you are dealing with an alert. The first to do so is recorded',
    access: 'member',
    reply: alertSchema,
  }),
};

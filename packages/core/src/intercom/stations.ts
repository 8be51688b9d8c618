import { z } from 'zod';
import { because, done, id, instant, optionalText, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { unitNumber } from '../people/units';
import { streamLinkSchema } from '../streams/api';
import { callStatuses } from './status';

const stationSchema = z.object({
  id,
  name: z.string(),
  doorId: id,
  doorName: z.string(),
  paired: z.boolean(),
  online: z.boolean(),
});
export type Station = z.output<typeof stationSchema>;

const pairingSchema = stationSchema.extend({ pairingCode: z.string(), pairingExpiresAt: instant });
export type StationPairing = z.output<typeof pairingSchema>;

export const stationInput = z.object({
  name: text(60),
  doorId: z.string().refine(value => id.safeParse(value).success, because('Choose a door', '请选择门')),
  requestId,
});

export const stationApi = {
  list: route({
    method: 'GET',
    path: '/intercom/stations',
    summary: 'The community’s door stations',
    access: 'cameras.manage',
    query: pageQuery,
    reply: pageOf(stationSchema),
  }),
  create: route({
    method: 'POST',
    path: '/intercom/stations',
    summary: 'Add a door station and get its one-use pairing code',
    access: 'cameras.manage',
    body: stationInput,
    reply: pairingSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/intercom/stations/:id',
    summary: 'Rename a door station, or move it to another door',
    access: 'cameras.manage',
    body: stationInput,
    reply: stationSchema,
  }),
  reset: route({
    method: 'POST',
    path: '/intercom/stations/:id/reset',
    summary: 'End a door station’s key and get a code to pair it again',
    access: 'cameras.manage',
    reply: pairingSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/intercom/stations/:id',
    summary: 'Delete a door station',
    access: 'cameras.manage',
    reply: done,
  }),
};

const key = text(100);
const buildingSchema = z.object({ building: optionalText(40), entrance: optionalText(40).default('') });

const stationCallSchema = z.object({ id, status: z.enum(callStatuses), doorOpened: z.boolean() });
export type StationCall = z.output<typeof stationCallSchema>;

/** What the tablet at the door calls. It signs with its own key, which opens nothing. */
export const tabletApi = {
  pair: route({
    method: 'POST',
    path: '/station/pair',
    summary: 'Exchange a pairing code for the door station’s own key',
    access: 'public',
    body: z.object({ code: text(40) }),
    reply: z.object({ key: z.string() }),
  }),
  checkIn: route({
    method: 'POST',
    path: '/station/check-in',
    summary: 'Report that a door station is on, and learn which buildings it can call',
    access: 'public',
    body: z.object({ key }),
    reply: z.object({
      doorName: z.string(),
      buildings: z.array(buildingSchema.extend({ label: z.object({ en: z.string(), zh: z.string() }) })),
    }),
  }),
  dial: route({
    method: 'POST',
    path: '/station/calls',
    summary: 'Ring a home behind the station’s door, or with no unit the gatehouse',
    access: 'public',
    body: z.object({ key, unit: buildingSchema.extend({ number: unitNumber }).optional() }),
    reply: stationCallSchema.extend({ link: streamLinkSchema }),
  }),
  follow: route({
    method: 'POST',
    path: '/station/calls/:id/status',
    summary: 'How a door station’s call stands',
    access: 'public',
    body: z.object({ key }),
    reply: stationCallSchema,
  }),
  hangUp: route({
    method: 'POST',
    path: '/station/calls/:id/hang-up',
    summary: 'End a door station’s call',
    access: 'public',
    body: z.object({ key }),
    reply: done,
  }),
};

export const stationProblems = {
  unpaired: problem(401, 'station_unpaired', 'This door station is not paired', '此门口机尚未配对'),
  noSuchHome: problem(404, 'no_such_home', 'There is no such home behind this door', '此门内没有该房号'),
};

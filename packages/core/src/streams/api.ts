import { z } from 'zod';
import { instant } from '../api/fields';
import { route } from '../api/route';
import { MINUTE } from '../time';

export const STREAM_LINK_LIFETIME = MINUTE;

/** `path` goes after the server's address. Its fragment is the ticket, which browsers keep out of requests. */
export const streamLinkSchema = z.object({ path: z.string(), expiresAt: instant });
export type StreamLink = z.output<typeof streamLinkSchema>;

export const descriptionSchema = z.object({ attempt: z.int(), sdp: z.string().max(32_000) });

export const pageApi = {
  stream: route({
    method: 'GET',
    path: '/stream',
    summary: 'The page that plays a camera’s streamId or joins a call’s roomId, given a ticket',
    access: 'public',
    reply: 'file',
  }),
  station: route({
    method: 'GET',
    path: '/station',
    summary: 'The door-station page, for a tablet at a door',
    access: 'public',
    reply: 'file',
  }),
  asset: route({
    method: 'GET',
    path: '/pages/:name',
    summary: 'A script or style sheet of the stream and door-station pages',
    access: 'public',
    reply: 'file',
  }),
};

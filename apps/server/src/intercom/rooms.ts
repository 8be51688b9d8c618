import { isLive, statusAt } from '@smart-community/core/intercom/status';
import { descriptionSchema } from '@smart-community/core/streams/api';
import { z } from 'zod';
import type { Server } from '../platform/server';
import { admitPages, cutOff } from '../streams/audience';
import { partIn } from './queries';

const answerSchema = descriptionSchema.extend({ to: z.string().max(40) });

/** Passes offers and answers between the pages in a call. Sound and pictures never come through the server. */
export function relayCalls(server: Server): void {
  const pages = admitPages(server, 'roomId', async (roomId, who) => {
    const call = await server.store.read
      .selectFrom('intercomCalls')
      .selectAll()
      .where('roomId', '=', roomId)
      .executeTakeFirst();
    if (!call) return null;
    const now = server.clock.now();
    if ('userId' in who) return partIn(call, who, now);
    return call.stationId === who.stationId && isLive(statusAt(call, now)) ? 'serve' : null;
  });

  pages.on('connection', socket => {
    const { id: roomId, part } = socket.data;
    const [caller, called] = [`${roomId}:caller`, `${roomId}:called`];
    if (part === 'serve') {
      void socket.join(caller);
      pages.to(called).emit('callerJoined');
      socket.on('answer', message => {
        const answer = answerSchema.safeParse(message).data;
        if (!answer) return cutOff(socket);
        pages.to(`${called}:${answer.to}`).emit('answer', { attempt: answer.attempt, sdp: answer.sdp });
      });
    } else {
      void socket.join([called, `${called}:${socket.id}`]);
      socket.on('offer', message => {
        const offer = descriptionSchema.safeParse(message).data;
        if (!offer) return cutOff(socket);
        pages.to(caller).emit('offer', { ...offer, from: socket.id, isTalking: socket.data.part === 'talk' });
      });
      // The caller's page then stops sending, whatever the page that left does.
      socket.on('disconnect', () => pages.to(caller).emit('left', socket.id));
    }
  });
}

import { may, permissionHolders, type Permission } from '@smart-community/core/people/permissions';
import type { Socket } from 'socket.io';
import type { Person } from '../platform/caller';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { authenticate, personOfSession } from './authenticate';

declare module '../platform/cluster' {
  interface ClusterMessages {
    /** A membership or sign-in of this person changed, so their sockets change rooms or close. */
    rightsChanged: { userId: string };
  }
}

const permissions = Object.keys(permissionHolders) as Permission[];
const socketsOf = (userId: string): string => `sockets:${userId}`;

function roomsOf({ userId, memberships }: Person): string[] {
  return memberships.flatMap(({ communityId, status, title, home }) => [
    rooms.user(communityId, userId),
    ...(status === 'rejected' ? [] : [rooms.applicants(communityId)]),
    ...(status === 'active' ? [rooms.community(communityId)] : []),
    ...(home ? [rooms.household(home.occupancyId)] : []),
    ...permissions
      .filter(permission => may(title, permission))
      .map(permission => rooms.staff(communityId, permission)),
  ]);
}

/** Admits phones by access token, and keeps each one in exactly the rooms that its rights allow. */
export function admitPhones({ io, store, clock, cluster, log }: Server): void {
  const turns = new WeakMap<Socket, Promise<void>>();

  async function seat(socket: Socket): Promise<void> {
    const person = await personOfSession(store.read, (socket.data as Person).sessionId, clock.now());
    if (!person || !socket.connected) return void socket.disconnect(true);
    socket.data = person;
    const wanted = [socket.id, socketsOf(person.userId), ...roomsOf(person)];
    for (const room of socket.rooms) if (!wanted.includes(room)) await socket.leave(room);
    await socket.join(wanted);
    // New rights can change any reply, and events may have been missed before now.
    socket.emit('stale', { paths: ['*'] });
  }

  // One at a time, so that an older reading of the rights never lands after a newer one.
  function reseat(socket: Socket): void {
    const turn = (turns.get(socket) ?? Promise.resolve()).then(() => seat(socket));
    turns.set(
      socket,
      turn.catch((err: unknown) => {
        log.error({ err }, 'A phone’s rights could not be read');
        socket.conn.close();
      }),
    );
  }

  io.use((socket, next) => {
    authenticate(store.read, String(socket.handshake.auth.token), clock.now()).then(
      person => {
        socket.data = person;
        next(person ? undefined : new Error('signed_out'));
      },
      () => next(new Error('server_error')),
    );
  });

  io.on('connection', socket => {
    void socket.join(socketsOf((socket.data as Person).userId));
    reseat(socket);
  });

  cluster.on('rightsChanged', ({ userId }) => {
    for (const id of io.sockets.adapter.rooms.get(socketsOf(userId)) ?? [])
      reseat(io.sockets.sockets.get(id)!);
  });
}

import { phrase, type Phrase } from '@smart-community/core/phrase';
import {
  STREAM_NAMESPACES,
  type PageToServer,
  type Part,
  type ServerToPage,
  type StreamKind,
} from '@smart-community/core/streams/protocol';
import { MINUTE, SECOND } from '@smart-community/core/time';
import type { Namespace, Socket } from 'socket.io';
import { personOfSession } from '../accounts/authenticate';
import type { Person } from '../platform/caller';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { iceServersOf } from './ice';
import { bearerOf, type Bearer } from './tickets';

declare module '../platform/cluster' {
  interface ClusterMessages {
    /** Who may be in this stream or room has changed. */
    streamChanged: { id: string };
  }
}

/** Catches what no message announces, such as a tenancy running out. */
const RECHECK_EVERY = 5 * SECOND;
const MESSAGES_PER_PAGE: RateLimit = { max: 120, per: MINUTE };
const CUT_OFF = phrase('This video is no longer available', '该视频已无法观看');

/** One open stream page. */
export interface Viewer {
  /** The streamId or roomId. */
  id: string;
  bearer: Bearer;
  userId: string | null;
  part: Part;
}
export type PageSocket = Socket<PageToServer, ServerToPage, object, Viewer>;
export type PageNamespace = Namespace<PageToServer, ServerToPage, object, Viewer>;

/** The part that a person or a door station may play in a stream now, or null for none. */
export type Casting = (id: string, who: Person | { stationId: string }) => Promise<Part | null>;

export function cutOff(socket: PageSocket, words: Phrase = CUT_OFF): void {
  socket.emit('fault', words);
  socket.disconnect(true);
}

/** Admits stream pages by ticket, tells each its part, and cuts it off once it has none. */
export function admitPages(server: Server, kind: StreamKind, cast: Casting): PageNamespace {
  const { store, clock, cluster, sweeps, limiter, log, options } = server;
  const pages = server.io.of(STREAM_NAMESPACES[kind]) as unknown as PageNamespace;
  const turns = new WeakMap<PageSocket, Promise<void>>();

  async function seat(id: string, bearer: Bearer | null): Promise<Viewer | null> {
    if (!bearer) return null;
    const who =
      'sessionId' in bearer ? await personOfSession(store.read, bearer.sessionId, clock.now()) : bearer;
    const part = who && (await cast(id, who));
    return part && { id, bearer, part, userId: 'userId' in who ? who.userId : null };
  }

  function start(socket: PageSocket): void {
    socket.emit('start', { part: socket.data.part, iceServers: iceServersOf(options.settings, clock.now()) });
  }

  async function reseat(socket: PageSocket): Promise<void> {
    const { id, bearer, part } = socket.data;
    const viewer = socket.connected ? await seat(id, bearer) : null;
    if (!viewer) return cutOff(socket);
    socket.data = viewer;
    if (viewer.part !== part) start(socket);
  }

  // One at a time for each page, so that an older reading of the rights never lands after a newer one.
  function recheck(isAffected: (viewer: Viewer) => boolean): Promise<unknown> {
    const affected = [...pages.sockets.values()].filter(({ data }) => isAffected(data));
    for (const socket of affected) {
      const turn = (turns.get(socket) ?? Promise.resolve()).then(() => reseat(socket));
      turns.set(
        socket,
        turn.catch((err: unknown) => {
          log.error({ err }, 'A viewer’s rights could not be read');
          cutOff(socket);
        }),
      );
    }
    return Promise.all(affected.map(socket => turns.get(socket)));
  }

  pages.use((socket, next) => {
    const id = String(socket.handshake.auth.id);
    bearerOf(server, id, String(socket.handshake.auth.ticket))
      .then(bearer => seat(id, bearer))
      .then(
        viewer => {
          if (viewer) socket.data = viewer;
          next(viewer ? undefined : new Error('link_expired'));
        },
        () => next(new Error('server_error')),
      );
  });

  pages.on('connection', socket => {
    socket.use((_message, next) => {
      try {
        limiter.spend(MESSAGES_PER_PAGE, socket.id);
        next();
      } catch {
        cutOff(socket);
      }
    });
    start(socket);
    // A change may have been announced between the page's admission and now.
    void recheck(viewer => viewer === socket.data);
  });

  cluster.on('rightsChanged', ({ userId }) => recheck(viewer => viewer.userId === userId));
  cluster.on('streamChanged', ({ id }) => recheck(viewer => viewer.id === id));
  sweeps.add(`viewers by ${kind}`, RECHECK_EVERY, () => recheck(() => true));
  return pages;
}

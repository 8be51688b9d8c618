import { Problem } from '@smart-community/core/api/problem';
import { cameraApi, cameraProblems, MAX_STREAMS_PER_PERSON } from '@smart-community/core/cameras/api';
import { phrase } from '@smart-community/core/phrase';
import { descriptionSchema } from '@smart-community/core/streams/api';
import { MINUTE, SECOND } from '@smart-community/core/time';
import { audit } from '../audit/record';
import { callerIn } from '../platform/caller';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { admitPages, cutOff, type PageSocket } from '../streams/audience';
import { linkTo } from '../streams/tickets';
import { openFeed, type Feed } from './feed';
import { MediaServer } from './media-server';
import { camerasFor, getCamera, selectCameras } from './queries';
import { Tunnels } from './tunnels';

const LINKS_PER_PERSON: RateLimit = { max: 60, per: MINUTE };
/** A feed outlives its last viewer by this much, so that coming back to it is quick. */
const LINGER = 5 * SECOND;

interface Showing {
  feed: Promise<Feed>;
  viewers: Set<PageSocket>;
  idle?: NodeJS.Timeout;
}

/** Plays cameras to the stream pages on this server. Returns what stops it all. */
export function playCameras(server: Server): () => Promise<void> {
  const { router, store, clock, limiter, log } = server;
  const parts = { media: new MediaServer(server), tunnels: new Tunnels(server) };
  const showings = new Map<string, Showing>();
  const cameraOf = (streamId: string): ReturnType<typeof selectCameras> =>
    selectCameras(store.read).where('streamId', '=', streamId);

  const pages = admitPages(server, 'streamId', async (streamId, who) => {
    const camera = await cameraOf(streamId).executeTakeFirst();
    const caller = camera && 'userId' in who ? callerIn(who, camera.communityId) : null;
    if (!caller?.isActive) return null;
    const allowed = await camerasFor(store.read, caller).where('streamId', '=', streamId).executeTakeFirst();
    return allowed ? 'watch' : null;
  });

  function turnAway(socket: PageSocket, cause: unknown): void {
    if (!socket.connected) return;
    if (!(cause instanceof Problem)) log.error({ err: cause }, 'A camera could not be played');
    cutOff(socket, (cause instanceof Problem ? cause : cameraProblems.mediaServerFailed()).words);
  }

  function endShowing(streamId: string, showing: Showing, cause: unknown = cameraProblems.noVideo()): void {
    if (showings.get(streamId) !== showing) return;
    showings.delete(streamId);
    for (const socket of showing.viewers) turnAway(socket, cause);
    clearTimeout(showing.idle);
    showing.feed.then(
      feed => feed.close(),
      () => {},
    );
  }

  function startShowing(streamId: string): Showing {
    const end = (cause: unknown): void => endShowing(streamId, showing, cause);
    const feed = cameraOf(streamId)
      .executeTakeFirstOrThrow(cameraProblems.noVideo)
      .then(camera => openFeed(parts, camera, end));
    const showing: Showing = { feed, viewers: new Set() };
    showings.set(streamId, showing);
    feed.catch(end);
    return showing;
  }

  async function answer(socket: PageSocket, { feed }: Showing, offer: unknown): Promise<void> {
    const { attempt, sdp } = descriptionSchema.parse(offer);
    const playback = await (await feed).play(sdp);
    // MediaMTX checks a viewer only once, so a page that is cut off has its session ended there too.
    const end = (): void =>
      void playback.end().catch((err: unknown) => log.debug({ err }, 'A session was gone'));
    if (!socket.connected) return end();
    socket.once('disconnect', end).emit('answer', { attempt, sdp: playback.sdp });
  }

  pages.on('connection', socket => {
    const { id: streamId, userId } = socket.data;
    const own = [...pages.sockets.values()].filter(({ data }) => data.userId === userId);
    if (own.length > MAX_STREAMS_PER_PERSON) return turnAway(socket, cameraProblems.tooManyStreams());
    const showing = showings.get(streamId) ?? startShowing(streamId);
    clearTimeout(showing.idle);
    showing.viewers.add(socket);
    socket.once(
      'offer',
      offer => void answer(socket, showing, offer).catch(cause => turnAway(socket, cause)),
    );
    socket.on('disconnect', () => {
      showing.viewers.delete(socket);
      if (showing.viewers.size === 0) showing.idle = setTimeout(() => endShowing(streamId, showing), LINGER);
    });
  });

  router.add(cameraApi.link, async ({ caller, params }) => {
    limiter.spend(LINKS_PER_PERSON, caller.userId);
    const { name, streamId, isPublic, onlineUntil } = await getCamera(store.read, caller, params.id);
    await parts.media.addresses();
    if (onlineUntil <= clock.now()) throw cameraProblems.gatewayAway();
    if (!isPublic)
      await store.write(tx => audit(tx, caller, phrase(`Watched camera ${name}`, `查看了摄像头 ${name}`)));
    return linkTo(server, 'streamId', streamId, { sessionId: caller.sessionId });
  });

  return async () => {
    for (const [streamId, showing] of showings)
      endShowing(streamId, showing, cameraProblems.mediaServerFailed());
    await parts.media.close();
  };
}

import { inboxApi } from '@smart-community/core/inbox/api';
import type { LiveEventName } from '@smart-community/core/live-events';
import { SECOND } from '@smart-community/core/time';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { LiveEmitter } from '../infrastructure/live-emitter';
import { watchNetwork } from '../infrastructure/network';
import { refreshReplies } from './cache';
import { noteOnline } from './connection';
import { accessToken, replaceToken } from './session';

const REDIAL_PAUSE = 3 * SECOND;
/** A burst of changes, such as an import, costs one fetch in this time. */
const REFRESH_GAP = 300;

export const liveEvents = new LiveEmitter();

const stalePaths = new Set<string>();
let gap: ReturnType<typeof setTimeout> | undefined;

function refreshSoon(paths: string[]): void {
  for (const path of paths) stalePaths.add(path);
  if (gap || stalePaths.size === 0) return;
  void refreshReplies([...stalePaths]);
  stalePaths.clear();
  gap = setTimeout(() => {
    gap = undefined;
    refreshSoon([]);
  }, REFRESH_GAP);
}

liveEvents.listen('stale', ({ paths }) => refreshSoon(paths));
liveEvents.listen('inbox:new', () => refreshSoon([inboxApi.list.path, inboxApi.unread.path]));

/** Keeps the app's one socket connected until the returned function is called. Nothing is sent on it. */
export function stayConnected(serverUrl: string): () => void {
  let token = '';
  let isWanted = true;
  let redial: ReturnType<typeof setTimeout> | undefined;
  const socket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 15 * SECOND,
    auth: send =>
      void accessToken().then(
        current => send({ token: (token = current) }),
        () => {},
      ),
  });

  function dial(): void {
    clearTimeout(redial);
    if (isWanted && !socket.connected) socket.disconnect().connect();
  }
  function dialLater(): void {
    redial = setTimeout(dial, REDIAL_PAUSE * (1 + Math.random()));
  }

  socket.onAny((name: LiveEventName, event) => liveEvents.emit(name, event));
  socket.on('connect', () => noteOnline(true));
  socket.on('connect_error', ({ message }) => {
    // Socket.IO retries by itself, with backoff, unless the server refused. A request then shows whether we are offline.
    if (socket.active) refreshSoon([inboxApi.unread.path]);
    else if (message === 'signed_out') replaceToken(token).then(dial, dialLater);
    else dialLater();
  });
  // The server closes the socket of a sign-in that has ended. Dialling again finds that out.
  socket.on('disconnect', reason => reason === 'io server disconnect' && dial());

  let hadNetwork = true;
  const stopWatching = watchNetwork(serverUrl, hasNetwork => {
    if (hasNetwork === hadNetwork) return;
    hadNetwork = hasNetwork;
    refreshSoon(hasNetwork ? ['*'] : [inboxApi.unread.path]);
    if (hasNetwork) dial();
  });
  const foreground = AppState.addEventListener('change', state => state === 'active' && dial());

  return () => {
    isWanted = false;
    clearTimeout(redial);
    stopWatching();
    foreground.remove();
    socket.disconnect();
  };
}

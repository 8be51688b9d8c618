// Plays a camera's streamId, or joins a call's roomId. The app or page around it draws every word and button.
import { phrase, type Phrase } from '@smart-community/core/phrase';
import {
  STREAM_NAMESPACES,
  type Description,
  type IceServer,
  type PageReport,
  type PageToServer,
  type Part,
  type ServerToPage,
} from '@smart-community/core/streams/protocol';
import { io, type Socket } from 'socket.io-client';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

const GATHERING_TIMEOUT = 2000;
const PICTURE_TIMEOUT = 20_000;
const NO_PICTURE = phrase('The video could not get through', '视频无法连接');
const LINK_EXPIRED = phrase('The link to this video has expired', '视频链接已过期');

const query = new URLSearchParams(location.search);
const kind = query.has('roomId') ? 'roomId' : 'streamId';
const remote = document.querySelector<HTMLVideoElement>('#remote')!;
const own = document.querySelector<HTMLVideoElement>('#own')!;
const socket: Socket<ServerToPage, PageToServer> = io(STREAM_NAMESPACES[kind], {
  auth: { id: query.get(kind), ticket: location.hash.slice(1) },
  transports: ['websocket'],
  reconnection: false,
});

/** The caller has one for each phone that rings. Any other page has one, to `source`. */
const peers = new Map<string, RTCPeerConnection>();
let role: { part: Part; iceServers: IceServer[] } | undefined;
let captured: Promise<MediaStream> | undefined;
let attempts = 0;
let hasFailed = false;
let waiting: number | undefined;

function report(message: PageReport): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else parent.postMessage(text, location.origin);
}

function drop(name: string): void {
  peers.get(name)?.close();
  peers.delete(name);
}

function fail(words: Phrase = NO_PICTURE): void {
  if (hasFailed) return;
  hasFailed = true;
  socket.disconnect();
  for (const name of peers.keys()) drop(name);
  void captured?.then(stream => stream.getTracks().forEach(track => track.stop()));
  remote.srcObject = own.srcObject = null;
  report({ state: 'failed', words });
}

/** Camera and microphone, or as much of them as is allowed. A call goes on without either. */
async function capture(): Promise<MediaStream> {
  const ask = async (video: MediaTrackConstraints | false): Promise<MediaStream> =>
    navigator.mediaDevices.getUserMedia({ audio: true, video });
  const stream = await ask({ facingMode: 'user', width: 640, height: 480 }).catch(() => {
    report({ state: 'noCamera' });
    return ask(false).catch(() => new MediaStream());
  });
  own.srcObject = stream;
  own.hidden = stream.getVideoTracks().length === 0;
  return stream;
}

function connect(name: string, isShown: boolean, isHeard: boolean): RTCPeerConnection {
  drop(name);
  const peer = new RTCPeerConnection({ iceServers: role?.iceServers ?? [], bundlePolicy: 'max-bundle' });
  peers.set(name, peer);
  if (!isShown) return peer;
  clearTimeout(waiting);
  // The caller's page stays, so that the other end's retry finds it there.
  const giveUp = (): void => (role?.part === 'serve' ? peer.close() : fail());
  waiting = setTimeout(giveUp, PICTURE_TIMEOUT);
  const stream = new MediaStream();
  peer.ontrack = ({ track }) => {
    stream.addTrack(track);
    remote.srcObject = stream;
    remote.muted = !isHeard;
    // Where sound may not start by itself, the picture still does, and a tap turns the sound on.
    remote.play().catch(({ name: refusal }: Error) => {
      if (refusal !== 'NotAllowedError') return;
      remote.muted = true;
      remote.onclick = () => (remote.muted = false);
      void remote.play();
    });
  };
  peer.onconnectionstatechange = () => {
    if (peer.connectionState === 'failed') giveUp();
    // The other end of a call may have no camera.
    if (peer.connectionState === 'connected' && kind === 'roomId') showPlaying();
  };
  return peer;
}

function showPlaying(): void {
  clearTimeout(waiting);
  report({ state: 'playing' });
}

/** Sends addresses along with the description. MediaMTX needs none, since it learns them as it is called. */
async function describe(peer: RTCPeerConnection): Promise<string> {
  await peer.setLocalDescription();
  if (kind === 'roomId' && peer.iceGatheringState !== 'complete') {
    await new Promise(resolve => {
      peer.onicegatheringstatechange = () => peer.iceGatheringState === 'complete' && resolve(null);
      setTimeout(resolve, GATHERING_TIMEOUT);
    });
  }
  return peer.localDescription!.sdp;
}

async function offer(): Promise<void> {
  const attempt = ++attempts;
  const isTalking = role?.part === 'talk';
  const stream = isTalking ? await (captured ??= capture()) : new MediaStream();
  if (attempt !== attempts || hasFailed) return;
  const peer = connect('source', true, isTalking);
  for (const medium of isTalking ? ['video', 'audio'] : ['video']) {
    const track = stream.getTracks().find(({ kind: trackKind }) => trackKind === medium);
    peer.addTransceiver(track ?? medium, { direction: track ? 'sendrecv' : 'recvonly' });
  }
  await step(peer, async () => socket.emit('offer', { attempt, sdp: await describe(peer) }));
}

/** The caller shows itself to every phone that rings, and hears and is heard by only the one that answered. */
async function answer(from: string, isTalking: boolean, { attempt, sdp }: Description): Promise<void> {
  const peer = connect(from, isTalking, isTalking);
  const stream = await (captured ??= capture());
  await step(peer, async () => {
    await peer.setRemoteDescription({ type: 'offer', sdp });
    for (const track of isTalking ? stream.getTracks() : stream.getVideoTracks())
      peer.addTrack(track, stream);
    socket.emit('answer', { to: from, attempt, sdp: await describe(peer) });
  });
}

/** A connection that was replaced meanwhile fails quietly. */
async function step(peer: RTCPeerConnection, work: () => Promise<unknown>): Promise<void> {
  await work().catch(() => peer.signalingState === 'closed' || fail());
}

socket.on('start', given => {
  role = given;
  if (role.part === 'serve') void (captured ??= capture()).then(showPlaying);
  else offer().catch(() => fail());
});
socket.on('callerJoined', () => offer().catch(() => fail()));
socket.on('offer', ({ from, isTalking, ...description }) =>
  answer(from, isTalking, description).catch(() => fail()),
);
socket.on('answer', ({ attempt, sdp }) => {
  const peer = peers.get('source');
  if (attempt === attempts && peer?.signalingState === 'have-local-offer')
    void step(peer, () => peer.setRemoteDescription({ type: 'answer', sdp }));
});
socket.on('left', drop);
socket.on('fault', fail);
socket.on('disconnect', () => fail());
socket.on('connect_error', ({ message }) => fail(message === 'link_expired' ? LINK_EXPIRED : NO_PICTURE));

remote.onplaying = () => {
  remote.classList.add('playing');
  showPlaying();
};
report({ state: 'loaded' });

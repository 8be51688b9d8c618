import type { Phrase } from '../phrase';

/** The Socket.IO namespaces that the stream page dials, with `{id, ticket}` as the handshake's auth. */
export const STREAM_NAMESPACES = { streamId: '/watch', roomId: '/call' } as const;
export type StreamKind = keyof typeof STREAM_NAMESPACES;

export interface IceServer {
  urls: string;
  username?: string;
  credential?: string;
}

/** `watch` only receives, `talk` also sends, and `serve` is the caller, who answers the others' offers. */
export type Part = 'watch' | 'talk' | 'serve';

export interface Description {
  /** Counts one page's offers, so that the answer to an abandoned one is ignored. */
  attempt: number;
  sdp: string;
}

export interface ServerToPage {
  start: (role: { part: Part; iceServers: IceServer[] }) => void;
  offer: (offer: Description & { from: string; isTalking: boolean }) => void;
  answer: (answer: Description) => void;
  /** The caller's page has come, and missed any offer made before. */
  callerJoined: () => void;
  left: (peer: string) => void;
  /** The last thing said before the server closes the socket. */
  fault: (words: Phrase) => void;
}

export interface PageToServer {
  offer: (offer: Description) => void;
  answer: (answer: Description & { to: string }) => void;
}

/** What the stream page posts, as JSON, to the app or page around it. */
export type PageReport =
  { state: 'loaded' } | { state: 'playing' } | { state: 'noCamera' } | { state: 'failed'; words: Phrase };

import type { InboxMessage } from './inbox/api';
import type { Phrase } from './phrase';

interface AboutOne {
  communityId: string;
  id: string;
}

/** What the server sends to phones over Socket.IO. */
export interface LiveEvents {
  /** The replies of these GET routes have changed. `*` means all, and is sent on every connection. */
  stale: { paths: string[] };
  'inbox:new': InboxMessage;
  'ticket:update': AboutOne & { status: string };
  'call:ring': AboutOne & { roomId: string; from: Phrase };
  'call:end': AboutOne;
  'alert:new': AboutOne & { type: string; title: Phrase };
  'chat:message': AboutOne & { threadId: string; authorName: string; text: string };
}
export type LiveEventName = keyof LiveEvents;

/** The listening half of a socket, which the emitter stand-in also provides. */
export interface LiveSource {
  /** Returns the function that stops listening. */
  listen<Name extends LiveEventName>(name: Name, listener: (event: LiveEvents[Name]) => void): () => void;
}

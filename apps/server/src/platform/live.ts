import type { Route } from '@smart-community/core/api/route';
import type { LiveEventName, LiveEvents } from '@smart-community/core/live-events';
import type { Permission } from '@smart-community/core/people/permissions';
import type { Server as SocketServer } from 'socket.io';
import type { Tx } from './database/store';

/** The server alone decides which rooms a phone is in. */
export const rooms = {
  /** One person's phones, as far as they may see this community. */
  user: (communityId: string, userId: string): string => `user:${communityId}:${userId}`,
  /** Active members. */
  community: (communityId: string): string => `community:${communityId}`,
  /** Active and pending members. */
  applicants: (communityId: string): string => `applicants:${communityId}`,
  /** The active members of one household. */
  household: (occupancyId: string): string => `household:${occupancyId}`,
  staff: (communityId: string, permission: Permission): string => `staff:${communityId}:${permission}`,
};

/** Sends events to phones, once the write that caused them is on disk. */
export class Live {
  constructor(private readonly io: SocketServer) {}

  emit<Name extends LiveEventName>(tx: Tx, to: string | string[], name: Name, event: LiveEvents[Name]): void {
    // Socket.IO reads an empty list of rooms as "everyone".
    if (to.length > 0) tx.afterCommit(() => this.io.to(to).emit(name, event));
  }

  /** Makes the phones in these rooms fetch these routes again. */
  stale(tx: Tx, to: string | string[], ...routes: Route[]): void {
    this.emit(tx, to, 'stale', { paths: routes.map(({ path }) => path) });
  }
}

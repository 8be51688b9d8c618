import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';

/** Each feature adds its own messages to this interface, as `name: payload`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ClusterMessages {}

type Listener<Payload> = (payload: Payload) => Promise<unknown> | void;

/** Tells every server process, this one included. Delivery is not guaranteed: the database is the record. */
export class Cluster {
  private readonly listeners = new Map<string, Listener<never>[]>();

  constructor(
    private readonly io: SocketServer,
    private readonly hasPeers: boolean,
    private readonly log: Logger,
  ) {
    io.on('cluster', (name: string, payload: unknown) => this.deliver(name, payload));
  }

  on<Name extends keyof ClusterMessages>(name: Name, listener: Listener<ClusterMessages[Name]>): void {
    this.listeners.set(name, [...(this.listeners.get(name) ?? []), listener]);
  }

  publish<Name extends keyof ClusterMessages>(name: Name, payload: ClusterMessages[Name]): void {
    this.deliver(name, payload);
    if (this.hasPeers) this.io.serverSideEmit('cluster', name, payload);
  }

  private deliver(name: string, payload: unknown): void {
    for (const listener of this.listeners.get(name) ?? []) {
      listener(payload as never)?.catch((err: unknown) => this.log.error({ err, name }, 'A listener failed'));
    }
  }
}

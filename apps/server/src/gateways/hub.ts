import type {
  Acknowledgement,
  GatewayRequests,
  ServerToGateway,
} from '@smart-community/core/gateways/protocol';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import type { Cluster } from '../platform/cluster';

declare module '../platform/cluster' {
  interface ClusterMessages {
    gatewayReady: { gatewayId: string };
    gatewaySend: { gatewayId: string; name: string; message: unknown };
    /** Its key is void, so whichever server holds its socket closes it. */
    gatewayRevoked: { gatewayId: string };
  }
}

type MessageOf<Name extends keyof ServerToGateway> = Parameters<ServerToGateway[Name]>[0];

/** One gateway's connection to this server process. */
export class GatewayLink {
  isReady = false;
  private queue: Promise<void> = Promise.resolve();

  constructor(
    readonly gatewayId: string,
    readonly communityId: string,
    readonly socket: Socket,
    private readonly log: Logger,
  ) {}

  send<Name extends keyof ServerToGateway>(name: Name, message: MessageOf<Name>): void {
    this.socket.emit(name, message);
  }

  /**
   * Runs jobs in order. One that reads the database and sends what it read can then never overtake
   * a later change. A failure drops the connection, so that the gateway starts again from a whole copy.
   */
  inTurn(job: () => Promise<void> | void): Promise<void> {
    return (this.queue = this.queue
      .then(() => (this.socket.connected ? job() : undefined))
      .catch((err: unknown) => {
        this.log.error({ err, gatewayId: this.gatewayId }, 'A gateway could not be brought up to date');
        this.socket.conn.close();
      }));
  }
}

type LinkListener = (link: GatewayLink) => Promise<void>;

/** The gateways connected to this process, and the way to those connected to another. */
export class GatewayHub {
  private readonly links = new Map<string, GatewayLink>();
  private readonly greeters: LinkListener[] = [];
  private readonly mourners: LinkListener[] = [];
  private readonly answerers = new Map<string, (link: GatewayLink, message: unknown) => Promise<unknown>>();
  private readonly unfinished = new Set<Promise<unknown>>();

  constructor(
    private readonly cluster: Cluster,
    private readonly log: Logger,
  ) {
    cluster.on(
      'gatewaySend',
      ({ gatewayId, name, message }) => void this.ready(gatewayId)?.socket.emit(name, message),
    );
    cluster.on('gatewayRevoked', ({ gatewayId }) => void this.links.get(gatewayId)?.socket.disconnect(true));
  }

  /** Runs when a gateway connects, before any command may reach it. */
  onConnect(listener: LinkListener): void {
    this.greeters.push(listener);
  }

  onDisconnect(listener: LinkListener): void {
    this.mourners.push(listener);
  }

  /** Handles a request. The handler must confine itself to the link's own doors. */
  answer<Name extends keyof GatewayRequests>(
    name: Name,
    schema: z.ZodType<GatewayRequests[Name]['send']>,
    handler: (
      link: GatewayLink,
      message: GatewayRequests[Name]['send'],
    ) => Promise<GatewayRequests[Name]['reply']>,
  ): void {
    this.answerers.set(name, async (link, message) => handler(link, schema.parse(message)));
  }

  link(gatewayId: string): GatewayLink | undefined {
    return this.links.get(gatewayId);
  }

  linksOf(communityId: string): GatewayLink[] {
    return [...this.links.values()].filter(link => link.communityId === communityId);
  }

  /** Sends now or never: nothing is queued for a gateway that is away. True if it left from this process. */
  send<Name extends keyof ServerToGateway>(gatewayId: string, name: Name, message: MessageOf<Name>): boolean {
    const link = this.ready(gatewayId);
    if (link) link.send(name, message);
    else this.cluster.publish('gatewaySend', { gatewayId, name, message });
    return link !== undefined;
  }

  attach(link: GatewayLink): void {
    const { gatewayId, socket } = link;
    this.links.get(gatewayId)?.socket.disconnect(true);
    this.links.set(gatewayId, link);
    socket.onAny((name: string, message: unknown, acknowledge: unknown) => {
      const answer = this.answerers.get(name);
      if (!answer || typeof acknowledge !== 'function') return;
      const respond = acknowledge as (acknowledgement: Acknowledgement<unknown>) => void;
      this.track(
        answer(link, message).then(reply => respond({ reply })),
        () => respond({ error: `The server did not store ${name}` }),
      );
    });
    socket.on('disconnect', () => {
      if (this.links.get(gatewayId) === link) this.links.delete(gatewayId);
      for (const mourn of this.mourners) this.track(mourn(link));
    });
    this.track(
      link.inTurn(async () => {
        for (const greet of this.greeters) await greet(link);
        link.isReady = true;
        this.cluster.publish('gatewayReady', { gatewayId });
      }),
    );
  }

  /** Resolves once nothing that a gateway set off is still using the database. */
  async settled(): Promise<void> {
    await Promise.all(this.unfinished);
  }

  private ready(gatewayId: string): GatewayLink | undefined {
    const link = this.links.get(gatewayId);
    return link?.isReady ? link : undefined;
  }

  private track(work: Promise<unknown>, onFailure?: () => void): void {
    const tracked = work
      .catch((err: unknown) => {
        this.log.error({ err }, 'A gateway’s message failed');
        onFailure?.();
      })
      .finally(() => this.unfinished.delete(tracked));
    this.unfinished.add(tracked);
  }
}

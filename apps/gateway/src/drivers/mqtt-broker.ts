import type { MqttClient } from 'mqtt';
import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { Trouble, type DriverContext } from './driver';
import type { Link } from './shared-links';
import { abandon, dial } from './sockets';
import { awaitReply, checkDeadline } from './waiting';

const KEEPALIVE_SECONDS = 15;
const HANG_UP_PAUSE = 100;
/** The CONNACK codes for a bad password and for no authorisation. */
const REJECTIONS: unknown[] = [4, 5];

interface BrokerSettings {
  address: string;
  user: string;
  password: string;
}

export interface Message {
  topic: string;
  text: string;
  /** Replayed from the broker's store, so it answers nothing that we asked. */
  isRetained: boolean;
}

/** One connection to a broker. Nothing on it is queued, retained or resent, and it never reconnects. */
export class BrokerSession {
  /** The last message on each topic. */
  readonly latest = new Map<string, Message>();
  private readonly subscriptions = new Map<string, Promise<unknown>>();
  private readonly inbox = new EventEmitter().setMaxListeners(0);

  constructor(
    private readonly client: MqttClient,
    private readonly socket: Socket,
  ) {
    client.on('message', (topic, payload, { retain }) => {
      const message = { topic, text: payload.toString(), isRetained: retain };
      this.latest.set(topic, message);
      this.inbox.emit('message', message);
    });
  }

  get isAlive(): boolean {
    return this.client.connected && !this.socket.destroyed;
  }

  async follow(topics: string[], deadline: AbortSignal): Promise<void> {
    for (const topic of topics.filter(Boolean)) {
      if (!this.subscriptions.has(topic))
        this.subscriptions.set(topic, this.client.subscribeAsync(topic, { qos: 0 }));
      await awaitReply(deadline, this.subscriptions.get(topic)!).catch((error: unknown) => {
        this.subscriptions.delete(topic);
        // A broker that is still there has refused this account the topic.
        throw error instanceof Trouble ? error : new Trouble(this.isAlive ? 'password' : 'silent', error);
      });
    }
  }

  /** The first answer that `judge` finds in a message from now on. */
  async next<Answer>(
    judge: (message: Message) => Answer | undefined,
    deadline: AbortSignal,
  ): Promise<Answer> {
    let listener: (message: Message) => void = () => {};
    const answer = new Promise<Answer>(resolve => {
      listener = message => {
        const found = judge(message);
        if (found !== undefined) resolve(found);
      };
    });
    this.inbox.on('message', listener);
    return awaitReply(deadline, answer).finally(() => this.inbox.off('message', listener));
  }

  /** Publishes once, and waits for a fresh message that `judge` takes as the answer. */
  ask<Answer>(
    topic: string,
    text: string,
    judge: (message: Message) => Answer | undefined,
    deadline: AbortSignal,
  ): Promise<Answer> {
    checkDeadline(deadline);
    if (!this.isAlive) throw new Trouble('unreachable');
    this.client.publish(topic, text, { qos: 0, retain: false }, () => {});
    return this.next(message => (message.isRetained ? undefined : judge(message)), deadline);
  }

  /** As `ask`, but silence ends the connection, so that a stalled link cannot deliver the command later. */
  async command<Answer>(
    topic: string,
    judge: (message: Message) => Answer | undefined,
    deadline: AbortSignal,
  ): Promise<Answer> {
    return this.ask(topic, 'ON', judge, deadline).catch((error: unknown) => {
      this.end();
      throw error;
    });
  }

  /** Whether a contact's topic last said open. */
  readContact(topic: string): boolean | undefined {
    const text = this.latest.get(topic)?.text.trim() ?? '';
    if (/^(on|open|1|true)$/i.test(text)) return true;
    return /^(off|closed?|0|false)$/i.test(text) ? false : undefined;
  }

  /** A retained command fires again whenever the device reconnects. */
  refuseRetained(commandTopic: string): void {
    if (this.latest.get(commandTopic)?.isRetained) throw new Trouble('retained_command');
  }

  end(): void {
    abandon(this.socket);
    this.client.end(true);
  }
}

class Broker implements Link {
  private current: BrokerSession | undefined;
  private connecting: Promise<BrokerSession> | undefined;
  private isRejected = false;
  private isClosed = false;

  constructor(private readonly settings: BrokerSettings) {}

  async session(deadline: AbortSignal): Promise<BrokerSession> {
    if (this.isRejected) throw new Trouble('password');
    if (this.current?.isAlive) return this.current;
    return (this.connecting ??= this.connect(deadline).finally(() => (this.connecting = undefined)));
  }

  forgive(): void {
    this.isRejected = false;
  }

  close(): void {
    this.isClosed = true;
    this.current?.end();
  }

  private async connect(deadline: AbortSignal): Promise<BrokerSession> {
    const { address, user, password } = this.settings;
    this.current?.end();
    // Loaded on first use, since most gateways have no broker and little memory.
    const { MqttClient } = (await import('mqtt')).default;
    const socket = await dial(address, '', deadline);
    const client = new MqttClient(() => socket, {
      clientId: `gateway${randomBytes(8).toString('hex')}`,
      ...(user && { username: user, password }),
      ...{ keepalive: KEEPALIVE_SECONDS, reconnectPeriod: 0, resubscribe: false, queueQoSZero: false },
    });
    client.on('error', () => socket.destroy());
    const session = new BrokerSession(client, socket);
    try {
      // A refusal's code is read a moment after the broker hangs up.
      const hangUp = once(socket, 'close')
        .then(() => sleep(HANG_UP_PAUSE))
        .then(() => Promise.reject(new Error('The broker hung up')));
      await Promise.race([once(client as unknown as EventEmitter, 'connect', { signal: deadline }), hangUp]);
      if (this.isClosed) throw new Error('The door was removed');
      return (this.current = session);
    } catch (error) {
      session.end();
      this.isRejected = REJECTIONS.includes((error as { code?: unknown }).code);
      throw new Trouble(this.isRejected ? 'password' : 'unreachable', error);
    }
  }
}

export function mqttBroker(
  settings: BrokerSettings,
  { links }: DriverContext,
): { link: Pick<Broker, 'session'> } & Required<Link> {
  return links.borrow([settings.address, settings.user, settings.password], () => new Broker(settings));
}

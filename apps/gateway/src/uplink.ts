import {
  GATEWAY_NAMESPACE,
  type Acknowledgement,
  type GatewayRequests,
  type ServerToGateway,
} from '@smart-community/core/gateways/protocol';
import { SECOND } from '@smart-community/core/time';
import type { Logger } from 'pino';
import { io, type Socket } from 'socket.io-client';
import { checkedServerUrl, type Identity } from './pairing';

const REQUEST_TIMEOUT = 10 * SECOND;
/** A failed dial and the pause after it together stay within five seconds. */
const DIAL_TIMEOUT = 3 * SECOND;
const LONGEST_PAUSE = 2 * SECOND;

/** The connection that a gateway dials out to its server. Nothing is ever buffered on it. */
export class Uplink {
  private readonly socket: Socket;
  private isWanted = false;
  private redial: NodeJS.Timeout | undefined;

  constructor(
    { serverUrl, key }: Identity,
    private readonly log: Logger,
  ) {
    this.socket = io(checkedServerUrl(serverUrl) + GATEWAY_NAMESPACE, {
      auth: { key },
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      timeout: DIAL_TIMEOUT,
      reconnectionDelay: 200,
      reconnectionDelayMax: LONGEST_PAUSE,
    });
    let lastTrouble = '';
    const onTrouble = (trouble: string): void => {
      if (!this.isWanted) return;
      if (trouble !== lastTrouble) log.warn({ trouble }, 'No connection to the server. Trying again');
      lastTrouble = trouble;
      // Socket.IO gives up when the server itself refuses or closes the connection.
      if (!this.socket.active) this.redial = setTimeout(() => this.socket.connect(), LONGEST_PAUSE);
    };
    this.socket.on('disconnect', onTrouble);
    this.socket.on('connect_error', ({ message }) =>
      onTrouble(message === 'unknown_key' ? 'the server does not know this gateway: pair it again' : message),
    );
    this.socket.on('connect', () => {
      lastTrouble = '';
      log.info({ serverUrl }, 'Connected to the server');
    });
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  connect(): void {
    this.isWanted = true;
    if (!this.socket.active) this.socket.connect();
  }

  disconnect(): void {
    this.isWanted = false;
    clearTimeout(this.redial);
    this.socket.disconnect();
  }

  onConnect(listener: () => void): void {
    this.socket.on('connect', listener);
  }

  on<Name extends keyof ServerToGateway>(
    name: Name,
    listener: (message: Parameters<ServerToGateway[Name]>[0]) => Promise<void> | void,
  ): void {
    this.socket.on(name as string, async message => {
      try {
        await listener(message);
      } catch (err) {
        this.log.error({ err, name }, 'A message from the server failed');
      }
    });
  }

  /** Rejects at once when there is no connection. */
  async request<Name extends keyof GatewayRequests>(
    name: Name,
    message: GatewayRequests[Name]['send'],
  ): Promise<GatewayRequests[Name]['reply']> {
    if (!this.socket.connected) throw new Error('No connection to the server');
    const { engine } = this.socket.io;
    const acknowledgement: Acknowledgement<GatewayRequests[Name]['reply']> = await this.socket
      .timeout(REQUEST_TIMEOUT)
      .emitWithAck(name, message)
      .catch((error: unknown) => {
        // A silent link may be half open, and only dialling again finds out.
        engine.close();
        throw error;
      });
    if ('error' in acknowledgement) throw new Error(acknowledgement.error);
    return acknowledgement.reply;
  }
}

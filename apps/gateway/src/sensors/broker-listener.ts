import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { BrokerTopic, GatewaySensor } from '@smart-community/core/sensors/reports';
import { SECOND } from '@smart-community/core/time';
import type { MqttClient } from 'mqtt';
import type { Logger } from 'pino';
import type { Intake } from './intake';

export type MqttSensor = GatewaySensor & { mqtt: BrokerTopic };

const REDIAL_PAUSE = 2 * SECOND;
/** The CONNACK codes for a bad password and for no authorisation. */
const REJECTIONS: unknown[] = [4, 5];

const causes = {
  unreachable: phrase('The gateway cannot reach the MQTT broker', '网关无法连接 MQTT 服务器'),
  password: phrase('The MQTT broker refused the user or password', 'MQTT 服务器拒绝了用户名或密码'),
  topic: phrase('The MQTT broker refused the topic', 'MQTT 服务器拒绝了该主题'),
};

/**
 * One account's connection to one broker. Unlike a door's, it reconnects by itself and keeps its
 * session, so that the broker holds a press made while the gateway was off.
 */
export class BrokerListener {
  private readonly client: Promise<MqttClient>;
  private sensors: MqttSensor[] = [];
  private readonly subscribed = new Set<string>();
  /** What staff were last told of each sensor. */
  private readonly told = new Map<string, Phrase | null>();
  private isClosed = false;

  constructor(
    account: BrokerTopic,
    clientId: string,
    private readonly intake: Intake,
    private readonly log: Logger,
  ) {
    this.client = this.connect(account, clientId);
  }

  async follow(sensors: MqttSensor[]): Promise<void> {
    this.sensors = sensors;
    const client = await this.client;
    if (client.connected) this.subscribe(client);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await (await this.client).endAsync(true);
  }

  private async connect({ address, user, password }: BrokerTopic, clientId: string): Promise<MqttClient> {
    // Loaded on first use, since most gateways have no broker and little memory.
    const client = (await import('mqtt')).default.connect(address, {
      ...(user && { username: user, password }),
      ...{ clientId, clean: false, resubscribe: false, keepalive: 15, connectTimeout: 5 * SECOND },
      ...{ reconnectPeriod: REDIAL_PAUSE, reconnectOnConnackError: true },
    });
    let cause = causes.unreachable;
    client.on('error', error => {
      cause = REJECTIONS.includes((error as { code?: unknown }).code) ? causes.password : causes.unreachable;
    });
    client.on('close', () => this.tell(this.sensors, cause));
    client.on('connect', () => {
      cause = causes.unreachable;
      this.subscribed.clear();
      this.subscribe(client);
    });
    client.on('message', (topic, payload, { retain }) => {
      // A retained message is of unknown age: not a fresh press, and not a current reading.
      if (retain || payload.length === 0) return;
      for (const sensor of this.on(topic)) this.guarded(() => this.intake.take(sensor, payload));
    });
    return client;
  }

  private subscribe(client: MqttClient): void {
    const wanted = new Set(this.sensors.map(({ mqtt }) => mqtt.topic));
    for (const topic of this.subscribed) {
      if (wanted.has(topic)) continue;
      this.subscribed.delete(topic);
      client.unsubscribe(topic);
    }
    for (const topic of wanted) {
      const sensors = this.on(topic);
      if (this.subscribed.has(topic) && sensors.every(({ id }) => this.told.has(id))) continue;
      this.subscribed.add(topic);
      // Only presses are worth holding. A held reading or movement would be taken for a new one.
      const qos = sensors.some(({ kind }) => kind === 'button') ? 1 : 0;
      client.subscribe(topic, { qos }, error => {
        if (client.connected) this.tell(sensors, error ? causes.topic : null);
      });
    }
  }

  private on(topic: string): MqttSensor[] {
    return this.sensors.filter(({ mqtt }) => mqtt.topic === topic);
  }

  private tell(sensors: MqttSensor[], cause: Phrase | null): void {
    for (const { id } of sensors) {
      if (this.isClosed || this.told.get(id) === cause) continue;
      this.told.set(id, cause);
      this.guarded(() => this.intake.report(id, { type: 'trouble', cause }));
    }
  }

  /** A full disk must not stop the process that opens the doors. */
  private guarded(store: () => unknown): void {
    try {
      store();
    } catch (err) {
      this.log.error({ err }, 'A sensor’s report could not be stored');
    }
  }
}

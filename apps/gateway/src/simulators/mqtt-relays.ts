import type { DeviceSettings } from '@smart-community/core/doors/drivers';
import mqtt, { type MqttClient } from 'mqtt';
import { randomUUID } from 'node:crypto';
import { SimulatedDevice } from './device';

export interface BrokerAccount {
  address: string;
  user: string;
  password: string;
}

/** A relay that is a client of whatever broker the test runs. */
abstract class SimulatedMqttRelay extends SimulatedDevice {
  readonly topic = `door-${randomUUID()}`;
  protected client!: MqttClient;
  protected abstract readonly will: { topic: string; online: string; offline: string };
  protected abstract readonly commands: string;

  constructor(private readonly broker: BrokerAccount) {
    super();
  }

  protected abstract obey(topic: string, text: string): void;

  async start(): Promise<DeviceSettings> {
    const { address, user: username, password } = this.broker;
    const will = { topic: this.will.topic, payload: Buffer.from(this.will.offline), retain: true };
    this.client = await mqtt.connectAsync(address, { username, password, will, reconnectPeriod: 0 });
    this.client.on(
      'message',
      (topic, payload) => this.fault !== 'dead' && this.obey(topic, payload.toString()),
    );
    await this.client.subscribeAsync(this.commands);
    await this.retain(this.will.topic, this.will.online);
    await this.moveDoor(false);
    return { ...this.broker, topic: this.topic, contactTopic: `${this.topic}/contact` };
  }

  /** Drops off the network, so that the broker publishes the will. */
  async stop(): Promise<void> {
    await this.client.endAsync(true);
  }

  async moveDoor(isOpen: boolean): Promise<void> {
    this.isOpen = isOpen;
    await this.retain(`${this.topic}/contact`, isOpen ? 'ON' : 'OFF');
  }

  async retain(topic: string, text: string): Promise<void> {
    await this.client.publishAsync(topic, text, { retain: true, qos: 1 });
  }
}

/** A device with one relay, which answers as POWER whether asked as POWER or POWER1. */
export class TasmotaSimulator extends SimulatedMqttRelay {
  pulseTime = 40;
  protected readonly will = { topic: `tele/${this.topic}/LWT`, online: 'Online', offline: 'Offline' };
  protected readonly commands = `cmnd/${this.topic}/#`;

  protected obey(topic: string, text: string): void {
    const command = topic.split('/').at(-1)!;
    const say = (result: object): void =>
      void this.client.publish(`stat/${this.topic}/RESULT`, JSON.stringify(result));
    if (command.startsWith('PulseTime'))
      return say({ [command]: { Set: this.pulseTime, Remaining: this.isReleased ? 20 : 0 } });
    if (!/^POWER1?$/.test(command) || this.fault === 'refuses') return say({ Command: 'Unknown' });
    if (text !== 'ON') return;
    this.pulses++;
    if (this.fault === 'mute') return;
    say({ POWER: 'ON' });
    this.client.publish(`stat/${this.topic}/POWER`, 'ON');
  }
}

/** Its state is retained, and published only when it changes. */
export class EsphomeSimulator extends SimulatedMqttRelay {
  readonly stateTopic = `${this.topic}/switch/door_relay/state`;
  protected readonly will = { topic: `${this.topic}/status`, online: 'online', offline: 'offline' };
  protected readonly commands = `${this.topic}/switch/door_relay/command`;

  override async start(): Promise<DeviceSettings> {
    const settings = await super.start();
    await this.endPulse();
    return { ...settings, relay: 'door_relay' };
  }

  async endPulse(): Promise<void> {
    this.isReleased = false;
    await this.retain(this.stateTopic, 'OFF');
  }

  protected obey(_topic: string, text: string): void {
    if (text !== 'ON' || this.isReleased || this.fault === 'refuses') return;
    this.pulses++;
    this.isReleased = true;
    if (this.fault !== 'mute') this.client.publish(this.stateTopic, 'ON', { retain: true });
  }
}

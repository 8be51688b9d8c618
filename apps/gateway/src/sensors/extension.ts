import { groupBy } from '@smart-community/core/group-by';
import { hash } from 'node:crypto';
import type { Extension } from '../extensions';
import { BrokerListener, type MqttSensor } from './broker-listener';
import { intakeOf } from './intake';

/** Listens to the sensors' brokers and sends on what they report. HTTP sensors use the readers' port. */
export const sensors: Extension = gateway => {
  const { uplink, log, options } = gateway;
  const intake = intakeOf(gateway);
  const listeners = new Map<string, BrokerListener>();
  let isRunning = false;

  /** The same after a restart, which is how a broker knows whose messages it has held. */
  const clientIdOf = ({ mqtt: { address, user, password } }: MqttSensor): string =>
    `sensors${hash('sha256', JSON.stringify([options.identity.key, address, user, password])).slice(0, 16)}`;

  async function followBrokers(): Promise<void> {
    const onBrokers = intake.all().filter((each): each is MqttSensor => isRunning && each.mqtt !== null);
    const wanted = groupBy(onBrokers, clientIdOf);
    const changes: Promise<void>[] = [];
    for (const [clientId, listener] of listeners) {
      if (wanted.has(clientId)) continue;
      listeners.delete(clientId);
      changes.push(listener.close());
    }
    for (const [clientId, group] of wanted) {
      const listener = listeners.get(clientId) ?? new BrokerListener(group[0]!.mqtt, clientId, intake, log);
      listeners.set(clientId, listener);
      changes.push(listener.follow(group));
    }
    await Promise.all(changes).catch((err: unknown) => log.error({ err }, 'A broker cannot be followed'));
  }

  uplink.on('sensors:change', all => {
    intake.replace(all);
    return followBrokers();
  });

  return {
    start() {
      isRunning = true;
      void followBrokers();
    },
    onHeartbeat: () => intake.send(),
    stop() {
      isRunning = false;
      return followBrokers();
    },
  };
};

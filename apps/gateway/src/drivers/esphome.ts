import { controllerBrands } from '@smart-community/core/doors/drivers';
import { Trouble, type DriverFactory } from './driver';
import { mqttBroker, type BrokerSession, type Message } from './mqtt-broker';

export const esphome: DriverFactory = (door, context) => {
  const settings = controllerBrands.esphome.settings.parse(door.settings);
  const { link, ...lifecycle } = mqttBroker(settings, context);
  const status = `${settings.topic}/status`;
  const command = `${settings.topic}/switch/${settings.relay}/command`;
  const state = `${settings.topic}/switch/${settings.relay}/state`;
  const says =
    (topic: string, text?: string) =>
    (message: Message): true | undefined =>
      (message.topic === topic && (text ?? message.text) === message.text) || undefined;

  async function reach(deadline: AbortSignal): Promise<BrokerSession> {
    const session = await link.session(deadline);
    await session.follow([command, settings.contactTopic, state, status], deadline);
    if (!session.latest.has(status)) await session.next(says(status), deadline);
    if (session.latest.get(status)?.text !== 'online') throw new Trouble('silent');
    return session;
  }

  function isPulsing(session: BrokerSession): boolean {
    const last = session.latest.get(state);
    return last?.text === 'ON' && !last.isRetained;
  }

  return {
    ...lifecycle,
    async open(deadline) {
      const session = await reach(deadline);
      // A switch that is on already does not say so again, and its first timer would cut this pulse short.
      if (isPulsing(session)) await session.next(says(state, 'OFF'), deadline);
      await session.command(command, says(state, 'ON'), deadline);
      return 'accepted';
    },
    async probe(deadline) {
      const session = await reach(deadline);
      session.refuseRetained(command);
      // Every switch keeps its state with the broker, so none means a wrong name.
      if (!session.latest.has(state)) {
        await session.next(says(state), deadline).catch(() => Promise.reject(new Trouble('wrong_relay')));
      }
      return { isOpen: session.readContact(settings.contactTopic), isReleased: isPulsing(session) };
    },
  };
};

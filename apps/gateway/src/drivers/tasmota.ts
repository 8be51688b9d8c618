import { controllerBrands } from '@smart-community/core/doors/drivers';
import { z } from 'zod';
import { LONGEST_PULSE_SECONDS, Trouble, type DriverFactory, type OpenResult } from './driver';
import { mqttBroker, type BrokerSession, type Message } from './mqtt-broker';
import { readJson } from './replies';

const result = z.record(z.string(), z.unknown());
const pulseTime = z.object({ Set: z.number(), Remaining: z.number().default(0) });
/** Up to 111, PulseTime counts tenths of a second. Above, it is seconds plus 100. */
const LONGEST_PULSE_TIME = LONGEST_PULSE_SECONDS + 100;

export const tasmota: DriverFactory = (door, context) => {
  const settings = controllerBrands.tasmota.settings.parse(door.settings);
  const { topic, relay, contactTopic } = settings;
  const { link, ...lifecycle } = mqttBroker(settings, context);
  // A device with one relay leaves the number out.
  const names = [`POWER${relay}`, ...(relay === 1 ? ['POWER'] : [])];
  const commands = names.map(name => `cmnd/${topic}/${name}`);
  const states = names.map(name => `stat/${topic}/${name}`);
  const [will, results] = [`tele/${topic}/LWT`, `stat/${topic}/RESULT`];
  const resultOf = (message: Message): z.output<typeof result> =>
    (message.topic === results && readJson(result, message.text)) || {};

  /** Asked before every open: without a PulseTime, ON would leave the door unlocked. */
  async function requirePulse(
    deadline: AbortSignal,
  ): Promise<{ session: BrokerSession; isReleased: boolean }> {
    const session = await link.session(deadline);
    await session.follow([...commands, contactTopic, will, ...states, results], deadline);
    if (session.latest.get(will)?.text === 'Offline') throw new Trouble('silent');
    const name = `PulseTime${relay}`;
    const judge = (message: Message): z.output<typeof pulseTime> | undefined =>
      pulseTime.safeParse(resultOf(message)[name]).data;
    const pulse = await session.ask(`cmnd/${topic}/${name}`, '', judge, deadline);
    if (pulse.Set < 1 || pulse.Set > LONGEST_PULSE_TIME) throw new Trouble('no_pulse');
    return { session, isReleased: pulse.Remaining > 0 };
  }

  function outcomeOf(message: Message): OpenResult | undefined {
    const answer = resultOf(message);
    const said = states.includes(message.topic) ? [message.text] : names.map(name => answer[name]);
    // An OFF may be the end of the pulse before, so it refuses nothing.
    if (said.includes('ON')) return 'accepted';
    return 'Command' in answer ? 'refused' : undefined;
  }

  return {
    ...lifecycle,
    async open(deadline) {
      const { session } = await requirePulse(deadline);
      return session.command(commands[0]!, outcomeOf, deadline);
    },
    async probe(deadline) {
      const { session, isReleased } = await requirePulse(deadline);
      for (const command of commands) session.refuseRetained(command);
      return { isOpen: session.readContact(contactTopic), isReleased };
    },
  };
};

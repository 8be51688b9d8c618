import { controllerBrands } from '@smart-community/core/doors/drivers';
import { z } from 'zod';
import { LONGEST_PULSE_SECONDS, Trouble, type DriverFactory } from './driver';
import { httpDevice } from './http-device';
import { foreignReply, readJson } from './replies';

const BAD_VALUE = 12;
const envelope = z.object({
  success: z.boolean(),
  result: z.unknown().optional(),
  error: z.object({ code: z.number() }).optional(),
});
const switches = z.object({
  switches: z.array(z.looseObject({ switch: z.number(), switchOnDuration: z.number().optional() })),
});
const inputs = z.object({ ports: z.array(z.object({ port: z.string(), state: z.number() })) });

export const twoN: DriverFactory = (door, context) => {
  const settings = controllerBrands['2n'].settings.parse(door.settings);
  const { link, ...lifecycle } = httpDevice(settings, context);

  async function call(path: string, deadline: AbortSignal): Promise<z.output<typeof envelope>> {
    const reply = await link.send({ method: 'GET', path: `/api/${path}` }, deadline);
    const answer = readJson(envelope, reply.text);
    if (!answer) throw foreignReply(reply);
    return answer;
  }

  async function readSwitch(
    what: 'caps' | 'status',
    deadline: AbortSignal,
  ): Promise<z.output<typeof switches>['switches'][number]> {
    const { success, result, error } = await call(`switch/${what}?switch=${settings.relay}`, deadline);
    if (!success) throw new Trouble(error?.code === BAD_VALUE ? 'wrong_relay' : 'unsupported');
    const found = switches.safeParse(result).data?.switches.find(item => item.switch === settings.relay);
    if (!found) throw new Trouble('wrong_relay');
    return found;
  }

  /** Asked before every open: a trigger would toggle a bistable switch on and leave it so. */
  async function requirePulse(deadline: AbortSignal): Promise<void> {
    const { enabled, mode, switchOnDuration = 0 } = await readSwitch('caps', deadline);
    if (!enabled) throw new Trouble('wrong_relay');
    if (mode !== 'monostable' || switchOnDuration > LONGEST_PULSE_SECONDS) throw new Trouble('no_pulse');
  }

  return {
    ...lifecycle,
    async open(deadline) {
      await requirePulse(deadline);
      const { success } = await call(`switch/ctrl?switch=${settings.relay}&action=trigger`, deadline);
      return success ? 'accepted' : 'refused';
    },
    async probe(deadline) {
      await requirePulse(deadline);
      const ports = settings.contact
        ? inputs.safeParse((await call('io/status', deadline)).result).data?.ports
        : [];
      const input = ports?.find(({ port }) => port === `input${settings.input}`);
      const { active, locked } = await readSwitch('status', deadline);
      if (locked) throw new Trouble('kept_shut');
      return { isOpen: input && input.state === 0, isReleased: active === true };
    },
  };
};

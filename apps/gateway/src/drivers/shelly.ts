import { controllerBrands } from '@smart-community/core/doors/drivers';
import { z } from 'zod';
import { Trouble, type DriverFactory } from './driver';
import { httpDevice, jsonBody } from './http-device';
import { foreignReply, readJson } from './replies';

const NO_SUCH_INSTANCE = -105;
const frame = z
  .object({
    result: z.looseObject({ errors: z.array(z.string()).optional() }).optional(),
    error: z.object({ code: z.number() }).optional(),
  })
  .refine(({ result, error }) => result ?? error);

export const shelly: DriverFactory = (door, context) => {
  const settings = controllerBrands.shelly.settings.parse(door.settings);
  const { link, ...lifecycle } = httpDevice({ ...settings, user: 'admin', reusesNonce: true }, context);

  async function call(
    method: string,
    params: object,
    deadline: AbortSignal,
  ): Promise<z.output<typeof frame>> {
    const reply = await link.send(
      { method: 'POST', path: '/rpc', body: jsonBody({ id: 1, method, params }) },
      deadline,
    );
    const answer = readJson(frame, reply.text);
    if (!answer) throw foreignReply(reply);
    return answer;
  }

  return {
    ...lifecycle,
    async open(deadline) {
      const params = { id: settings.relay, on: true, toggle_after: settings.pulseSeconds };
      const { result, error } = await call('Switch.Set', params, deadline);
      if (error) return 'refused';
      // `was_on` is the earlier state, so either value is success.
      return typeof result?.was_on === 'boolean' ? 'accepted' : 'unknown';
    },
    async probe(deadline) {
      const input = settings.contact ? await call('Input.GetStatus', { id: settings.input }, deadline) : {};
      // Unlike the device-info calls, this one needs the password.
      const { result, error } = await call('Switch.GetStatus', { id: settings.relay }, deadline);
      if (!result) throw new Trouble(error?.code === NO_SUCH_INSTANCE ? 'wrong_relay' : 'unsupported');
      if (result.errors?.length) throw new Trouble('device_fault');
      const circuit = input.result?.state;
      return {
        isOpen: typeof circuit === 'boolean' ? !circuit : undefined,
        isReleased: result.output === true,
      };
    },
  };
};

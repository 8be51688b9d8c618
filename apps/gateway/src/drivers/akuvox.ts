import { controllerBrands } from '@smart-community/core/doors/drivers';
import { z } from 'zod';
import { Trouble, type DriverFactory } from './driver';
import { httpDevice, jsonBody, type DeviceRequest } from './http-device';
import { foreignReply, readJson } from './replies';

const CLOSES_ITSELF = 0;
const envelope = z.object({ retcode: z.number(), message: z.string().default('') });

export const akuvox: DriverFactory = (door, context) => {
  const settings = controllerBrands.akuvox.settings.parse(door.settings);
  const { link, ...lifecycle } = httpDevice(settings, context);

  /** Failures come under HTTP 200, and success is not always 0. */
  async function succeeds(request: DeviceRequest, deadline: AbortSignal): Promise<boolean> {
    const reply = await link.send(request, deadline);
    const answer = readJson(envelope, reply.text);
    if (!answer) throw foreignReply(reply);
    if (/unsupport/i.test(answer.message)) throw new Trouble('unsupported');
    return answer.retcode >= 0;
  }

  return {
    ...lifecycle,
    async open(deadline) {
      const { relay: num, normallyClosed, pulseSeconds: delay } = settings;
      const data = { num, mode: CLOSES_ITSELF, level: Number(normallyClosed), delay };
      const body = jsonBody({ target: 'relay', action: 'trig', data });
      return (await succeeds({ method: 'POST', path: '/api/relay/trig', body }, deadline))
        ? 'accepted'
        : 'refused';
    },
    async probe(deadline) {
      if (!(await succeeds({ method: 'GET', path: '/api/relay/status' }, deadline)))
        throw new Trouble('device_fault');
      return {};
    },
  };
};

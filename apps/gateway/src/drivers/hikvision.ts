import { controllerBrands } from '@smart-community/core/doors/drivers';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { Trouble, type DriverFactory } from './driver';
import { httpDevice } from './http-device';
import { foreignReply, readJson } from './replies';

const OPEN = {
  type: 'application/xml',
  text: '<RemoteControlDoor version="2.0" xmlns="http://www.isapi.org/ver20/XMLSchema"><cmd>open</cmd></RemoteControlDoor>',
};
const SUCCESS = 1;
const modes = { keptOpen: 2, keptShut: 3 };

const status = z.object({ statusCode: z.coerce.number() });
const responseStatus = z.union([
  status,
  z.object({ ResponseStatus: status }).transform(root => root.ResponseStatus),
]);
const deviceInfo = z.object({ DeviceInfo: z.object({}) });
const byDoor = z.array(z.number()).default([]);
const workStatus = z.object({
  AcsWorkStatus: z.object({ doorStatus: byDoor, magneticStatus: byDoor, doorLockStatus: byDoor }),
});

const xml = new XMLParser({ removeNSPrefix: true, processEntities: false });

/** Goes by the body itself, since the content type can be wrong and namespaces vary. */
function read<Shape extends z.ZodType>(shape: Shape, text: string): z.output<Shape> | undefined {
  try {
    return readJson(shape, text) ?? shape.safeParse(xml.parse(text, true)).data;
  } catch {
    return undefined;
  }
}

export const hikvision: DriverFactory = (door, context) => {
  const settings = controllerBrands.hikvision.settings.parse(door.settings);
  const { link, ...lifecycle } = httpDevice(settings, context);
  return {
    ...lifecycle,
    async open(deadline) {
      const path = `/ISAPI/AccessControl/RemoteControl/door/${settings.relay}`;
      const reply = await link.send({ method: 'PUT', path, body: OPEN }, deadline);
      const outcome = read(responseStatus, reply.text);
      if (!outcome) throw foreignReply(reply);
      return outcome.statusCode === SUCCESS ? 'accepted' : 'refused';
    },
    async probe(deadline) {
      const get = (path: string): ReturnType<typeof link.send> =>
        link.send({ method: 'GET', path }, deadline);
      const doors = read(
        workStatus,
        (await get('/ISAPI/AccessControl/AcsWorkStatus?format=json')).text,
      )?.AcsWorkStatus;
      if (!doors) {
        // Door stations have no work status.
        const reply = await get('/ISAPI/System/deviceInfo');
        if (!read(deviceInfo, reply.text)) throw foreignReply(reply);
        return {};
      }
      const index = settings.relay - 1;
      const [mode, contact] = [doors.doorStatus[index], doors.magneticStatus[index]];
      if (mode === undefined && doors.doorStatus.length > 0) throw new Trouble('wrong_relay');
      if (mode === modes.keptShut) throw new Trouble('kept_shut');
      return {
        // Higher values are faults in the contact's wiring.
        isOpen: contact === 0 || contact === 1 ? contact === 1 : undefined,
        isReleased: doors.doorLockStatus[index] === 1 || mode === modes.keptOpen,
      };
    },
  };
};

import { controllerBrands } from '@smart-community/core/doors/drivers';
import type { DriverFactory } from './driver';
import { httpDevice, type DeviceReply } from './http-device';
import { foreignReply } from './replies';

export const dahua: DriverFactory = (door, context) => {
  const settings = controllerBrands.dahua.settings.parse(door.settings);
  const { link, ...lifecycle } = httpDevice(settings, context);
  const cgi = (call: string, deadline: AbortSignal): Promise<DeviceReply> =>
    link.send({ method: 'GET', path: `/cgi-bin/${call}` }, deadline);
  const channel = `channel=${settings.relay}`;
  return {
    ...lifecycle,
    async open(deadline) {
      const reply = await cgi(
        `accessControl.cgi?action=openDoor&${channel}&UserID=101&Type=Remote`,
        deadline,
      );
      const text = reply.text.trim();
      if (reply.status === 200 && text === 'OK') return 'accepted';
      // Some door stations answer 400 and open anyway, so an error under that status proves nothing.
      if ([200, 403].includes(reply.status) && text.startsWith('Error')) return 'refused';
      throw foreignReply(reply);
    },
    async probe(deadline) {
      if (settings.contact) {
        const { text } = await cgi(`accessControl.cgi?action=getDoorStatus&${channel}`, deadline);
        const state = /^Info\.status=(Open|Close)\s*$/m.exec(text)?.[1];
        if (state) return { isOpen: state === 'Open' };
      }
      const reply = await cgi('magicBox.cgi?action=getDeviceType', deadline);
      if (!reply.text.startsWith('type=')) throw foreignReply(reply);
      return {};
    },
  };
};

import { notFound, SimulatedHttpDevice, type Answer, type Call } from './http-device';

const badRequest = { status: 400, body: 'Error\r\nBad Request!\r\n' };

export class DahuaSimulator extends SimulatedHttpDevice {
  /** As a VTO2202F sometimes does. */
  opensWith400 = false;
  hasAccessCgi = true;

  protected answer({ route, query }: Call): Answer | null {
    const action = query.get('action');
    if (route === 'GET /cgi-bin/magicBox.cgi' && action === 'getDeviceType')
      return { body: 'type=VTO2202F\r\n' };
    if (route !== 'GET /cgi-bin/accessControl.cgi' || !this.hasAccessCgi) return notFound;
    if (query.get('channel') !== '1') return badRequest;
    if (action === 'getDoorStatus') return { body: `Info.status=${this.isOpen ? 'Open' : 'Close'}\r\n` };
    if (action !== 'openDoor' || query.get('Type') !== 'Remote') return badRequest;
    return this.open(this.opensWith400 ? badRequest : { body: 'OK\r\n' }, { body: 'Error\r\n' });
  }
}

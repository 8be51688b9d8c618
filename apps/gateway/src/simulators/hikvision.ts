import { notFound, SimulatedHttpDevice, type Answer, type Call } from './http-device';

/** A two-door ISAPI controller, of which door 1 is wired. */
export class HikvisionSimulator extends SimulatedHttpDevice {
  format: 'xml' | 'prefixed xml' | 'json' = 'xml';
  /** Door stations have no work status. */
  isDoorStation = false;
  /** 3 is kept shut, 4 normal. */
  mode = 4;
  protected override unauthorised = { body: '<userCheck><statusValue>401</statusValue></userCheck>' };

  protected answer({ route, body }: Call): Answer | null {
    const door = /^PUT \/ISAPI\/AccessControl\/RemoteControl\/door\/(\d+)$/.exec(route)?.[1];
    if (door) {
      if (!/<RemoteControlDoor[^>]*><cmd>open<\/cmd>/.test(body)) return { ...this.status(6), status: 400 };
      if (!['1', '2', '65535'].includes(door)) return { ...this.status(4), status: 403 };
      // "Busy" comes under HTTP 200.
      return this.open(this.status(1), this.status(2));
    }
    if (route === 'GET /ISAPI/System/deviceInfo') {
      return {
        body: '<?xml version="1.0" encoding="UTF-8"?>\n<DeviceInfo xmlns="http://www.hikvision.com/ver20/XMLSchema"><model>DS-K</model></DeviceInfo>',
      };
    }
    if (route !== 'GET /ISAPI/AccessControl/AcsWorkStatus' || this.isDoorStation) return notFound;
    const AcsWorkStatus = {
      doorStatus: [this.mode, 4],
      magneticStatus: [Number(this.isOpen), 0],
      doorLockStatus: [Number(this.isReleased), 0],
    };
    return { body: { AcsWorkStatus } };
  }

  /** Always labelled as XML, which is wrong for JSON. */
  private status(statusCode: number): Answer {
    const type = 'application/xml';
    if (this.format === 'json')
      return { type, body: { statusCode, subStatusCode: statusCode === 1 ? 'ok' : 'deviceBusy' } };
    const [tag, space] = this.format === 'xml' ? ['', 'xmlns'] : ['ns:', 'xmlns:ns'];
    const code = `<${tag}statusCode>${statusCode}</${tag}statusCode>`;
    return {
      type,
      body: `<${tag}ResponseStatus ${space}="urn:psialliance-org">${code}</${tag}ResponseStatus>`,
    };
  }
}

import { readDeviceAddress } from '../doors/device-address';

export interface CameraAddress {
  host: string;
  port: number;
  /** With its query, if any. */
  path: string;
}

/** Stands for the password where a camera wants it in the path. */
export const PASSWORD_MARK = '{password}';

const PARTS = /^((?:[a-z]+:\/\/)?[^/]+)(\/.*)?$/i;
// No `$`, which MediaMTX would read as a variable.
const PATH = /^([\w\-./~?&=+,:;]|%[\da-f]{2}|\{password\})*$/i;
const WRITTEN_PASSWORD = /(pass|passwd|password|pwd)=(?!\{password\}|[&_]|$)/i;

/** Reads an RTSP address. One that holds a password is refused, since addresses are shown to staff. */
export function readCameraAddress(typed: string): CameraAddress | null {
  const [, origin = '', path = '/'] = PARTS.exec(typed.normalize('NFKC').trim()) ?? [];
  const device = readDeviceAddress(origin, { rtsp: 554 });
  if (!device || !PATH.test(path) || WRITTEN_PASSWORD.test(path)) return null;
  return { host: device.host, port: device.port, path };
}

export function writeCameraAddress({ host, port, path }: CameraAddress): string {
  return `rtsp://${host}:${port}${path}`;
}

export interface DeviceAddress {
  scheme: string;
  host: string;
  port: number;
}

/** The schemes that a brand speaks, each with its usual port. The first is assumed when none is typed. */
export type Schemes = Record<string, number>;

const ADDRESS = /^(?:([a-z]+):\/\/)?([a-z\d.-]+)(?::(\d{1,5}))?\/?$/;
const NAME = /^([a-z\d]([a-z\d-]*[a-z\d])?\.)*[a-z]([a-z\d-]*[a-z\d])?$/;
const OCTET = /^(0|[1-9]\d{0,2})$/;

/** Only the plain spelling of one machine's IPv4 address: no broadcast, multicast or link-local. */
function isDeviceIp(host: string): boolean {
  const parts = host.split('.');
  if (parts.length !== 4 || !parts.every(part => OCTET.test(part) && Number(part) < 256)) return false;
  const first = Number(parts[0]);
  return first > 0 && first < 224 && !host.startsWith('169.254.');
}

/** Reads a host with an optional scheme and port. Paths and credentials are refused. */
export function readDeviceAddress(typed: string, schemes: Schemes): DeviceAddress | null {
  const names = Object.keys(schemes);
  const plain = typed.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase();
  const [, scheme = names[0]!, host = '', typedPort] = ADDRESS.exec(plain) ?? [];
  if (!names.includes(scheme) || !(isDeviceIp(host) || NAME.test(host))) return null;
  const port = typedPort ? Number(typedPort) : schemes[scheme]!;
  return port >= 1 && port <= 65535 ? { scheme, host, port } : null;
}

export function writeDeviceAddress({ scheme, host, port }: DeviceAddress): string {
  return `${scheme}://${host}:${port}`;
}

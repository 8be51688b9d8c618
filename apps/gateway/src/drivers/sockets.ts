import { once } from 'node:events';
import { connect, isIP, type Socket } from 'node:net';
import { connect as connectSecurely, TLSSocket } from 'node:tls';
import { Trouble } from './driver';

const usualPorts: Record<string, number> = { 'http:': 80, 'https:': 443 };

/**
 * Connects and, for TLS, checks the device before anything is sent: against `certificate`, a SHA-256
 * fingerprint, or with none against the machine's trusted authorities.
 */
export async function dial(address: string, certificate: string, deadline: AbortSignal): Promise<Socket> {
  const { protocol, hostname: host, port } = new URL(address);
  const target = { host, port: Number(port) || usualPorts[protocol]!, noDelay: true };
  const isSecure = protocol.endsWith('s:');
  const socket = isSecure
    ? connectSecurely({ ...target, rejectUnauthorized: false, ...(!isIP(host) && { servername: host }) })
    : connect(target);
  // Whoever uses the socket hears its errors. One that comes after they finish must not stop the process.
  socket.on('error', () => {});
  try {
    await once(socket, isSecure ? 'secureConnect' : 'connect', { signal: deadline });
  } catch (error) {
    socket.destroy();
    throw new Trouble('unreachable', error);
  }
  if (socket instanceof TLSSocket) {
    const shown = socket.getPeerCertificate().fingerprint256?.replaceAll(':', '').toLowerCase();
    if (certificate ? shown !== certificate : !socket.authorized) {
      socket.destroy();
      throw new Trouble('certificate');
    }
  }
  return socket;
}

/** Resets where it can, so that the system stops resending a command that is now too late. */
export function abandon(socket: Socket): void {
  if (socket instanceof TLSSocket || socket.destroyed || socket.writableEnded) socket.destroy();
  else socket.resetAndDestroy();
}

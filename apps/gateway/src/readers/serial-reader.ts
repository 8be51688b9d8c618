import type { Readable } from 'node:stream';

const LONGEST_LINE = 400;

/** Calls back with each line that a reader sends. Line noise cannot grow without bound. */
export function readLines(port: Readable, onLine: (line: string) => void): void {
  let partial = '';
  port.setEncoding('latin1').on('data', (chunk: string) => {
    const lines = (partial + chunk).split(/[\r\n]+/);
    partial = lines.pop()!.slice(-LONGEST_LINE);
    for (const line of lines) if (line) onLine(line);
  });
}

export interface SerialReader {
  close(): void;
}

/** `onEnd` runs when the port cannot be opened, or is unplugged. */
export async function openSerialReader(
  { path, baudRate }: { path: string; baudRate: number },
  onLine: (line: string) => void,
  onEnd: (error?: Error) => void,
): Promise<SerialReader> {
  const { SerialPort } = await import('serialport');
  const port = new SerialPort({ path, baudRate });
  port.on('error', onEnd).on('close', onEnd);
  readLines(port, onLine);
  return { close: () => (port.isOpen ? port.close() : void port.once('open', () => port.close())) };
}

import { HEARTBEAT_INTERVAL, type GatewayDoor } from '@smart-community/core/gateways/protocol';
import type { Extension } from '../extensions';
import { createReaderServer } from './http-reader';
import { openSerialReader, type SerialReader } from './serial-reader';

/** Listens to the doors' QR readers and keypads. */
export const readers: Extension = gateway => {
  const { uplink, entrance, log, options } = gateway;
  const http = createReaderServer(gateway).on('error', err =>
    log.error({ err }, 'Readers cannot reach this gateway'),
  );
  const open = new Map<string, Promise<SerialReader | void>>();
  let timer: NodeJS.Timeout | undefined;

  function close(key: string): void {
    void open.get(key)?.then(reader => reader?.close());
    open.delete(key);
  }

  function connectSerialReaders(): void {
    const doors = options.state
      .prepare<[], string>(`select door from doors where door ->> '$.reader.kind' = 'serial'`)
      .pluck()
      .all()
      .map(stored => JSON.parse(stored) as GatewayDoor);
    const wanted = new Map(doors.map(door => [JSON.stringify([door.id, door.reader]), door]));
    for (const key of open.keys()) if (!wanted.has(key)) close(key);
    for (const [key, { id, name, reader }] of wanted) {
      if (open.has(key) || reader.kind !== 'serial') continue;
      const scan = (line: string): void =>
        void entrance.scan(id, line).catch((err: unknown) => log.error({ err }, 'A scan failed'));
      const onEnd = (err?: unknown): void => {
        if (err) log.warn({ err, door: name }, 'A serial reader is not connected');
        close(key);
      };
      open.set(key, openSerialReader(reader, scan, onEnd).catch(onEnd));
    }
  }

  uplink.on('doors:change', connectSerialReaders);
  return {
    start() {
      const { GATEWAY_READER_PORT: port, GATEWAY_READER_HOST: host } = process.env;
      if (port) http.listen(Number(port), host);
      connectSerialReaders();
      timer = setInterval(connectSerialReaders, HEARTBEAT_INTERVAL);
    },
    stop() {
      clearInterval(timer);
      http.close();
      for (const key of open.keys()) close(key);
    },
  };
};

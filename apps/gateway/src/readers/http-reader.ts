import { hash } from 'node:crypto';
import { createServer, type Server } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Gateway } from '../gateway';
import { answerSensor } from '../sensors/http-sensor';

const MAX_BODY = 2048;

/**
 * Takes `POST /scan/DOOR/TOKEN`, with the code as the whole body or as an RTscan `vgdecoderesult` field.
 * Sensors share the port.
 */
export function createReaderServer(gateway: Gateway): Server {
  const { roster, entrance, log } = gateway;
  return createServer({ requestTimeout: 5000, headersTimeout: 5000 }, async (request, response) => {
    if (request.url?.startsWith('/sensors/')) return answerSensor(gateway, request, response);
    const [, doorId = '', token = ''] = /^\/scan\/([\w-]+)\/([\w-]+)/.exec(request.url ?? '') ?? [];
    try {
      const reader = roster.door(doorId)?.reader;
      if (reader?.kind !== 'http' || hash('sha256', token) !== hash('sha256', reader.token))
        return void response.writeHead(404).end();
      if (!(Number(request.headers['content-length']) <= MAX_BODY))
        return void response.writeHead(413, { connection: 'close' }).end();
      const body = await text(request);
      const reason = await entrance.scan(doorId, new URLSearchParams(body).get('vgdecoderesult') ?? body);
      response.end(reason === 'opened' ? 'code=0000' : 'code=0001');
    } catch (err) {
      log.error({ err }, 'A scan failed');
      response.writeHead(500).end();
    }
  });
}

import { problem, type Problem } from '@smart-community/core/api/problem';
import { MAX_REPORT_BYTES, reportProblems } from '@smart-community/core/sensors/reports';
import { hash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Gateway } from '../gateway';
import { intakeOf } from './intake';

const notPosted = problem(405, 'not_posted', 'Send reports with POST', '请使用 POST 上报');
const notStored = problem(
  500,
  'not_stored',
  'The gateway could not store the report',
  '网关未能保存上报内容',
);

async function receive(gateway: Gateway, request: IncomingMessage): Promise<Problem | null> {
  const [, id = '', token = ''] = /^\/sensors\/([\w-]+)\/([\w-]+)/.exec(request.url ?? '') ?? [];
  const intake = intakeOf(gateway);
  const sensor = intake.find(id);
  if (sensor?.tokenHash !== hash('sha256', token, 'base64url')) return reportProblems.unknownSensor();
  if (request.method !== 'POST') return notPosted();
  if (!(Number(request.headers['content-length']) <= MAX_REPORT_BYTES)) return reportProblems.tooLarge();
  return intake.take(sensor, await buffer(request));
}

/** Takes `POST /sensors/ID/TOKEN` with a JSON body. Answers 202 once it is spooled, or `{code, message}`. */
export async function answerSensor(
  gateway: Gateway,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const refusal = await receive(gateway, request).catch((err: unknown) => {
    gateway.log.error({ err }, 'A sensor’s report failed');
    return notStored();
  });
  response
    .writeHead(refusal?.status ?? 202, { 'content-type': 'application/json', connection: 'close' })
    .end(JSON.stringify(refusal ? { code: refusal.code, message: refusal.message } : {}));
}

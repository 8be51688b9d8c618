import { Problem } from '@smart-community/core/api/problem';
import { languageOf, phrase } from '@smart-community/core/phrase';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const STORAGE_FULL = /^(SQLITE_FULL|ENOSPC|53100)$/;
const STORAGE_AWAY = /^(SQLITE_(IOERR|BUSY|READONLY|CANTOPEN)|ECONN|EPIPE|ETIMEDOUT|57P0|08\d|53300|55000)/;

/** A flood that waits for its answers then slows itself down, and leaves the server's time to the doors. */
const FLOOD_PAUSE = 100;

function sizeLabel(bytes: number): string {
  return bytes >= 2 ** 20 ? `${Math.round(bytes / 2 ** 20)} MB` : `${Math.round(bytes / 1024)} KB`;
}

function problemFor(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const { code = '', statusCode = 500, message } = error;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = sizeLabel(request.routeOptions.bodyLimit);
    return new Problem(
      413,
      'too_large',
      phrase(`That is larger than the limit of ${limit}`, `内容超过 ${limit} 的上限`),
    );
  }
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new Problem(400, 'malformed_json', phrase('The body is not valid JSON', '请求体不是有效的 JSON'));
  }
  if (statusCode === 415) {
    const words = phrase(
      'Send application/json, or a file as application/octet-stream',
      '请使用 application/json，文件请使用 application/octet-stream',
    );
    return new Problem(415, 'unsupported_type', words);
  }
  if (statusCode < 500)
    return new Problem(statusCode, 'bad_request', phrase(message, `请求无效：${message}`));
  if (STORAGE_FULL.test(code)) {
    return new Problem(
      507,
      'storage_full',
      phrase('The server’s disk is full, so nothing was saved', '服务器磁盘已满，内容未保存'),
    );
  }
  if (
    STORAGE_AWAY.test(code) ||
    /^(Connection terminated|timeout exceeded when|Client has encountered)/.test(message)
  ) {
    return new Problem(
      503,
      'storage_away',
      phrase(
        'The server cannot reach its database. Try again shortly',
        '服务器暂时无法访问数据库，请稍后重试',
      ),
    );
  }
  return new Problem(500, 'server_error', phrase('Something went wrong on the server', '服务器出错了'));
}

/** Every failure leaves as `{code, message}`, in the caller's language. */
export function sendError(error: FastifyError | Problem, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, words, details } = problemFor(error as FastifyError, request);
  // The route's pattern is logged, never its URL or body, which can hold secrets.
  if (status >= 500 && !(error instanceof Problem)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  if (details.retryAfter) reply.header('retry-after', details.retryAfter);
  const message = words[languageOf(request.headers['accept-language'])];
  const send = (): void =>
    void reply
      .status(status)
      .type('application/json')
      .send({ code, message, ...details });
  if (status === 429) setTimeout(send, FLOOD_PAUSE);
  else send();
}

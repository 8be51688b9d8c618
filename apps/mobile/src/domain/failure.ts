import { phrase, type Phrase } from '@smart-community/core/phrase';

/** The server said no, or could not be asked. */
export class ApiFailure extends Error {
  constructor(
    /** 0 when no reply came. */
    readonly status: number,
    readonly code: string,
    /** The server's message is already in the person's language. */
    readonly words: Phrase | string,
    readonly field?: string,
  ) {
    super(code);
  }
}

export const noConnection = (): ApiFailure =>
  new ApiFailure(0, 'no_connection', phrase('No connection to the server', '无法连接服务器'));

/** True when the server answered and trying again would not help. */
export function isRefusal(error: unknown): error is ApiFailure {
  return error instanceof ApiFailure && error.status >= 400 && error.status < 500 && error.status !== 429;
}

export function wordsFor(error: unknown): Phrase | string {
  return error instanceof ApiFailure
    ? error.words
    : phrase('Something went wrong. Try again', '出错了，请重试');
}

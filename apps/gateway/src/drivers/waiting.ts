import { SECOND } from '@smart-community/core/time';
import { Trouble } from './driver';

/** One lost packet must not use up the next person's time too. */
const REPLY_TIMEOUT = 5 * SECOND;
/** A reply this late still corrects the record. */
const LATE_REPLY_ALLOWANCE = SECOND;

/** Call this right before anything is sent. */
export function checkDeadline(deadline: AbortSignal): void {
  if (deadline.aborted) throw new Trouble('silent');
}

/** Gives up on `reply` soon after the deadline. */
export async function awaitReply<Reply>(deadline: AbortSignal, reply: Promise<Reply>): Promise<Reply> {
  const timers: NodeJS.Timeout[] = [];
  let onDeadline = (): void => {};
  const silence = new Promise<never>((_resolve, reject) => {
    const giveUpIn = (time: number): void =>
      void timers.push(setTimeout(() => reject(new Trouble('silent')), time));
    giveUpIn(REPLY_TIMEOUT);
    onDeadline = () => giveUpIn(LATE_REPLY_ALLOWANCE);
  });
  if (deadline.aborted) onDeadline();
  else deadline.addEventListener('abort', onDeadline);
  try {
    return await Promise.race([reply, silence]);
  } finally {
    deadline.removeEventListener('abort', onDeadline);
    timers.forEach(clearTimeout);
  }
}

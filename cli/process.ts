import { join } from 'node:path';

/** The browser build sits beside the bundled command. */
export const webRoot = join(import.meta.dirname, 'web');

/** Lets work in flight finish before the process ends. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  // npm and the terminal each pass Ctrl-C on, so one keystroke arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
}

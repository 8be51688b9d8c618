import { Worker } from 'node:worker_threads';
import type { StoreHost } from './store';

/** Commits within this time share a checkpoint. */
const PAUSE = 50;

/** Copies SQLite's log into its main file on another thread. Left to a commit, that would hold up every door. */
export class Checkpoints {
  private readonly thread: Worker;
  private readonly ended: Promise<unknown>;
  private isBusy = false;
  private isWanted = false;

  constructor(file: string, host: StoreHost) {
    this.thread = new Worker(new URL('checkpoint-thread.js', import.meta.url), {
      workerData: file,
      execArgv: [],
    });
    this.thread.on('error', host.onError).on('message', (failure: string | null) => {
      if (failure) host.onError(new Error(failure));
      this.isBusy = false;
      if (this.isWanted) this.takeSoon();
    });
    this.ended = new Promise(resolve => this.thread.once('exit', resolve));
    // A command that fails before it closes its store must still end.
    this.thread.unref();
  }

  takeSoon(): void {
    this.isWanted = true;
    if (this.isBusy) return;
    this.isBusy = true;
    setTimeout(() => {
      this.isWanted = false;
      this.thread.postMessage('checkpoint');
    }, PAUSE).unref();
  }

  async close(): Promise<void> {
    this.thread.ref();
    this.thread.postMessage('close');
    await this.ended;
  }
}

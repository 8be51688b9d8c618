import type { Clock } from '@smart-community/core/time';
import type { Logger } from 'pino';

interface Sweep {
  name: string;
  every: number;
  run(now: number): Promise<unknown>;
  dueAt: number;
}

const TICK = 1000;

/**
 * Runs the timed rules. A sweep works from stored rows with conditional updates, so that running
 * it twice, or on two servers, acts once. No read may depend on a sweep having run.
 */
export class Sweeps {
  private readonly sweeps: Sweep[] = [];
  private running: Promise<void> = Promise.resolve();
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {}

  add(name: string, every: number, run: Sweep['run']): void {
    this.sweeps.push({ name, every, run, dueAt: 0 });
  }

  start(): void {
    this.timer = setTimeout(() => void this.run('due').then(() => this.timer?.refresh()), TICK);
  }

  async stop(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.running;
  }

  run(which: 'due' | 'all'): Promise<void> {
    return (this.running = this.running.then(async () => {
      for (const sweep of this.sweeps) {
        if (which === 'due' && sweep.dueAt > this.clock.elapsed()) continue;
        sweep.dueAt = this.clock.elapsed() + sweep.every;
        await sweep.run(this.clock.now()).catch((err: unknown) => {
          this.log.error({ err, sweep: sweep.name }, 'A timed rule failed and will be tried again');
        });
      }
    }));
  }
}

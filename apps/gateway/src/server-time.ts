import { SECOND, type Clock } from '@smart-community/core/time';

/** A reading whose round trip took longer would make this gateway drop commands early. */
const SLOWEST_USEFUL_READING = SECOND;

/** The server's clock as seen from here. It errs late, so a command is never carried out past its deadline. */
export class ServerTime {
  private reading: { server: number; wall: number; elapsed: number } | null = null;

  constructor(private readonly clock: Clock) {}

  async synchronize(askServer: () => Promise<number>): Promise<void> {
    const asked = { wall: this.clock.now(), elapsed: this.clock.elapsed() };
    const server = await askServer();
    if (!this.reading || this.clock.elapsed() - asked.elapsed < SLOWEST_USEFUL_READING)
      this.reading = { server, ...asked };
  }

  /** Infinity until the server has answered once. */
  now(): number {
    if (!this.reading) return Infinity;
    const { server, wall, elapsed } = this.reading;
    // The wall clock can be set back, and the other stands still while a machine sleeps.
    return server + Math.max(this.clock.now() - wall, this.clock.elapsed() - elapsed);
  }
}

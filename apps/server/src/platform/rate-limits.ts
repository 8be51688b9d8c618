import { problems } from '@smart-community/core/api/problem';
import { SECOND, type Clock } from '@smart-community/core/time';

export interface RateLimit {
  max: number;
  /** The window, in milliseconds. */
  per: number;
}

/** Fixed-window counters on the injected clock. Each server process counts for itself. */
export class RateLimiter {
  private readonly windows = new Map<RateLimit, { endsAt: number; counts: Map<string, number> }>();

  constructor(
    private readonly clock: Clock,
    private readonly enabled: boolean,
  ) {}

  /** Counts one use by `key`, and throws a 429 once there are too many. */
  spend(limit: RateLimit, key: string): void {
    if (!this.enabled) return;
    const now = this.clock.elapsed();
    let window = this.windows.get(limit);
    if (!window || window.endsAt <= now) {
      this.windows.set(limit, (window = { endsAt: now + limit.per, counts: new Map() }));
    }
    const count = (window.counts.get(key) ?? 0) + 1;
    if (count > limit.max) throw problems.tooFast(Math.ceil((window.endsAt - now) / SECOND));
    window.counts.set(key, count);
  }
}

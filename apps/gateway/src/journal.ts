import { MAX_REPORTS_PER_MESSAGE, type AttemptReport } from '@smart-community/core/gateways/protocol';
import { DAY, type Clock } from '@smart-community/core/time';
import type { Statement } from 'better-sqlite3';
import type { State } from './state';

/** Far longer than any copy of a request can live. */
const REMEMBERED_FOR = DAY;

/** The durable record of attempts: what stops a second pulse, and what the server has yet to hear. */
export class Journal {
  private readonly sql: Record<'claim' | 'settle' | 'markReported' | 'unreported' | 'forget', Statement>;
  private batch: { changes: (() => unknown)[]; results: Promise<unknown[]> } | null = null;

  constructor(
    private readonly state: State,
    private readonly clock: Clock,
  ) {
    this.sql = {
      // Until its outcome is known, an attempt matches what the server already holds.
      claim: state.prepare(`insert into attempts values (?, ?, 'no_response', 1, ?) on conflict do nothing`),
      settle: state.prepare('update attempts set reason = ?, reported = 0 where attemptId = ?'),
      markReported: state.prepare('update attempts set reported = 1 where attemptId = ?'),
      unreported: state.prepare(
        'select attemptId, doorId, reason from attempts where reported = 0 order by at limit ?',
      ),
      forget: state.prepare('delete from attempts where reported = 1 and at < ?'),
    };
  }

  /** True, once it is on disk, for the first claim of an id. Only that caller may pulse. */
  claim(attemptId: string, doorId: string): Promise<boolean> {
    return this.commit(() => this.sql.claim.run(attemptId, doorId, this.clock.now()).changes === 1);
  }

  async settle({ attemptId, reason }: AttemptReport): Promise<void> {
    await this.commit(() => this.sql.settle.run(reason, attemptId));
  }

  async markReported(reports: AttemptReport[]): Promise<void> {
    await this.commit(() => reports.forEach(({ attemptId }) => this.sql.markReported.run(attemptId)));
  }

  unreported(): AttemptReport[] {
    return this.sql.unreported.all(MAX_REPORTS_PER_MESSAGE) as AttemptReport[];
  }

  async forgetOld(): Promise<void> {
    await this.commit(() => this.sql.forget.run(this.clock.now() - REMEMBERED_FOR));
  }

  /** Changes made in one turn of the event loop share a disk sync. */
  private async commit<Result>(change: () => Result): Promise<Result> {
    if (!this.batch) {
      const changes: (() => unknown)[] = [];
      const results = new Promise(setImmediate).then(() => {
        this.batch = null;
        return this.state.transaction(() => changes.map(apply => apply()))();
      });
      this.batch = { changes, results };
    }
    const { changes, results } = this.batch;
    const position = changes.push(change) - 1;
    return (await results)[position] as Result;
  }
}

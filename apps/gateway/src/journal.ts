import { MAX_REPORTS_PER_MESSAGE, type AttemptReport } from '@smart-community/core/gateways/protocol';
import { DAY, type Clock } from '@smart-community/core/time';
import type { Statement } from 'better-sqlite3';
import type { State } from './state';

/** Far longer than any copy of a request can live. */
const REMEMBERED_FOR = DAY;

/** The durable record of attempts: what stops a second pulse, and what the server has yet to hear. */
export class Journal {
  private readonly sql: Record<
    'claim' | 'reason' | 'settle' | 'markReported' | 'unreported' | 'forget',
    Statement
  >;
  private batch: { changes: (() => unknown)[]; results: Promise<unknown[]> } | null = null;

  constructor(
    private readonly state: State,
    private readonly clock: Clock,
  ) {
    this.sql = {
      claim: state.prepare('insert into attempts values (?, ?, ?, ?, ?, ?) on conflict do nothing'),
      reason: state.prepare('select reason from attempts where attemptId = ?').pluck(),
      settle: state.prepare('update attempts set reason = ?, reported = 0 where attemptId = ?'),
      markReported: state.prepare('update attempts set reported = 1 where attemptId = ? and reason = ?'),
      unreported: state.prepare(
        `select attemptId, doorId, reason, entry from attempts where reported = 0 order by at limit ${MAX_REPORTS_PER_MESSAGE}`,
      ),
      forget: state.prepare('delete from attempts where reported = 1 and at < ?'),
    };
  }

  /** True, once it is on disk, for the first claim of an id. Only that caller may pulse. */
  claim({ attemptId, doorId, reason, entry }: AttemptReport): Promise<boolean> {
    // The server already holds its own command as unanswered. What began here must reach it even after a power cut.
    const values = [
      attemptId,
      doorId,
      reason,
      entry ? 0 : 1,
      this.clock.now(),
      entry ? JSON.stringify(entry) : null,
    ];
    return this.commit(() => this.sql.claim.run(values).changes === 1);
  }

  reasonOf(attemptId: string): AttemptReport['reason'] {
    return this.sql.reason.get(attemptId) as AttemptReport['reason'];
  }

  async settle({ attemptId, reason }: AttemptReport): Promise<void> {
    await this.commit(() => this.sql.settle.run(reason, attemptId));
  }

  async markReported(reports: AttemptReport[]): Promise<void> {
    await this.commit(() =>
      reports.forEach(({ attemptId, reason }) => this.sql.markReported.run(attemptId, reason)),
    );
  }

  unreported(): AttemptReport[] {
    const rows = this.sql.unreported.all() as (Omit<AttemptReport, 'entry'> & { entry: string | null })[];
    return rows.map(({ entry, ...report }) => (entry ? { ...report, entry: JSON.parse(entry) } : report));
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

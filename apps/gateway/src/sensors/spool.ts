import { MAX_REPORTS_PER_MESSAGE } from '@smart-community/core/gateways/protocol';
import type { SensorReport } from '@smart-community/core/sensors/reports';
import { DAY, MINUTE } from '@smart-community/core/time';
import type { Statement } from 'better-sqlite3';
import type { State } from '../state';

const ROUTINE_KEPT_FOR = 2 * DAY;

/** A newer report of one sort in one minute takes the older one's place, so no sensor can fill the disk. */
function slotOf({ sensorId, at, signal }: SensorReport): string {
  const sort = signal.type === 'readings' ? Object.keys(signal.values).join() : signal.type;
  return `${sensorId} ${sort} ${Math.floor(at / MINUTE)}`;
}

/** What the server has yet to hear. An sos is never dropped, and goes first. */
export class Spool {
  private readonly sql: Record<'add' | 'dropOld' | 'waiting' | 'remove', Statement>;

  constructor(private readonly state: State) {
    this.sql = {
      add: state.prepare('insert or replace into sensorReports values (?, ?, ?, ?, ?)'),
      dropOld: state.prepare('delete from sensorReports where isRoutine = 1 and at < ?'),
      waiting: state
        .prepare(
          `select report from sensorReports order by isRoutine, at, rowid limit ${MAX_REPORTS_PER_MESSAGE}`,
        )
        .pluck(),
      remove: state.prepare('delete from sensorReports where id = ?'),
    };
  }

  /** An sos is on disk when this returns. */
  add(report: SensorReport): void {
    const isRoutine = report.signal.type !== 'sos';
    const insert = (): unknown =>
      this.sql.add.run(slotOf(report), report.id, Number(isRoutine), report.at, JSON.stringify(report));
    if (!isRoutine) return void insert();
    this.withoutSync(() => {
      insert();
      this.sql.dropOld.run(report.at - ROUTINE_KEPT_FOR);
    });
  }

  waiting(): SensorReport[] {
    return (this.sql.waiting.all() as string[]).map(report => JSON.parse(report) as SensorReport);
  }

  remove(reports: SensorReport[]): void {
    this.withoutSync(() => reports.forEach(({ id }) => this.sql.remove.run(id)));
  }

  /** Waiting for the disk would hold up a door, and a power cut costs only a reading or a harmless resend. */
  private withoutSync(change: () => void): void {
    this.state.pragma('synchronous = NORMAL');
    try {
      this.state.transaction(change)();
    } finally {
      this.state.pragma('synchronous = FULL');
    }
  }
}

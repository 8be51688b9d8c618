import { outcomes, type AccessReason } from '@smart-community/core/doors/outcomes';
import {
  attemptReportsSchema,
  type AttemptReport,
  type OpenCommand,
} from '@smart-community/core/gateways/protocol';
import type { GatewayLink } from '../gateways/hub';
import { storeLocalEntry } from './local-entries';
import { preparedWrite } from '../platform/database/prepared';
import type { Row } from '../platform/database/store';
import type { Server } from '../platform/server';

type EventRow = Row<'accessEvents'>;

declare module '../platform/cluster' {
  interface ClusterMessages {
    attemptsSettled: SettledEvent[];
  }
}

/** An event that a gateway's report has just changed. */
export type SettledEvent = Pick<EventRow, 'id' | 'communityId' | 'reason' | 'staffMaySee'>;

// A late acknowledgement corrects a failure, and nothing undoes an opening or a refusal.
const settleEvent = preparedWrite(
  (db, report: Pick<EventRow, 'id' | 'doorId' | 'result' | 'reason'> & { gatewayId: string }) =>
    db
      .updateTable('accessEvents')
      .set({ result: report.result, reason: report.reason, pendingUntil: 0 })
      .where('id', '=', report.id)
      .where('result', '=', 'fail')
      .where(
        'doorId',
        '=',
        db
          .selectFrom('doors')
          .select('id')
          .where('id', '=', report.doorId)
          .where('gatewayId', '=', report.gatewayId),
      )
      .returning(['id', 'communityId', 'reason', 'staffMaySee']),
);

/** Carries commands to gateways, and their reports back to whoever waits, on any server process. */
export class Attempts {
  private readonly waiters = new Map<string, Set<(reason: AccessReason) => void>>();
  /** Commands whose gateway was not here, by gateway. Each is dropped at its deadline. */
  private readonly undelivered = new Map<string, Set<OpenCommand>>();

  constructor(private readonly server: Pick<Server, 'gateways' | 'cluster' | 'store' | 'clock' | 'hooks'>) {
    const { gateways, cluster } = server;
    gateways.answer('attempts:report', attemptReportsSchema, async (link, reports) => {
      const [answered, entered] = await Promise.all([
        this.settle(link, reports),
        this.storeEntries(link, reports),
      ]);
      const settled = [...answered, ...entered];
      if (settled.length > 0) cluster.publish('attemptsSettled', settled);
      return null;
    });
    cluster.on('attemptsSettled', settled => {
      for (const { id, reason } of settled) for (const wake of this.waiters.get(id) ?? []) wake(reason);
    });
    cluster.on('gatewayReady', ({ gatewayId }) => {
      for (const command of this.undelivered.get(gatewayId) ?? []) this.deliver(gatewayId, command);
    });
  }

  /** Sends a stored attempt's command, and resolves with how it ended by its deadline. */
  async command(gatewayId: string, command: OpenCommand): Promise<AccessReason> {
    const outcome = this.outcomeOf(command.attemptId, command.deadline);
    this.deliver(gatewayId, command);
    const reason = await outcome;
    this.undelivered.get(gatewayId)?.delete(command);
    return reason;
  }

  /** How an attempt that another request started ends. */
  async follow({ id, pendingUntil }: EventRow): Promise<AccessReason> {
    const outcome = this.outcomeOf(id, pendingUntil);
    // It may have ended between being read and being waited for.
    const stored = await this.stored(id);
    return stored.pendingUntil === 0 ? stored.reason : outcome;
  }

  private deliver(gatewayId: string, command: OpenCommand): void {
    if (this.server.clock.now() >= command.deadline) return;
    if (this.server.gateways.send(gatewayId, 'door:open', command))
      this.undelivered.get(gatewayId)?.delete(command);
    else
      this.undelivered.set(
        gatewayId,
        (this.undelivered.get(gatewayId) ?? new Set<OpenCommand>()).add(command),
      );
  }

  private outcomeOf(id: string, deadline: number): Promise<AccessReason> {
    return new Promise(resolve => {
      const waiters = this.waiters.get(id) ?? new Set();
      const wake = (reason: AccessReason): void => {
        clearTimeout(timer);
        waiters.delete(wake);
        if (waiters.size === 0) this.waiters.delete(id);
        resolve(reason);
      };
      // The row has the last word, in case the news of a report was lost between servers.
      const giveUp = (): void =>
        void this.stored(id).then(
          ({ reason }) => wake(reason),
          () => wake('no_response'),
        );
      const timer = setTimeout(giveUp, deadline - this.server.clock.now() + 1);
      this.waiters.set(id, waiters.add(wake));
    });
  }

  private stored(id: string): Promise<EventRow> {
    return this.server.store.read
      .selectFrom('accessEvents')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
  }

  /** The answers to this server's own commands. */
  private async settle({ gatewayId }: GatewayLink, reports: AttemptReport[]): Promise<SettledEvent[]> {
    const updates = reports
      .filter(({ entry }) => !entry)
      .map(({ attemptId: id, doorId, reason }) =>
        settleEvent(this.server.store, { id, doorId, reason, result: outcomes[reason].result, gatewayId }),
      );
    return (await Promise.all(updates)).flatMap(({ rows }) => rows);
  }

  /** What began at the door, in order, so that a visitor's arrival names the first door. */
  private async storeEntries(link: GatewayLink, reports: AttemptReport[]): Promise<SettledEvent[]> {
    const { store, hooks } = this.server;
    if (!reports.some(({ entry }) => entry)) return [];
    return store.write(async tx => {
      const stored: SettledEvent[] = [];
      for (const report of reports) {
        const event = report.entry && (await storeLocalEntry(hooks, tx, link, report, report.entry));
        if (event) stored.push(event);
      }
      return stored;
    });
  }
}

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
      const events = await Promise.all(reports.map(report => this.record(link, report)));
      const settled = events.filter(event => event !== undefined);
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

  private async record(link: GatewayLink, report: AttemptReport): Promise<SettledEvent | undefined> {
    const { store, hooks } = this.server;
    const { attemptId: id, doorId, reason, entry } = report;
    if (entry) return store.write(tx => storeLocalEntry(hooks, tx, link, report, entry));
    const { result } = outcomes[reason];
    return (await settleEvent(store, { id, doorId, reason, result, gatewayId: link.gatewayId })).rows[0];
  }
}

import { problems } from '@smart-community/core/api/problem';
import { alertApi, alertTitle, type CareAlert } from '@smart-community/core/care/alerts';
import { may } from '@smart-community/core/people/permissions';
import type { UnitAddress } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { DAY, toIso } from '@smart-community/core/time';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import { audit } from '../audit/record';
import { addressOf } from '../people/members';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import type { Db, Row, Store, Tables } from '../platform/database/store';
import type { Server } from '../platform/server';
import type { Recipient } from './circle';
import { showChange } from './raise';

const KEPT_FOR = 180 * DAY;

type Listed = Row<'careAlerts'> &
  Nullable<UnitAddress> &
  Recipient & { alertId: string; ackByName: string | null };
type AlertQuery = SelectQueryBuilder<Tables, 'alertRecipients', Listed>;

function selectAlerts(db: Db, { userId, communityId, title }: Caller): AlertQuery {
  const alerts = db
    .selectFrom('alertRecipients')
    .innerJoin('careAlerts', 'careAlerts.id', 'alertRecipients.alertId')
    .leftJoin('units', 'units.id', 'careAlerts.unitId')
    .leftJoin('users', 'users.id', 'careAlerts.ackBy')
    .selectAll('careAlerts')
    .select(['alertId', 'via', 'building', 'entrance', 'number', 'users.name as ackByName'])
    .where('userId', '=', userId)
    .where('alertRecipients.communityId', '=', communityId);
  return (may(title, 'care.respond') ? alerts : alerts.where('via', '!=', 'staff')) as unknown as AlertQuery;
}

function presentAlert(row: Listed): CareAlert {
  const { id, subjectId, type, ackBy, ackByName } = row;
  return {
    ...{ id, subjectId, type, ackBy, ackByName },
    at: toIso(row.at),
    title: alertTitle(type, row.name, row.hours),
    unit: addressOf(row),
    gatewayOffline: row.gatewayOffline === 1,
    staffTold: row.staffTold === 1,
    ackAt: toIso(row.ackAt),
  };
}

export function addAlertRoutes(server: Server): void {
  const { router, store } = server;

  router.add(alertApi.list, ({ caller, query }) => {
    const all = selectAlerts(store.read, caller);
    return fetchPage(
      query.open ? all.where('isOpen', '=', 1) : all,
      { by: ['alertRecipients.at', 'alertId'], direction: 'desc' },
      query,
      presentAlert,
    );
  });

  router.add(alertApi.acknowledge, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const theirs = selectAlerts(tx, caller).where('alertId', '=', id);
      const { via } = await theirs.executeTakeFirstOrThrow(problems.notFound);
      const alert = await tx
        .updateTable('careAlerts')
        .set({ ackBy: caller.userId, ackAt: tx.now, escalateAt: null })
        .where('id', '=', id)
        .where('ackAt', 'is', null)
        .returningAll()
        .executeTakeFirst();
      if (alert) {
        await tx
          .updateTable('alertRecipients')
          .set({ isOpen: 0, letterDueAt: null })
          .where('alertId', '=', id)
          .execute();
        await showChange(server, tx, alert);
        if (via === 'staff')
          await audit(tx, caller, phrase('Acknowledged a care alert', '确认了一条关怀警报'));
      }
      return presentAlert(await theirs.executeTakeFirstOrThrow());
    }),
  );
}

export async function forgetOldAlerts(store: Store, now: number): Promise<void> {
  await store.write(tx =>
    tx
      .deleteFrom('careAlerts')
      .where('createdAt', '<', now - KEPT_FOR)
      .execute(),
  );
}

import { doorAlarmNames, troubleAdvice } from '@smart-community/core/doors/health';
import { healthReportsSchema, type HealthReport } from '@smart-community/core/doors/health-api';
import { fixedMomentLabel } from '@smart-community/core/moments';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { GatewayLink } from '../gateways/hub';
import { takeTurn, type Row, type Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { raiseAlarm, showHealth, storeHealth } from './record';

type HealthRow = Row<'doorHealth'>;

function explain({ trouble, since }: HealthRow, timeZone: string): Phrase {
  if (trouble) return troubleAdvice[trouble];
  const when = fixedMomentLabel(since, timeZone);
  return phrase(`It began on ${when.en}. Please check the door.`, `发生于${when.zh}，请前往查看。`);
}

async function applyReports(
  server: Server,
  tx: Tx,
  { gatewayId, communityId }: GatewayLink,
  reports: HealthReport[],
): Promise<void> {
  await takeTurn(tx, 'gateways', gatewayId);
  const ids = reports.map(({ doorId }) => doorId);
  const doors = await tx
    .selectFrom('doors')
    .innerJoin('communities', 'communities.id', 'doors.communityId')
    .select(['doors.id', 'doors.name', 'kind', 'timezone as timeZone'])
    .where('gatewayId', '=', gatewayId)
    .where('doors.id', 'in', ids)
    .execute();
  const stored = await tx
    .selectFrom('doorHealth')
    .selectAll()
    .where('communityId', '=', communityId)
    .where('doorId', 'in', ids)
    .execute();
  const rows: HealthRow[] = [];
  let hasChanged = false;

  for (const { id: doorId, name, kind, timeZone } of doors) {
    let before = stored.find(row => row.doorId === doorId);
    for (const report of reports.filter(({ doorId: id }) => id === doorId)) {
      // When a home's door opens is the household's own business.
      const isPrivate = kind === 'home';
      const alarm = isPrivate && report.alarm !== 'offline' ? null : report.alarm;
      const isNew = before?.alarm !== alarm;
      const row: HealthRow = {
        ...{ doorId, communityId, alarm, trouble: report.trouble },
        contact: isPrivate ? null : report.contact,
        since: before && !isNew ? before.since : tx.now - report.changedAgo,
        lastSeenAt: report.seenAgo === null ? (before?.lastSeenAt ?? null) : tx.now - report.seenAgo,
      };
      hasChanged ||= isNew || row.contact !== before?.contact || row.trouble !== before.trouble;
      if (alarm && isNew) {
        const title = joinPhrases([name, doorAlarmNames[alarm]]);
        await raiseAlarm(server, tx, { communityId, title, body: explain(row, timeZone) });
      }
      before = row;
    }
    rows.push(before!);
  }
  await storeHealth(tx, rows);
  if (hasChanged) showHealth(server, tx, communityId);
}

/** Stores what each gateway says of its own doors, and tells staff once of each new alarm. */
export function takeHealthReports(server: Server): void {
  server.gateways.answer('health:report', healthReportsSchema, async (link, reports) => {
    if (reports.length > 0) await server.store.write(tx => applyReports(server, tx, link, reports));
    return null;
  });
}

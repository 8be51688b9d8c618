import { deskApi } from '@smart-community/core/doors/desk';
import { doorHealthApi } from '@smart-community/core/doors/health-api';
import { doorRegistryApi } from '@smart-community/core/doors/registry';
import type { Phrase } from '@smart-community/core/phrase';
import { notifyStaff } from '../inbox/notify';
import { inSlices } from '../platform/database/paging';
import type { Row, Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

export async function storeHealth(tx: Tx, rows: Row<'doorHealth'>[]): Promise<void> {
  for (const slice of inSlices(rows)) {
    await tx
      .insertInto('doorHealth')
      .values(slice)
      .onConflict(conflict =>
        conflict.column('doorId').doUpdateSet(({ ref }) => ({
          alarm: ref('excluded.alarm'),
          contact: ref('excluded.contact'),
          since: ref('excluded.since'),
          lastSeenAt: ref('excluded.lastSeenAt'),
          trouble: ref('excluded.trouble'),
        })),
      )
      .execute();
  }
}

export function showHealth({ live }: Server, tx: Tx, communityId: string): void {
  const routes = [
    deskApi.board,
    doorHealthApi.alarms,
    doorHealthApi.get,
    doorRegistryApi.list,
    doorRegistryApi.get,
  ];
  live.stale(tx, rooms.staff(communityId, 'doors.watch'), ...routes);
}

export function raiseAlarm(
  server: Server,
  tx: Tx,
  message: { communityId: string; title: Phrase; body: Phrase },
): Promise<void> {
  return notifyStaff(server, tx, {
    ...message,
    permission: 'doors.watch',
    topic: 'doors',
    link: { screen: 'DoorAlarms' },
  });
}

import { CHECK_EVERY } from '@smart-community/core/directory/entries';
import { phrase } from '@smart-community/core/phrase';
import { HOUR } from '@smart-community/core/time';
import { notifyStaff } from '../inbox/notify';
import type { Server } from '../platform/server';

/** Tells staff once about each entry that has gone unchecked for too long. */
export function addCheckReminders(server: Server): void {
  server.sweeps.add('service phones due for a check', HOUR, now =>
    server.store.write(async tx => {
      const due = await tx
        .updateTable('servicePhones')
        .set({ remindedAt: now })
        .where('remindedAt', 'is', null)
        .where('checkedAt', '<=', now - CHECK_EVERY)
        .returning('communityId')
        .execute();
      const counts = new Map<string, number>();
      for (const { communityId } of due) counts.set(communityId, (counts.get(communityId) ?? 0) + 1);
      for (const [communityId, count] of counts) {
        await notifyStaff(server, tx, {
          communityId,
          permission: 'directory.manage',
          topic: 'office',
          title: phrase('Service phones are due for a check', '服务电话需要核对'),
          body: phrase(`Not checked for 180 days: ${count}`, `${count} 条已有 180 天未核对`),
          link: { screen: 'DirectoryReview' },
        });
      }
    }),
  );
}

import { problems } from '@smart-community/core/api/problem';
import { eventApi } from '@smart-community/core/events/api';
import { fixedMomentLabel } from '@smart-community/core/moments';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import { audit } from '../audit/record';
import { timeZoneOf } from '../communities/queries';
import { notify } from '../inbox/notify';
import { placesOf } from '../people/participants';
import { fetchPage } from '../platform/database/paging';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { announceEvents, getEvent, holdEvent } from './queries';

const inThePast = (): Error =>
  problems.invalid('startsAt', phrase('The start must be in the future', '开始时间须晚于当前时间'));

export function addOrganiserRoutes(server: Server): void {
  const { router, store } = server;

  router.add(eventApi.create, ({ caller, body: { requestId, ...details } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      if (details.startsAt <= tx.now) throw inThePast();
      const id = idOfNew('event', caller, requestId);
      const isNew = await insertOnce(tx, caller, 'events', { ...details, id });
      if (isNew) {
        await audit(
          tx,
          caller,
          phrase(`Published the event ${details.title}`, `发布了活动“${details.title}”`),
        );
        announceEvents(server, tx, communityId);
      }
      return getEvent(tx, caller, id);
    }),
  );

  router.add(eventApi.update, ({ caller, params: { id }, body }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const { title, startsAt, capacity, place, description } = body;
      const before = await holdEvent(tx, caller, id);
      const hasMoved = startsAt !== Date.parse(before.startsAt);
      if (hasMoved && startsAt <= tx.now) throw inThePast();
      if (capacity < before.taken)
        throw problems.invalid(
          'capacity',
          phrase(`${before.taken} people have already signed up`, `已有 ${before.taken} 人报名`),
        );
      await tx
        .updateTable('events')
        .set({ title, startsAt, capacity, place, description })
        .where('id', '=', id)
        .execute();
      await audit(tx, caller, phrase(`Changed the event ${title}`, `修改了活动“${title}”`));
      if (startsAt > tx.now && (hasMoved || place !== before.place)) {
        const when = fixedMomentLabel(startsAt, await timeZoneOf(tx, communityId));
        await notify(server, tx, {
          communityId,
          userIds: before.signups,
          topic: 'office',
          title: phrase(`${title} has a new time or place`, `“${title}”的时间或地点有变`),
          body: joinPhrases([when, place]),
          link: { screen: 'Event', params: { id } },
        });
      }
      announceEvents(server, tx, communityId);
      return getEvent(tx, caller, id);
    }),
  );

  router.add(eventApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const { title, startsAt, signups } = await holdEvent(tx, caller, id);
      await tx.deleteFrom('events').where('id', '=', id).execute();
      await audit(tx, caller, phrase(`Deleted the event ${title}`, `删除了活动“${title}”`));
      if (Date.parse(startsAt) > tx.now) {
        await notify(server, tx, {
          communityId,
          userIds: signups,
          topic: 'office',
          title: phrase(`${title} is cancelled`, `“${title}”已取消`),
          body: phrase('The office has called off this event.', '物业已取消该活动。'),
        });
      }
      announceEvents(server, tx, communityId);
      return {};
    }),
  );

  router.add(eventApi.attendees, async ({ caller, params, query }) => {
    const event = await getEvent(store.read, caller, params.id);
    const signups = store.read
      .selectFrom('eventSignups')
      .innerJoin('users', 'users.id', 'eventSignups.userId')
      .select(['eventSignups.id', 'eventSignups.createdAt', 'userId', 'name'])
      .where('eventId', '=', event.id);
    const { items, next } = await fetchPage(
      signups,
      { by: ['eventSignups.createdAt', 'eventSignups.id'], direction: 'asc' },
      query,
      row => row,
    );
    const places = await placesOf(
      store.read,
      caller.communityId,
      items.map(({ userId }) => userId),
    );
    return {
      items: items.map(row => ({
        ...row,
        createdAt: toIso(row.createdAt),
        place: places.get(row.userId) ?? null,
      })),
      next,
    };
  });
}

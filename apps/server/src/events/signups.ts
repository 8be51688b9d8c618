import { eventApi, eventProblems, eventStateFor } from '@smart-community/core/events/api';
import { HOUR } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { holdParticipant } from '../people/hold-membership';
import { onLeaving } from '../people/participants';
import { fetchPage } from '../platform/database/paging';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { announceEvents, getEvent, holdEvent, presentEvent, selectEvents } from './queries';

/** Each sign-up makes every open list of events load again. */
const SIGNUPS_PER_PERSON: RateLimit = { max: 60, per: HOUR };

export function addSignupRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  router.add(eventApi.list, ({ caller, query }) => {
    const isPast = query.when === 'past';
    const events = selectEvents(store.read, caller).where('startsAt', isPast ? '<=' : '>', clock.now());
    return fetchPage(
      events,
      { by: ['startsAt', 'id'], direction: isPast ? 'desc' : 'asc' },
      query,
      presentEvent,
    );
  });

  router.add(eventApi.get, ({ caller, params }) => getEvent(store.read, caller, params.id));

  router.add(eventApi.signUp, ({ caller, params: { id } }) => {
    const { userId, communityId } = caller;
    limiter.spend(SIGNUPS_PER_PERSON, userId);
    return store.write(async tx => {
      await holdParticipant(tx, caller);
      const event = await holdEvent(tx, caller, id);
      const state = eventStateFor(event, userId, tx.now);
      if (state === 'going') return event;
      if (state !== 'open') throw eventProblems[state]();
      await tx
        .insertInto('eventSignups')
        .values({ id: newId(), communityId, eventId: id, userId, createdAt: tx.now })
        .execute();
      announceEvents(server, tx, communityId);
      return getEvent(tx, caller, id);
    });
  });

  router.add(eventApi.cancel, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const event = await holdEvent(tx, caller, id);
      const state = eventStateFor(event, caller.userId, tx.now);
      if (state === 'started') throw eventProblems.started();
      if (state !== 'going') return event;
      await tx
        .deleteFrom('eventSignups')
        .where('eventId', '=', id)
        .where('userId', '=', caller.userId)
        .execute();
      announceEvents(server, tx, caller.communityId);
      return getEvent(tx, caller, id);
    }),
  );

  onLeaving(server, async (tx, { userId, communityId }) => {
    const upcoming = tx
      .selectFrom('events')
      .select('id')
      .where('communityId', '=', communityId)
      .where('startsAt', '>', tx.now);
    const { numDeletedRows } = await tx
      .deleteFrom('eventSignups')
      .where('userId', '=', userId)
      .where('eventId', 'in', upcoming)
      .executeTakeFirst();
    if (numDeletedRows) announceEvents(server, tx, communityId);
  });
}

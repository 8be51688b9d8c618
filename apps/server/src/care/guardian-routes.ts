import { normalizeAddress } from '@smart-community/core/accounts/address';
import { problems } from '@smart-community/core/api/problem';
import {
  guardianApi,
  guardianProblems,
  MAX_WARDS,
  SHOWN_EVENTS,
  type GuardianLink,
  type WardEvent,
} from '@smart-community/core/care/guardians';
import { phrase } from '@smart-community/core/phrase';
import { DAY } from '@smart-community/core/time';
import type { SelectQueryBuilder } from 'kysely';
import { logRulesOf } from '../door-desk/retention';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { takeTurn, type Db, type Tables } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { membershipsOf, presentConsent, spokenForBy } from './circle';
import { doorEventsOf } from './door-events';
import { acceptLink, announceLink, endLink, watchWard, type LinkRow } from './links';

/** Each request disturbs someone. */
const REQUESTS_PER_PERSON: RateLimit = { max: 20, per: DAY };

type Listed = LinkRow & { guardianName: string; wardName: string | null; consentByName: string | null };
type LinkQuery = SelectQueryBuilder<Tables, 'guardianLinks', Listed>;

/** One caller's view of the links. */
interface View {
  links: LinkQuery;
  get(id: string): Promise<Listed>;
  speaksFor(link: LinkRow): boolean;
  eventsOf(link: LinkRow, limit: number): Promise<WardEvent[]>;
  present(link: Listed): Promise<GuardianLink>;
}

async function viewOf(db: Db, caller: Caller, now: number): Promise<View> {
  const { communityId, userId } = caller;
  const spokenFor = await spokenForBy(db, caller);
  const { days } = await logRulesOf(db, communityId);
  const links = db
    .selectFrom('guardianLinks')
    .innerJoin('users as guardian', 'guardian.id', 'guardianId')
    .leftJoin('users as ward', 'ward.id', 'wardId')
    .leftJoin('users as consenter', 'consenter.id', 'consentBy')
    .selectAll('guardianLinks')
    .select(['guardian.name as guardianName', 'ward.name as wardName', 'consenter.name as consentByName'])
    .where('communityId', '=', communityId)
    .where(where => where('guardianId', '=', userId).or('wardId', 'in', spokenFor)) as unknown as LinkQuery;
  const view: View = {
    links,
    get: id => links.where('guardianLinks.id', '=', id).executeTakeFirstOrThrow(problems.notFound),
    speaksFor: ({ wardId }) => spokenFor.some(id => id === wardId),
    async eventsOf({ guardianId, wardId, consentAt }, limit) {
      if (consentAt === null || ![guardianId, wardId].includes(userId)) return [];
      const since = Math.max(consentAt, now - days * DAY);
      return doorEventsOf(db, { communityId, userId: wardId!, since, now }, limit);
    },
    async present(link) {
      const { id, guardianId, guardianName, silenceHours } = link;
      const askedAs = guardianId === userId ? link.askedAs : null;
      const [lastEvent = null] = await view.eventsOf(link, 1);
      return {
        ...{ id, guardianId, guardianName, silenceHours, lastEvent },
        ...presentConsent(link, view.speaksFor(link)),
        wardId: askedAs ? null : link.wardId,
        wardName: askedAs ?? link.wardName!,
      };
    },
  };
  return view;
}

/** Null for an address that is no member's. */
async function findWard(
  db: Db,
  caller: Caller,
  wardId: string | null,
  to: string | null,
): Promise<string | null> {
  const address = normalizeAddress(to ?? '');
  if (!wardId && !address)
    throw problems.invalid('to', phrase('Enter a mobile number or an e-mail address', '请输入手机号或邮箱'));
  const byAddress = db
    .selectFrom('users')
    .select('id')
    .where(where => where('phone', '=', address).or('email', '=', address));
  const id = wardId ?? (await byAddress.executeTakeFirst())?.id;
  if (id === caller.userId)
    throw problems.invalid('to', phrase('You cannot watch over yourself', '不能守护自己'));
  if (id && (await membershipsOf(db, caller.communityId, id)).length > 0) return id;
  if (wardId) throw problems.notFound();
  return null;
}

/** Two requests by address are compared as addresses, or a refusal would show that both are one member's. */
function isAlreadyAsked(link: LinkRow, wardId: string | null, to: string | null): boolean {
  return link.askedAs && to
    ? normalizeAddress(link.askedAs) === normalizeAddress(to)
    : link.wardId === wardId;
}

export function addGuardianRoutes(server: Server): void {
  const { router, store, clock, limiter } = server;

  router.add(guardianApi.list, async ({ caller, query }) => {
    const { links, present } = await viewOf(store.read, caller, clock.now());
    const { items, next } = await fetchPage(
      links,
      { by: ['guardianLinks.id'], direction: 'asc' },
      query,
      present,
    );
    return { items: await Promise.all(items), next };
  });

  router.add(guardianApi.events, async ({ caller, params }) => {
    const view = await viewOf(store.read, caller, clock.now());
    return { items: await view.eventsOf(await view.get(params.id), SHOWN_EVENTS), next: null };
  });

  router.add(guardianApi.create, ({ caller, body }) => {
    const { communityId, userId: guardianId } = caller;
    const id = idOfNew('guardian link', caller, body.requestId);
    limiter.spend(REQUESTS_PER_PERSON, guardianId);
    return store.write(async tx => {
      await takeTurn(tx, 'users', guardianId);
      const view = await viewOf(tx, caller, tx.now);
      const own = await view.links.where('guardianId', '=', guardianId).execute();
      if (own.some(link => link.id === id)) return view.present(await view.get(id));
      const askedAs = body.wardId ? null : body.to;
      const found = await findWard(tx, caller, body.wardId, askedAs);
      if (own.some(link => isAlreadyAsked(link, found, askedAs))) throw guardianProblems.exists();
      // Someone already asked at their other address is not asked twice.
      const wardId = own.some(link => link.wardId === found) ? null : found;
      if (own.length >= MAX_WARDS) throw guardianProblems.tooMany();
      const link = await tx
        .insertInto('guardianLinks')
        .values({
          ...{ id, communityId, guardianId, wardId, askedAs },
          silenceHours: body.silenceHours,
          createdAt: tx.now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      if (view.speaksFor(link)) await acceptLink(server, tx, id, guardianId);
      else await announceLink(server, tx, link, 'asked', guardianId);
      return view.present(await view.get(id));
    });
  });

  router.add(guardianApi.accept, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const view = await viewOf(tx, caller, tx.now);
      if (!view.speaksFor(await view.get(id))) throw guardianProblems.notTheirsToGive();
      await acceptLink(server, tx, id, caller.userId);
      return view.present(await view.get(id));
    }),
  );

  router.add(guardianApi.update, ({ caller, params: { id }, body }) =>
    store.write(async tx => {
      const view = await viewOf(tx, caller, tx.now);
      if ((await view.get(id)).guardianId !== caller.userId) throw guardianProblems.notGuardian();
      await tx.updateTable('guardianLinks').set(body).where('id', '=', id).execute();
      const link = await view.get(id);
      if (link.consentAt !== null) await watchWard(tx, link);
      await announceLink(server, tx, link, null, caller.userId);
      return view.present(link);
    }),
  );

  router.add(guardianApi.end, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const view = await viewOf(tx, caller, tx.now);
      await endLink(server, tx, await view.get(id), caller.userId);
      return {};
    }),
  );
}

import { problems } from '@smart-community/core/api/problem';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import { rentalApi, rentalProblems } from '@smart-community/core/rentals/api';
import { DAY } from '@smart-community/core/time';
import { audit } from '../audit/record';
import { openThread } from '../chat/threads';
import { notify } from '../inbox/notify';
import { holdHome } from '../people/hold-membership';
import { getUnit } from '../people/units';
import { attachPhotos } from '../photos/attach';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { isUniqueViolation, refuseOn, type Db } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import {
  announceListings,
  closeListings,
  openListings,
  presentListing,
  selectListings,
  type ListingQuery,
  type ListingRow,
} from './listings';

/** Closing and listing again would otherwise keep a home at the top. */
const LISTINGS_PER_PERSON: RateLimit = { max: 10, per: DAY };

const ownListings = (db: Db, { communityId, userId }: Caller): ListingQuery =>
  selectListings(db, communityId).where('ownerId', '=', userId);

const findListing = (among: ListingQuery, id: string): Promise<ListingRow | undefined> =>
  among.where('listing.id', '=', id).executeTakeFirst();

const getListing = (among: ListingQuery, id: string): Promise<ListingRow> =>
  among.where('listing.id', '=', id).executeTakeFirstOrThrow(problems.notFound);

/** Refuses a closed listing as closed, and another community's as unknown. */
async function getOpenListing(db: Db, { communityId }: Caller, id: string, now: number): Promise<ListingRow> {
  const open = await findListing(openListings(db, communityId, now), id);
  if (open) return open;
  await getListing(selectListings(db, communityId), id);
  throw rentalProblems.closed();
}

export function addBrowsingRoutes({ router, store, clock }: Server): void {
  const newestFirst = {
    by: ['listing.createdAt' as const, 'listing.id' as const],
    direction: 'desc' as const,
  };

  router.add(rentalApi.list, ({ caller, query }) =>
    fetchPage(openListings(store.read, caller.communityId, clock.now()), newestFirst, query, presentListing),
  );

  router.add(rentalApi.mine, ({ caller, query }) =>
    fetchPage(ownListings(store.read, caller), newestFirst, query, presentListing),
  );

  router.add(rentalApi.get, async ({ caller, params: { id } }) =>
    presentListing(
      (await findListing(ownListings(store.read, caller), id)) ??
        (await getOpenListing(store.read, caller, id, clock.now())),
    ),
  );

  router.add(rentalApi.enquire, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { unitId, ownerId } = await getOpenListing(tx, caller, id, tx.now);
      return openThread(tx, caller, { kind: 'rental', subjectId: id, unitId, answererId: ownerId });
    }),
  );
}

export function addListingRoutes(server: Server): void {
  const { router, store, limiter } = server;

  router.add(rentalApi.create, ({ caller, body: { requestId, photoIds, ...offer } }) => {
    const { communityId, userId } = caller;
    limiter.spend(LISTINGS_PER_PERSON, userId);
    const home = caller.homes.find(({ unitId }) => unitId === offer.unitId);
    const id = idOfNew('rental', caller, requestId);
    return store.write(async tx => {
      const unit = await getUnit(tx, communityId, offer.unitId);
      if (!home) throw rentalProblems.notYourUnit();
      await holdHome(tx, home);
      const earlier = await findListing(ownListings(tx, caller), id);
      if (earlier) return presentListing(earlier);
      await attachPhotos(tx, caller, photoIds, { access: 'member' });
      await tx
        .insertInto('rentalListings')
        .values({
          ...offer,
          ...{ id, communityId, ownerId: userId, status: 'open', createdAt: tx.now },
          ...{ membershipId: home.membershipId, occupancyId: home.occupancyId },
          areaM2: offer.areaM2 ?? unit.areaM2,
          photoIds: JSON.stringify([...new Set(photoIds)]),
        })
        .execute()
        .catch(refuseOn(isUniqueViolation, rentalProblems.alreadyListed));
      announceListings(server, tx, communityId);
      return presentListing(await getListing(ownListings(tx, caller), id));
    });
  });

  router.add(rentalApi.close, ({ caller, params: { id } }) =>
    store.write(async tx => {
      await getListing(ownListings(tx, caller), id);
      await closeListings(server, tx, { id });
      return presentListing(await getListing(ownListings(tx, caller), id));
    }),
  );

  router.add(rentalApi.takeDown, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const { communityId, ownerId, ...listing } = await getOpenListing(tx, caller, id, tx.now);
      await closeListings(server, tx, { id });
      const place = unitLabel(listing);
      await audit(
        tx,
        caller,
        phrase(`Took down the listing of ${place.en}`, `下架了 ${place.zh} 的出租信息`),
      );
      await notify(server, tx, {
        ...{ communityId, userIds: [ownerId], topic: 'office', body: place },
        title: phrase('The office took down your listing', '物业已下架您的出租信息'),
        link: { screen: 'Listing', params: { id } },
      });
      return presentListing(await getListing(selectListings(tx, communityId), id));
    }),
  );
}

import { profileApi } from '@smart-community/core/accounts/profile';
import { chatApi } from '@smart-community/core/chat/api';
import { photoApi } from '@smart-community/core/files/api';
import { inboxApi } from '@smart-community/core/inbox/api';
import { householdApi } from '@smart-community/core/people/households';
import { membershipApi } from '@smart-community/core/people/memberships';
import { rentalApi } from '@smart-community/core/rentals/api';
import { DAY, MINUTE } from '@smart-community/core/time';
import { expect, test } from 'vitest';
import { useWorld } from '../../../../testing/use-world';
import { drawPhoto } from '../../../../testing/world';
import { openListings } from './listings';

const world = useWorld();
const refusal = (code: string) => expect.objectContaining({ code });
const offer = (who, unitId: string, more = {}) =>
  who.call(rentalApi.create, { body: { unitId, rentCents: 650000, rooms: 2, areaM2: '89.5', ...more } });
const browse = async who => (await who.call(rentalApi.list)).items;
const write = (who, params, text: string) => who.call(chatApi.send, { params, body: { text } });

async function listed() {
  const estate = await world.estate();
  const [owner, neighbor] = estate.residents;
  const photo = await owner.call(photoApi.upload, { upload: await drawPhoto() });
  const listing = await offer(owner, owner.unitId, { photoIds: [photo.id] });
  const thread = await neighbor.call(rentalApi.enquire, { params: listing });
  const remove = ({ membershipId: id }) =>
    estate.admin.call(membershipApi.remove, { params: { id }, body: {} });
  return { estate, admin: estate.admin, owner, neighbor, photo, listing, thread, remove };
}

test('only a unit where one holds an active membership can be listed', async () => {
  const estate = await world.estate();
  const [owner, neighbor] = estate.residents;
  await expect(offer(neighbor, owner.unitId)).rejects.toEqual(refusal('not_your_unit'));
  await expect(offer(estate.admin, owner.unitId)).rejects.toEqual(refusal('not_resident'));
  await expect(offer(await world.applicant(estate), owner.unitId)).rejects.toEqual(
    refusal('awaiting_approval'),
  );
  for (const wrong of [{ rentCents: 0 }, { rentCents: 1.5 }, { rooms: 0 }, { areaM2: -1 }])
    await expect(offer(owner, owner.unitId, wrong)).rejects.toEqual(refusal('invalid_input'));
});

test('a home has one open listing, however requests race or repeat', async () => {
  const [owner, neighbor] = (await world.estate()).residents;
  const retries = await Promise.all([1, 2, 3].map(() => offer(owner, owner.unitId, { requestId: 'same' })));
  expect(new Set(retries.map(({ id }) => id)).size).toBe(1);
  await expect(offer(owner, owner.unitId)).rejects.toEqual(refusal('already_listed'));
  await Promise.allSettled(Array.from({ length: 10 }, () => offer(neighbor, neighbor.unitId)));
  expect(await browse(owner)).toHaveLength(2);
});

test('neighbors browse a listing with its photos, until its owner closes it', async () => {
  const { owner, neighbor, photo, listing, thread } = await listed();
  const photoStatus = async () => (await neighbor.fetch(photoApi.download, { params: photo })).status;
  expect(await browse(neighbor)).toMatchObject([
    { ownerId: owner.userId, rentCents: 650000, areaM2: 89.5, rooms: 2, photos: [photo.url], status: 'open' },
  ]);
  expect(await photoStatus()).toBe(200);
  expect(await browse((await world.estate()).admin)).toEqual([]);
  await expect(neighbor.call(rentalApi.close, { params: listing })).rejects.toEqual(refusal('not_found'));
  await owner.call(rentalApi.close, { params: listing });
  expect(await browse(neighbor)).toEqual([]);
  expect(await photoStatus()).toBe(404);
  expect((await owner.call(rentalApi.mine)).items).toMatchObject([{ status: 'closed', photos: [] }]);
  for (const route of [rentalApi.get, rentalApi.enquire])
    await expect(neighbor.call(route, { params: listing })).rejects.toEqual(refusal('listing_closed'));
  await expect(write(neighbor, thread, 'Still free?')).rejects.toEqual(refusal('chat_ended'));
  expect((await offer(owner, owner.unitId)).status).toBe('open');
});

test('an enquiry is one thread with the owner, and shows neither person’s number', async () => {
  const estate = await world.estate();
  const [owner, enquirer] = await Promise.all(
    estate.residents.map(({ unitId }, index) =>
      world.member(estate, { role: 'resident', tenure: 'owner', unitId, address: `+861380013890${index}` }),
    ),
  );
  const sockets = [await world.listen(owner), await world.listen(enquirer)];
  const params = await offer(owner, estate.residents[0].unitId);
  await expect(owner.call(rentalApi.enquire, { params })).rejects.toEqual(refusal('chat_with_self'));
  const [thread, again] = await Promise.all([1, 2].map(() => enquirer.call(rentalApi.enquire, { params })));
  expect(again.id).toBe(thread.id);
  await write(enquirer, thread, 'Still free?');
  await world.advance(MINUTE);
  await write(owner, thread, 'Yes');
  await expect.poll(() => sockets.map(({ named }) => named('chat:message').length)).toEqual([2, 2]);
  for (const who of [owner, enquirer]) {
    const threads = await who.call(chatApi.list, { query: { kind: 'rental' } });
    expect(threads.items).toMatchObject([{ id: thread.id, last: { text: 'Yes' } }]);
    const seen = [
      ...[threads, await browse(who), await who.call(inboxApi.list), sockets.map(({ events }) => events)],
      ...[
        await who.call(chatApi.get, { params: thread }),
        await who.call(chatApi.messages, { params: thread }),
      ],
    ];
    expect(JSON.stringify(seen)).not.toMatch(/138 ?0013 ?890/);
  }
});

test('a moderator takes a listing down, and its owner is told', async () => {
  const { estate, admin, owner, listing: params } = await listed();
  const guard = await world.staff(estate, 'guard');
  await expect(guard.call(rentalApi.takeDown, { params })).rejects.toEqual(refusal('not_allowed'));
  expect((await admin.call(rentalApi.takeDown, { params })).status).toBe('closed');
  expect((await owner.call(inboxApi.list)).items[0].title.en).toBe('The office took down your listing');
});

test('a move-out closes the listing, and an enquirer’s ends the thread', async () => {
  const { estate, admin, owner, neighbor, thread, remove } = await listed();
  await remove(neighbor);
  await expect(write(owner, thread, 'Hello?')).rejects.toEqual(refusal('chat_ended'));
  await remove(owner);
  expect(await browse(admin)).toEqual([]);
  const next = await world.member(estate, { role: 'resident', tenure: 'owner', unitId: owner.unitId });
  expect((await next.call(rentalApi.mine)).items).toEqual([]);
});

test('letting closes the listing, and an absent owner’s next one outlasts the tenant', async () => {
  const { estate, owner, remove } = await listed();
  const tenant = await world.member(estate, { role: 'resident', tenure: 'tenant', unitId: owner.unitId });
  await owner.call(householdApi.letHome, {
    params: { id: owner.unitId },
    body: { headId: tenant.membershipId, stayingIds: [], leavingIds: [] },
  });
  expect(await browse(owner)).toEqual([]);
  await offer(owner, owner.unitId);
  await remove(tenant);
  expect(await browse(owner)).toHaveLength(1);
});

test('a listing is gone when its owner’s term ends, before any sweep', async () => {
  const { estate, owner } = await listed();
  const [{ store }, endsAt] = [world.server, world.now() + DAY];
  await store.write(tx =>
    tx.updateTable('memberships').set({ endsAt }).where('id', '=', owner.membershipId).execute(),
  );
  expect(await openListings(store.read, estate.communityId, endsAt - 1).execute()).toHaveLength(1);
  expect(await openListings(store.read, estate.communityId, endsAt).execute()).toEqual([]);
});

test('deleting the owner’s account erases the listing and its enquiries', async () => {
  const { owner, neighbor, listing, thread } = await listed();
  await write(neighbor, thread, 'Still free?');
  await owner.call(profileApi.deleteAccount);
  await expect(neighbor.call(rentalApi.get, { params: listing })).rejects.toEqual(refusal('not_found'));
  expect((await neighbor.call(chatApi.list, { query: { kind: 'rental' } })).items).toEqual([]);
});

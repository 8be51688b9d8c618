import { problems } from '@smart-community/core/api/problem';
import { END_WARNING, endOfLastDay, lastDayBefore } from '@smart-community/core/people/terms';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { timeZoneOf } from '../communities/queries';
import { notify, notifyStaff } from '../inbox/notify';
import type { Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { holdPlace } from './hold-membership';
import { endMembership } from './lifecycle';
import { describeMember, placeOf, selectMembers, type MemberRow } from './members';

/** The `endsAt` for a typed last day, which cannot have passed. */
export async function endsAtFor(tx: Tx, communityId: string, lastDay: string | null): Promise<number | null> {
  if (lastDay === null) return null;
  const endsAt = endOfLastDay(lastDay, await timeZoneOf(tx, communityId));
  if (!(endsAt > tx.now))
    throw problems.invalid('lastDay', phrase('Choose today or later', '请选择今天或之后的日期'));
  return endsAt;
}

export function termWords(lastDay: string | null): Phrase {
  return lastDay ? phrase(`last day ${lastDay}`, `${lastDay} 到期`) : phrase('no end date', '无到期日');
}

async function warn(server: Server, tx: Tx, member: MemberRow): Promise<void> {
  const { id, communityId, userId, endsAt, warnedOfEnd } = member;
  if (endsAt === null || endsAt === warnedOfEnd || endsAt > tx.now + END_WARNING) return;
  await tx.updateTable('memberships').set({ warnedOfEnd: endsAt }).where('id', '=', id).execute();
  const day = lastDayBefore(endsAt, await timeZoneOf(tx, communityId));
  const [place, who] = [placeOf(member), describeMember(member)];
  await notify(server, tx, {
    communityId,
    userIds: [userId],
    topic: 'security',
    title: phrase('Your access ends soon', '您的门禁权限即将到期'),
    body: phrase(
      `${place.en}: your doors stop working after ${day}. Ask the office if you are staying on.`,
      `${place.zh}：您的门禁权限将在 ${day} 之后失效。如需续期请联系物业。`,
    ),
  });
  if (member.role === 'family') return;
  await notifyStaff(server, tx, {
    communityId,
    permission: 'people.manage',
    topic: 'office',
    title: phrase('A membership ends soon', '成员身份即将到期'),
    body: phrase(`${who.en}: the last day is ${day}.`, `${who.zh}：${day} 到期。`),
    link: { screen: 'Member', params: { id } },
  });
}

async function expire(server: Server, tx: Tx, member: MemberRow): Promise<void> {
  const place = placeOf(member);
  await notify(server, tx, {
    communityId: member.communityId,
    userIds: [member.userId],
    topic: 'security',
    title: phrase('A membership has ended', '成员身份已终止'),
    body: phrase(`${place.en}: the last day has passed.`, `${place.zh}：已到期。`),
  });
  await endMembership(server, tx, member);
}

async function sweepTerms(server: Server, now: number): Promise<void> {
  const due = await server.store.read
    .selectFrom('memberships')
    .select(['id', 'communityId', 'unitId'])
    .where('status', '=', 'active')
    .where('endsAt', '<=', now + END_WARNING)
    .where(({ or, eb, ref }) =>
      or([eb('endsAt', '<=', now), eb('warnedOfEnd', 'is', null), eb('warnedOfEnd', '!=', ref('endsAt'))]),
    )
    // Family sort first, so that each is told before the tenant's end takes them along.
    .orderBy('role')
    .execute();
  for (const { id, communityId, unitId } of due) {
    await server.store
      .write(async tx => {
        // Read again in turn: another server may have acted, or the office extended the term.
        await holdPlace(tx, communityId, unitId);
        const member = await selectMembers(tx).where('memberships.id', '=', id).executeTakeFirst();
        if (member?.status !== 'active') return;
        await ((member.endsAt ?? Infinity) <= tx.now ? expire : warn)(server, tx, member);
      })
      .catch((err: unknown) => server.log.error({ err, id }, 'A membership’s end could not be carried out'));
  }
}

/** Rights stop at `endsAt` by themselves. This warns beforehand, and afterwards ends what hung on them. */
export function watchTerms(server: Server): void {
  server.sweeps.add('membership terms', 10 * SECOND, now => sweepTerms(server, now));
}

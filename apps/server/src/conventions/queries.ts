import { problems } from '@smart-community/core/api/problem';
import type { Convention, ConventionSummary } from '@smart-community/core/conventions/api';
import { toIso } from '@smart-community/core/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../platform/caller';
import type { CommunityRow } from '../platform/database/migrations';
import type { Db, Tables } from '../platform/database/store';
import { isEditor, presentRichText } from '../rich-text/render';

type VersionRow = CommunityRow & { version: number; acknowledgedAt: number | null };

export function selectVersions(
  db: Db,
  { communityId, userId }: Caller,
): SelectQueryBuilder<Tables, 'conventions', VersionRow> {
  const acknowledgedAt = sql<number | null>`(select ack."createdAt" from "conventionAcks" as ack
    where ack."communityId" = ${communityId} and ack.version = conventions.version and ack."userId" = ${userId})`;
  return db
    .selectFrom('conventions')
    .select(['id', 'communityId', 'createdAt', 'version', acknowledgedAt.as('acknowledgedAt')])
    .where('communityId', '=', communityId)
    .where('withdrawnAt', 'is', null);
}

export function presentVersion({
  id,
  communityId,
  version,
  createdAt,
  acknowledgedAt,
}: VersionRow): ConventionSummary {
  return { id, communityId, version, publishedAt: toIso(createdAt), acknowledgedAt: toIso(acknowledgedAt) };
}

async function countAcks(db: Db, { communityId, version }: VersionRow): Promise<number> {
  const { count } = await db
    .selectFrom('conventionAcks')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('communityId', '=', communityId)
    .where('version', '=', version)
    .executeTakeFirstOrThrow();
  return count;
}

export async function getConvention(db: Db, caller: Caller, id: string): Promise<Convention> {
  const versions = selectVersions(db, caller);
  const row = await versions
    .select(['body', 'source'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
  const newer = await versions.where('version', '>', row.version).limit(1).executeTakeFirst();
  return {
    ...presentVersion(row),
    ...presentRichText(caller, row),
    isCurrent: !newer,
    acknowledgements: isEditor(caller) ? await countAcks(db, row) : null,
  };
}

import { problems } from '@smart-community/core/api/problem';
import { photoUrl } from '@smart-community/core/files/api';
import { postApi, type Post } from '@smart-community/core/neighbors/api';
import { may } from '@smart-community/core/people/permissions';
import { toIso } from '@smart-community/core/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { photoIdsOf } from '../photos/attach';
import type { Caller } from '../platform/caller';
import { takeTurn, type Db, type Row, type Tables, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';

type Counts = Record<'likes' | 'comments' | 'reports' | 'myLikes' | 'myReports', number>;
export type PostRow = Row<'posts'> & Counts & { authorName: string };

export const moderates = ({ title }: Caller): boolean => may(title, 'posts.moderate');

// Counted, not stored, so that an erased account leaves no total wrong.
function countOf(table: keyof Tables, condition = sql``): RawBuilder<number> {
  return sql<number>`(select count(*) from ${sql.table(table)} as counted where counted."postId" = posts.id ${condition})`;
}

export function selectPosts(
  db: Db,
  { communityId, userId }: Caller,
): SelectQueryBuilder<Tables, 'posts' | 'users', PostRow> {
  const mine = sql`and counted."userId" = ${userId}`;
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.userId')
    .selectAll('posts')
    .select([
      'users.name as authorName',
      countOf('postLikes').as('likes'),
      countOf('postComments').as('comments'),
      countOf('postReports', sql`and counted."isReviewed" = 0`).as('reports'),
      countOf('postLikes', mine).as('myLikes'),
      countOf('postReports', mine).as('myReports'),
    ])
    .where('posts.communityId', '=', communityId);
}

/** Any post of the caller's community, hidden or not. */
export function getPost(db: Db, caller: Caller, id: string): Promise<PostRow> {
  return selectPosts(db, caller).where('posts.id', '=', id).executeTakeFirstOrThrow(problems.notFound);
}

export async function getVisiblePost(db: Db, caller: Caller, id: string): Promise<PostRow> {
  const post = await getPost(db, caller, id);
  if (post.hidden && !moderates(caller)) throw problems.notFound();
  return post;
}

/** A post that cannot be deleted or hidden until this write ends. */
export async function holdVisiblePost(tx: Tx, caller: Caller, id: string): Promise<PostRow> {
  await takeTurn(tx, 'posts', id);
  return getVisiblePost(tx, caller, id);
}

export function presentPost(row: PostRow): Post {
  const { id, userId, authorName, text, likes, comments, reports } = row;
  return {
    ...{ id, userId, authorName, text, likes, comments, reports },
    images: photoIdsOf(row).map(photoUrl),
    hidden: row.hidden === 1,
    likedByMe: row.myLikes > 0,
    reportedByMe: row.myReports > 0,
    createdAt: toIso(row.createdAt),
  };
}

export function announceFeed({ live }: Server, tx: Tx, communityId: string): void {
  live.stale(tx, rooms.community(communityId), postApi.list, postApi.get, postApi.hidden);
}

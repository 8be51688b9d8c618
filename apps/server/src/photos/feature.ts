import { problems } from '@smart-community/core/api/problem';
import { PHOTO_MAX_EDGE, photoApi, photoProblems, photoUrl } from '@smart-community/core/files/api';
import { hasAccess, standingOf } from '@smart-community/core/people/permissions';
import { DAY, HOUR } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import type { Person } from '../platform/caller';
import type { Row } from '../platform/database/store';
import type { RateLimit } from '../platform/rate-limits';
import type { Feature } from '../platform/server';
import type { PhotoAudience } from './attach';
import { createPhotoTable } from './tables';

const THUMBNAIL_EDGE = 400;
const MAX_PIXELS = 110_000_000;
const UPLOADS_PER_PERSON: RateLimit = { max: 120, per: HOUR };

/** Re-encoding also drops the camera's metadata, which can hold the home's coordinates. */
async function shrink(upload: Buffer): Promise<Pick<Row<'photos'>, 'full' | 'thumbnail'>> {
  const { default: sharp } = await import('sharp');
  const fit = (source: Buffer, edge: number): Promise<Buffer> =>
    sharp(source, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  try {
    const { format } = await sharp(upload, { limitInputPixels: MAX_PIXELS }).metadata();
    if (!['jpeg', 'png', 'webp'].includes(format)) throw photoProblems.unreadable();
    const full = await fit(upload, PHOTO_MAX_EDGE);
    return { full, thumbnail: await fit(full, THUMBNAIL_EDGE) };
  } catch {
    throw photoProblems.unreadable();
  }
}

function maySee(person: Person, photo: Pick<Row<'photos'>, 'userId' | 'communityId' | 'audience'>): boolean {
  if (person.vouchedBy && photo.communityId && photo.communityId !== person.vouchedBy) return false;
  if (photo.userId === person.userId) return true;
  if (!photo.audience) return false;
  const { access, occupancyId, workerId } = JSON.parse(photo.audience) as PhotoAudience;
  const there = person.memberships.filter(({ communityId }) => communityId === photo.communityId);
  return (
    hasAccess(standingOf(there), workerId === person.userId ? 'staff' : access) ||
    there.some(({ home }) => home && home.occupancyId === occupancyId)
  );
}

export const photos: Feature = {
  migrations: { '0030-photos': createPhotoTable },
  tables: { photos: { by: 'userId', onDeletion: 'erase', secret: ['full', 'thumbnail'] } },
  register({ router, store, limiter, sweeps }) {
    router.add(photoApi.upload, async ({ caller: { userId }, body }) => {
      limiter.spend(UPLOADS_PER_PERSON, userId);
      const id = newId();
      const sizes = await shrink(body);
      await store.write(tx =>
        tx
          .insertInto('photos')
          .values({ id, userId, ...sizes, createdAt: tx.now })
          .execute(),
      );
      return { id, url: photoUrl(id) };
    });

    router.add(photoApi.download, async ({ caller, params, query }) => {
      const photo = await store.read
        .selectFrom('photos')
        .select(['userId', 'communityId', 'audience', `${query.size} as content`])
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!photo || !maySee(caller, photo)) throw problems.notFound();
      return { type: 'image/jpeg', content: photo.content };
    });

    sweeps.add('unattached photos', HOUR, now =>
      store.write(tx =>
        tx
          .deleteFrom('photos')
          .where('communityId', 'is', null)
          .where('createdAt', '<', now - DAY)
          .execute(),
      ),
    );
  },
};

import { problems } from '@smart-community/core/api/problem';
import type { Camera } from '@smart-community/core/cameras/api';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../platform/caller';
import type { Db, Row, Tables } from '../platform/database/store';

export type CameraRow = Row<'cameras'> & { onlineUntil: number };

export function selectCameras(db: Db): SelectQueryBuilder<Tables, 'cameras' | 'gateways', CameraRow> {
  return db
    .selectFrom('cameras')
    .innerJoin('gateways', 'gateways.id', 'cameras.gatewayId')
    .selectAll('cameras')
    .select('onlineUntil');
}

/** The one rule on who sees what: residents the public cameras, and staff all. */
export function camerasFor(db: Db, { communityId, title }: Caller): ReturnType<typeof selectCameras> {
  const all = selectCameras(db).where('cameras.communityId', '=', communityId);
  return title ? all : all.where('isPublic', '=', 1);
}

export function getCamera(db: Db, caller: Caller, id: string): Promise<CameraRow> {
  return camerasFor(db, caller).where('cameras.id', '=', id).executeTakeFirstOrThrow(problems.notFound);
}

export function presentCamera(row: CameraRow, now: number): Camera {
  const { id, communityId, name, streamId } = row;
  return {
    id,
    communityId,
    name,
    streamId,
    public: row.isPublic === 1,
    online: row.onlineUntil > now,
    simulated: row.address === '',
  };
}

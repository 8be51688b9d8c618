import { problems } from '@smart-community/core/api/problem';
import { readCameraAddress } from '@smart-community/core/cameras/address';
import {
  cameraApi,
  NEEDS_GATEWAY,
  type CameraInput,
  type CameraSetup,
} from '@smart-community/core/cameras/api';
import { naturalKey } from '@smart-community/core/natural-key';
import { phrase } from '@smart-community/core/phrase';
import { randomUUID } from 'node:crypto';
import { audit } from '../audit/record';
import { ensureSimulatedGateway } from '../gateways/simulated';
import type { Caller } from '../platform/caller';
import { fetchPage } from '../platform/database/paging';
import { flag, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import type { Server } from '../platform/server';
import { idOfNew, insertOnce } from '../retries';
import { camerasFor, getCamera, presentCamera, type CameraRow } from './queries';

type Source = Pick<Row<'cameras'>, 'gatewayId' | 'address' | 'username' | 'password'>;

const byName = { by: ['sortKey' as const, 'cameras.id' as const], direction: 'asc' as const };

function presentSetup(row: CameraRow, now: number): CameraSetup {
  const { gatewayId, address, username, password } = row;
  return { ...presentCamera(row, now), gatewayId, address, username, hasPassword: password !== '' };
}

function destinationOf({ gatewayId, address }: Source): string {
  const device = readCameraAddress(address);
  return `${gatewayId} ${device?.host} ${device?.port}`;
}

/** A stored password may go only where it went before, or changing the address would be a way to read it. */
function withKeptPassword(source: Source, before: Source): Source {
  if (source.password || !source.username || !before.password) return source;
  if (destinationOf(source) === destinationOf(before)) return { ...source, password: before.password };
  throw problems.invalid(
    'password',
    phrase(
      'Enter the password again, since the address or gateway changed',
      '地址或网关已变更，请重新输入密码',
    ),
  );
}

async function sourceOf(server: Server, { communityId }: Caller, input: CameraInput): Promise<Source> {
  const { address, username, password } = input;
  if (!input.gatewayId)
    return { gatewayId: await ensureSimulatedGateway(server, communityId), address, username, password };
  // The built-in gateway runs inside the server, which never calls a device's address.
  const { id: gatewayId } = await server.store.read
    .selectFrom('gateways')
    .select('id')
    .where(where => where.and({ id: input.gatewayId!, communityId, simulated: 0 }))
    .executeTakeFirstOrThrow(() => problems.invalid('gatewayId', NEEDS_GATEWAY));
  return { gatewayId, address, username, password };
}

function detailsOf(input: CameraInput): Pick<Row<'cameras'>, 'name' | 'sortKey' | 'isPublic'> {
  return { name: input.name, sortKey: naturalKey(input.name), isPublic: flag(input.public) };
}

export function addRegistryRoutes(server: Server): void {
  const { router, store, clock, live, cluster, gateways } = server;

  function announce(tx: Tx, { communityId, streamId }: CameraRow): void {
    live.stale(tx, rooms.community(communityId), cameraApi.list, cameraApi.setups);
    tx.afterCommit(() => cluster.publish('streamChanged', { id: streamId }));
  }

  async function showPresence({
    communityId,
    gatewayId,
  }: {
    communityId: string;
    gatewayId: string;
  }): Promise<void> {
    if (
      await store.read
        .selectFrom('cameras')
        .select('id')
        .where('gatewayId', '=', gatewayId)
        .executeTakeFirst()
    )
      await store.write(async tx =>
        live.stale(tx, rooms.community(communityId), cameraApi.list, cameraApi.setups),
      );
  }
  gateways.onConnect(showPresence);
  gateways.onDisconnect(showPresence);

  router.add(cameraApi.list, ({ caller, query }) =>
    fetchPage(camerasFor(store.read, caller), byName, query, row => presentCamera(row, clock.now())),
  );

  router.add(cameraApi.setups, ({ caller, query }) =>
    fetchPage(camerasFor(store.read, caller), byName, query, row => presentSetup(row, clock.now())),
  );

  router.add(cameraApi.create, async ({ caller, body }) => {
    const source = await sourceOf(server, caller, body);
    const id = idOfNew('camera', caller, body.requestId);
    return store.write(async tx => {
      const isNew = await insertOnce(tx, caller, 'cameras', {
        ...detailsOf(body),
        ...source,
        id,
        streamId: randomUUID(),
      });
      const camera = await getCamera(tx, caller, id);
      if (isNew) {
        await audit(tx, caller, phrase(`Added camera ${camera.name}`, `添加了摄像头 ${camera.name}`));
        announce(tx, camera);
      }
      return presentSetup(camera, tx.now);
    });
  });

  router.add(cameraApi.update, async ({ caller, params, body }) => {
    const typed = await sourceOf(server, caller, body);
    return store.write(async tx => {
      const before = await getCamera(tx, caller, params.id);
      const source = withKeptPassword(typed, before);
      const isSameSource = Object.entries(source).every(
        ([name, value]) => before[name as keyof Source] === value,
      );
      await tx
        .updateTable('cameras')
        .set({ ...detailsOf(body), ...source, streamId: isSameSource ? before.streamId : randomUUID() })
        .where('id', '=', before.id)
        .execute();
      const audience = body.public ? phrase('public', '公开') : phrase('staff only', '仅员工');
      await audit(
        tx,
        caller,
        phrase(`Changed camera ${body.name} (${audience.en})`, `修改了摄像头 ${body.name}（${audience.zh}）`),
      );
      announce(tx, before);
      return presentSetup(await getCamera(tx, caller, before.id), tx.now);
    });
  });

  router.add(cameraApi.remove, ({ caller, params }) =>
    store.write(async tx => {
      const camera = await getCamera(tx, caller, params.id);
      await tx.deleteFrom('cameras').where('id', '=', camera.id).execute();
      await audit(tx, caller, phrase(`Deleted camera ${camera.name}`, `删除了摄像头 ${camera.name}`));
      announce(tx, camera);
      return {};
    }),
  );
}

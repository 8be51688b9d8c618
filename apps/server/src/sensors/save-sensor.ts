import { problems } from '@smart-community/core/api/problem';
import { phrase } from '@smart-community/core/phrase';
import {
  MAX_ENVIRONMENT_SENSORS,
  MAX_SENSORS_PER_GATEWAY,
  sensorApi,
  sensorProblems,
  type SensorInput,
} from '@smart-community/core/sensors/api';
import { isCareDevice, type BrokerTopic } from '@smart-community/core/sensors/reports';
import { getUnit } from '../people/units';
import { takeTurn, type Row, type Tx } from '../platform/database/store';
import { rooms } from '../platform/live';
import { fingerprint, newSecret } from '../platform/secrets';
import type { Server } from '../platform/server';

export type SensorRow = Row<'sensors'>;
type Details = SensorInput & { id: string; communityId: string; gatewayId: string };

declare module '../platform/hooks' {
  interface HookPayloads {
    /** `before` is null for a new sensor. `after` is null for one that is about to be deleted. */
    sensorChanged: { communityId: string; before: SensorRow | null; after: SensorRow | null };
  }
}

export const brokerOf = ({ mqtt }: Pick<SensorRow, 'mqtt'>): BrokerTopic | null =>
  mqtt === null ? null : (JSON.parse(mqtt) as BrokerTopic);

export async function announceSensor(
  { hooks, cluster, live }: Server,
  tx: Tx,
  before: SensorRow | null,
  after: SensorRow | null,
): Promise<void> {
  const { communityId } = (before ?? after)!;
  await hooks.run('sensorChanged', tx, { communityId, before, after });
  for (const gatewayId of new Set([before, after].flatMap(sensor => sensor?.gatewayId ?? [])))
    tx.afterCommit(() => cluster.publish('sensorsChanged', { gatewayId }));
  live.stale(tx, rooms.staff(communityId, 'devices.manage'), sensorApi.list);
}

async function checkGateway(tx: Tx, { communityId, gatewayId, transport }: Details): Promise<void> {
  const gateway = await tx
    .selectFrom('gateways')
    .select('simulated')
    .where(where => where.and({ communityId, id: gatewayId }))
    .executeTakeFirst();
  // The built-in gateway runs inside the server, which never calls a broker's address.
  if (!gateway || (gateway.simulated && transport === 'mqtt')) {
    throw problems.invalid(
      'gatewayId',
      phrase('Choose a gateway on the same network as the sensor', '请选择与传感器在同一网络的网关'),
    );
  }
}

async function checkRoom(tx: Tx, { id, communityId, gatewayId, kind }: Details): Promise<void> {
  await takeTurn(tx, 'communities', communityId);
  const others = tx
    .selectFrom('sensors')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('id', '!=', id);
  const onGateway = await others.where('gatewayId', '=', gatewayId).executeTakeFirstOrThrow();
  if (onGateway.count >= MAX_SENSORS_PER_GATEWAY) throw sensorProblems.gatewayFull();
  if (isCareDevice(kind)) return;
  const places = await others
    .where('communityId', '=', communityId)
    .where('kind', 'in', ['outdoor', 'indoor'])
    .executeTakeFirstOrThrow();
  if (places.count >= MAX_ENVIRONMENT_SENSORS) throw sensorProblems.tooManyPlaces();
}

/** A stored password may go only where it went before, or changing the address would be a way to read it. */
function brokerFor(
  { address, user, password, topic, gatewayId }: Details,
  before: SensorRow | null,
): BrokerTopic {
  const stored = before?.gatewayId === gatewayId ? brokerOf(before) : null;
  const kept = stored?.address === address && stored.user === user ? stored.password : '';
  if (user && !password && !kept)
    throw problems.invalid('password', phrase('Enter the broker’s password', '请输入 MQTT 服务器的密码'));
  return { address, user, password: password || kept, topic };
}

/** Adds a sensor, or replaces `before`. Answers the token if an HTTP sensor got a new one. */
export async function saveSensor(
  server: Server,
  tx: Tx,
  details: Details,
  before: SensorRow | null,
): Promise<string | null> {
  const { id, communityId, name, kind, unitId, gatewayId } = details;
  if (before && before.kind !== kind)
    throw problems.invalid('kind', phrase('A sensor’s kind cannot change', '传感器类型不能更改'));
  await checkGateway(tx, details);
  await checkRoom(tx, details);
  if (unitId) await getUnit(tx, communityId, unitId);
  const isHttp = details.transport === 'http';
  const token = isHttp && !before?.tokenHash ? newSecret() : null;
  const mqtt = isHttp ? null : JSON.stringify(brokerFor(details, before));
  const fields = {
    ...{ name, unitId, gatewayId, mqtt },
    tokenHash: token ? fingerprint(token) : isHttp ? before!.tokenHash : null,
    trouble: before?.mqtt === mqtt ? before.trouble : null,
  };
  const after = await (
    before
      ? tx.updateTable('sensors').set(fields).where('id', '=', id).returningAll()
      : tx
          .insertInto('sensors')
          .values({ ...fields, id, communityId, kind, createdAt: tx.now })
          .returningAll()
  ).executeTakeFirstOrThrow();
  await announceSensor(server, tx, before, after);
  return token;
}

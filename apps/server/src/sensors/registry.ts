import { problems } from '@smart-community/core/api/problem';
import { STALE_AFTER } from '@smart-community/core/environment/api';
import type { UnitAddress } from '@smart-community/core/people/units';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { sensorApi, sensorProblems, type SavedSensor, type Sensor } from '@smart-community/core/sensors/api';
import { isCareDevice } from '@smart-community/core/sensors/reports';
import { DAY, toIso } from '@smart-community/core/time';
import { sql, type Expression, type Nullable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { audit } from '../audit/record';
import { ensureSimulatedGateway } from '../gateways/simulated';
import { addressOf } from '../people/members';
import { anyContains, fetchPage } from '../platform/database/paging';
import { takeTurn, type Db, type Flag, type Tables, type Tx } from '../platform/database/store';
import { fingerprint, newSecret } from '../platform/secrets';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { announceSensor, brokerOf, saveSensor, type SensorRow } from './save-sensor';

/** Battery devices check in about once a day. */
const CARE_DEVICE_SILENT_AFTER = 2 * DAY;

type Listed = SensorRow & Nullable<UnitAddress> & { simulated: Flag };
type SensorQuery = SelectQueryBuilder<Tables, 'sensors' | 'gateways' | 'units', Listed>;

function selectSensors(db: Db, communityId: string): SensorQuery {
  return db
    .selectFrom('sensors')
    .innerJoin('gateways', 'gateways.id', 'sensors.gatewayId')
    .leftJoin('units', 'units.id', 'sensors.unitId')
    .selectAll('sensors')
    .select(['simulated', 'building', 'entrance', 'number'])
    .where('sensors.communityId', '=', communityId) as unknown as SensorQuery;
}

/** The homes are found first, so that only matching sensors are joined to theirs. */
function nameOrHomeMatches(communityId: string, search: string): Expression<SqlBool> {
  const homes = sql`select id from units where "communityId" = ${communityId} and ${anyContains(['number'], search)}`;
  return sql<SqlBool>`(${anyContains(['sensors.name'], search)} or "unitId" in (${homes}))`;
}

function getSensor(db: Db, communityId: string, id: string): Promise<Listed> {
  return selectSensors(db, communityId)
    .where('sensors.id', '=', id)
    .executeTakeFirstOrThrow(problems.notFound);
}

function presentSensor(row: Listed, now: number): Sensor {
  const { id, name, kind, unitId, gatewayId, lastSeenAt, trouble } = row;
  const { address = '', user = '', topic = '' } = brokerOf(row) ?? {};
  const patience = isCareDevice(kind) ? CARE_DEVICE_SILENT_AFTER : STALE_AFTER;
  return {
    ...{ id, name, kind, unitId, gatewayId, address, user, topic },
    unit: addressOf(row),
    simulated: row.simulated === 1,
    transport: row.mqtt ? 'mqtt' : 'http',
    state: lastSeenAt === null ? 'waiting' : now - lastSeenAt < patience ? 'reporting' : 'silent',
    lastSeenAt: kind === 'motion' ? null : toIso(lastSeenAt),
    trouble: trouble === null ? null : (JSON.parse(trouble) as Phrase),
  };
}

async function presentSaved(
  tx: Tx,
  communityId: string,
  id: string,
  token: string | null,
): Promise<SavedSensor> {
  const sensor = presentSensor(await getSensor(tx, communityId, id), tx.now);
  return { ...sensor, path: token && `/sensors/${id}/${token}` };
}

/** Ends an HTTP sensor's token, and answers the sensor with its new path. */
export async function renewToken(
  server: Server,
  tx: Tx,
  communityId: string,
  id: string,
): Promise<SavedSensor> {
  const sensor = await getSensor(tx, communityId, id);
  if (sensor.mqtt) throw sensorProblems.hasNoToken();
  const token = newSecret();
  const tokenHash = fingerprint(token);
  await tx.updateTable('sensors').set({ tokenHash }).where('id', '=', id).execute();
  await announceSensor(server, tx, sensor, { ...sensor, tokenHash });
  return presentSaved(tx, communityId, id, token);
}

export function addRegistryRoutes(server: Server): void {
  const { router, store, clock } = server;

  router.add(sensorApi.list, ({ caller, query }) => {
    const all = selectSensors(store.read, caller.communityId);
    return fetchPage(
      query.search ? all.where(nameOrHomeMatches(caller.communityId, query.search)) : all,
      { by: ['sensors.id'], direction: 'asc' },
      query,
      sensor => presentSensor(sensor, clock.now()),
    );
  });

  router.add(sensorApi.create, async ({ caller, body }) => {
    const { communityId } = caller;
    const id = idOfNew('sensor', caller, body.requestId);
    const gatewayId = body.gatewayId ?? (await ensureSimulatedGateway(server, communityId));
    return store.write(async tx => {
      await takeTurn(tx, 'communities', communityId);
      const first = await selectSensors(tx, communityId).where('sensors.id', '=', id).executeTakeFirst();
      await audit(tx, caller, phrase(`Added sensor ${body.name}`, `添加了传感器 ${body.name}`));
      // A retry's first reply was lost, and its token with it.
      const before = first ? { ...first, tokenHash: null } : null;
      const token = await saveSensor(server, tx, { ...body, id, communityId, gatewayId }, before);
      return presentSaved(tx, communityId, id, token);
    });
  });

  router.add(sensorApi.update, ({ caller, params: { id }, body }) =>
    store.write(async tx => {
      const { communityId } = caller;
      const before = await getSensor(tx, communityId, id);
      const gatewayId = body.gatewayId ?? before.gatewayId;
      const token = await saveSensor(server, tx, { ...body, id, communityId, gatewayId }, before);
      await audit(tx, caller, phrase(`Changed sensor ${body.name}`, `修改了传感器 ${body.name}`));
      return presentSaved(tx, communityId, id, token);
    }),
  );

  router.add(sensorApi.renewToken, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const sensor = await renewToken(server, tx, caller.communityId, id);
      const { name } = sensor;
      await audit(tx, caller, phrase(`Renewed the token of sensor ${name}`, `更换了传感器 ${name} 的令牌`));
      return sensor;
    }),
  );

  router.add(sensorApi.remove, ({ caller, params: { id } }) =>
    store.write(async tx => {
      const sensor = await getSensor(tx, caller.communityId, id);
      await announceSensor(server, tx, sensor, null);
      await tx.deleteFrom('sensors').where('id', '=', id).execute();
      await audit(tx, caller, phrase(`Deleted sensor ${sensor.name}`, `删除了传感器 ${sensor.name}`));
      return {};
    }),
  );
}

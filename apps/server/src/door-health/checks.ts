import {
  checkResultSchema,
  doorHealthApi,
  type DrivenDoor,
  type Finding,
} from '@smart-community/core/doors/health-api';
import { phrase } from '@smart-community/core/phrase';
import { MINUTE, SECOND } from '@smart-community/core/time';
import { randomUUID } from 'node:crypto';
import { audit } from '../audit/record';
import { resolveController } from '../doors/controller-settings';
import { gatewayFor, getDoor } from '../doors/registry';
import type { RateLimit } from '../platform/rate-limits';
import type { Server } from '../platform/server';

declare module '../platform/cluster' {
  interface ClusterMessages {
    controllerChecked: { gatewayId: string; checkId: string; finding: Finding };
  }
}

const CHECKS_PER_PERSON: RateLimit = { max: 20, per: MINUTE };
/** Longer than a gateway takes to give up on a controller. */
const CHECK_TIMEOUT = 10 * SECOND;
const noGateway: Finding = { trouble: 'gateway', contact: null };

/** "Test the connection". The gateway does the calling, and only a fixed code comes back. */
export function addCheckRoute(server: Server): void {
  const { router, store, gateways, cluster, limiter, clock } = server;
  const waiting = new Map<string, (finding: Finding) => void>();

  gateways.answer('device:checked', checkResultSchema, async ({ gatewayId }, { checkId, ...finding }) => {
    cluster.publish('controllerChecked', { gatewayId, checkId, finding });
    return null;
  });
  cluster.on('controllerChecked', ({ gatewayId, checkId, finding }) =>
    waiting.get(gatewayId + checkId)?.(finding),
  );

  function askGateway(gatewayId: string, door: DrivenDoor): Promise<Finding> {
    const checkId = randomUUID();
    return new Promise(resolve => {
      const timer = setTimeout(finish, CHECK_TIMEOUT, noGateway);
      function finish(finding: Finding): void {
        clearTimeout(timer);
        waiting.delete(gatewayId + checkId);
        resolve(finding);
      }
      waiting.set(gatewayId + checkId, finish);
      gateways.send(gatewayId, 'device:check', { checkId, door });
    });
  }

  router.add(doorHealthApi.check, async ({ caller, body }) => {
    const { communityId } = caller;
    limiter.spend(CHECKS_PER_PERSON, caller.userId);
    const before = body.doorId ? await getDoor(store.read, communityId, body.doorId) : undefined;
    const gatewayId = await gatewayFor(server, communityId, body);
    const id = before?.id ?? randomUUID();
    const { settings, deviceId } = await resolveController(
      store.read,
      { ...body, id, communityId, gatewayId },
      before,
    );
    const { onlineUntil, kind } = await store.read
      .selectFrom('gateways')
      .leftJoin('doors', join =>
        join.onRef('doors.gatewayId', '=', 'gateways.id').on('deviceId', '=', deviceId),
      )
      .select(['onlineUntil', 'kind'])
      .where('gateways.id', '=', gatewayId)
      .executeTakeFirstOrThrow();
    const target = String(settings.address ?? body.driver);
    await store.write(tx =>
      audit(tx, caller, phrase(`Tested the connection to ${target}`, `测试了与 ${target} 的连接`)),
    );
    if (onlineUntil <= clock.now()) return noGateway;
    const finding = await askGateway(gatewayId, { id, name: target, driver: body.driver, settings });
    return [kind, before?.kind].includes('home') ? { ...finding, contact: null } : finding;
  });
}

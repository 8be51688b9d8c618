import { problems } from '@smart-community/core/api/problem';
import { brands, SIMULATED, type DeviceSettings } from '@smart-community/core/doors/drivers';
import { phrase } from '@smart-community/core/phrase';
import { z } from 'zod';
import type { Db, Row } from '../platform/database/store';
import { parseInput } from '../platform/http/router';
import { fingerprint } from '../platform/secrets';

interface ControllerDetails {
  id: string;
  communityId: string;
  gatewayId: string;
  driver: string;
  settings: DeviceSettings;
}

async function checkGateway(db: Db, { communityId, gatewayId, driver }: ControllerDetails): Promise<void> {
  const gateway = await db
    .selectFrom('gateways')
    .select('simulated')
    .where('communityId', '=', communityId)
    .where('id', '=', gatewayId)
    .executeTakeFirst();
  // The built-in gateway runs inside the server, which never calls a device's address.
  if (!gateway || (gateway.simulated && driver !== SIMULATED)) {
    throw problems.invalid(
      'gatewayId',
      phrase('Choose a gateway on the same network as the controller', '请选择与控制器在同一网络的网关'),
    );
  }
}

/** A stored secret may go only where it went before, or changing the address would be a way to read it. */
function keptSettings(
  { driver, gatewayId, settings }: ControllerDetails,
  before?: Row<'doors'>,
): DeviceSettings {
  if (before?.driver !== driver || before.gatewayId !== gatewayId) return {};
  const stored = JSON.parse(before.settings) as DeviceSettings;
  const isSame = (name: string): boolean =>
    brands[driver]!.fields[name]?.schema.safeParse(settings[name] ?? '').data === stored[name];
  return isSame('address') && isSame('certificate') ? stored : {};
}

/** Checks a door's gateway and settings, and fills in the secrets that it may keep. */
export async function resolveController(
  db: Db,
  details: ControllerDetails,
  before?: Row<'doors'>,
): Promise<{ settings: DeviceSettings; deviceId: string }> {
  await checkGateway(db, details);
  const brand = brands[details.driver]!;
  const kept = keptSettings(details, before);
  const typed = { ...details.settings };
  for (const name of brand.secrets) {
    typed[name] ||= kept[name] ?? '';
    if (typed[name] || brand.fields[name]!.schema.safeParse('').success) continue;
    throw problems.invalid(
      `settings.${name}`,
      before?.driver === details.driver
        ? phrase(
            'Enter the password again, since the address, certificate or gateway changed',
            '地址、证书或网关已变更，请重新输入密码',
          )
        : phrase('Enter the controller’s password', '请输入控制器的密码'),
    );
  }
  const { settings } = parseInput(z.object({ settings: brand.settings }), { settings: typed });
  const deviceId = fingerprint(`${details.gatewayId} ${brand.relayOf(settings, details.id)}`).slice(0, 16);
  return { settings, deviceId };
}

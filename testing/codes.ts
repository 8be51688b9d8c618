import { passApi } from '@smart-community/core/passes/api';
import { HOUR, toIso } from '@smart-community/core/time';
import { standInApi } from '../cli/stand-in/api';
import { phoneKeyOf } from './phone-key';

/** Registers a key for this person, and answers what makes their My Code for a given time. */
export async function myCodeOf(person) {
  const { keyId, codeAt } = await phoneKeyOf(person);
  return Object.assign(codeAt, { keyId });
}

export function twoHourPass(world, host, doorIds: string[], extra = {}) {
  const times = { validFrom: toIso(world.now()), validTo: toIso(world.now() + 2 * HOUR) };
  return host.call(passApi.create, { body: { visitorName: 'Test Visitor', doorIds, ...times, ...extra } });
}

export async function scan(world, id: string, code: string): Promise<boolean> {
  return (await world.stranger.call(standInApi.scan, { params: { id }, body: { code } })).opened;
}

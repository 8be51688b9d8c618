import { adminSeatsOf, issueSetupLink } from '@smart-community/server/accounts/setup-links';
import { openStore } from '@smart-community/server/build-server';
import { readSettings } from '@smart-community/server/platform/settings';
import { parseArgs } from 'node:util';

export async function run(args: string[]): Promise<void> {
  const { admin } = parseArgs({ args, options: { admin: { type: 'string' } } }).values;
  const settings = readSettings(process.env);
  const baseUrl =
    settings.PUBLIC_URL ?? `${settings.TLS_CERT ? 'https' : 'http'}://localhost:${settings.PORT}`;
  const store = await openStore({ settings });
  try {
    if (admin === undefined) {
      return console.log(
        `This one-use link creates a community:\n\n  ${await issueSetupLink(store, baseUrl)}\n`,
      );
    }
    const seats = await adminSeatsOf(store.read, admin);
    if (seats.length === 0) throw new Error(`${admin} is not an admin of any community`);
    for (const { community, membershipId } of seats) {
      console.log(
        `This one-use link signs in to ${community}:\n\n  ${await issueSetupLink(store, baseUrl, membershipId)}\n`,
      );
    }
  } finally {
    await store.close();
  }
}

import { firstSetupLink } from '@smart-community/server/accounts/setup-links';
import { readSettings } from '@smart-community/server/platform/settings';
import { stopOnSignal, webRoot } from '../process';
import { buildProduct } from '../product';

export async function run(): Promise<void> {
  const { server, close } = await buildProduct({ settings: readSettings(process.env), webRoot });
  await server.listen();
  stopOnSignal(close);
  const link = await firstSetupLink(server.store, server.publicUrl());
  console.log(`Smart Community is serving at ${server.publicUrl()}`);
  if (link) console.log(`Create your community with this one-use link:\n\n  ${link}\n`);
}

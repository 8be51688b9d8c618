import { restore } from '@smart-community/server/backup';
import { readSettings } from '@smart-community/server/platform/settings';

export async function run([file]: string[]): Promise<void> {
  if (!file) throw new Error('Name the file to read: smart-community restore FILE');
  await restore(readSettings(process.env), file);
  console.log(`Restored ${file}. You can start the server.`);
}

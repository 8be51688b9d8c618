import { backUp } from '@smart-community/server/backup';
import { readSettings } from '@smart-community/server/platform/settings';

export async function run([file]: string[]): Promise<void> {
  if (!file) throw new Error('Name the file to write: smart-community backup FILE');
  await backUp(readSettings(process.env), file);
  console.log(`Saved ${file}. It holds personal data and device passwords, so keep it private.`);
}

import Database from 'better-sqlite3';
import { join } from 'node:path';

/** Claims a data folder for this process. The operating system lets go if the process dies. */
export function lockFolder(folder: string): () => void {
  const lock = new Database(join(folder, 'server.lock'), { timeout: 500 });
  try {
    lock.exec('begin exclusive');
  } catch (cause) {
    lock.close();
    throw new Error(`Another server is using ${folder}. Stop it, or use DATABASE_URL to run several.`, {
      cause,
    });
  }
  return () => lock.close();
}

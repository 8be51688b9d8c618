import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Starts the built demo on a new folder. It answers once its sample community is whole. */
export async function startDemo(): Promise<{ url: string; stop(): Promise<void> }> {
  const folder = mkdtempSync(join(tmpdir(), 'phone-demo-'));
  const demo = spawn(process.execPath, [join(__dirname, '../../../dist/cli.js'), 'demo'], {
    env: { PORT: '0', LOG_LEVEL: 'silent', DATA_DIR: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(demo, 'exit');
  const [greeting] = await Promise.race([once(demo.stdout, 'data'), ended]);
  const url = /http:\S+/.exec(greeting)?.[0];
  if (!url) throw new Error('The demo did not start');
  return {
    url,
    async stop() {
      demo.kill('SIGKILL');
      await ended;
      rmSync(folder, { recursive: true });
    },
  };
}

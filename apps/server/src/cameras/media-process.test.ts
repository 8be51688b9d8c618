import { expect, test } from 'vitest';
import { startProcess } from '../../../../testing/processes';
import { noRealVideo } from '../../../../testing/video';
import { freePorts } from './media-process';

test.skipIf(noRealVideo)('MediaMTX ends with a server that is killed outright', async () => {
  const [port] = await freePorts(1);
  const script = `
    const { runMediaMtx } = await import('${new URL('media-process.ts', import.meta.url)}');
    await runMediaMtx('mediamtx', { api: true, apiAddress: '127.0.0.1:${port}' }, ${port});
    console.log('running');`;
  const server = await startProcess(['--import=tsx', '--input-type=module', '-e', script], {}, /running/);
  const answers = () => fetch(`http://127.0.0.1:${port}/v3/paths/list`).then(Boolean, () => false);
  expect(await answers()).toBe(true);
  await server.stop('SIGKILL');
  await expect.poll(answers, { timeout: 10_000 }).toBe(false);
});

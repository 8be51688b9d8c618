const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** The app's tests talk to the real, built server and gateway. */
module.exports = async () => {
  const command = path.join(__dirname, '../../../dist/cli.js');
  const env = { PORT: '0', LOG_LEVEL: 'silent' };
  globalThis.standIn = spawn(process.execPath, [command, 'stand-in'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(globalThis.standIn.stdout, 'data');
  [process.env.STAND_IN_URL] = /http:\S+/.exec(greeting);
};

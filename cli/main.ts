#!/usr/bin/env node
import { existsSync } from 'node:fs';

type Command = { about: string; load(): Promise<{ run(args: string[]): Promise<void> }> };

const commands: Record<string, Command> = {
  serve: { about: 'Serve the API and the browser build', load: () => import('./commands/serve') },
  demo: { about: 'Serve a sample community with simulated doors', load: () => import('./commands/demo') },
  gateway: {
    about: 'Run a gateway. The first time: --server ADDRESS --pair CODE',
    load: () => import('./commands/gateway'),
  },
  'setup-link': {
    about: 'Print a link that creates a community, or with --admin ADDRESS signs an admin in',
    load: () => import('./commands/setup-link'),
  },
  backup: { about: 'Copy everything to FILE, even while serving', load: () => import('./commands/backup') },
  restore: { about: 'Fill an empty database from FILE', load: () => import('./commands/restore') },
  'stand-in': { about: 'Serve the test stand-in', load: () => import('./commands/stand-in') },
};

const [name = '--help', ...args] = process.argv.slice(2);
const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
if (command) {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await (await command.load()).run(args);
  } catch (error) {
    console.error(error instanceof Error ? error.message || error : error);
    process.exit(1);
  }
} else {
  const lines = Object.entries(commands).map(([key, { about }]) => `  ${key.padEnd(12)}${about}`);
  console.log(['Usage: smart-community COMMAND', '', ...lines].join('\n'));
  process.exitCode = name === '--help' ? 0 : 2;
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export const command = new URL('../dist/cli.js', import.meta.url).pathname;

/** Starts Node with these arguments, and resolves once it prints a line that matches `ready`. */
export async function startProcess(args: string[], env: Record<string, string>, ready: RegExp) {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines: string[] = [];
  const match = await new Promise<RegExpExecArray>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (lines.length < 100_000) lines.push(line);
      const found = ready.exec(line);
      if (found) resolve(found);
    });
    void exited.then(() => reject(new Error(`${args.join(' ')} ended early:\n${lines.join('\n')}`)));
  });
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }
  return { pid: child.pid, match, lines, stop };
}

/** The built stand-in, in a process of its own. */
export async function startBuiltStandIn(env: Record<string, string>) {
  const standIn = await startProcess(
    [command, 'stand-in'],
    { PORT: '0', LOG_LEVEL: 'error', ...env },
    /serving at (\S+)/,
  );
  return { ...standIn, url: standIn.match[1] };
}

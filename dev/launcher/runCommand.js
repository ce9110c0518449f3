import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY, TOOL_ENVIRONMENT } from './environment.js';

/** Runs a command from the repository root until it exits. `signal` interrupts it. */
export async function runCommand([command, ...commandArguments], { signal, env } = {}) {
  signal?.throwIfAborted();
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...TOOL_ENVIRONMENT, ...env },
    stdio: 'inherit',
  });
  signal?.addEventListener('abort', () => child.kill('SIGINT'));

  const [exitCode] = await once(child, 'exit');
  signal?.throwIfAborted();
  if (exitCode !== 0) {
    throw new Error(`"${command} ${commandArguments.join(' ')}" exited with code ${exitCode}.`);
  }
}

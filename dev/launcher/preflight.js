import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../addresses.js';

export function checkJava() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found. The Firestore emulator needs Java 17 or later on PATH.');
  }
}

export async function checkPortIsFree(port, serviceName) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} (${serviceName}) is in use. Stop the program that holds it.`);
  }
  await once(server.close(), 'close');
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../addresses.js';
import { ROOT_DIRECTORY, TOOL_ENVIRONMENT } from './environment.js';
import { checkJava, checkPortIsFree } from './preflight.js';

export const EMULATOR_LOG_FILE = 'emulators.log';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const LOOPBACK_CONFIG_FILE = join(ROOT_DIRECTORY, 'firebase.dev.json');
const LAN_CONFIG_FILE = join(ROOT_DIRECTORY, 'firebase.lan.json');

function writeLanConfig() {
  const loopbackConfig = readFileSync(LOOPBACK_CONFIG_FILE, 'utf8');
  writeFileSync(LAN_CONFIG_FILE, loopbackConfig.replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return LAN_CONFIG_FILE;
}

function buildArguments({ isLan, dataDirectory }) {
  return [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${isLan ? writeLanConfig() : LOOPBACK_CONFIG_FILE}`,
    dataDirectory && `--export-on-exit=${dataDirectory}`,
    dataDirectory && existsSync(dataDirectory) && `--import=${dataDirectory}`,
  ].filter(Boolean);
}

/**
 * Runs `runTask` while the emulators are up, then stops them and waits until they have exited.
 * `runTask` receives an AbortSignal that fires on Ctrl-C, or if the emulators exit early.
 *
 * @param {{ isLan?: boolean, dataDirectory?: string }} options
 */
export async function runWithEmulators(options, runTask) {
  checkJava();
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await checkPortIsFree(port, `${name} emulator`);
  }

  // Detached, so that the CLI gets exactly one SIGINT: a second one skips its cleanup.
  const cli = spawn('firebase', buildArguments(options), {
    cwd: ROOT_DIRECTORY,
    env: TOOL_ENVIRONMENT,
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const logStream = createWriteStream(join(ROOT_DIRECTORY, EMULATOR_LOG_FILE));
  cli.stdout.pipe(logStream, { end: false });
  cli.stderr.pipe(logStream, { end: false });

  const controller = new AbortController();
  const exited = once(cli, 'exit').finally(() => controller.abort());
  const abortTask = () => controller.abort();
  STOP_SIGNALS.forEach((signal) => process.on(signal, abortTask));

  const ready = new Promise((resolve) => {
    createInterface(cli.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
    });
  });
  await Promise.race([ready, exited]);
  if (cli.exitCode !== null) throw new Error(`The emulators exited; see ${EMULATOR_LOG_FILE}.`);

  try {
    return await runTask(controller.signal);
  } finally {
    cli.kill('SIGINT');
    await exited;
    STOP_SIGNALS.forEach((signal) => process.off(signal, abortTask));
  }
}

/** Runs `runTask` without firing Firestore triggers, as a restore from backup would. */
export async function runWithoutTriggers(runTask) {
  const hubUrl = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.hub}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await runTask();
  } finally {
    await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}

/** Starts the workers of the given callables, whose first call otherwise takes seconds. */
export function warmUpCallables(names) {
  const baseUrl = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;
  return Promise.all(names.map((name) => fetch(`${baseUrl}/${name}`, { method: 'OPTIONS' })));
}

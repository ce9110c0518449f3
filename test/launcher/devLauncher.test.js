import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { APP_PORT, EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/addresses.js';
import { DEMO_CHORES } from '../../dev/demo/demoChores.js';
import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { checkPortIsFree } from '../../dev/launcher/preflight.js';
import { connectToProject } from '../support/emulatorProject.js';
import { waitUntil } from '../support/waitUntil.js';

const DATA_DIRECTORY = '.cache/launcher-test-data';
const LAUNCHER_ARGUMENTS = ['dev/start.js', `--data-directory=${DATA_DIRECTORY}`];
const START_TIMEOUT_MS = 180_000;

const runToFailure = (env) =>
  spawnSync(process.execPath, LAUNCHER_ARGUMENTS, { env, encoding: 'utf8' });

/** Starts the launcher, reads what it serves, and stops it as Ctrl-C in a terminal would. */
async function runSession() {
  const launcher = spawn(process.execPath, LAUNCHER_ARGUMENTS, { detached: true });
  const exited = once(launcher, 'exit');
  const chunks = [];
  launcher.stdout.on('data', (chunk) => chunks.push(chunk));
  const project = connectToProject(PROJECT_ID);

  try {
    const response = await waitUntil(
      () => fetch(`http://localhost:${APP_PORT}/?platform=web`),
      START_TIMEOUT_MS,
    );
    const chores = await project.firestore.collectionGroup('chores').get();
    return {
      html: await response.text(),
      choreIds: chores.docs.map(({ id }) => id),
      output: chunks.join(''),
    };
  } finally {
    await project.close();
    process.kill(-launcher.pid, 'SIGINT');
    await exited;
  }
}

test('missing Java gets one line', () => {
  assert.match(runToFailure({ PATH: '' }).stderr, /^Java was not found\..*\n$/);
});

test('a taken port gets one line', async (context) => {
  const server = createServer().listen(EMULATOR_PORTS.firestore, LOOPBACK_HOST);
  context.after(() => server.close());
  await once(server, 'listening');

  assert.match(
    runToFailure(process.env).stderr,
    /^Port 8080 \(firestore emulator\) is in use\..*\n$/,
  );
});

test('npm run dev', async (context) => {
  rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  mkdirSync('.cache', { recursive: true });
  const firstRun = await runSession();

  await context.test('serves the app', () => {
    assert.match(firstRun.html, /<title>Twomugs<\/title>/);
  });

  await context.test('prints both test logins', () => {
    for (const { email } of TEST_LOGINS) assert.ok(firstRun.output.includes(email));
  });

  await context.test('seeds the demo chores', () => {
    assert.equal(firstRun.choreIds.length, DEMO_CHORES.length);
  });

  await context.test('frees every port after Ctrl-C', async () => {
    for (const [name, port] of Object.entries({ ...EMULATOR_PORTS, app: APP_PORT })) {
      await assert.doesNotReject(checkPortIsFree(port, name));
    }
  });

  await context.test('keeps the data for the next run', async () => {
    assert.deepEqual((await runSession()).choreIds, firstRun.choreIds);
  });
});

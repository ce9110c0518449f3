import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createHandlers } from '@twomugs/backend/createHandlers';

import { APP_PORT } from './addresses.js';
import { seedDemoHousehold } from './demo/seedDemoHousehold.js';
import { TEST_LOGINS } from './demo/testLogins.js';
import { createDevServices } from './functions/createDevServices.js';
import { EMULATOR_LOG_FILE, runWithEmulators, warmUpCallables } from './launcher/emulators.js';
import { connectAdminSdkToEmulators } from './launcher/environment.js';
import { checkPortIsFree } from './launcher/preflight.js';
import { runCommand } from './launcher/runCommand.js';

const COMMAND_OPTIONS = {
  lan: { type: 'boolean', default: false },
  'data-directory': { type: 'string', default: join(import.meta.dirname, '.data') },
};
const MINUTE_MS = 60_000;

// The Functions emulator never fires a schedule, so the same handlers run here on the minute.
function startScheduler(handlers) {
  const runHandlers = () => {
    Promise.all([handlers.sendDueMessages(), handlers.resumeInterruptedJobs()]).catch(
      console.error,
    );
    startScheduler(handlers);
  };
  setTimeout(runHandlers, MINUTE_MS - (Date.now() % MINUTE_MS) + 100);
}

function listExpoGoUrls() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${APP_PORT}`);
}

function printInstructions(isLan) {
  console.log(`\nTwomugs: http://localhost:${APP_PORT}`);
  if (isLan) console.log(`Expo Go: ${listExpoGoUrls().join(' or ')}`);
  for (const { email, password } of TEST_LOGINS) console.log(`Test login: ${email} / ${password}`);
  console.log('Use a private window for the second partner. Ctrl-C stops and saves the data.\n');
}

async function runApp(isLan, signal) {
  connectAdminSdkToEmulators();
  const services = createDevServices();
  const { users } = await services.auth.listUsers(1);
  if (users.length === 0) await seedDemoHousehold(services);
  await warmUpCallables(['createHousehold', 'joinHousehold']);
  startScheduler(createHandlers(services));

  printInstructions(isLan);
  const hostFlag = isLan ? '--lan' : '--localhost';
  await runCommand(['expo', 'start', 'dev/app', hostFlag, `--port=${APP_PORT}`], { signal });
}

try {
  const { lan: isLan, 'data-directory': dataDirectory } = parseArgs({
    options: COMMAND_OPTIONS,
  }).values;
  await checkPortIsFree(APP_PORT, 'Expo');
  console.log(`Starting the Firebase emulators (log: ${EMULATOR_LOG_FILE})…`);
  await runWithEmulators({ isLan, dataDirectory }, (signal) => runApp(isLan, signal));
} catch (error) {
  if (error.name !== 'AbortError') {
    console.error(error.message);
    process.exitCode = 1;
  }
}
process.exit();

// Runs the default suites, or those named: `npm test -- unit browser`.
import { readdirSync } from 'node:fs';

import { runWithEmulators } from '../dev/launcher/emulators.js';
import { runCommand } from '../dev/launcher/runCommand.js';
import { selectByArguments } from './support/selectByArguments.js';
import { exportEmulatorBuild, exportReleaseBuild } from './support/appBuilds.js';

function runNodeTests(directories, signal) {
  const testFiles = directories.flatMap((directory) =>
    readdirSync(directory)
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => `${directory}/${name}`),
  );
  return runCommand(
    ['node', '--test', '--test-reporter=spec', '--test-concurrency=3', ...testFiles],
    { signal },
  );
}

async function runBrowserTests(directory) {
  await exportEmulatorBuild();
  await runWithEmulators({}, (signal) => runCommand(['playwright', 'test', directory], { signal }));
}

const DEFAULT_SUITES = {
  unit: () => runNodeTests(['domain', 'test/sync', 'test/source']),
  native: () => runCommand(['jest', '--config=mobile-app/jest.config.cjs']),
  backend: () =>
    runWithEmulators({}, (signal) => runNodeTests(['test/rules', 'test/backend'], signal)),

  browser: () => runBrowserTests('test/browser'),

  async release() {
    await runCommand(['npm', 'run', 'build', '--workspace=backend']);
    await exportReleaseBuild('all');
    await runCommand(['playwright', 'test', 'test/release']);
  },
};

// These run only when named, which keeps CI within 20 minutes on two cores.
const SLOW_SUITES = {
  launcher: () => runNodeTests(['test/launcher']),
  month: () => runBrowserTests('test/month'),
  scale: () => runWithEmulators({}, (signal) => runNodeTests(['test/scale'], signal)),
};

try {
  for (const [name, runSuite] of selectByArguments(DEFAULT_SUITES, SLOW_SUITES)) {
    console.time(`Suite ${name} passed in`);
    await runSuite();
    console.timeEnd(`Suite ${name} passed in`);
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

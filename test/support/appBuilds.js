import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { runCommand } from '../../dev/launcher/runCommand.js';

const OUTPUT_DIRECTORY = '.cache/export';

export const EMULATOR_BUILD_DIRECTORY = `dev/app/${OUTPUT_DIRECTORY}`;
export const RELEASE_BUILD_DIRECTORY = `mobile-app/${OUTPUT_DIRECTORY}`;

/** The dev entry, which talks to the emulators, minified for the web. */
export function exportEmulatorBuild() {
  return runCommand([
    'expo',
    'export',
    '--platform=web',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    'dev/app',
  ]);
}

/** The release entry, with the settings of a Firebase project that does not exist. */
export function exportReleaseBuild(platform) {
  const env = parseEnv(readFileSync('test/release/example.env', 'utf8'));
  return runCommand(
    ['expo', 'export', `--platform=${platform}`, `--output-dir=${OUTPUT_DIRECTORY}`, 'mobile-app'],
    { env },
  );
}

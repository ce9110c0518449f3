import { runCommand } from '../../dev/launcher/runCommand.js';

/** The dev entry, minified, which talks to the emulators. */
export const EMULATOR_BUILD = { project: 'dev/app', directory: 'dev/app/.cache/web' };

/** The release entry, with the settings of a Firebase project that does not exist. */
export const CONFIGURED_RELEASE_BUILD = {
  project: 'mobile-app',
  directory: 'mobile-app/.cache/web',
  env: {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'example-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'example-app',
  },
};

export function exportWebBuild({ project, env }) {
  return runCommand(['expo', 'export', '--platform=web', '--output-dir=.cache/web', project], {
    env,
  });
}

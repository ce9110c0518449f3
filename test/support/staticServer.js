import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../../dev/addresses.js';
import { ROOT_DIRECTORY } from '../../dev/launcher/environment.js';

/** The minified web export of the dev entry, which talks to the emulators. */
export const EMULATOR_BUILD = {
  directory: 'dev/app/dist',
  command: ['expo', 'export', 'dev/app', '--platform=web'],
};

/** Serves a web build on a free loopback port. */
export async function serveDirectory(directory) {
  const server = createServer(sirv(join(ROOT_DIRECTORY, directory), { etag: true }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../../dev/addresses.js';
import { ROOT_DIRECTORY } from '../../dev/launcher/environment.js';

/** Serves a web build on a free loopback port. */
export async function serveDirectory(directory) {
  const server = createServer(sirv(join(ROOT_DIRECTORY, directory), { etag: true }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

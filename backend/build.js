// A deploy uploads only dist/, so the domain is bundled in and dist/ gets its own package.json.
import { rm, writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import backendPackage from './package.json' with { type: 'json' };

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/host/index.js'],
  outfile: 'dist/index.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node22',
  external: EXTERNAL_PACKAGES,
  logLevel: 'info',
});

const deployedPackage = {
  name: 'twomugs-functions',
  version: backendPackage.version,
  private: true,
  type: 'module',
  main: 'index.js',
  dependencies: Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, backendPackage.dependencies[name]]),
  ),
};
await writeFile('dist/package.json', JSON.stringify(deployedPackage, null, 2));

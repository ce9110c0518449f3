import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import { ROOT_DIRECTORY } from '../../dev/launcher/environment.js';

function readFiles(directory, namePattern) {
  const absoluteDirectory = join(ROOT_DIRECTORY, 'mobile-app', directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => ({ name, text: readFileSync(join(absoluteDirectory, name), 'utf8') }));
}

function listKeys(value, key) {
  if (typeof value === 'string') return [key.replace(/_\w+$/, '')];
  return Object.entries(value).flatMap(([name, child]) => listKeys(child, `${key}.${name}`));
}

const localeFiles = readFiles('i18n/en', /\.json$/).map(({ name, text }) => [
  basename(name, '.json'),
  JSON.parse(text),
]);
const definedKeys = localeFiles.flatMap(([group, translations]) => listKeys(translations, group));
const source = ['app', 'features', 'shared']
  .flatMap((directory) => readFiles(directory, /(?<!\.test)\.jsx?$/))
  .map(({ text }) => text)
  .join('\n');

// Matches 'chores.title' and `chores.every.${repeat}`; an interpolation stands for any one segment.
const keyLiteral = new RegExp(
  `['\`]((?:${localeFiles.map(([group]) => group).join('|')})\\.[^'\`\\s]+)['\`]`,
  'g',
);
const usedPatterns = [...source.matchAll(keyLiteral)].map(
  ([, key]) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '[^.]+')}$`),
);

test('every key that the code uses is translated', () => {
  assert.deepEqual(
    usedPatterns.filter((pattern) => !definedKeys.some((key) => pattern.test(key))),
    [],
  );
});

test('every translation is used by the code', () => {
  assert.deepEqual(
    definedKeys.filter((key) => !usedPatterns.some((pattern) => pattern.test(key))),
    [],
  );
});

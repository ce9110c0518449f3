import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { PROJECT_ID, PUSH_MESSAGES, PUSH_PERMISSION_KEY } from '../../dev/addresses.js';
import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { serveDirectory } from '../support/staticServer.js';
import { RELEASE_BUILD_DIRECTORY } from '../support/appBuilds.js';

// One string from each part of dev/. Strings survive both minification and bytecode.
const DEV_STRINGS = [
  PROJECT_ID,
  PUSH_MESSAGES,
  PUSH_PERMISSION_KEY,
  'demo-robin',
  'Descale the kettle',
  ...TEST_LOGINS.flatMap(({ email, password }) => [email, password]),
];
const SHIPPED_STRING = 'Household already has two members';

function readDirectoryContents(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join('');
}

for (const directory of [
  ...['android', 'ios', 'web'].map(
    (platform) => `${RELEASE_BUILD_DIRECTORY}/_expo/static/js/${platform}`,
  ),
  'backend/dist',
]) {
  test(`${directory} holds the product and nothing from dev/`, () => {
    const contents = readDirectoryContents(directory);
    expect([SHIPPED_STRING, ...DEV_STRINGS].filter((text) => contents.includes(text))).toEqual([
      SHIPPED_STRING,
    ]);
  });
}

test('the built functions include both schedules', async () => {
  const functions = await import(join(process.cwd(), 'backend/dist/index.js'));
  expect(Object.keys(functions)).toEqual(
    expect.arrayContaining(['sendDueMessages', 'resumeInterruptedJobs']),
  );
});

test('the web build, given settings, opens on Welcome without stand-ins', async ({ page }) => {
  const server = await serveDirectory(RELEASE_BUILD_DIRECTORY);
  await page.goto(server.url);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with' })).toHaveCount(0);
  server.close();
});

import { test as baseTest, expect } from '@playwright/test';

import { PROJECT_ID } from '../../../dev/addresses.js';
import { connectToProject } from '../../support/emulatorProject.js';
import { seedHousehold } from '../../support/seedHousehold.js';
import { serveDirectory } from '../../support/staticServer.js';
import { EMULATOR_BUILD_DIRECTORY } from '../../support/appBuilds.js';
import { Phone } from './Phone.js';

// What Chromium and the Firestore SDK log about a failed or rejected request.
const NETWORK_LOG_PATTERN = /Failed to load resource|@firebase\/firestore/;

export const test = baseTest.extend({
  appUrl: [
    async ({}, provide) => {
      const server = await serveDirectory(EMULATOR_BUILD_DIRECTORY);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  project: [
    async ({}, provide) => {
      const project = connectToProject(PROJECT_ID);
      await provide(project);
      await project.close();
    },
    { scope: 'worker' },
  ],

  /** Opens signed-out phones. Any other console error or warning fails the test. */
  async openPhone({ browser, appUrl }, provide) {
    const phones = [];
    await provide(async ({ url = appUrl, ...options } = {}) => {
      const phone = await Phone.open(browser, url, options);
      phones.push(phone);
      return phone;
    });

    await Promise.all(phones.map(({ page }) => page.context().close()));
    const problems = phones.flatMap(({ consoleProblems }) => consoleProblems);
    expect(problems.filter((text) => !NETWORK_LOG_PATTERN.test(text))).toEqual([]);
  },

  /** Seeds a household and signs Alex in. `openSam` signs Sam in on a second phone. */
  async startHousehold({ project, openPhone }, provide) {
    async function openSignedIn(login, device) {
      const phone = await openPhone(device);
      await phone.signIn(login);
      return phone;
    }

    await provide(async ({ device, ...contents } = {}) => {
      const { alex, sam, ...server } = await seedHousehold(project, contents);
      return {
        ...server,
        logins: { alex, sam },
        alex: await openSignedIn(alex, device),
        openSam: (samDevice = device) => openSignedIn(sam, samDevice),
      };
    });
  },
});

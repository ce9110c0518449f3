import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { PAST_MORNING } from '../support/fixtures.js';
import { TOUR_CONTENTS, tourHousehold, tourOnboarding } from './support/screenTour.js';
import { test } from './support/test.js';

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

// Polls, because a sheet or toast has a lower contrast while it animates in.
const createInspector =
  ({ page }) =>
  (screenName) =>
    expect.poll(() => listViolations(page), { message: screenName }).toEqual([]);

for (const colorScheme of ['light', 'dark']) {
  test(`onboarding has no axe violation in ${colorScheme}`, async ({ openPhone }) => {
    const phone = await openPhone({ colorScheme, time: PAST_MORNING });
    await tourOnboarding(phone, createInspector(phone));
  });

  test(`the household's screens have no axe violation in ${colorScheme}`, async ({
    startHousehold,
  }) => {
    const { alex } = await startHousehold({ ...TOUR_CONTENTS, device: { colorScheme } });
    await tourHousehold(alex, createInspector(alex));
  });
}

for (const width of [320, 1024]) {
  test(`long, emoji and right-to-left titles fit their rows at ${width} wide`, async ({
    startHousehold,
  }) => {
    const titles = ['W'.repeat(60), '🧹'.repeat(30), 'تنظيف المطبخ وغسل الصحون بعد العشاء'];
    const { alex } = await startHousehold({
      chores: titles.map((title) => ({ title })),
      device: { viewport: { width, height: 900 } },
    });

    for (const title of titles) {
      await expect(alex.getText(title)).toBeInViewport({ ratio: 1 });
      expect(
        await alex.getText(title).evaluate((element) => element.scrollWidth - element.clientWidth),
      ).toBe(0);
    }
  });
}

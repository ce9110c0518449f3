import { expect } from '@playwright/test';

import { ALEX, createRange, parseZonedTime, SAM } from '../support/fixtures.js';
import { test } from './support/test.js';

const expectCurrentWeek = (phone, counts) =>
  expect(phone.getByRole('img', new RegExp(`^Week of 11 Jan: ${counts}\\.`))).toBeVisible();

test('check 11: the bars show 3 and 1 for the current week', async ({ startHousehold }) => {
  const { alex } = await startHousehold({
    completions: [ALEX, ALEX, ALEX, SAM].map((completedBy) => ({ completedBy })),
  });
  await alex.openTab('Progress');

  await expectCurrentWeek(alex, 'Alex 3, Sam 1');
  expect((await alex.page.locator('svg text').allTextContents()).slice(-3)).toEqual([
    '3',
    '1',
    '11 Jan',
  ]);
});

test('the on-time rate covers the chosen period', async ({ startHousehold }) => {
  const oldLateCompletion = {
    completedAt: parseZonedTime('2026-11-02 10:00').getTime(),
    onTime: false,
  };
  const { alex } = await startHousehold({ completions: [{}, oldLateCompletion] });
  await alex.openTab('Progress');
  await expect(alex.getByRole('group', 'Alex: 100% on time')).toBeVisible();
  await expect(alex.getByRole('group', /^Sam/)).toContainText('–');

  await alex.choose('12 weeks');
  await expect(alex.getByRole('group', 'Alex: 50% on time')).toBeVisible();
});

test('5 completions, 1 undo, 2 skips and 3 edits make a bar of 4 on both phones', async ({
  startHousehold,
}) => {
  const { alex, openSam } = await startHousehold({ chores: [{ repeat: 'daily', assignee: ALEX }] });
  await alex.openRow('Take out bins');
  const buttonNames = [
    ...Array(5).fill('Complete'),
    'Mark not done',
    ...Array(2).fill('Skip this occurrence'),
  ];
  for (const buttonName of buttonNames) await alex.press(buttonName);
  for (const index of createRange(3)) {
    await alex.press('Edit');
    await alex.getField('Notes').fill(`Edit ${index}`);
    await alex.press('Save');
  }
  await alex.press('Back');

  for (const phone of [alex, await openSam()]) {
    await phone.openTab('Progress');
    await expectCurrentWeek(phone, 'Alex 4, Sam 0');
  }
});

test('the streak drops to 0 when a chore becomes overdue', async ({ startHousehold }) => {
  const { alex } = await startHousehold({
    chores: [{}],
    completions: [{}],
    lastOverdueOn: '2027-01-06',
  });
  await alex.openTab('Progress');
  await expect(alex.getText('5-day streak')).toBeVisible();

  await alex.advanceTo('2027-01-12 00:00');
  await expect(alex.getText('0-day streak')).toBeVisible();
});

test('offline, it counts a pending completion and says that it may be incomplete', async ({
  startHousehold,
}) => {
  const { alex } = await startHousehold({ chores: [{}] });
  await alex.restartOffline();
  await alex.getCheckbox('Take out bins').click();
  await alex.openTab('Progress');

  await expectCurrentWeek(alex, 'Alex 1, Sam 0');
  await expect(alex.getText('may be incomplete')).toBeVisible();
});

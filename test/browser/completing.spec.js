import { expect } from '@playwright/test';
import { getHouseholdPath, getUserPath } from '@twomugs/domain';

import { createRange } from '../support/fixtures.js';
import { test } from './support/test.js';

const DAILY = { repeat: 'daily' };
const TWO_DAILY_CHORES = [
  { ...DAILY, title: 'Dishes' },
  { ...DAILY, title: 'Plants' },
];
const OFFLINE_BANNER = 'Offline – changes will sync';

test("check 8: a completion leaves the partner's Today and notifies them", async ({
  project,
  startHousehold,
}) => {
  const { alex, openSam, logins } = await startHousehold({ chores: [{}] });
  const sam = await openSam();
  const samUser = project.firestore.doc(getUserPath(logins.sam.uid));
  await expect.poll(async () => (await samUser.get()).get('pushTokens')).toHaveLength(1);

  await alex.getCheckbox('Take out bins').click();
  await expect(sam.getCheckbox('Take out bins')).toHaveCount(0, { timeout: 5000 });
  await expect(sam.getText('Alex did “Take out bins”')).toBeVisible();

  await sam.press('Take out bins. Completed by Alex');
  await expect(sam.getByRole('heading', 'Take out bins')).toBeVisible();
});

test('check 9: an offline completion reaches the partner after reconnecting', async ({
  startHousehold,
}) => {
  const { alex, openSam, readCompletions } = await startHousehold({ chores: [DAILY] });
  const sam = await openSam();
  await alex.goOffline();
  await expect(alex.getText(OFFLINE_BANNER)).toBeVisible();
  await alex.getCheckbox('Take out bins').click();
  await expect(alex.getText('Waiting to sync')).toBeVisible();
  expect(await readCompletions()).toEqual([]);

  await alex.goOnline();
  await expect(sam.getButton('1 done, 0 to go')).toBeVisible();
  await expect(alex.getText(OFFLINE_BANNER)).toHaveCount(0);
});

test('check 10: Undo restores the date and leaves no completion', async ({ startHousehold }) => {
  const { alex, readChores, readCompletions } = await startHousehold({ chores: [DAILY] });
  await alex.getCheckbox('Take out bins').click();
  await alex.press('Undo: Take out bins');

  await alex.expectAgenda(['Due today, 1', 'Take out bins']);
  await expect.poll(readChores).toMatchObject([{ nextDue: '2027-01-11', revision: 3 }]);
  expect(await readCompletions()).toEqual([]);
});

for (const tapGapMs of [0, 450]) {
  test(`a second tap after ${tapGapMs} ms completes nothing more`, async ({ startHousehold }) => {
    const { alex, readCompletions } = await startHousehold({ chores: TWO_DAILY_CHORES });
    const { x, y } = await alex.getCheckbox('Dishes').boundingBox();
    await alex.pauseClock();
    await alex.page.mouse.click(x + 20, y + 20);
    await alex.page.clock.runFor(tapGapMs);
    await alex.page.mouse.click(x + 20, y + 20);
    await alex.page.clock.resume();

    await alex.expectAgenda(['Due today, 1', 'Plants', 'Next 7 days, 1', 'Tomorrow', 'Dishes']);
    await expect.poll(readCompletions).toMatchObject([{ choreTitle: 'Dishes' }]);
  });
}

test('the partner who completes second is told', async ({ startHousehold }) => {
  const { alex, openSam, readCompletions } = await startHousehold({ chores: [{}] });
  const sam = await openSam();
  await sam.restartOffline();
  await sam.getCheckbox('Take out bins').click();
  await alex.getCheckbox('Take out bins').click();
  await expect.poll(readCompletions).toHaveLength(1);
  await sam.goOnline();

  await expect(sam.getText('Already completed by your partner')).toBeVisible();
  expect(await readCompletions()).toHaveLength(1);
});

test('a completion of a deleted chore is dropped with a notice', async ({ startHousehold }) => {
  const { alex, openSam, readChores, readCompletions } = await startHousehold({ chores: [DAILY] });
  await alex.restartOffline();
  await alex.getCheckbox('Take out bins').click();
  await (await openSam()).deleteChore('Take out bins');
  await expect.poll(readChores).toEqual([]);
  await alex.goOnline();

  await expect(alex.getText('This chore was deleted, so your change was dropped')).toBeVisible();
  expect(await readCompletions()).toEqual([]);
});

test('a cold start without network shows all 35 chores and the banner', async ({
  startHousehold,
}) => {
  const { alex } = await startHousehold({ chores: createRange(35).map(() => DAILY) });
  await alex.restartOffline();

  await expect(alex.getByRole('heading', 'Due today, 35')).toBeVisible();
  await expect(alex.getText(OFFLINE_BANNER)).toBeVisible();
});

test('a chore added and completed offline survives a restart', async ({ startHousehold }) => {
  const { alex, readCompletions } = await startHousehold();
  await alex.goOffline();
  await alex.addChore({ title: 'Wash up', options: ['Daily'] });
  await alex.getCheckbox('Wash up').click();
  await alex.page.reload();
  await expect(alex.getButton('1 done, 0 to go')).toBeVisible();

  await alex.goOnline();
  await expect.poll(readCompletions).toMatchObject([{ choreTitle: 'Wash up' }]);
});

test('a rejected write stays until Retry sends it', async ({ project, startHousehold }) => {
  const { alex, household, readChores } = await startHousehold({ isOverChoreLimit: true });
  await alex.addChore({ title: 'Wash up' });
  await expect(alex.getText('The server refused this change')).toBeVisible();

  await project.firestore.doc(getHouseholdPath(household.id)).update({ isOverChoreLimit: false });
  await alex.press('Review');
  await alex.press('Retry');
  await expect.poll(readChores).toMatchObject([{ title: 'Wash up' }]);
});

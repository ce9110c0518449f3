import { expect } from '@playwright/test';

import { parseZonedTime } from '../support/fixtures.js';
import { test } from './support/test.js';

const getNextDue = (phone) => phone.getByRole('group', /^Next due/);

async function openDetail(startHousehold, chore, device) {
  const household = await startHousehold({ chores: [chore], device });
  await household.alex.openTab('All chores');
  await household.alex.openRow('Take out bins');
  return household;
}

test('check 5: completing Monday of Mon/Thu gives Thursday, on time', async ({
  startHousehold,
}) => {
  const { alex, readCompletions } = await openDetail(startHousehold, {
    repeat: 'weekly',
    weekdays: [1, 4],
  });
  await alex.getButton('Complete').dblclick();

  await expect(getNextDue(alex)).toContainText('Thu 14 Jan');
  await expect
    .poll(readCompletions)
    .toMatchObject([{ occurrenceDate: '2027-01-11', onTime: true }]);
});

test('check 6: completing 31 January gives the last day of February', async ({
  startHousehold,
}) => {
  const { alex, readChores } = await openDetail(startHousehold, {
    repeat: 'monthly',
    monthDay: 31,
    startDate: '2027-01-31',
  });
  await alex.press('Complete');

  await expect(getNextDue(alex)).toContainText('Sun 28 Feb');
  await expect.poll(readChores).toMatchObject([{ nextDue: '2027-02-28' }]);
});

test('Skip advances the chore and shows in its history', async ({ startHousehold }) => {
  const { alex, readCompletions } = await openDetail(startHousehold, { repeat: 'daily' });
  await alex.press('Skip this occurrence');

  await expect(getNextDue(alex)).toContainText('Tomorrow');
  await expect(alex.page.getByRole('listitem')).toContainText(/Alex.*Today at 10:0\d.*Skipped/);
  await expect.poll(readCompletions).toMatchObject([{ kind: 'skipped' }]);
});

test('Catch up keeps the latest missed date', async ({ startHousehold }) => {
  const chore = { repeat: 'weekly', weekdays: [1], startDate: '2027-01-04' };
  const { alex, readCompletions } = await openDetail(startHousehold, chore, {
    time: parseZonedTime('2027-01-20 10:00'),
  });
  await expect(getNextDue(alex)).toContainText('3 missed');
  await alex.press('Catch up');

  await expect(getNextDue(alex)).toContainText('Mon 18 Jan');
  await expect
    .poll(readCompletions)
    .toMatchObject([{ kind: 'skipped', throughDate: '2027-01-11' }]);
});

test("pausing and resuming after today's completion is due tomorrow", async ({
  startHousehold,
}) => {
  const { alex, readChores } = await openDetail(startHousehold, { repeat: 'daily' });
  for (const buttonName of ['Complete', 'Pause', 'Resume']) await alex.press(buttonName);

  await expect(getNextDue(alex)).toContainText('Tomorrow');
  await expect.poll(readChores).toMatchObject([{ nextDue: '2027-01-12', revision: 4 }]);
});

test('a finished one-off is found after a restart and marked not done', async ({
  startHousehold,
}) => {
  const { alex, readCompletions } = await openDetail(startHousehold, {});
  await alex.press('Complete');
  await expect.poll(readCompletions).toHaveLength(1);
  await alex.page.reload();

  await alex.openTab('All chores');
  await alex.press('Finished');
  await alex.openRow('Take out bins');
  await alex.press('Mark not done');

  await expect(getNextDue(alex)).toContainText('Today');
  await expect.poll(readCompletions).toEqual([]);
});

test("it follows the partner's completion, which only the partner can undo", async ({
  startHousehold,
}) => {
  const { alex, openSam } = await openDetail(startHousehold, {});
  await (await openSam()).getCheckbox('Take out bins').click();

  await expect(alex.getByRole('group', 'Status: Finished')).toBeVisible();
  await expect(alex.page.getByRole('listitem')).toContainText('Sam');
  await expect(alex.getButton('Mark not done')).toHaveCount(0);
});

test('it says so when the partner deletes the chore', async ({ startHousehold }) => {
  const { alex, openSam } = await openDetail(startHousehold, {});
  await (await openSam()).deleteChore('Take out bins');

  await expect(alex.getByRole('heading', 'This chore was deleted')).toBeVisible();
});

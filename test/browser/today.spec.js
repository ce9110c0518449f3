import { expect } from '@playwright/test';

import { ALEX, createRange, parseZonedTime, SAM } from '../support/fixtures.js';
import { test } from './support/test.js';

const DAILY = { repeat: 'daily' };

async function swipeRow({ page }, title, distance) {
  const { x, y } = await page.getByText(title).boundingBox();
  await page.mouse.move(x + 120, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 120 + distance, y + 10, { steps: 12 });
  await page.mouse.up();
}

test('check 7: a chore due yesterday is overdue in red, and completes late', async ({
  startHousehold,
}) => {
  const { alex, readCompletions } = await startHousehold({ chores: [{ startDate: '2027-01-10' }] });
  await alex.expectAgenda(['Overdue, 1', 'Take out bins']);
  await expect(alex.getText('1 day late')).toHaveCSS('color', 'rgb(220, 19, 19)');

  await alex.getCheckbox('Take out bins').click();
  await expect.poll(readCompletions).toMatchObject([{ onTime: false }]);
});

test('at midnight rows and date headings move, without a write', async ({ startHousehold }) => {
  const { alex, readChores } = await startHousehold({
    chores: [{}, { title: 'Dentist', startDate: '2027-01-13' }],
  });
  await alex.expectAgenda([
    'Due today, 1',
    'Take out bins',
    'Next 7 days, 1',
    'Wednesday 13 January',
    'Dentist',
  ]);

  await alex.advanceTo('2027-01-12 00:00');
  await alex.expectAgenda(['Overdue, 1', 'Take out bins', 'Next 7 days, 1', 'Tomorrow', 'Dentist']);
  expect(await readChores()).toMatchObject([{ revision: 1 }, { revision: 1 }]);
});

test('a row moves to Overdue when its time passes', async ({ startHousehold }) => {
  const { alex } = await startHousehold({ chores: [{ dueTime: '19:00' }] });
  await alex.advanceTo('2027-01-11 19:01');
  await alex.expectAgenda(['Overdue, 1', 'Take out bins']);
});

test('a phone in Tokyo shows the same sections as New York, and says why', async ({
  startHousehold,
}) => {
  const timezone = 'America/New_York';
  const time = parseZonedTime('2027-01-11 11:00', timezone);
  const { alex, openSam } = await startHousehold({
    timezone,
    chores: [{ dueTime: '12:00' }],
    device: { time, timezoneId: timezone },
  });
  const sam = await openSam({ time, timezoneId: 'Asia/Tokyo' });

  for (const phone of [alex, sam]) await phone.expectAgenda(['Due today, 1', 'Take out bins']);
  await expect(sam.getText('Times are home time')).toBeVisible();
  await expect(alex.getText('Times are home time')).toHaveCount(0);
});

test("dates and times follow the phone's locale", async ({ startHousehold }) => {
  const { alex } = await startHousehold({
    chores: [{ dueTime: '19:00' }],
    device: { locale: 'en-US' },
  });
  await expect(alex.getText('Monday, January 11')).toBeVisible();
  await expect(alex.getText(/7:00\sPM/)).toBeVisible();
});

test('a filter includes "either" chores, and is remembered', async ({ startHousehold }) => {
  const { alex } = await startHousehold({
    chores: [
      { title: 'Cook', assignee: ALEX },
      { title: 'Dust', assignee: SAM },
      { title: 'Shop' },
    ],
  });
  await alex.choose('Mine');
  await alex.expectAgenda(['Due today, 2', 'Cook', 'Shop']);
  await alex.choose("Partner's");
  await alex.page.reload();
  await alex.expectAgenda(['Due today, 2', 'Dust', 'Shop']);
});

test('the summary opens who did what today', async ({ startHousehold }) => {
  const { alex } = await startHousehold({
    chores: [{}],
    completions: [{ completedBy: SAM, choreTitle: 'Dishes' }],
  });
  await alex.press('1 done, 1 to go');
  await expect(alex.page.getByRole('listitem')).toContainText(/Dishes.*Sam at 10:00/);
});

for (const [direction, distance, expectedKind] of [
  ['right', 150, 'done'],
  ['left', -150, 'skipped'],
]) {
  test(`swiping ${direction} records "${expectedKind}" and stays on Today`, async ({
    startHousehold,
  }) => {
    const { alex, readCompletions } = await startHousehold({ chores: [DAILY] });
    await swipeRow(alex, 'Take out bins', distance);

    await expect.poll(readCompletions).toMatchObject([{ kind: expectedKind }]);
    await expect(alex.getByRole('heading', 'Tomorrow')).toBeVisible();
  });
}

test('one Catch up covers several chores, and one Undo reverts them all', async ({
  startHousehold,
}) => {
  const { alex, readChores } = await startHousehold({
    chores: [
      { ...DAILY, startDate: '2027-01-01' },
      { ...DAILY, startDate: '2027-01-08' },
    ],
  });
  await alex.press('Catch up');
  await alex.press('Skip 13 missed dates');
  await expect(alex.getByRole('heading', 'Due today, 2')).toBeVisible();
  await alex.press('Undo');

  await expect.poll(readChores).toMatchObject([
    { nextDue: '2027-01-01', revision: 3 },
    { nextDue: '2027-01-08', revision: 3 },
  ]);
});

test('a chore can be completed from the keyboard, with reduced motion', async ({
  startHousehold,
}) => {
  const { alex } = await startHousehold({ chores: [{}], device: { reducedMotion: 'reduce' } });
  await alex.getByRole('radio', "Partner's").focus();
  await alex.page.keyboard.press('Tab');
  await alex.page.keyboard.press('Space');

  await expect(alex.getText('All done for today')).toBeVisible();
});

test('the last row scrolls clear of the tab bar', async ({ startHousehold }) => {
  const { alex } = await startHousehold({
    chores: createRange(12).map((index) => ({ title: `Chore ${index + 10}` })),
  });
  const tabBar = await alex.page.getByRole('tablist').boundingBox();
  await alex.page.mouse.move(200, 400);

  await expect(async () => {
    await alex.page.mouse.wheel(0, 2000);
    const { y, height } = await alex.getCheckbox('Chore 21').boundingBox();
    expect(y + height).toBeLessThan(tabBar.y);
  }).toPass();
});

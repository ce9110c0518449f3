// Walks through the screens and sheets, calling `inspect(name)` on each.
import { expect } from '@playwright/test';

import { ALEX, createRange, MONDAY_MORNING, SAM } from '../../support/fixtures.js';
import { buildLogin } from '../../support/seedHousehold.js';

const HOUR_MS = 3_600_000;

function buildPastCompletion(index) {
  const completedAt = MONDAY_MORNING.getTime() - (2 + index * 17) * HOUR_MS;
  return {
    choreId: 'cat',
    choreTitle: 'Feed Miso 🐈',
    completedAt,
    occurrenceDate: new Date(completedAt).toISOString().slice(0, 10),
    completedBy: index % 7 < 3 ? SAM : ALEX,
    onTime: index % 9 !== 2,
    kind: index === 4 ? 'skipped' : 'done',
    id: `past-${index}`,
    // Sends no push notice.
    isMoved: true,
  };
}

export const TOUR_CONTENTS = {
  chores: [
    {
      title: 'Water the plants',
      repeat: 'daily',
      interval: 3,
      startDate: '2027-01-05',
      assignee: SAM,
    },
    { title: 'Take out bins', repeat: 'weekly', weekdays: [1, 4], dueTime: '19:00' },
    { title: 'Return the parcel', assignee: ALEX },
    {
      id: 'cat',
      title: 'Feed Miso 🐈',
      repeat: 'daily',
      startDate: '2026-10-19',
      nextDue: '2027-01-12',
      dueTime: '08:30',
      reminder: 'at',
      assignee: SAM,
      notes: 'Half a pouch, whatever she tells you.',
    },
    {
      title: 'Descale the kettle',
      repeat: 'monthly',
      monthDay: 15,
      nextDue: '2027-01-15',
      assignee: ALEX,
    },
    { title: 'Sweep the balcony', repeat: 'weekly', weekdays: [6], status: 'paused' },
    { title: 'Hang the hallway mirror', status: 'done' },
  ],
  completions: createRange(30).map(buildPastCompletion),
};

export async function tourOnboarding(phone, inspect) {
  const login = buildLogin('robin');
  await expect(phone.getButton('Sign in')).toBeVisible();
  await inspect('welcome');
  await phone.submitLogin(login);
  await expect(phone.getButton('Retry')).toBeVisible();
  await inspect('welcome-error');

  await phone.createAccount(login);
  await expect(phone.getButton('Skip for now')).toBeVisible();
  await inspect('pairing');
  await phone.submitInviteCode('000000');
  await expect(phone.getText('Code not found')).toBeVisible();
  await inspect('join');
  await phone.press('Close');
  await phone.createHousehold();
  await inspect('invite');

  await phone.press('Continue');
  await phone.waitForToday();
  await inspect('today-empty');
  await phone.openTab('Settings');
  await inspect('settings-solo');
  await phone.openTab('Progress');
  await expect(phone.getText('Complete a chore to start tracking')).toBeVisible();
  await inspect('progress-empty');

  await phone.openTab('Today');
  await phone.addChore({ title: 'Wash up' });
  await phone.getCheckbox('Wash up').click();
  await expect(phone.getText('All done for today')).toBeVisible();
  await inspect('today-done');
}

export async function tourHousehold(phone, inspect) {
  async function inspectSheet(name, buttonName) {
    await phone.press(buttonName);
    await inspect(name);
    await phone.press('Close');
  }

  await inspect('today');
  await inspectSheet('day-log', /done, \d+ to go/);
  await inspectSheet('catch-up', 'Catch up');

  await phone.openTab('All chores');
  await phone.press('Finished');
  await expect(phone.getText('Hang the hallway mirror')).toBeVisible();
  await inspect('all-chores');
  await phone.openRow('Feed Miso 🐈');
  await expect(phone.page.getByRole('listitem')).toHaveCount(10);
  await inspect('detail');
  await phone.page.getByRole('listitem').nth(7).scrollIntoViewIfNeeded();
  await inspect('detail-history');
  await inspectSheet('delete-chore', 'Delete');
  await phone.press('Back');

  await phone.press('Add chore');
  await phone.getField('Title').fill('Change the bed');
  await inspect('editor');
  for (const repeat of ['Weekly', 'Monthly']) {
    await phone.choose(repeat);
    await phone.page.getByLabel('Schedule preview').scrollIntoViewIfNeeded();
    await inspect(`editor-${repeat.toLowerCase()}`);
  }
  await phone.press('Cancel');
  await phone.press('Discard');

  await phone.openTab('Progress');
  await expect(phone.getText('Completed each week')).toBeVisible();
  await inspect('progress');

  await phone.openTab('Settings');
  await inspect('settings');
  await inspectSheet('time-zone', /^Time zone/);
  await inspectSheet('digest-time', /^Daily digest time/);
  await inspectSheet('delete-account', 'Delete my account and data');

  await phone.openTab('Today');
  await phone.goOffline();
  await phone.getCheckbox('Water the plants').click();
  await expect(phone.getText('Waiting to sync')).toBeVisible();
  await inspect('today-offline');
}

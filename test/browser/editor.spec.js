import { expect } from '@playwright/test';

import { parseZonedTime } from '../support/fixtures.js';
import { test } from './support/test.js';

const getPreview = (phone) => phone.page.getByLabel('Schedule preview');

async function openNewChore(startHousehold, contents) {
  const household = await startHousehold(contents);
  await household.alex.press('Add chore');
  return household;
}

test('check 2: a one-off due at 19:00 appears under Due today', async ({ startHousehold }) => {
  const { alex, readChores } = await startHousehold({ isSolo: true });
  await alex.addChore({ title: 'Take out bins', time: '19:00' });

  await alex.expectAgenda(['Due today, 1', 'Take out bins']);
  await expect.poll(readChores).toMatchObject([{ nextDue: '2027-01-11', dueTime: '19:00' }]);
});

test('the preview gives the sentence and the next five dates', async ({ startHousehold }) => {
  const { alex } = await openNewChore(startHousehold);
  await alex.getField('Due time').fill('19:00');
  await alex.choose('Weekly');
  await alex.getCheckbox('Thursday').click();
  await alex.press('Increase interval');

  await expect(getPreview(alex)).toContainText('Every 2 weeks on Mon and Thu at 19:00');
  await expect(getPreview(alex).getByRole('listitem')).toHaveText([
    'Mon 11 Jan',
    'Thu 14 Jan',
    'Mon 25 Jan',
    'Thu 28 Jan',
    'Mon 8 Feb',
  ]);
});

test('the preview explains a moved first date and short months', async ({ startHousehold }) => {
  const { alex } = await openNewChore(startHousehold);
  await alex.choose('Monthly');
  await alex.choose('31');

  await expect(getPreview(alex)).toContainText('first due on Sun 31 Jan');
  await expect(getPreview(alex)).toContainText(/Sun 28 Feb.*falls on the last day/);
});

test('the preselected day follows the first due date', async ({ startHousehold }) => {
  const { alex } = await openNewChore(startHousehold);
  await alex.choose('Weekly');
  await alex.choose('Tomorrow');
  await expect(getPreview(alex)).toContainText('Every week on Tue');
  await alex.choose('Monthly');
  await expect(getPreview(alex)).toContainText('Every month on the 12th');
});

test('errors appear by their fields and keep what was typed', async ({ startHousehold }) => {
  const { alex } = await openNewChore(startHousehold);
  await alex.getField('Title').fill('x'.repeat(61));
  await alex.choose('Weekly');
  await alex.getCheckbox('Monday').click();
  await alex.getField('First due date').fill('');
  await alex.press('Save');

  await expect(alex.page.getByRole('alert')).toHaveText([
    'Use at most 60 characters',
    'Enter a full date between 1900 and 2199',
    'Choose at least one weekday',
  ]);
  await expect(alex.getField('Title')).toHaveValue('x'.repeat(61));
});

test('a half-typed time is an error, not a chore without a time', async ({ startHousehold }) => {
  const { alex } = await openNewChore(startHousehold);
  await alex.getField('Title').fill('Wash up');
  await alex.getField('Due time').pressSequentially('07');
  await alex.press('Save');

  await expect(alex.page.getByRole('alert')).toHaveText('Enter both the hour and the minutes');
});

test('markup and template syntax in a title stay text', async ({ startHousehold }) => {
  const title = '<b>R&D</b> {{date}} $t(common.save) 🧹';
  const { alex } = await startHousehold();
  await alex.addChore({ title: `  ${title} ` });
  await alex.getText(title).click();
  await alex.press('Delete');

  await expect(alex.getText(`This removes “${title}” for both partners`)).toBeVisible();
});

test('a double click on Save adds one chore', async ({ startHousehold }) => {
  const { alex } = await openNewChore(startHousehold);
  await alex.getField('Title').fill('Wash up');
  await alex.getButton('Save').dblclick();
  await alex.expectAgenda(['Due today, 1', 'Wash up']);
});

test('a date entered on a Chicago evening stays that date', async ({ startHousehold }) => {
  const timezone = 'America/Chicago';
  const device = { timezoneId: timezone, time: parseZonedTime('2027-01-11 21:00', timezone) };
  const { alex, readChores } = await startHousehold({ timezone, device });
  await alex.addChore({ title: 'Dentist', date: '2027-01-12' });
  await alex.openRow('Dentist');
  await alex.press('Edit');
  await expect(alex.getField('First due date')).toHaveValue('2027-01-12');
  await alex.getField('Notes').fill('Bring the card');
  await alex.press('Save');

  await expect(alex.getText('Once, on Tue 12 Jan')).toBeVisible();
  await expect.poll(readChores).toMatchObject([{ nextDue: '2027-01-12', notes: 'Bring the card' }]);
});

test('an edit of a chore that the partner deletes is saved as a new chore', async ({
  startHousehold,
}) => {
  const { alex, openSam, readChores } = await startHousehold({ chores: [{}] });
  const sam = await openSam();
  await alex.openRow('Take out bins');
  await alex.press('Edit');
  await alex.getField('Notes').fill('Glass too');
  await sam.deleteChore('Take out bins');

  await expect(alex.getText('deleted while you were editing')).toBeVisible();
  await alex.press('Save');
  await expect.poll(readChores).toMatchObject([{ notes: 'Glass too' }]);
});

import { expect } from '@playwright/test';
import { getUserPath } from '@twomugs/domain';

import { PUSH_PERMISSION_KEY } from '../../dev/addresses.js';
import { findInDatabase } from '../support/findInDatabase.js';
import { SAM } from '../support/fixtures.js';
import { test } from './support/test.js';

async function saveSetting(phone, label, value) {
  await phone.openTab('Settings');
  await phone.openRow(label);
  await phone.getField(label).fill(value);
  await phone.press('Save');
}

async function submitDeletion(phone, password) {
  await phone.openTab('Settings');
  await phone.submitAccountDeletion(password);
}

const pollUser = ({ firestore }, { uid }) =>
  expect.poll(async () => (await firestore.doc(getUserPath(uid)).get()).data());

test('new names reach the partner', async ({ startHousehold }) => {
  const { alex, openSam } = await startHousehold();
  await saveSetting(alex, 'Display name', ' Álex  🌱 ');
  await saveSetting(alex, 'Household name', 'The Nest');

  const sam = await openSam();
  await sam.openTab('Settings');
  await expect(sam.getText('Paired with Álex 🌱')).toBeVisible();
  await expect(sam.getButton('Household name, The Nest')).toBeVisible();
});

test('the reminder settings are stored', async ({ project, startHousehold }) => {
  const { alex, logins } = await startHousehold();
  await saveSetting(alex, 'Daily digest time', '07:15');
  await alex.getByRole('switch', 'Reminders').click();

  await pollUser(project, logins.alex).toMatchObject({ digestTime: '07:15', remindersOn: false });
});

test('the time zone is found by a city typed with accents', async ({ startHousehold }) => {
  const { alex } = await startHousehold();
  await alex.openTab('Settings');
  await alex.openRow('Time zone');
  await alex.getField('Search for a city').fill(' SÃO paulo');
  await alex.openRow('America/Sao Paulo');

  await expect(alex.getButton('Time zone, America/Sao Paulo')).toBeVisible();
});

test('a change that needs the network says so, and keeps the input', async ({ startHousehold }) => {
  const { alex } = await startHousehold();
  await alex.goOffline();
  await saveSetting(alex, 'Household name', 'The Nest');

  await expect(alex.page.getByRole('alert')).toContainText('This needs the internet');
  await expect(alex.getField('Household name')).toHaveValue('The Nest');
});

test('a denied permission is shown until it is granted in system settings', async ({
  startHousehold,
}) => {
  const { alex } = await startHousehold({ chores: [{}] });
  await alex.page.evaluate((key) => localStorage.setItem(key, 'denied'), PUSH_PERMISSION_KEY);
  await alex.returnToForeground();
  await alex.openTab('Settings');
  await expect(alex.getText('Reminders are off in system settings')).toBeVisible();

  await alex.press('Open settings');
  await alex.returnToForeground();
  await expect(alex.getText('Reminders are off in system settings')).toHaveCount(0);
});

test("signing out removes the device's push token", async ({ project, startHousehold }) => {
  const { alex, logins } = await startHousehold({ chores: [{}] });
  await pollUser(project, logins.alex).toMatchObject({ pushTokens: [expect.any(String)] });
  await alex.openTab('Settings');
  await alex.press('Sign out');

  await pollUser(project, logins.alex).toMatchObject({ pushTokens: [] });
});

test('leaving makes the chores "Either" and clears them from the phone', async ({
  startHousehold,
}) => {
  const { alex, openSam } = await startHousehold({
    chores: [{ assignee: SAM }, { title: 'Sweep', assignee: SAM, status: 'paused' }],
  });
  const sam = await openSam();
  await sam.openTab('Settings');
  await sam.press('Leave household');
  await sam.press('Leave');
  await expect(sam.getButton('Create household')).toBeVisible();
  await expect.poll(() => sam.readStorage()).not.toContain('Take out bins');

  await expect(alex.getButton('Take out bins, Either')).toBeVisible();
  await alex.openTab('All chores');
  await alex.choose('Paused');
  await expect(alex.getButton(/^Sweep, .*Either$/)).toBeVisible();
});

test('check 12: deleting an account leaves the partner solo, and no trace', async ({
  project,
  startHousehold,
}) => {
  const { alex, openSam, logins } = await startHousehold({
    chores: [{ assignee: SAM, createdBy: SAM, updatedBy: SAM }],
    completions: [{ completedBy: SAM }],
  });
  const sam = await openSam();
  await sam.choose('Mine');
  await submitDeletion(sam, logins.sam.password);
  await expect(sam.getText('Your account and data have been deleted')).toBeVisible();

  await expect(alex.getButton('Take out bins, Either')).toBeVisible();
  await expect(alex.getButton('Invite your partner')).toBeVisible();
  expect(await sam.readStorage()).toBe('{}');
  await expect
    .poll(() => findInDatabase(project.firestore, [logins.sam.uid]), { timeout: 60_000 })
    .toEqual([]);
  await sam.submitLogin(logins.sam);
  await expect(sam.getText('The email or password is incorrect')).toBeVisible();
});

test('a deleted account\'s chore reads "Former partner" and can be edited', async ({
  startHousehold,
}) => {
  const { alex, readChores } = await startHousehold({
    isSolo: true,
    chores: [{ createdBy: null, updatedBy: null }],
  });
  await alex.openRow('Take out bins');
  await alex.press('Edit');
  await alex.getField('Title').fill('Recycling');
  await alex.press('Save');

  await expect(alex.getByRole('group', 'Created by: Former partner')).toBeVisible();
  await expect.poll(readChores).toMatchObject([{ title: 'Recycling' }]);
});

test('a deletion whose reply is lost still succeeds and wipes the phone', async ({
  startHousehold,
}) => {
  const { alex, logins } = await startHousehold({ chores: [{}] });
  await alex.page.route('**/deleteAccount', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await submitDeletion(alex, logins.alex.password);

  await expect(alex.getText('Your account and data have been deleted')).toBeVisible();
  expect(await alex.readStorage()).toBe('{}');
});

test('a wrong password deletes nothing', async ({ project, startHousehold }) => {
  const { alex, logins, household } = await startHousehold();
  await submitDeletion(alex, 'wrong-password');

  await expect(alex.getText('The email or password is incorrect')).toBeVisible();
  await pollUser(project, logins.alex).toMatchObject({ householdId: household.id });
});

for (const providerName of ['Google', 'Apple']) {
  test(`an account made with ${providerName} is deleted by signing in again`, async ({
    openPhone,
  }) => {
    const phone = await openPhone();
    await phone.press(`Continue with ${providerName}`);
    await phone.press('Delete my account and data');
    await phone.press('Delete for good');

    await expect(phone.getText('Your account and data have been deleted')).toBeVisible();
  });
}

import { expect } from '@playwright/test';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/addresses.js';
import { buildLogin, seedHousehold, seedLogin } from '../support/seedHousehold.js';
import { test } from './support/test.js';

test('a wrong password is explained, and Retry sends the corrected one', async ({
  project,
  openPhone,
}) => {
  const { alex } = await seedHousehold(project);
  const phone = await openPhone();
  await phone.submitLogin({ ...alex, password: 'wrong-password' });
  await expect(phone.getText('The email or password is incorrect')).toBeVisible();

  await phone.getField('Password').fill(alex.password);
  await phone.press('Retry');
  await phone.waitForToday();
});

test('an email in capitals with stray spaces signs in', async ({ project, openPhone }) => {
  const login = await seedLogin(project, 'alex');
  const phone = await openPhone();
  await phone.submitLogin({ ...login, email: ` ${login.email.toUpperCase()} ` });
  await expect(phone.getButton('Create household')).toBeVisible();
});

test('creating a second account with one email is explained', async ({ project, openPhone }) => {
  const phone = await openPhone();
  await phone.createAccount(await seedLogin(project, 'alex'));
  await expect(phone.getText('That email already has an account')).toBeVisible();
});

test('a network error shows a toast and keeps the input', async ({ openPhone }) => {
  const login = buildLogin('alex');
  const phone = await openPhone();
  await phone.goOffline();
  await phone.submitLogin(login);

  await expect(phone.page.getByRole('status')).toContainText('No connection');
  await expect(phone.getField('Password')).toHaveValue(login.password);
});

test('a password reset link is sent', async ({ project, openPhone }) => {
  const { email } = await seedLogin(project, 'alex');
  const phone = await openPhone();
  await phone.press('Forgot password?');
  await phone.getField('Email').fill(email);
  await phone.press('Send reset link');
  await expect(phone.getText('a reset link is on its way')).toBeVisible();

  const sentLinksUrl = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await fetch(sentLinksUrl)).json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('an expired session returns to Welcome and removes the stored list', async ({
  project,
  startHousehold,
}) => {
  const { alex, logins } = await startHousehold({ chores: [{}] });
  await project.auth.updateUser(logins.alex.uid, { disabled: true });
  await alex.page.reload();

  await expect(alex.getButton('Sign in')).toBeVisible();
  await expect.poll(() => alex.readStorage()).not.toContain('Take out bins');
});

test("after a sign-out, a user's pending change waits for that user", async ({
  startHousehold,
}) => {
  const { alex: phone, logins, readChores } = await startHousehold();
  await phone.goOffline();
  await phone.addChore({ title: 'Buy a present' });
  await phone.openTab('Settings');
  await phone.press('Sign out');
  await expect(phone.getText('1 change hasn’t synced yet')).toBeVisible();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await phone.goOnline();

  await phone.signIn(logins.sam);
  await expect(phone.getText('No chores yet')).toBeVisible();
  await phone.openTab('Settings');
  await phone.press('Sign out');
  expect(await readChores()).toEqual([]);

  await phone.signIn(logins.alex);
  await expect
    .poll(readChores)
    .toMatchObject([{ title: 'Buy a present', createdBy: logins.alex.uid }]);
});

import { expect } from '@playwright/test';
import { createHandlers } from '@twomugs/backend/createHandlers';

import { PAST_MORNING } from '../support/fixtures.js';
import { buildLogin, seedHousehold } from '../support/seedHousehold.js';
import { test } from './support/test.js';

async function openNewAccount(openPhone, name) {
  const phone = await openPhone({ time: PAST_MORNING });
  await phone.createAccount(buildLogin(name));
  return phone;
}

async function generateCode(services, { uid }) {
  return (await createHandlers(services).callables.regenerateInvite(uid)).inviteCode;
}

test('check 1: skipping opens an empty Today with an add button', async ({ openPhone }) => {
  const alex = await openNewAccount(openPhone, 'alex');
  await alex.press('Skip for now');
  await expect(alex.getText('No chores yet. Add your first one')).toBeVisible();

  await alex.press('Add a chore');
  await expect(alex.getByRole('radio', 'Partner')).toBeDisabled();
});

test('check 3: two new users pair, and share a weekly chore', async ({ openPhone }) => {
  const alex = await openNewAccount(openPhone, 'alex');
  const code = await alex.createHousehold();
  const sam = await openNewAccount(openPhone, 'sam');
  await sam.submitInviteCode(` ${code.toLowerCase()} `);
  await expect(alex.getText('Sam is here')).toBeVisible();
  await alex.press('Continue');

  for (const [phone, partnerName] of [
    [alex, 'Sam'],
    [sam, 'Alex'],
  ]) {
    await phone.openTab('Settings');
    await expect(phone.getText(`Paired with ${partnerName}`)).toBeVisible();
    await phone.openTab('Today');
  }

  await alex.addChore({ title: 'Laundry', options: ['Partner', 'Weekly'] });
  await expect(alex.getButton(/^Laundry, .*Partner \(Sam\)$/)).toBeVisible();
  await expect(sam.getButton(/^Laundry, .*Me$/)).toBeVisible();
  await sam.getCheckbox('Laundry').click();
  await expect(alex.getByRole('heading', 'Next 7 days, 1')).toBeVisible();
});

test('check 4: a third user is refused', async ({ project, openPhone }) => {
  const { alex } = await seedHousehold(project);
  const kim = await openNewAccount(openPhone, 'kim');
  await kim.submitInviteCode(await generateCode(project, alex));
  await expect(kim.getText('Household already has two members')).toBeVisible();
});

test('a code made 49 h ago reads "Code expired", not offline', async ({ project, openPhone }) => {
  const { alex } = await seedHousehold(project, { isSolo: true });
  const clock = { now: () => Date.now() - 49 * 3_600_000 };
  const sam = await openNewAccount(openPhone, 'sam');
  await sam.submitInviteCode(await generateCode({ ...project, clock }, alex));

  await expect(sam.getText('Code expired')).toBeVisible();
  await expect(sam.getText('Offline')).toHaveCount(0);
});

test('a solo user regenerates, copies and shares a code from Today', async ({ startHousehold }) => {
  const device = { time: PAST_MORNING, permissions: ['clipboard-read', 'clipboard-write'] };
  const { alex } = await startHousehold({ isSolo: true, device });
  const readClipboard = () => alex.page.evaluate(() => navigator.clipboard.readText());
  await alex.press('Invite your partner');
  await alex.press('Regenerate');
  const code = await alex.getText(/^[A-Z0-9]{6}$/).textContent();

  await alex.press('Copy');
  await expect.poll(readClipboard).toBe(code);
  await alex.press('Share');
  await expect.poll(readClipboard).toContain(`enter ${code}`);
});

test('joining from Settings brings the chores along', async ({ project, startHousehold }) => {
  const inviter = await seedHousehold(project, {
    isSolo: true,
    chores: [{ id: 'theirs', title: 'Mow the lawn' }],
  });
  const { alex: joiner } = await startHousehold({ isSolo: true, chores: [{}] });
  await joiner.openTab('Settings');
  await joiner.submitInviteCode(await generateCode(project, inviter.alex));

  await joiner.expectAgenda(['Due today, 2', 'Mow the lawn', 'Take out bins']);
});

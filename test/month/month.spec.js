import { expect } from '@playwright/test';
import { addDays, decodeSnapshot, getCompletionsPath, getUserPath } from '@twomugs/domain';

import { createRange, MONDAY_MORNING, parseZonedTime, PAST_MORNING } from '../support/fixtures.js';
import { buildLogin } from '../support/seedHousehold.js';
import { test } from '../browser/support/test.js';

const FIRST_DATE = '2027-01-11';
const OFFLINE_DAY = 4;
const HOLIDAY = { firstDay: 8, returnDay: 22 };
const TRIP_DAY = 25;
const DAYS_AT_HOME = createRange(30).filter(
  (day) => day < HOLIDAY.firstDay || day >= HOLIDAY.returnDay,
);

function buildChoreInput(index) {
  const repeat = index === 0 ? 'Daily' : ['Weekly', 'Monthly', 'None', 'Monthly'][index % 4];
  const assignee = ['Either', 'Me', 'Partner'][index % 3];
  return {
    title: `Chore ${index + 10}`,
    date: addDays(FIRST_DATE, index),
    options: [repeat, assignee],
  };
}

/** Completes the top row until nothing is overdue or due. */
async function completeDueChores(phone) {
  const readRemainingCount = async () =>
    Number((await phone.getButton(/to go$/).textContent()).match(/(\d+) to go/)[1]);
  while ((await readRemainingCount()) > 0) {
    const title = (await phone.readAgenda()).find((entry) => entry.startsWith('Chore'));
    await phone.getCheckbox(title).click();
    await phone.page.clock.fastForward(6000);
    await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  }
}

test('a couple lives through a month with a day offline, a holiday and a trip', async ({
  project,
  openPhone,
}) => {
  test.slow();
  const logins = ['alex', 'sam'].map(buildLogin);
  const device = { time: PAST_MORNING };
  const phones = [await openPhone(device), await openPhone(device)];
  const [alex] = phones;

  await test.step('they sign up, pair and enter twenty chores', async () => {
    await Promise.all(phones.map((phone, index) => phone.createAccount(logins[index])));
    await phones[1].submitInviteCode(await alex.createHousehold());
    await alex.press('Continue');
    for (const phone of phones) {
      await phone.waitForToday();
      await phone.page.clock.setSystemTime(MONDAY_MORNING);
      await phone.returnToForeground();
    }
    for (const index of createRange(20)) await alex.addChore(buildChoreInput(index));
  });

  for (const day of DAYS_AT_HOME) {
    await test.step(`day ${day}`, async () => {
      const evening = `${addDays(FIRST_DATE, day)} 18:00`;
      for (const phone of phones) await phone.advanceTo(evening);
      if (day === TRIP_DAY) {
        phones[1] = await openPhone({ time: parseZonedTime(evening), timezoneId: 'Asia/Tokyo' });
        await phones[1].signIn(logins[1]);
      }
      for (const phone of phones) await expect(phone.getButton(/^0 done/)).toBeVisible();

      if (day === OFFLINE_DAY) await alex.restartOffline();
      if (day === HOLIDAY.returnDay) {
        await alex.press('Catch up');
        await alex.press(/^Skip \d+ missed dates/);
      }
      await completeDueChores(phones[day % 2]);
      await alex.goOnline();
      for (const phone of phones) await expect(phone.getText('All done for today')).toBeVisible();
    });
  }

  await test.step('the daily chore has exactly one completion for each day at home', async () => {
    const { uid } = await project.auth.getUserByEmail(logins[0].email);
    const householdId = (await project.firestore.doc(getUserPath(uid)).get()).get('householdId');
    const { docs } = await project.firestore
      .collection(getCompletionsPath(householdId))
      .where('choreTitle', '==', 'Chore 10')
      .where('kind', '==', 'done')
      .get();

    expect(docs.map((snapshot) => decodeSnapshot(snapshot).occurrenceDate).sort()).toEqual(
      DAYS_AT_HOME.map((day) => addDays(FIRST_DATE, day)),
    );
  });

  await test.step('both leave, and delete their accounts', async () => {
    for (const [index, phone] of phones.entries()) {
      await phone.openTab('Settings');
      await phone.press('Leave household');
      await phone.press('Leave');
      await expect(phone.getButton('Create household')).toBeVisible();
      await phone.submitAccountDeletion(logins[index].password);
      await expect(phone.getText('Your account and data have been deleted')).toBeVisible();
    }
  });
});

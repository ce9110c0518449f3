import { expect } from '@playwright/test';

import { BERLIN, MONDAY_MORNING, parseZonedTime } from '../../support/fixtures.js';

const DEFAULT_DEVICE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: BERLIN,
};

/** One partner's browser, with the actions that several tests share. */
export class Phone {
  /** `time` is where the page's clock starts; null keeps the real clock. */
  static async open(browser, url, { time = MONDAY_MORNING, ...contextOptions } = {}) {
    const context = await browser.newContext({ ...DEFAULT_DEVICE, ...contextOptions });
    if (time) await context.clock.install({ time });
    const phone = new Phone(await context.newPage(), url);
    await phone.page.goto(url);
    return phone;
  }

  constructor(page, url) {
    this.page = page;
    this.url = url;
    this.consoleProblems = [];
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.consoleProblems.push(message.text());
    });
  }

  /** A string `name` has to match exactly. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getCheckbox(name) {
    return this.getByRole('checkbox', name);
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true });
  }

  press(name) {
    return this.getButton(name).click();
  }

  choose(name) {
    return this.getByRole('radio', name).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  /** Presses a chore's or a setting's row, whose name starts with its title. */
  openRow(title) {
    return this.press(new RegExp(`^${title}(,|$)`));
  }

  async submitLogin({ email, password }, buttonName = 'Sign in') {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.press(buttonName);
  }

  async waitForToday() {
    await expect(this.getByRole('heading', 'Today')).toBeVisible({ timeout: 30_000 });
    await expect(this.page.getByRole('progressbar')).toHaveCount(0, { timeout: 30_000 });
  }

  async signIn(login) {
    await this.submitLogin(login);
    await this.waitForToday();
  }

  async createAccount(login) {
    await this.press('Create account');
    await this.submitLogin(login, 'Create account');
  }

  /** Returns the invite code. */
  async createHousehold() {
    await this.press('Create household');
    await this.getField('Household name').fill('Maple Street');
    await this.press('Create');
    return this.getText(/^[A-Z0-9]{6}$/).textContent();
  }

  async submitInviteCode(code) {
    await this.press('Join with code');
    await this.getField('Invite code').fill(code);
    await this.press('Join');
  }

  /** `options` are the names of the radio buttons to choose. */
  async addChore({ title, date, time, options = [] }) {
    await this.press('Add chore');
    await this.getField('Title').fill(title);
    if (date) await this.getField('First due date').fill(date);
    if (time) await this.getField('Due time').fill(time);
    for (const option of options) await this.choose(option);
    await this.press('Save');
  }

  async deleteChore(title) {
    await this.openRow(title);
    await this.press('Delete');
    await this.press('Delete chore');
  }

  async submitAccountDeletion(password) {
    await this.press('Delete my account and data');
    await this.getField('Password').fill(password);
    await this.press('Delete for good');
  }

  /** The names of Today's headings and rows, top to bottom. */
  readAgenda() {
    const entries = this.page.locator('h2, h3, [role=checkbox]').filter({ visible: true });
    return entries.evaluateAll((elements) =>
      elements.map((element) => element.ariaLabel ?? element.textContent),
    );
  }

  expectAgenda(expectedEntries) {
    return expect.poll(() => this.readAgenda()).toEqual(expectedEntries);
  }

  /** Moves the page's clock forward to a household time, firing the timers that fall due. */
  async advanceTo(text, timeZone) {
    const now = await this.page.evaluate(() => Date.now());
    await this.page.clock.fastForward(parseZonedTime(text, timeZone) - now);
  }

  async pauseClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 10_000);
  }

  async restartOffline() {
    await this.goOffline();
    await this.page.reload();
    await this.waitForToday();
  }

  async goOffline() {
    // An installed app has its code without a network, so the page's own files stay available.
    await this.page.route(`${this.url}/**`, async (route) => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        contentType: response.headers.get('content-type'),
        body: Buffer.from(await response.arrayBuffer()),
      });
    });
    // Chromium does not count a fulfilled page as local, so it needs this to reach the emulators.
    await this.page.context().grantPermissions(['local-network-access'], { origin: this.url });
    await this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  returnToForeground() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }
}

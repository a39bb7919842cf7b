import { expect, type Page } from '@playwright/test';
import { moodWords, type Mood } from '../../../app/src/core/diary/mood';
import type { PhoneSettings } from '../../../dev/browser/Simulator';
import type { SampleEntry } from '../../../dev/sample/addEntries';
import { sampleDiary } from '../../../dev/sample/sampleDiary';
import { findAxeViolations } from './findAxeViolations';
import { setColorScheme } from './setColorScheme';

export const EMAIL = 'diarist@example.com';
export const PASSWORD = 'kettle window harbour moss';

const SHOWING = ':not([aria-hidden=true] *, [inert] *):visible';

interface Review {
  mood?: Mood;
  title?: string;
  tags?: string[];
}

/** One install of the app: what its user does, and what happens to the phone around it. */
export class Phone {
  static async install(page: Page, serverUrl: string) {
    await page.addInitScript((url) => {
      if (location.host) localStorage.setItem('server', url);
    }, serverUrl);
    return new Phone(page);
  }

  private constructor(readonly page: Page) {}

  /** Also a relaunch after a kill. */
  async launch() {
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.dev?.core.account.starting === false);
  }

  // Setting a scene, straight through the core.

  signUp(email = EMAIL, password = PASSWORD) {
    return this.enter('signUp', email, password);
  }

  signIn(email = EMAIL, password = PASSWORD) {
    return this.enter('signIn', email, password);
  }

  /** Gives their ids. An entry with a `durationSec` is a playable clip of that length. */
  seed(entries: SampleEntry[] = sampleDiary) {
    return this.page.evaluate(
      (json) => window.dev.addEntries(window.dev.core.session!, JSON.parse(json)),
      JSON.stringify(entries),
    );
  }

  /** Waits until the server holds every clip and record, and this phone all of the server's records. */
  async backedUp() {
    await expect
      .poll(() => this.page.evaluate(() => window.dev.core.session?.backup.waitingCount), {
        timeout: 0,
      })
      .toBe(0);
    await this.page.evaluate(() => window.dev.core.session?.backup.syncNow());
  }

  // What the user sees and does.

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Leaves out the tabs that are not showing, whose text Playwright counts as visible. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(SHOWING));
  }

  /** The entries of a list. Each is named for its title, date, length, mood, tags and upload state. */
  get entries() {
    return this.button(/, mood \d, /);
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  /** Taps a radio button, a checkbox or a switch. */
  tapOption(name: string | RegExp) {
    const options = this.page.locator(`[aria-checked]${SHOWING}`);
    return this.page.getByLabel(name, { exact: true }).and(options).click();
  }

  openTab(name: 'Diary' | 'Record' | 'Exercises' | 'Insights' | 'Settings') {
    return this.page.getByRole('tab', { name }).click();
  }

  /** From a fresh install to Diary, by way of Welcome. */
  async createAccount() {
    await this.launchUnlessRunning();
    await this.field('Email').fill(EMAIL);
    await this.field('Password').fill(PASSWORD);
    await this.tap('Create account');
    await expect(this.heading('Diary')).toBeVisible();
  }

  /** From Record to Review. */
  async record(seconds = 2) {
    await this.tap('Start recording');
    await expect(this.button('Stop recording')).toBeVisible();
    await this.page.waitForTimeout(seconds * 1000);
    await this.tap('Stop recording');
    await expect(this.heading('Review')).toBeVisible();
  }

  /** Fills in Review, or a check-in. */
  async describe({ mood = 3, title, tags = [] }: Review = {}) {
    await this.page.getByRole('radio', { name: moodWords[mood], exact: true }).click();
    if (title) await this.field('Title').fill(title);
    for (const tag of tags) {
      await this.field('Add a tag').fill(tag);
      await this.field('Add a tag').press('Enter');
    }
  }

  /** From Review to Diary. */
  async save(review?: Review) {
    await this.describe(review);
    await this.tap('Save');
    await expect(this.heading('Diary')).toBeVisible();
  }

  /** From any tab to Diary. */
  async recordClip({ seconds, ...review }: Review & { seconds?: number } = {}) {
    await this.openTab('Record');
    await this.record(seconds);
    await this.save(review);
  }

  /** axe finds nothing on the screen that is showing, light or dark. */
  async expectAccessible() {
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(this.page, colorScheme);
      expect(await findAxeViolations(this.page), `axe, ${colorScheme}`).toEqual([]);
    }
  }

  // The phone around the app.

  set(settings: Partial<PhoneSettings>) {
    return this.page.evaluate((change) => window.dev.simulator.set(change), settings);
  }

  leave() {
    return this.page.evaluate(() => window.dev.simulator.leave());
  }

  /** The phone's clocks skip the time away, until the next launch. */
  comeBack(afterMs = 0) {
    return this.page.evaluate((ms) => window.dev.simulator.comeBack(ms), afterMs);
  }

  get biometrics() {
    return this.page.getByRole('dialog', { name: 'Biometrics' });
  }

  answerBiometrics(answer: 'Approve' | 'Cancel' = 'Approve') {
    return this.biometrics.getByRole('button', { name: answer }).click();
  }

  reminders() {
    return this.page.evaluate(() => window.dev.simulator.reminders);
  }

  /** Oldest first. The system's settings are `app-settings:`. */
  linksOpened() {
    return this.page.evaluate(() => window.dev.simulator.opened);
  }

  private async launchUnlessRunning() {
    if (this.page.url() === 'about:blank') await this.launch();
  }

  private async enter(way: 'signUp' | 'signIn', email: string, password: string) {
    await this.launchUnlessRunning();
    await this.page.evaluate(
      ([way, email, password]) => window.dev.core.account[way](email, password),
      [way, email, password] as const,
    );
    await expect(this.heading('Diary')).toBeVisible();
  }
}

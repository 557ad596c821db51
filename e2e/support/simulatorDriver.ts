import { expect, type Locator, type Page } from '@playwright/test';

import { SIMULATION_STORAGE_KEY, type SimulationState } from '@/dev/simulation/simulationStore';
import { MINUTE_MS } from '@/src/domain/time';

/** A Monday at 23:00 in the browser's time zone: eight hours before the default wake time. */
const DEFAULT_LOCAL_TIME = '2027-01-11T23:00';

interface PlanOptions {
  wakeTime?: string;
  rhythm?: string;
  strength?: string;
  wbtb?: boolean;
}

interface DreamOptions {
  body?: string;
  title?: string;
  date?: string;
  lucid?: boolean;
  signs?: string[];
}

export function getButton(scope: Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the top of the stack stay mounted, so only visible text counts. */
function getText(scope: Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** Operates the phone, the watch and the simulator's controls through their screens. */
export class SimulatorDriver {
  readonly phone: Locator;
  readonly sheet: Locator;
  readonly watch: Locator;
  readonly controls: Locator;
  readonly haptics: Locator;

  constructor(readonly page: Page) {
    this.phone = page.getByRole('main', { name: 'Phone' });
    this.sheet = this.phone.getByRole('dialog').last();
    this.watch = page.getByRole('region', { name: 'Watch' });
    this.controls = page.getByRole('complementary', { name: 'Simulator' });
    this.haptics = page
      .getByRole('log', { name: 'Haptics played' })
      .getByText(/, (Soft|Medium|Firm)$|^Buzz$/);
  }

  /** Opens a fresh install with the simulated clock paused at `localTime`. */
  async launchApp(localTime = DEFAULT_LOCAL_TIME, state: Partial<SimulationState> = {}) {
    await this.page.addInitScript(
      (seed) => {
        const initialState = {
          now: new Date(seed.localTime).getTime(),
          isPaused: true,
          ...seed.state,
        };
        if (!localStorage.getItem(seed.key))
          localStorage.setItem(seed.key, JSON.stringify(initialState));
      },
      { key: SIMULATION_STORAGE_KEY, localTime, state },
    );
    await this.page.goto('/');
  }

  async completeOnboarding() {
    await this.pressButton('I understand and accept');
    await this.pressButton('Allow heart rate and motion');
    await this.pressButton('Allow notifications');
    await this.pressButton('Get started');
    await expect(getButton(this.phone, 'Train now')).toBeVisible();
  }

  async addSampleData() {
    const reload = this.page.waitForEvent('load');
    await this.pressControl('Add three months of sample data');
    await reload;
  }

  /** Freezes the browser's real-time timers, so that only `page.clock` advances them. */
  async pauseTimers() {
    const now = Date.now();
    await this.page.clock.install({ time: now });
    await this.page.clock.pauseAt(now + MINUTE_MS);
  }

  /** react-native-web maps this to `AppState`: "hidden" is the background. */
  async setVisibility(visibilityState: DocumentVisibilityState) {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  async pressButton(name: string | RegExp) {
    await getButton(this.phone, name).click();
  }

  async pressSheetButton(name: string) {
    await getButton(this.sheet, name).click();
  }

  async pressWatchButton(name: string | RegExp) {
    await getButton(this.watch, name).click();
  }

  async pressControl(name: string, pressCount = 1) {
    for (let index = 0; index < pressCount; index++) await getButton(this.controls, name).click();
  }

  async selectControlOption(name: string) {
    await this.controls.getByRole('radio', { name, exact: true }).click();
  }

  async toggleControl(name: string) {
    await this.controls.getByRole('checkbox', { name }).click();
  }

  async selectOption(name: string | RegExp) {
    await this.phone.getByRole('radio', { name, exact: true }).click();
  }

  async toggleSwitch(name: string) {
    await this.phone.getByRole('switch', { name }).click();
  }

  async togglePill(name: string) {
    await this.phone.getByRole('checkbox', { name, exact: true }).click();
  }

  getField(name: string): Locator {
    return this.phone.getByRole('textbox', { name });
  }

  async openTab(name: string) {
    await this.phone.getByRole('tab', { name }).click();
  }

  async expectText(text: string | RegExp) {
    await expect(getText(this.phone, text).first()).toBeVisible();
  }

  async expectNoText(text: string | RegExp) {
    await expect(getText(this.phone, text)).toHaveCount(0);
  }

  /** Opens the time or date picker behind `buttonName` and confirms `value`. */
  async pickValue(buttonName: RegExp, value: string) {
    await this.pressButton(buttonName);
    await this.sheet.locator('input[type=time], input[type=date]').fill(value);
    await this.pressSheetButton('Done');
  }

  async sendPlan({ wakeTime, rhythm, strength, wbtb }: PlanOptions = {}) {
    await this.pressButton('Plan tonight');
    if (wakeTime) await this.pickValue(/^Wake time/, wakeTime);
    if (wbtb !== undefined)
      await this.phone.getByRole('switch', { name: 'Wake Back to Bed' }).setChecked(wbtb);
    if (rhythm) await this.selectOption(new RegExp(rhythm));
    if (strength) await this.selectOption(new RegExp(strength));
    await this.pressButton('Send to watch');
    await expect(getButton(this.phone, 'Train now')).toBeVisible();
  }

  async startNight(plan: PlanOptions = {}) {
    await this.sendPlan(plan);
    await this.pressWatchButton('Start');
    await expect(getButton(this.watch, 'Hold to stop')).toBeVisible();
  }

  async stopNight() {
    await getButton(this.watch, 'Hold to stop').hover();
    await this.page.mouse.down();
    await expect(this.watch).toContainText('Session ended');
    await this.page.mouse.up();
  }

  async openLastReport() {
    await this.pressButton(/^(Last night|Tonight)/);
    await expect(getButton(this.phone, 'Write dream')).toBeVisible();
  }

  /** Fills in the open editor and saves. */
  async saveDream({ body, title, date, lucid, signs = [] }: DreamOptions) {
    if (body) await this.getField('What happened?').fill(body);
    if (title) await this.getField('Title').fill(title);
    for (const sign of signs) {
      await this.getField('Find or add a sign').fill(sign);
      await this.pressButton('Add sign');
    }
    if (lucid) await this.toggleSwitch('Lucid');
    if (date) await this.pickValue(/^Date/, date);
    await this.pressButton('Save dream');
    await expect(getButton(this.phone, 'Save dream')).toBeHidden();
  }

  async addDream(dream: DreamOptions) {
    await this.openTab('Journal');
    await this.pressButton('New dream');
    await this.saveDream(dream);
  }

  /** Adds a daily reminder and stays on the Reminders screen. */
  async addReminder(time: string, label: string) {
    await this.pressButton('Reminders');
    await this.pressButton('New reminder');
    await this.pickValue(/^Time/, time);
    await this.getField('Label').fill(label);
    await this.pressSheetButton('Save reminder');
    await this.expectText(`${label} · Every day`);
  }

  /** Opens the reality check by tapping a reminder for `time`, which must be within ten minutes. */
  async openRealityCheck(time: string) {
    await this.addReminder(time, 'Check');
    await this.pressButton('Back');
    await this.pressControl('+10 min');
    await this.pressButton('Notification: Check');
  }

  /** Returns the app's own stored keys with their values. */
  readAppStorage(): Promise<Record<string, string>> {
    return this.page.evaluate(() =>
      Object.fromEntries(
        Object.entries(localStorage).filter(([key]) => key.startsWith('dreamwick/')),
      ),
    );
  }
}

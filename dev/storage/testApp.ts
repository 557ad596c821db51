import type { NightResult } from '@/src/domain/nightRecords';
import type { SessionPlan } from '@/src/domain/records';
import type { CalendarDate } from '@/src/domain/time';
import type { ReminderNotifications, ReminderTrigger } from '@/src/services/types';
import type { WatchLink } from '@/src/services/watchLink';
import { createAppStore } from '@/src/store/createAppStore';
import type { AppState, AppStore } from '@/src/store/types';

import { MemoryKeyValueStore } from './memoryKeyValueStore';
import { createNight, NOW } from './recordFactories';

let idCount = 0;

/** One run of the app's store over `storage`, with services that record their calls. */
export class TestApp {
  readonly sentPlans: SessionPlan[] = [];
  readonly erasedInstallationIds: string[] = [];
  readonly reminderSchedules: (readonly ReminderTrigger[])[] = [];
  readonly store: AppStore;
  now = NOW;

  private resultsCallback: ((night: NightResult) => Promise<void>) | null = null;

  constructor(readonly storage = new MemoryKeyValueStore()) {
    this.store = createAppStore({
      keyValueStore: storage,
      watchLink: this.createWatchLink(),
      notifications: this.createNotifications(),
      clock: { getNow: () => this.now, subscribe: () => () => undefined },
      createId: () => `id-${(idCount += 1)}`,
    });
  }

  get actions(): AppStore['actions'] {
    return this.store.actions;
  }

  get state(): AppState {
    return this.store.state.getState();
  }

  async waitForHistory(): Promise<void> {
    while (this.state.loadStatus === 'ready' && this.state.historyStatus === 'loading') {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }

  /** Resolves when the store would acknowledge the night. */
  async deliverResult(night: NightResult): Promise<void> {
    if (!this.resultsCallback) throw new Error('The store has no onResults subscription');
    await this.resultsCallback(night);
  }

  /** Delivers a night of the current installation. */
  async deliverNight(sessionId: string, date?: CalendarDate): Promise<void> {
    const { installationId } = this.state.settings;
    if (!installationId) throw new Error('settings.installationId is null');
    await this.deliverResult(createNight(installationId, sessionId, date));
  }

  /** Alphabetical. */
  getSignNames(entryId: string): string[] {
    const signIds = this.state.signIdsByEntryId.get(entryId) ?? [];
    return this.state.signs.filter(({ id }) => signIds.includes(id)).map(({ name }) => name);
  }

  /** Launches a new run on a copy of the stored keys, with no injected faults. */
  relaunch(): Promise<TestApp> {
    return launchApp(new MemoryKeyValueStore(this.storage.getSnapshot()));
  }

  private createWatchLink(): WatchLink {
    return {
      sendPlan: async (plan) => void this.sentPlans.push(plan),
      erase: async (installationId) => void this.erasedInstallationIds.push(installationId),
      status: () => Promise.reject(new Error('The store is not expected to call status')),
      onResults: (callback) => {
        this.resultsCallback = callback;
        return () => {
          this.resultsCallback = null;
        };
      },
    };
  }

  private createNotifications(): ReminderNotifications {
    return {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      onPermissionChange: () => () => undefined,
      onReminderTap: () => () => undefined,
      replaceSchedule: async (triggers) => void this.reminderSchedules.push(triggers),
    };
  }
}

/** Resolves when the history has loaded. */
export async function launchApp(storage?: MemoryKeyValueStore): Promise<TestApp> {
  const app = new TestApp(storage);
  await app.actions.loadData();
  await app.waitForHistory();
  return app;
}

export async function launchOnboardedApp(): Promise<TestApp> {
  const app = await launchApp();
  await app.actions.completeOnboarding();
  return app;
}

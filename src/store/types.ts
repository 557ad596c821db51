import type { StoreApi } from 'zustand/vanilla';

import type { CueEvent, Epoch, SleepSession } from '@/src/domain/nightRecords';
import type {
  CueAnswer,
  DreamSign,
  EntryDraft,
  JournalEntry,
  Reminder,
  SessionPlan,
  Settings,
  SignIdsByEntryId,
  TrainingSession,
} from '@/src/domain/records';
import type { CalendarDate } from '@/src/domain/time';
import type { Services } from '@/src/services/types';

/** An immutable snapshot of the stored data. A field keeps its identity until its contents change. */
export interface AppState {
  loadStatus: 'loading' | 'ready' | 'newerFormat' | 'failed' | 'eraseFailed';
  /**
   * Until this is `ready`, the collections may be partial. They already hold the newest session,
   * the newest entry, and all sessions, entries, training and no-recall dates of the last 14 days.
   * Tags and cue answers may be missing, so an editor for an existing entry must wait for `ready`.
   */
  historyStatus: 'loading' | 'ready' | 'failed';
  /** Unreadable keys and rows that were quarantined since the user last dismissed the notice. */
  quarantinedCount: number;
  settings: Settings;
  /** The newest plan. */
  plan: SessionPlan | null;
  /** Newest first. */
  sessions: readonly SleepSession[];
  /** Newest first: by date, then by creation. */
  entries: readonly JournalEntry[];
  /** Alphabetical. */
  signs: readonly DreamSign[];
  signIdsByEntryId: SignIdsByEntryId;
  drafts: readonly EntryDraft[];
  /** The drafts that change a saved entry. */
  editDraftIds: ReadonlySet<string>;
  /** By time of day. */
  reminders: readonly Reminder[];
  /** Newest first. */
  trainingSessions: readonly TrainingSession[];
  cueAnswerBySessionId: ReadonlyMap<string, CueAnswer>;
  noRecallDates: ReadonlySet<CalendarDate>;
}

export type PlanInput = Omit<
  SessionPlan,
  'id' | 'installationId' | 'sequence' | 'intention' | 'batteryGuardPct' | 'createdAt'
>;

export type SettingsChanges = Partial<Omit<Settings, 'installationId' | 'disclaimerAccepted'>>;

export interface NightDetail {
  epochs: readonly Epoch[];
  cues: readonly CueEvent[];
}

/** Each write resolves once it is stored and visible in `AppState`, and rejects if storage fails. */
export interface AppActions {
  /** Loads stored data and starts receiving nights. Never rejects; call it again to retry. */
  loadData(): Promise<void>;
  dismissQuarantineNotice(): Promise<void>;
  completeOnboarding(): Promise<void>;
  /** A change of `intention` or `batteryGuardPct` also resends the newest plan, with its `createdAt`. */
  updateSettings(changes: SettingsChanges): Promise<void>;
  /** Stores a new plan and passes it to the watch link. The caller validates `input`. */
  sendPlan(input: PlanInput): Promise<void>;
  /** Reads one key and does not wait for the history. Rejects if the epochs are unreadable. */
  loadEpochs(sessionId: string): Promise<readonly Epoch[]>;
  loadNightDetail(sessionId: string): Promise<NightDetail>;
  deleteNight(sessionId: string): Promise<void>;
  saveCueAnswer(sessionId: string, answer: CueAnswer): Promise<void>;
  setNoRecall(date: CalendarDate, isMarked: boolean): Promise<void>;
  /** Keeps no draft that equals its saved entry, or whose entry was deleted. */
  saveDraft(draft: EntryDraft): Promise<void>;
  /** Applied in call order with `saveDraft`. */
  discardDraft(entryId: string): Promise<void>;
  /**
   * Creates or updates entry `draft.id` with its signs and tags, then discards the draft.
   * An entry with no `sessionId` is linked to the session of its date. The caller validates `draft`.
   */
  saveEntry(draft: EntryDraft): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
  /** If another sign already has `name`, merges `signId` into it. */
  renameSign(signId: string, name: string): Promise<void>;
  deleteSign(signId: string): Promise<void>;
  saveReminder(reminder: Reminder): Promise<void>;
  deleteReminder(reminderId: string): Promise<void>;
  /** Inserts or replaces by `id`, so a round can be saved after each play. */
  saveTrainingSession(trainingSession: TrainingSession): Promise<void>;
  /** Clears every key, cancels reminders and erases the watch. A failure sets `loadStatus` to `eraseFailed`. */
  deleteAllData(): Promise<void>;
}

export interface StoreDependencies extends Pick<
  Services,
  'keyValueStore' | 'watchLink' | 'clock' | 'notifications'
> {
  createId(): string;
}

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
}

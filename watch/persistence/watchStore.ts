import type { NightResult } from '@/src/domain/nightRecords';
import type { SessionPlan } from '@/src/domain/records';
import { encodeLogLine, type NightHeader, type NightRecord } from '@/watch/night/nightLog';
import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';

import type { FileWriter } from './fileWriter';
import {
  getLogFileName,
  getResultFileName,
  type Profile,
  type SavedFiles,
  STATE_FILE_NAME,
} from './savedFiles';

const MAX_DRAIN_RATE_COUNT = 5;

export interface WatchStore {
  getProfiles(): readonly Profile[];
  getActiveProfile(): Profile | null;
  /** The nights that the phone has not acknowledged, oldest first. */
  getQueuedResults(): readonly NightResult[];
  /** Ignores a plan that is not its installation's newest, or whose installation was replaced or erased. */
  savePlan(plan: SessionPlan): void;
  createNightLog(header: NightHeader): void;
  appendNightRecord(sessionId: string, record: NightRecord): void;
  /** Queues `result`, updates its profile and deletes its log. Safe to repeat after a crash. */
  saveResult(result: NightResult, drainRate: number | null): void;
  deleteResult(sessionId: string): void;
  dismissEndedSession(): void;
  /** Null cancels the skip. The end of a night also does. */
  saveWbtbSkip(expiresAt: number | null): void;
  /** `runningSessionId` names that installation's running night, if it has one. */
  eraseInstallation(installationId: string, runningSessionId: string | null): void;
}

export function createWatchStore(saved: SavedFiles, writer: FileWriter): WatchStore {
  const { state, unreadableNames } = saved;
  let { unreadableStateText } = saved;
  const resultsBySessionId = new Map(saved.results.map((result) => [result.session.id, result]));

  function saveState(): void {
    if (unreadableStateText !== null) {
      // The copy shares the state file's prefix, so later launches list it as unreadable too.
      const copyName = `${STATE_FILE_NAME}.unreadable`;
      writer.replaceFile(copyName, unreadableStateText);
      unreadableNames.push(copyName);
      unreadableStateText = null;
    }
    writer.replaceFile(STATE_FILE_NAME, JSON.stringify(state));
  }

  function findProfile(installationId: string): Profile | undefined {
    return state.profiles.find(({ plan }) => plan.installationId === installationId);
  }

  function removeProfile(installationId: string): void {
    state.profiles = state.profiles.filter(({ plan }) => plan.installationId !== installationId);
  }

  function deleteResult(sessionId: string): void {
    if (resultsBySessionId.delete(sessionId)) writer.deleteFile(getResultFileName(sessionId));
  }

  return {
    getProfiles: () => state.profiles,
    getActiveProfile: () => state.profiles.at(-1) ?? null,
    getQueuedResults: () => [...resultsBySessionId.values()],
    deleteResult,
    savePlan(plan) {
      const previous = findProfile(plan.installationId);
      if (previous && previous.plan.sequence >= plan.sequence) return;
      if (previous && previous !== state.profiles.at(-1)) return;
      if (state.erasedInstallationIds.includes(plan.installationId)) return;

      removeProfile(plan.installationId);
      state.profiles.push({
        plan,
        calibration: previous?.calibration ?? POPULATION_CALIBRATION,
        drainRates: previous?.drainRates ?? [],
        wbtbSkipExpiresAt: previous?.wbtbSkipExpiresAt ?? null,
        endedSession: null,
      });
      saveState();
    },
    createNightLog(header) {
      writer.replaceFile(getLogFileName(header.sessionId), encodeLogLine(header));
    },
    appendNightRecord(sessionId, record) {
      writer.appendFile(getLogFileName(sessionId), encodeLogLine(record));
    },
    saveResult(result, drainRate) {
      const { session } = result;
      resultsBySessionId.set(session.id, result);
      writer.replaceFile(getResultFileName(session.id), JSON.stringify(result));

      const profile = findProfile(result.installationId);
      if (profile) {
        profile.calibration = result.calibration;
        profile.endedSession = session;
        profile.wbtbSkipExpiresAt = null;
        profile.drainRates = profile.drainRates
          .concat(drainRate ?? [])
          .slice(-MAX_DRAIN_RATE_COUNT);
        saveState();
      }
      writer.deleteFile(getLogFileName(session.id));
    },
    saveWbtbSkip(expiresAt) {
      for (const profile of state.profiles) profile.wbtbSkipExpiresAt = expiresAt;
      saveState();
    },
    dismissEndedSession() {
      for (const profile of state.profiles) profile.endedSession = null;
      saveState();
    },
    eraseInstallation(installationId, runningSessionId) {
      if (state.erasedInstallationIds.includes(installationId)) return;

      // The id is saved last, so that a repeated request completes an interrupted erase.
      if (runningSessionId) writer.deleteFile(getLogFileName(runningSessionId));
      for (const [sessionId, result] of resultsBySessionId) {
        if (result.installationId === installationId) deleteResult(sessionId);
      }
      removeProfile(installationId);
      // An unreadable file may belong to any remaining installation.
      if (state.profiles.length === 0) {
        for (const name of unreadableNames.splice(0)) writer.deleteFile(name);
      }
      state.erasedInstallationIds.push(installationId);
      saveState();
    },
  };
}

import type { EndReason } from '@/src/domain/nightRecords';

import { createBedtime } from './bedtime';
import type { DeviceState, EmitEffect, WatchEvent } from './hostProtocol';
import type { RunningNight } from './messages';
import { getBatteryPct, measureDrainRate } from './night/battery';
import type { NightLog } from './night/nightLog';
import { buildNightResult } from './night/nightResult';
import { createNightSession, type NightSession } from './night/nightSession';
import {
  getResumeAt,
  getScheduledEndAt,
  type NightState,
  restoreNightState,
} from './night/nightState';
import { isPermissionDenied } from './permissions';
import { createFileWriter } from './persistence/fileWriter';
import { decodeSavedFiles } from './persistence/savedFiles';
import { createWatchStore } from './persistence/watchStore';
import { buildScreen } from './screens/buildScreen';
import type { Screen } from './screens/buttons';
import type { StageEstimatorFactory } from './staging/stageEstimator';
import { createSync } from './sync';

type EventOfType<Type> = Extract<WatchEvent, { type: Type }>;

export type EventHandler = (event: WatchEvent) => void;

/** Routes the events of one launch to the running night, or to bedtime when there is none. */
export function createController(
  files: Record<string, string>,
  createEstimator: StageEstimatorFactory,
  emit: EmitEffect,
): EventHandler {
  const saved = decodeSavedFiles(files);
  const writer = createFileWriter(files, emit);
  const store = createWatchStore(saved, writer);
  const sync = createSync({ store, writer, emit, eraseInstallation, getRunningNight });
  const bedtime = createBedtime({
    store,
    emit,
    createSession: (header, device) =>
      createSession(restoreNightState({ header, records: [] }), device),
  });
  let session: NightSession | null = null;
  let shownScreen: Screen | null = null;
  let sensorUse: 'night' | 'practice' | null = null;

  function createSession(state: NightState, device: DeviceState): NightSession {
    return createNightSession({
      state,
      device,
      createEstimator,
      emit,
      saveRecord: store.appendNightRecord,
    });
  }

  function getRunningNight(): RunningNight {
    return (
      session && { planId: session.state.header.plan.id, endAt: getScheduledEndAt(session.state) }
    );
  }

  function recoverNight(log: NightLog, isNewest: boolean, device: DeviceState): void {
    const savedResult = store
      .getQueuedResults()
      .find((result) => result.session.id === log.header.sessionId);
    if (savedResult) {
      store.saveResult(savedResult, null);
      return;
    }
    const state = restoreNightState(log);
    const isOver = getResumeAt(state, device.wallMs) >= getScheduledEndAt(state);
    if (isNewest && !isOver && !isPermissionDenied(device)) session = createSession(state, device);
    else store.saveResult(buildNightResult(state, 'error', state.lastSaved.at), null);
  }

  function handleLaunch(device: DeviceState): void {
    const logs = saved.logs.splice(0);
    for (const log of logs) recoverNight(log, log === logs.at(-1), device);
    sync.sendQueuedResults();
  }

  function endSession(running: NightSession, reason: EndReason, device: DeviceState): void {
    session = null;
    emit({ type: 'stopPlayback' });
    const result = running.endNight(reason);
    const durationMs = result.session.endAt - result.session.startAt;
    const { startBatteryPct } = running.state.header;
    store.saveResult(result, measureDrainRate(startBatteryPct, getBatteryPct(device), durationMs));
    sync.sendQueuedResults();
  }

  function eraseInstallation(installationId: string): void {
    const bedtimePlan = bedtime.getStartingPlan() ?? store.getActiveProfile()?.plan;
    if (bedtimePlan?.installationId === installationId) bedtime.resetState();
    const header = session?.state.header;
    const sessionId = header?.plan.installationId === installationId ? header.sessionId : null;
    if (sessionId) {
      session = null;
      emit({ type: 'stopPlayback' });
    }
    store.eraseInstallation(installationId, sessionId);
  }

  function handleTick(event: EventOfType<'tick'>): void {
    if (session) {
      session.addReadings(event);
    } else {
      session = bedtime.handleTick(event, event.device);
      if (!session) return;
      store.createNightLog(session.state.header);
    }
    const endReason = session.getDueEndReason();
    if (endReason) endSession(session, endReason, event.device);
    else session.advanceNight();
  }

  function handlePress({ buttonId, heldMs, randomId, device }: EventOfType<'press'>): void {
    const button = shownScreen?.buttons.find(({ id }) => id === buttonId);
    if (!button || heldMs < button.holdMs) return;

    if (!session) bedtime.handlePress(button.id, randomId, device);
    else if (button.id === 'stop') endSession(session, 'user', device);
    else session.handlePress(button.id);
  }

  function getSensorUse(device: DeviceState): typeof sensorUse {
    if (session || bedtime.getStartingPlan() || bedtime.isTimeoutBuzzPlaying(device))
      return 'night';
    // With the wrist down, haptics play only during a workout session.
    return bedtime.getPracticeProgress() && !isPermissionDenied(device) ? 'practice' : null;
  }

  function updateSensors(device: DeviceState): void {
    const nextUse = getSensorUse(device);
    if (nextUse !== sensorUse) emit({ type: nextUse ? 'startSensors' : 'stopSensors' });
    sensorUse = nextUse;
  }

  function updateScreen(device: DeviceState): void {
    const screen = buildScreen(store, bedtime, session, device);
    if (JSON.stringify(screen) !== JSON.stringify(shownScreen))
      emit({ type: 'showScreen', screen });
    shownScreen = screen;
  }

  return (event) => {
    const { device } = event;
    writer.settleWrites(event.type === 'fileFailure');
    session?.updateDevice(device);

    switch (event.type) {
      case 'launch':
        handleLaunch(device);
        break;
      case 'tick':
        handleTick(event);
        break;
      case 'press':
        handlePress(event);
        break;
      case 'message':
        sync.handleMessage(event.body, device);
        break;
      case 'sensorFailure':
        if (session) endSession(session, 'error', device);
        else bedtime.handleSensorFailure();
        break;
      case 'fileFailure':
        // A night that could not be saved can still reach the phone from memory.
        if (!session) sync.sendQueuedResults();
        break;
    }

    sync.reportStateChange(device);
    updateSensors(device);
    updateScreen(device);
  };
}

import type { EndReason, NightResult } from '@/src/domain/nightRecords';
import { EPOCH_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { DeviceState, EmitEffect, SensorReadings } from '@/watch/hostProtocol';
import { createPractice, type Practice } from '@/watch/playback/practice';
import { HAPTIC_DURATIONS_MS, playCue, playWakeBuzz } from '@/watch/playback/pulses';
import type { ButtonId } from '@/watch/screens/buttons';
import { createEpochAssembler } from '@/watch/sensing/epochAssembler';
import { computeMotion, isGap } from '@/watch/sensing/epochSignals';
import type { StageEstimatorFactory } from '@/watch/staging/stageEstimator';

import { isBatteryGuardReached } from './battery';
import { closeResponseWindow, isCueDue } from './cueGate';
import type { AwakeReason, NightChange, NightRecord } from './nightLog';
import { buildNightResult } from './nightResult';
import {
  applyRecord,
  findAwakePeriod,
  getOpenAwakePeriod,
  getOpenEpochStartAt,
  getResumeAt,
  getScheduledEndAt,
  isOpenEpochKnownWake,
  type NightState,
} from './nightState';

/** An epoch stays open this long after its end, because readings arrive after they are taken. */
const READING_DELAY_MS = 3 * SECOND_MS;
/** An epoch stays open up to this long for a late accelerometer batch. */
const MAX_MOTION_DELAY_MS = 15 * SECOND_MS;
/** An epoch that closes later than this no longer describes the sleeper, and plays no cue. */
const MAX_CUE_DELAY_MS = MAX_MOTION_DELAY_MS + 5 * SECOND_MS;
/** A wake buzz that fell due while the program was not running still plays within this time. */
const MAX_BUZZ_DELAY_MS = 30 * MINUTE_MS;

export interface NightSession {
  state: NightState;
  getPracticeProgress: Practice['getProgress'];
  /** Call first for each event. The other methods act at this device state. */
  updateDevice(device: DeviceState): void;
  addReadings(readings: SensorReadings): void;
  getDueEndReason(): EndReason | null;
  /** Closes finished epochs and plays whatever is due. */
  advanceNight(): void;
  handlePress(buttonId: ButtonId): void;
  endNight(reason: EndReason): NightResult;
}

interface NightSessionOptions {
  state: NightState;
  device: DeviceState;
  createEstimator: StageEstimatorFactory;
  emit: EmitEffect;
  saveRecord(sessionId: string, record: NightRecord): void;
}

/** Runs a new or restored night. Creating it has no effects. */
export function createNightSession(options: NightSessionOptions): NightSession {
  const { state } = options;
  const { sessionId, plan, startAt, calibration } = state.header;
  let { device } = options;
  let nowAt = getResumeAt(state, device.wallMs);
  const originMs = Math.round(device.monotonicMs) - (nowAt - startAt);
  const assembler = createEpochAssembler(originMs, state.epochs.length);

  const estimateStage = options.createEstimator(calibration);
  for (const { signals, isKnownWake } of state.epochs) estimateStage(signals, isKnownWake);

  /** Masks each pulse, because the watch's own vibration is not motion. */
  const emit: EmitEffect = (effect) => {
    if (effect.type === 'stopPlayback') assembler.cancelMasks(device.monotonicMs);
    if (effect.type === 'playPulses') {
      for (const { offsetMs, haptic } of effect.pulses) {
        const pulseMs = device.monotonicMs + offsetMs;
        assembler.addMask(pulseMs, pulseMs + HAPTIC_DURATIONS_MS[haptic]);
      }
    }
    options.emit(effect);
  };
  const practice = createPractice(emit);

  function commitChange(change: NightChange): void {
    const record = { at: nowAt, wallMs: device.wallMs, change };
    options.saveRecord(sessionId, record);
    applyRecord(state, record);
  }

  /** Returns whether any epoch was closed. */
  function closeEpochs(untilAt: number): boolean {
    const previousEpochCount = state.epochs.length;
    while (getOpenEpochStartAt(state) + EPOCH_MS <= untilAt) {
      const signals = assembler.closeEpoch();
      const isKnownWake = isOpenEpochKnownWake(state);
      const estimatedStage = estimateStage(signals, isKnownWake);
      const stage = isKnownWake ? 'wake' : estimatedStage;
      commitChange({
        type: 'epoch',
        epochIndex: state.epochs.length,
        signals,
        stage: isGap(signals) ? null : stage,
      });
    }
    return state.epochs.length > previousEpochCount;
  }

  function startAwakePeriod(reason: AwakeReason): void {
    closeEpochs(nowAt);
    commitChange({
      type: 'awakeStart',
      reason,
      openEpochMotion: computeMotion(assembler.peekEpoch()),
    });
  }

  function playBuzzIfDue(reason: AwakeReason, dueAt: number): void {
    const isDue = nowAt >= dueAt && nowAt - dueAt <= MAX_BUZZ_DELAY_MS;
    if (!isDue || findAwakePeriod(state, reason)) return;

    practice.stopPractice();
    startAwakePeriod(reason);
    playWakeBuzz(emit);
  }

  function playCueIfDue(): void {
    if (getOpenAwakePeriod(state) || nowAt - getOpenEpochStartAt(state) >= MAX_CUE_DELAY_MS) return;
    if (!isCueDue(state.epochs, state.cues, state.schedule.cueWindowStart - startAt)) return;

    // Saved before it plays, so that a crash cannot repeat it.
    commitChange({ type: 'cue', epochIndex: state.epochs.length });
    playCue(emit, plan);
  }

  return {
    state,
    getPracticeProgress: practice.getProgress,
    updateDevice(nextDevice) {
      device = nextDevice;
      const nextAt = startAt + Math.round(device.monotonicMs) - originMs;
      if (nextAt > nowAt) nowAt = Math.min(nextAt, getScheduledEndAt(state));
    },
    addReadings(readings) {
      assembler.addReadings(readings, device.monotonicMs);
    },
    getDueEndReason() {
      if (nowAt >= getScheduledEndAt(state)) return 'wakeTime';
      return isBatteryGuardReached(device, plan.batteryGuardPct) ? 'battery' : null;
    },
    advanceNight() {
      if (state.schedule.wbtbAt !== null) playBuzzIfDue('wbtb', state.schedule.wbtbAt);
      if (plan.wakeAlarmEnabled) playBuzzIfDue('alarm', state.schedule.wakeAt);
      const isMotionLate = assembler.peekEpoch().activityCounts.at(-1) === null;
      const delayMs = isMotionLate ? MAX_MOTION_DELAY_MS : READING_DELAY_MS;
      if (closeEpochs(nowAt - delayMs)) playCueIfDue();
      practice.advancePractice(device.monotonicMs);
    },
    handlePress(buttonId) {
      switch (buttonId) {
        case 'awake':
          emit({ type: 'stopPlayback' });
          startAwakePeriod('user');
          break;
        case 'backToBed':
          emit({ type: 'stopPlayback' });
          commitChange({ type: 'awakeEnd' });
          break;
        case 'feelCue':
        case 'rehearse':
          practice.startPractice(buttonId, plan, device.monotonicMs);
          break;
        case 'endRehearsal':
          practice.stopPractice();
          break;
      }
    },
    endNight(reason) {
      closeEpochs(nowAt);
      closeResponseWindow(state.cues, computeMotion(assembler.peekEpoch()));
      return buildNightResult(state, reason, nowAt);
    },
  };
}

import {
  NIGHT_MAX_HOURS,
  NIGHT_MIN_HOURS,
  type NightSchedule,
  resolveNightSchedule,
  WBTB_MIN_HOURS_AFTER_START,
} from '@/src/domain/nightSchedule';
import type { SessionPlan } from '@/src/domain/records';
import { formatRhythm, formatStrength } from '@/src/domain/rhythms';
import { type Bedtime, isWbtbSkipped, type StartFailure } from '@/watch/bedtime';
import type { DeviceState, ScreenLine } from '@/watch/hostProtocol';
import { getBatteryPct, isBatteryGuardReached, predictBatteryGuardAt } from '@/watch/night/battery';
import { isPermissionDenied } from '@/watch/permissions';
import type { Profile } from '@/watch/persistence/savedFiles';

import { createButton, type Screen } from './buttons';
import { formatClockTime } from './formatClockTime';
import { buildFeelCueLines } from './practiceScreens';

const ACCESS_NEEDED_TEXT = 'Heart-rate access needed';

function buildWarning(warning: string, advice: string): ScreenLine[] {
  return [
    { style: 'warning', text: warning },
    { style: 'caption', text: advice },
  ];
}

function getPermissionAdvice({ heartRatePermission, motionPermission }: DeviceState): string {
  if (motionPermission !== 'denied') return 'Allow Dreamwick in Settings, under Health.';
  if (heartRatePermission !== 'denied') return 'Allow motion access in Settings, under Privacy.';
  return 'Allow heart rate and motion in Settings.';
}

function buildFailureLines(failure: StartFailure | null, device: DeviceState): ScreenLine[] {
  switch (failure) {
    case 'permission':
      return isPermissionDenied(device)
        ? buildWarning(ACCESS_NEEDED_TEXT, getPermissionAdvice(device))
        : [];
    case 'noPulse':
      return buildWarning(
        ACCESS_NEEDED_TEXT,
        'No pulse found. Tighten the strap, or allow Dreamwick in Settings, under Health.',
      );
    case 'noMotion':
      return buildWarning(
        ACCESS_NEEDED_TEXT,
        'No motion found. Allow motion access in Settings, under Privacy.',
      );
    case 'sensorFailure':
      return buildWarning('Sensors did not start', 'End any workout, then try again.');
    default:
      return [];
  }
}

function buildReadinessLines(
  { plan, drainRates }: Profile,
  schedule: NightSchedule,
  device: DeviceState,
): ScreenLine[] {
  if (!schedule.isWakeTimeValid) {
    const earliest = formatClockTime(schedule.wakeRange.earliestAt, device);
    const latest = formatClockTime(schedule.wakeRange.latestAt, device);
    return buildWarning(
      `Wake time must be ${NIGHT_MIN_HOURS} to ${NIGHT_MAX_HOURS} hours away`,
      `To sleep now, pick ${earliest} to ${latest} on your iPhone.`,
    );
  }
  if (isBatteryGuardReached(device, plan.batteryGuardPct)) {
    return buildWarning(
      `Battery at ${getBatteryPct(device)}%`,
      'Charge first, or the night ends at once.',
    );
  }
  const guardAt = predictBatteryGuardAt(device, plan.batteryGuardPct, drainRates);
  if (guardAt !== null && guardAt < schedule.wakeAt) {
    const alarmNote = plan.wakeAlarmEnabled ? ', before your alarm' : '';
    return buildWarning(
      'Charge may not last the night',
      `Likely to stop around ${formatClockTime(guardAt, device)}${alarmNote}.`,
    );
  }
  return [];
}

function buildWbtbLines(
  plan: SessionPlan,
  schedule: NightSchedule,
  isSkipped: boolean,
  device: DeviceState,
): ScreenLine[] {
  if (!plan.wbtbEnabled || !schedule.isWakeTimeValid) return [];
  if (schedule.wbtbAt === null) {
    return buildWarning(
      'No Wake Back to Bed tonight',
      `It needs ${WBTB_MIN_HOURS_AFTER_START} hours of sleep first.`,
    );
  }
  const status = isSkipped ? 'off tonight' : formatClockTime(schedule.wbtbAt, device);
  return [{ style: 'body', text: `Wake Back to Bed ${status}` }];
}

/** At most one line, so that Start stays near the top. */
function buildHintLines(plan: SessionPlan, bedtime: Bedtime): ScreenLine[] {
  const feelCueLines = buildFeelCueLines(bedtime.getPracticeProgress());
  if (feelCueLines.length > 0) return feelCueLines;
  // watchOS adds a chime to haptics unless Silent Mode is on.
  return plan.soundsOn ? [] : [{ style: 'caption', text: 'Use Silent Mode tonight' }];
}

export const NO_PLAN_SCREEN: Screen = {
  id: 'noPlan',
  isDimmed: false,
  lines: [
    { style: 'title', text: 'No plan yet' },
    { style: 'body', text: 'Plan tonight in Dreamwick on your iPhone.' },
  ],
  buttons: [],
};

export const STARTING_SCREEN: Screen = {
  id: 'starting',
  isDimmed: true,
  lines: [
    { style: 'title', text: 'Finding your pulse' },
    { style: 'body', text: 'Keep the watch snug on your wrist.' },
  ],
  buttons: [createButton('cancelStart')],
};

/** W1. */
export function buildStartScreen(profile: Profile, bedtime: Bedtime, device: DeviceState): Screen {
  const { plan } = profile;
  const schedule = resolveNightSchedule(plan, device.wallMs, device.timeZone);
  const isSkipped = isWbtbSkipped(profile, device);
  const failure = bedtime.getStartFailure();
  const wakeTime = formatClockTime(schedule.wakeAt, device);

  const buttons = [
    createButton('start', 'primary'),
    createButton('feelCue'),
    createButton('rehearse'),
  ];
  if (schedule.isWakeTimeValid && schedule.wbtbAt !== null) {
    buttons.push(createButton(isSkipped ? 'restoreWbtb' : 'skipWbtb'));
  }

  return {
    // A new id scrolls the host back to the top, where the reason for a refusal is.
    id: failure ? `start-${failure}` : 'start',
    isDimmed: false,
    lines: [
      ...buildFailureLines(failure, device),
      ...buildReadinessLines(profile, schedule, device),
      { style: 'title', text: 'Start Sleep' },
      {
        style: 'body',
        text: plan.wakeAlarmEnabled ? `Alarm at ${wakeTime}` : `Until ${wakeTime}, no alarm`,
      },
      ...buildWbtbLines(plan, schedule, isSkipped, device),
      {
        style: 'caption',
        text: `${formatRhythm(plan.rhythm)}, ${formatStrength(plan.strength)}${plan.soundsOn ? ', with sound' : ''}`,
      },
      { style: 'quote', text: plan.intention },
      ...buildHintLines(plan, bedtime),
    ],
    buttons,
  };
}

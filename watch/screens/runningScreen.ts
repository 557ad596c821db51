import type { DeviceState, ScreenLine } from '@/watch/hostProtocol';
import { areCuesDisabled } from '@/watch/night/cueGate';
import type { NightSession } from '@/watch/night/nightSession';
import {
  getOpenAwakePeriod,
  getOpenEpochStartAt,
  type NightState,
  RESUME_STILL_MIN,
  WBTB_STAY_UP_MIN,
} from '@/watch/night/nightState';

import { createButton, type Screen } from './buttons';
import { formatClockTime } from './formatClockTime';
import { buildFeelCueLines } from './practiceScreens';

/** A single epoch without a pulse is common and needs no action. */
const NO_PULSE_EPOCH_COUNT = 4;

function getStatusText(state: NightState, device: DeviceState): string {
  const { cueWindowStart } = state.schedule;
  const noPulseEpochs = state.epochs
    .slice(-NO_PULSE_EPOCH_COUNT)
    .filter(({ hrBpm }) => hrBpm === null);
  if (noPulseEpochs.length === NO_PULSE_EPOCH_COUNT) return 'No pulse. Check the strap.';
  if (areCuesDisabled(state.cues)) return 'No more cues tonight';
  if (getOpenEpochStartAt(state) >= cueWindowStart) return 'Cues are on';
  return `Cues from ${formatClockTime(cueWindowStart, device)}`;
}

function getAwakeText(state: NightState): string {
  if (state.lastSaved.at >= state.schedule.wakeAt) return 'Stop when you are ready for your report';
  return `Cues wait until you lie still for ${RESUME_STILL_MIN} min`;
}

/** W2. */
export function buildRunningScreen(session: NightSession, device: DeviceState): Screen {
  const { state } = session;
  const clockLine: ScreenLine = { style: 'clock', text: formatClockTime(device.wallMs, device) };

  switch (getOpenAwakePeriod(state)?.reason) {
    case 'wbtb':
      return {
        id: 'wbtb',
        isDimmed: true,
        lines: [
          { ...clockLine, style: 'caption' },
          { style: 'title', text: `Stay up ${WBTB_STAY_UP_MIN} min` },
          { style: 'quote', text: state.header.plan.intention },
          ...buildFeelCueLines(session.getPracticeProgress()),
        ],
        buttons: [
          createButton('backToBed', 'primary'),
          createButton('feelCue'),
          createButton('rehearse'),
          createButton('stop'),
        ],
      };
    case 'alarm':
      return {
        id: 'alarm',
        isDimmed: false,
        lines: [clockLine, { style: 'body', text: 'Good morning. What were you dreaming?' }],
        buttons: [createButton('awake', 'primary'), createButton('stop')],
      };
    case 'user':
      return {
        id: 'awake',
        isDimmed: true,
        lines: [clockLine, { style: 'caption', text: getAwakeText(state) }],
        buttons: [createButton('stop')],
      };
    default:
      return {
        id: 'running',
        isDimmed: true,
        lines: [clockLine, { style: 'caption', text: getStatusText(state, device) }],
        buttons: [createButton('awake'), createButton('stop')],
      };
  }
}

import type { ScreenButton, WatchScreen } from '@/watch/hostProtocol';

const STOP_HOLD_MS = 1500;

const BUTTON_LABELS = {
  start: 'Start',
  cancelStart: 'Cancel',
  feelCue: 'Feel the cue',
  rehearse: 'Rehearse',
  endRehearsal: 'Done',
  skipWbtb: 'Skip Wake Back to Bed',
  restoreWbtb: 'Use Wake Back to Bed',
  awake: "I'm awake",
  backToBed: 'Back to bed',
  stop: 'Hold to stop',
  dismissSummary: 'Done',
};
export type ButtonId = keyof typeof BUTTON_LABELS;

export interface Button extends ScreenButton {
  id: ButtonId;
}

export interface Screen extends WatchScreen {
  buttons: Button[];
}

export function createButton(id: ButtonId, style: Button['style'] = 'secondary'): Button {
  return { id, label: BUTTON_LABELS[id], style, holdMs: id === 'stop' ? STOP_HOLD_MS : 0 };
}

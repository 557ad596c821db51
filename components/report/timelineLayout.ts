import { PLOT_INSETS } from '@/components/charts/chartTheme';
import type { CueEvent, Epoch, SleepSession, Stage } from '@/src/domain/nightRecords';
import { EPOCH_MS } from '@/src/domain/time';

// The vertical layout of the timeline in points, from the top: cues, stages, heart rate, hours.
export const CUE_LANE_HEIGHT = 34;
export const STAGE_LANE_HEIGHT = 34;
export const STAGE_LANES: readonly Stage[] = ['wake', 'rem', 'light', 'deep'];
export const STAGES_HEIGHT = STAGE_LANES.length * STAGE_LANE_HEIGHT;
export const HEART_RATE_TOP = CUE_LANE_HEIGHT + STAGES_HEIGHT;
export const HEART_RATE_HEIGHT = 108;
export const PLOT_HEIGHT = HEART_RATE_TOP + HEART_RATE_HEIGHT;
export const TIMELINE_HEIGHT = PLOT_HEIGHT + 24;

export const STAGE_LABELS: Record<Stage, string> = {
  wake: 'Awake',
  rem: 'Dreaming',
  light: 'Light',
  deep: 'Deep',
};

/** What every layer of the timeline draws from, so that they share one time axis. */
export interface TimelineLayerProps {
  session: SleepSession;
  epochs: readonly Epoch[];
  cues: readonly CueEvent[];
  width: number;
}

export function getPlotWidth(width: number): number {
  return width - PLOT_INSETS.left - PLOT_INSETS.right;
}

/** Returns a function from an instant to its x coordinate, clamped to the plot. */
export function createTimeScale({
  session,
  epochs,
  width,
}: TimelineLayerProps): (at: number) => number {
  return (at) => {
    const position = (at - session.startAt) / (epochs.length * EPOCH_MS);
    return PLOT_INSETS.left + Math.min(Math.max(position, 0), 1) * getPlotWidth(width);
  };
}

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Column } from '@/components/ui/Stack';

import { useSimulationState } from './useSimulation';

const STEP_COUNT = 4;

const START_GUIDE = {
  step: 2,
  title: 'Start on the watch',
  text: 'The plan has arrived. Press Start on the watch, or scroll it to feel the cue first.',
};
const PLAY_GUIDE = {
  step: 3,
  title: 'Play the night',
  text: 'Press Play night. The watch glows and thumps each time it taps the sleeper.',
};

const GUIDES_BY_SCREEN_ID: Record<string, typeof START_GUIDE> = {
  noPlan: {
    step: 1,
    title: 'Plan on the phone',
    text: 'Finish the introduction, press Plan tonight, then press Send to watch.',
  },
  running: PLAY_GUIDE,
  awake: PLAY_GUIDE,
  wbtb: {
    step: 3,
    title: 'The gentle wake',
    text: 'Press Back to bed on the watch, then press Play night again.',
  },
  alarm: {
    step: 3,
    title: 'Time to get up',
    text: 'Stop the night on the watch, or press Play night to let it end by itself.',
  },
  ended: {
    step: 4,
    title: 'Read the report',
    text: 'Open Last night on the phone’s Home tab. For another night, skip to Evening.',
  },
};

/** Tells a newcomer what to press next, from what the watch is showing. */
export function GuideCard() {
  const screenId = useSimulationState((state) => state.watchScreen?.id ?? 'noPlan');
  const { step, title, text } = GUIDES_BY_SCREEN_ID[screenId] ?? START_GUIDE;

  return (
    <Card>
      <SegmentedProgress label="Simulator guide" completedCount={step} totalCount={STEP_COUNT} />
      <Column gap={2}>
        <AppText variant="overline" color="emberText">
          Simulator · {step} of {STEP_COUNT}
        </AppText>
        <AppText variant="lead">{title}</AppText>
        <AppText variant="note" color="inkSecondary">
          {text}
        </AppText>
      </Column>
    </Card>
  );
}

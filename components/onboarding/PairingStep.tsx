import { describeWatchStatus } from '@/components/home/watchStatusText';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { NightCard } from '@/components/ui/NightCard';
import { type Point, PointList } from '@/components/ui/PointList';
import { Row } from '@/components/ui/Stack';
import { useWatchStatus } from '@/src/hooks/useWatchStatus';

import { StepLayout, type StepProps } from './StepLayout';

const POINTS: Point[] = [
  {
    icon: 'moon-outline',
    title: 'With a watch',
    text: 'Plan the night here, press Start on your wrist, and read the report in the morning.',
  },
  {
    icon: 'volume-mute-outline',
    title: 'Use Silent Mode',
    text: 'Switch it on at bedtime, or the watch may chime as it taps.',
  },
  {
    icon: 'book-outline',
    title: 'Without a watch',
    text: 'The journal, training, reminders and trends all work on the phone alone.',
  },
];

export function PairingStep(stepProps: StepProps) {
  const { badge, advice } = describeWatchStatus(useWatchStatus());
  return (
    <StepLayout
      {...stepProps}
      headlineLines={['The watch runs', 'the whole night.']}
      introduction="Your phone can stay in another room."
      footer={<Button label="Get started" onPress={stepProps.onNext} />}
    >
      <NightCard>
        <Row isSpread>
          <Icon name="watch-outline" size={30} />
          <Badge {...badge} />
        </Row>
        <AppText>{advice ?? 'Your Apple Watch is paired and has Dreamwick installed.'}</AppText>
      </NightCard>
      <PointList points={POINTS} />
    </StepLayout>
  );
}

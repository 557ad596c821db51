import { DISCLAIMER_PAGE } from '@/components/legal/legalTexts';
import { Button } from '@/components/ui/Button';
import { PointList } from '@/components/ui/PointList';

import { StepLayout, type StepProps } from './StepLayout';

export function DisclaimerStep(stepProps: StepProps) {
  return (
    <StepLayout
      {...stepProps}
      headlineLines={['Know when', 'it’s a dream.']}
      introduction="Learn a rhythm by day. At night, an Apple Watch taps it on your wrist while you dream, to help you become lucid: aware that you’re dreaming."
      footer={<Button label="I understand and accept" onPress={stepProps.onNext} />}
    >
      <PointList points={DISCLAIMER_PAGE.points} />
    </StepLayout>
  );
}

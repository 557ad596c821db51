import { type Point, PointList } from '@/components/ui/PointList';
import { useServices } from '@/src/hooks/useServices';

import { PermissionButtons } from './PermissionButtons';
import { StepLayout, type StepProps } from './StepLayout';

const POINTS: Point[] = [
  {
    icon: 'heart-outline',
    title: 'Heart rate',
    text: 'Your pulse becomes less steady when you dream.',
  },
  {
    icon: 'hand-left-outline',
    title: 'Motion',
    text: 'At the same time, your wrist lies very still.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'It stays with you',
    text: 'Readings are processed on the watch. There’s no account and no cloud.',
  },
];

export function SensorsStep(stepProps: StepProps) {
  const { requestSensorAccess } = useServices();

  return (
    <StepLayout
      {...stepProps}
      headlineLines={['A watch can', 'sense a dream.']}
      introduction="Dreamwick needs two signals from your Apple Watch to estimate when you’re dreaming."
      footer={
        <PermissionButtons
          label="Allow heart rate and motion"
          requestPermission={requestSensorAccess}
          onNext={stepProps.onNext}
        />
      }
    >
      <PointList points={POINTS} />
    </StepLayout>
  );
}

import { type Point, PointList } from '@/components/ui/PointList';
import { useServices } from '@/src/hooks/useServices';

import { PermissionButtons } from './PermissionButtons';
import { StepLayout, type StepProps } from './StepLayout';

const POINTS: Point[] = [
  {
    icon: 'help-circle-outline',
    title: 'Reality checks',
    text: 'Stop for a moment and test whether you’re awake. Daytime habits turn up in dreams.',
  },
  {
    icon: 'notifications-outline',
    title: 'Only when you choose',
    text: 'You set the times. Dreamwick sends nothing else.',
  },
];

export function NotificationsStep(stepProps: StepProps) {
  const { notifications } = useServices();
  return (
    <StepLayout
      {...stepProps}
      headlineLines={['Ask by day:', 'am I dreaming?']}
      introduction="Reminders help make the question a habit."
      footer={
        <PermissionButtons
          label="Allow notifications"
          requestPermission={notifications.requestPermission}
          onNext={stepProps.onNext}
        />
      }
    >
      <PointList points={POINTS} />
    </StepLayout>
  );
}

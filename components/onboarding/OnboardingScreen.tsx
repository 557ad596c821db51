import { useState } from 'react';

import { useAppActions } from '@/src/hooks/useAppStore';
import { useIsWatchSupported } from '@/src/hooks/useWatchStatus';
import { useWrite } from '@/src/hooks/useWrite';

import { DisclaimerStep } from './DisclaimerStep';
import { NotificationsStep } from './NotificationsStep';
import { PairingStep } from './PairingStep';
import { SensorsStep } from './SensorsStep';

const ALL_STEPS = [DisclaimerStep, SensorsStep, NotificationsStep, PairingStep];
const STEPS_WITHOUT_WATCH = [DisclaimerStep, NotificationsStep];

export function OnboardingScreen() {
  const { completeOnboarding } = useAppActions();
  const { trackWrite } = useWrite();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const steps = useIsWatchSupported() ? ALL_STEPS : STEPS_WITHOUT_WATCH;
  const stepIndex = Math.min(requestedIndex, steps.length - 1);
  const Step = steps[stepIndex];

  function handleNext() {
    if (stepIndex < steps.length - 1) setRequestedIndex(stepIndex + 1);
    else void trackWrite(completeOnboarding());
  }

  return (
    <Step
      stepIndex={stepIndex}
      stepCount={steps.length}
      onNext={handleNext}
      onBack={() => setRequestedIndex(stepIndex - 1)}
    />
  );
}

import { useState } from 'react';

import { useAppActions } from '@/src/hooks/useAppStore';
import { useWrite } from '@/src/hooks/useWrite';

import { DisclaimerStep } from './DisclaimerStep';
import { NotificationsStep } from './NotificationsStep';
import { PairingStep } from './PairingStep';
import { SensorsStep } from './SensorsStep';

const STEPS = [DisclaimerStep, SensorsStep, NotificationsStep, PairingStep];

export function OnboardingScreen() {
  const { completeOnboarding } = useAppActions();
  const { trackWrite } = useWrite();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  function handleNext() {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else void trackWrite(completeOnboarding());
  }

  return (
    <Step
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onNext={handleNext}
      onBack={() => setStepIndex(stepIndex - 1)}
    />
  );
}

import { Notice } from '@/components/ui/Notice';
import { formatStrength, type Strength } from '@/src/domain/rhythms';
import { suggestStrength } from '@/src/domain/strengthSuggestion';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useWrite } from '@/src/hooks/useWrite';

export function StrengthSuggestionNotice() {
  const plan = useAppState((state) => state.plan);
  const defaultStrength = useAppState((state) => state.settings.strength);
  const sessions = useAppState((state) => state.sessions);
  const answerBySessionId = useAppState((state) => state.cueAnswerBySessionId);
  const { updateSettings, sendPlan } = useAppActions();
  const { trackWrite } = useWrite();

  const currentStrength = plan?.strength ?? defaultStrength;
  const suggestion = suggestStrength(currentStrength, sessions, answerBySessionId);
  if (!suggestion) return null;

  // The watch reuses its plan on later nights, so the plan changes along with the default.
  async function applyStrength(strength: Strength) {
    await updateSettings({ strength });
    if (plan) await sendPlan({ ...plan, strength });
  }

  const isStronger = suggestion.strength > currentStrength;
  const label = formatStrength(suggestion.strength);
  return (
    <Notice
      icon={isStronger ? 'arrow-up-circle-outline' : 'arrow-down-circle-outline'}
      title={isStronger ? 'Try a firmer cue' : 'Try a softer cue'}
      message={suggestion.reason}
      action={{
        label: `Use strength ${label}`,
        onPress: () =>
          trackWrite(applyStrength(suggestion.strength), {
            successText: `Strength is now ${label}`,
          }),
      }}
    />
  );
}

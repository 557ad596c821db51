import { StyleSheet, View } from 'react-native';

import { ChoicePill } from '@/components/ui/ChoicePill';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { type CueAnswer, cueFeedbackSchema } from '@/src/domain/records';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useWrite } from '@/src/hooks/useWrite';

import { StrengthSuggestionNotice } from './StrengthSuggestionNotice';

const QUESTION = 'Did you notice the cue?';

const ANSWER_LABELS: Record<CueAnswer, string> = {
  notNoticed: 'No',
  inDream: 'In my dream',
  becameLucid: 'It made me lucid',
  wokeMe: 'It woke me',
};

export function CueFeedbackSection({ sessionId }: { sessionId: string }) {
  const savedAnswer = useAppState((state) => state.cueAnswerBySessionId.get(sessionId));
  const isLatestCuedNight = useAppState(
    (state) => state.sessions.find(({ cueCount }) => cueCount > 0)?.id === sessionId,
  );
  const { saveCueAnswer } = useAppActions();
  const { trackWrite } = useWrite();

  return (
    <Section title={QUESTION}>
      <Row role="radiogroup" aria-label={QUESTION} gap={6} isWrapping>
        {cueFeedbackSchema.shape.answer.options.map((answer) => (
          <View key={answer} style={styles.answer}>
            <ChoicePill
              role="radio"
              label={ANSWER_LABELS[answer]}
              isSelected={answer === savedAnswer}
              onPress={() => trackWrite(saveCueAnswer(sessionId, answer))}
            />
          </View>
        ))}
      </Row>
      {isLatestCuedNight && <StrengthSuggestionNotice />}
    </Section>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' } });

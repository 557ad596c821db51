import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { REHEARSAL_DURATION_S } from '@/src/domain/rehearsal';
import { SECOND_MS } from '@/src/domain/time';
import { useColors } from '@/src/theme/colorContext';

/** The countdown ring and its button. `children` is the prompt shown between them. */
export function RehearsalTimer({ children }: PropsWithChildren) {
  const colors = useColors();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [isStarted, setIsStarted] = useState(false);
  const isFinished = elapsedSeconds === REHEARSAL_DURATION_S;
  const isRunning = isStarted && !isFinished;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(
      () => setElapsedSeconds((seconds) => Math.min(seconds + 1, REHEARSAL_DURATION_S)),
      SECOND_MS,
    );
    return () => clearInterval(interval);
  }, [isRunning]);

  // The user's eyes are closed, so the end is signalled by touch.
  useEffect(() => {
    if (isFinished) void notificationAsync(NotificationFeedbackType.Success);
  }, [isFinished]);

  function toggleTimer() {
    setElapsedSeconds(0);
    setIsStarted(!isRunning);
  }

  const idleLabel = isFinished ? 'Rehearse again' : 'Start rehearsal';
  return (
    <>
      {isRunning && <KeepAwake />}
      <View accessible role="timer" style={styles.ring}>
        <CircularProgress
          size={164}
          width={8}
          rotation={0}
          lineCap="round"
          fill={(100 * elapsedSeconds) / REHEARSAL_DURATION_S}
          tintColor={colors.ember}
          backgroundColor={colors.raised}
        >
          {() => (
            <>
              <AppText variant="hero">{REHEARSAL_DURATION_S - elapsedSeconds}</AppText>
              <AppText variant="caption" color="inkSecondary">
                seconds
              </AppText>
            </>
          )}
        </CircularProgress>
      </View>
      {isFinished ? (
        <AppText isCentered>Well done. Let that be your last thought as you fall asleep.</AppText>
      ) : (
        children
      )}
      <Button
        label={isRunning ? 'Stop rehearsal' : idleLabel}
        icon={isRunning ? 'stop' : 'play'}
        variant={isRunning ? 'secondary' : 'primary'}
        isCompact
        onPress={toggleTimer}
      />
    </>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', paddingVertical: 4 } });

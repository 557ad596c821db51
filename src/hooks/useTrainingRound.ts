import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { toCalendarDate } from '@/src/domain/calendar';
import { getPlayIntervalMs, INITIAL_ROUND, reduceTrainingRound } from '@/src/domain/trainingRound';

import { useAppActions } from './useAppStore';
import { type CueSettings, useRhythmPlayer } from './useRhythmPlayer';
import { useIsForeground } from './useScreenLifecycle';
import { useServices } from './useServices';
import { useWrite } from './useWrite';

/** Runs one round from mount. It is saved after every play and check, so leaving early keeps it. */
export function useTrainingRound(cue: CueSettings) {
  const { clock } = useServices();
  const { saveTrainingSession } = useAppActions();
  const { trackWrite } = useWrite();
  const { playRhythm, activeBeatIndex } = useRhythmPlayer();
  const isForeground = useIsForeground();
  const [{ id, at }] = useState(() => ({ id: randomUUID(), at: clock.getNow() }));
  const [round, dispatch] = useReducer(reduceTrainingRound, INITIAL_ROUND);
  const { plays, checksDone, isFinished } = round;

  useEffect(() => {
    if (!isForeground || isFinished) return undefined;
    const timeout = setTimeout(() => dispatch('intervalElapsed'), getPlayIntervalMs(Math.random()));
    return () => clearTimeout(timeout);
  }, [plays, isForeground, isFinished]);

  const playCue = useEffectEvent(() => playRhythm(cue));
  useEffect(() => {
    if (plays > 0) playCue();
  }, [plays]);

  const saveRound = useEffectEvent(() =>
    trackWrite(
      saveTrainingSession({
        id,
        at,
        date: toCalendarDate(at),
        rhythm: cue.rhythm,
        plays,
        checksDone,
      }),
    ),
  );
  useEffect(() => {
    if (plays > 0) void saveRound();
  }, [plays, checksDone]);

  return { round, activeBeatIndex, dispatch };
}

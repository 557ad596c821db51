import type { Random } from '@/dev/recordings/random';
import type { LabeledRecording } from '@/dev/recordings/recording';
import { splitIntoEpochs } from '@/dev/recordings/splitIntoEpochs';
import type { Calibration, Stage } from '@/src/domain/nightRecords';
import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';
import { createEpochObserver } from '@/watch/staging/features/epochObserver';

import { augmentRecording, sampleCalibration } from './augmentRecording';

/** A night's epochs in order, without its gaps, which the watch does not pass to the network. */
export type Sequence = { features: number[]; stage: Stage | null }[];

/** Everything derived from one person's night. A split by person never separates its parts. */
export interface TrainingNight {
  recording: LabeledRecording;
  sequence: Sequence;
  augmentedSequences: Sequence[];
}

function extractSequence({ rows, stages }: LabeledRecording, calibration: Calibration): Sequence {
  const observeEpoch = createEpochObserver(calibration);
  return splitIntoEpochs(rows).flatMap((signals, index) => {
    const observation = observeEpoch(signals);
    return observation ? [{ features: observation.features, stage: stages[index] }] : [];
  });
}

export function prepareTrainingNight(
  recording: LabeledRecording,
  augmentationCount: number,
  random: Random,
): TrainingNight {
  return {
    recording,
    sequence: extractSequence(recording, POPULATION_CALIBRATION),
    augmentedSequences: Array.from({ length: augmentationCount }, () =>
      extractSequence(augmentRecording(recording, random), sampleCalibration(random)),
    ),
  };
}

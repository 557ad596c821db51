import { MINUTE_MS } from '@/src/domain/time';
import { HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';

const SLOTS_PER_MINUTE = MINUTE_MS / HEART_RATE_SLOT_MS;
const SERIES_SLOT_COUNT = 10 * SLOTS_PER_MINUTE;

/** The last ten minutes of heart rate, one value per slot, ending at the newest reading. */
export interface HeartRateSeries {
  values: readonly number[];
  /** The index of the first value that this epoch added. */
  firstNewIndex: number;
}

/**
 * Returns a function to call with the slots of each epoch that has a reading. It interpolates
 * missing readings, so that the features depend little on how often the sensor reports.
 */
export function createSeriesBuilder(): (slots: readonly (number | null)[]) => HeartRateSeries {
  let values: number[] = [];
  let slotsSinceReading = 0;

  return (slots) => {
    for (const bpm of slots) {
      slotsSinceReading++;
      if (bpm === null) continue;
      if (values.length === 0) values = Array<number>(SERIES_SLOT_COUNT).fill(bpm);

      const previousBpm = values[values.length - 1];
      for (let step = 1; step <= slotsSinceReading; step++) {
        values.push(previousBpm + ((bpm - previousBpm) * step) / slotsSinceReading);
      }
      slotsSinceReading = 0;
    }
    const newValueCount = values.length - SERIES_SLOT_COUNT;
    values.splice(0, newValueCount);
    return { values, firstNewIndex: SERIES_SLOT_COUNT - newValueCount };
  };
}

export function sortRecentValues({ values }: HeartRateSeries, lengthMin: number): Float64Array {
  return new Float64Array(values.slice(-lengthMin * SLOTS_PER_MINUTE)).sort();
}

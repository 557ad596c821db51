import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';

export const EPOCHS_PER_MINUTE = MINUTE_MS / EPOCH_MS;

/** `probability` must be in `[0, 1)`. */
export function getSortedQuantile(sortedValues: ArrayLike<number>, probability: number): number {
  return sortedValues[Math.floor(probability * sortedValues.length)];
}

/** An exponentially weighted mean of per-epoch values, in which each value has its own weight. */
export class MovingAverage {
  private readonly decay: number;
  private totalWeight = 0;
  private mean = 0;

  constructor(timeConstantMin: number) {
    this.decay = 1 - 1 / (timeConstantMin * EPOCHS_PER_MINUTE);
  }

  /** Advances one epoch and returns the mean. `weight` must be positive. */
  update(value: number, weight = 1): number {
    this.totalWeight = this.totalWeight * this.decay + weight;
    this.mean += ((value - this.mean) * weight) / this.totalWeight;
    return this.mean;
  }
}

/** Order statistics of the most recent per-epoch values. It is never empty. */
export class SlidingWindow {
  private readonly capacity: number;
  private readonly values: number[] = [];
  private readonly sortedValues: number[] = [];

  constructor(lengthMin: number, initialValue: number, initialCount: number) {
    this.capacity = lengthMin * EPOCHS_PER_MINUTE;
    for (let count = 0; count < initialCount; count++) this.push(initialValue);
  }

  push(value: number): void {
    this.values.push(value);
    this.sortedValues.splice(this.countBelow(value), 0, value);
    if (this.values.length > this.capacity) {
      const [oldestValue] = this.values.splice(0, 1);
      this.sortedValues.splice(this.countBelow(oldestValue), 1);
    }
  }

  getQuantile(probability: number): number {
    return getSortedQuantile(this.sortedValues, probability);
  }

  /** Returns the fraction of the window that is below `value`. */
  getRank(value: number): number {
    return this.countBelow(value) / this.sortedValues.length;
  }

  private countBelow(value: number): number {
    let low = 0;
    let high = this.sortedValues.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.sortedValues[middle] < value) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** Returns a function that counts its consecutive calls with `true`. */
export function createRunCounter(): (isConditionMet: boolean) => number {
  let runLength = 0;
  return (isConditionMet) => {
    runLength = isConditionMet ? runLength + 1 : 0;
    return runLength;
  };
}

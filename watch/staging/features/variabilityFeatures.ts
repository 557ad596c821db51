import { MovingAverage, SlidingWindow } from './runningStatistics';

const BAND_SMOOTHING_FACTORS = [0.5, 0.25, 0.1, 0.04];
const TIME_CONSTANTS_MIN = [1, 3, 8];

/** The amplitude of heart-rate swings in four frequency bands. */
export function createVariabilityFeatures(): (readings: number[], weight: number) => number[] {
  const bands = BAND_SMOOTHING_FACTORS.map((smoothingFactor) => ({
    smoothingFactor,
    lowPassBpm: null as number | null,
    averages: TIME_CONSTANTS_MIN.map((timeConstant) => new MovingAverage(timeConstant)),
    reference: new SlidingWindow(240, -0.4, 4),
  }));

  return (readings, weight) => {
    let inputs = readings;
    return bands.flatMap((band) => {
      let amplitude = 0;
      inputs = inputs.map((bpm) => {
        band.lowPassBpm ??= bpm;
        band.lowPassBpm += band.smoothingFactor * (bpm - band.lowPassBpm);
        amplitude += Math.min(6, Math.abs(bpm - band.lowPassBpm)) / readings.length;
        return band.lowPassBpm;
      });
      const levels = band.averages.map((average) =>
        Math.log(0.1 + average.update(amplitude, weight)),
      );
      band.reference.push(levels[1]);
      return [levels[1], ...levels.map((level) => level - band.reference.getQuantile(0.5))];
    });
  };
}

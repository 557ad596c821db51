// A fifth-order Butterworth band-pass, 3 to 11 Hz at 50 Hz, as five second-order sections:
// SECTION_GAIN * (1 - z^-2) / (1 + a1 z^-1 + a2 z^-2).

/** `[a1, a2]` of each section. */
const DENOMINATORS = [
  [-0.9387270422892566, 0.2905268567319165],
  [-0.47621864566814015, 0.31173042775150483],
  [-1.4417294507930563, 0.6040498646191705],
  [-0.3452640755024747, 0.6788117778098951],
  [-1.7277510840611114, 0.8634999255240599],
];
const TOTAL_GAIN = 0.009003633431614054;
const SECTION_GAIN = TOTAL_GAIN ** (1 / DENOMINATORS.length);

function applySection(samples: number[], gain: number, a1: number, a2: number): void {
  let delay1 = 0;
  let delay2 = 0;
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    const value = gain * samples[index] - a1 * delay1 - a2 * delay2;
    samples[index] = value - delay2;
    delay2 = delay1;
    delay1 = value;
  }
}

function filterAndReverse(samples: number[]): void {
  for (const [a1, a2] of DENOMINATORS) applySection(samples, SECTION_GAIN, a1, a2);
  samples.reverse();
}

/** Filters `samples` in place, forward and then backward, so that the phase shift is zero. */
export function applyBandPassFilter(samples: number[]): void {
  filterAndReverse(samples);
  filterAndReverse(samples);
}

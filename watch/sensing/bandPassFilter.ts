/** A fifth-order Butterworth band-pass, 3 to 11 Hz at 50 Hz, as biquads `[b0, b1, b2, a1, a2]`. */
const BIQUADS = [
  [
    0.009003633431614054, 0.018007266863228108, 0.009003633431614054, -0.9387270422892566,
    0.2905268567319165,
  ],
  [1, 2, 1, -0.47621864566814015, 0.31173042775150483],
  [1, 0, -1, -1.4417294507930563, 0.6040498646191705],
  [1, -2, 1, -0.3452640755024747, 0.6788117778098951],
  [1, -2, 1, -1.7277510840611114, 0.8634999255240599],
];

function applyBiquad(samples: number[], [b0, b1, b2, a1, a2]: readonly number[]): void {
  let delay1 = 0;
  let delay2 = 0;
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    const input = samples[index];
    const output = b0 * input + delay1;
    delay1 = b1 * input - a1 * output + delay2;
    delay2 = b2 * input - a2 * output;
    samples[index] = output;
  }
}

function filterAndReverse(samples: number[]): void {
  for (const coefficients of BIQUADS) applyBiquad(samples, coefficients);
  samples.reverse();
}

/** Filters `samples` in place, forward and then backward, so that the phase shift is zero. */
export function applyBandPassFilter(samples: number[]): void {
  filterAndReverse(samples);
  filterAndReverse(samples);
}

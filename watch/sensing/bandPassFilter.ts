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

/** Filters `samples` in place. State carries over between calls. */
export type BlockFilter = (samples: number[]) => void;

function createBiquad(coefficients: readonly number[]): BlockFilter {
  const state = { delay1: 0, delay2: 0 };
  const [b0, b1, b2, a1, a2] = coefficients;

  return (samples) => {
    let { delay1, delay2 } = state;
    const sampleCount = samples.length;
    for (let index = 0; index < sampleCount; index++) {
      const input = samples[index];
      const output = b0 * input + delay1;
      delay1 = b1 * input - a1 * output + delay2;
      delay2 = b2 * input - a2 * output;
      samples[index] = output;
    }
    state.delay1 = delay1;
    state.delay2 = delay2;
  };
}

export function createBandPassFilter(): BlockFilter {
  const biquads = BIQUADS.map(createBiquad);
  return (samples) => {
    for (const applyBiquad of biquads) applyBiquad(samples);
  };
}

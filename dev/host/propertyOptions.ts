const DEFAULT_RUN_COUNT = 50;

/** For `fc.assert`. The variables PROPERTY_RUN_COUNT and PROPERTY_SEED override the defaults. */
export const PROPERTY_OPTIONS = {
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? DEFAULT_RUN_COUNT),
  seed: Number(process.env.PROPERTY_SEED ?? 1),
};

export const PROPERTY_TIMEOUT_MS = 60_000 + PROPERTY_OPTIONS.numRuns * 1000;

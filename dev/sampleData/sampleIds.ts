const SAMPLE_ID_PREFIX = 'sample-';
const UUID_LENGTH = 36;

/** Deterministic, and as long as a UUID so that stored sizes are realistic. */
export function createSampleId(...parts: (string | number)[]): string {
  return `${SAMPLE_ID_PREFIX}${parts.join('-')}-`.padEnd(UUID_LENGTH, '0');
}

export function isSampleId(id: string): boolean {
  return id.startsWith(SAMPLE_ID_PREFIX);
}

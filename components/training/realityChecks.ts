const REALITY_CHECKS = [
  'Pinch your nose and try to breathe through it. In a dream, you still can.',
  'Look at your hand and count your fingers, slowly. In a dream, the number is often wrong.',
  'Read a few words, look away, then read them again. In a dream, they change.',
  'Retrace how you got here. In a dream, the story has gaps.',
  'Press a finger into your palm. In a dream, it may pass through.',
];

/** Cycles through the checks as `index` increases. */
export function getRealityCheck(index: number): string {
  return REALITY_CHECKS[index % REALITY_CHECKS.length];
}

/** A crescent holding a flame, as SVG paths in a 100 by 100 view box. */
export const CRESCENT_PATH = 'M33.75 19.88A36 36 0 1 0 85.45 45.72A30 30 0 1 1 33.75 19.88Z';
export const FLAME_PATH =
  'M57 12C56 24 70 32 70 47C70 55.5 63.8 62 56 62C48.2 62 42 56 42 48C42 42.5 44.5 38.5 47.5 35' +
  'C48 38.5 49.5 40.5 51.5 41.5C48.5 31 50 20 57 12Z';

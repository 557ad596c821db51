export const PAGE_PADDING = 20;
export const CARD_PADDING = 16;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 44;
export const FADE_MS = 180;

export const RADII = { tile: 10, control: 12, button: 16, card: 20, hero: 22, pill: 999 } as const;

const MAX_FONT_SCALE = 2;
const DISPLAY_FONT_SCALE = 1.15;
const SCALED_HEADING_SIZE = 34;

/** Large type scales less than body text, as the system's own text styles do. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(MAX_FONT_SCALE, Math.max(DISPLAY_FONT_SCALE, SCALED_HEADING_SIZE / fontSize));
}

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { CRESCENT_PATH, FLAME_PATH } from '@/src/theme/brandMark';
import { DARK_COLORS, LIGHT_COLORS } from '@/src/theme/colors';

interface IconDefinition {
  sizePx: number;
  /** The mark's size relative to the canvas. */
  markScale: number;
  background?: 'square' | 'rounded';
  isMonochrome?: boolean;
}

const ICONS: Record<string, IconDefinition> = {
  icon: { sizePx: 1024, markScale: 0.78, background: 'square' },
  'splash-icon': { sizePx: 512, markScale: 1 },
  'android-icon-foreground': { sizePx: 512, markScale: 0.56 },
  'android-icon-monochrome': { sizePx: 512, markScale: 0.56, isMonochrome: true },
  'notification-icon': { sizePx: 96, markScale: 1.1, isMonochrome: true },
  favicon: { sizePx: 96, markScale: 0.92, background: 'rounded' },
};

function createIconSvg({ markScale, background, isMonochrome }: IconDefinition): string {
  const backgroundRect = `<rect width="100" height="100" rx="${background === 'rounded' ? 22 : 0}" fill="url(#glow)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <radialGradient id="glow" cx="0.55" cy="0.45" r="0.6">
      <stop offset="0" stop-color="#38190f"/><stop offset="1" stop-color="${DARK_COLORS.page}"/>
    </radialGradient>
    <linearGradient id="crescent" x2="0.6" y2="1">
      <stop offset="0" stop-color="${DARK_COLORS.ember}"/><stop offset="1" stop-color="${LIGHT_COLORS.ember}"/>
    </linearGradient>
    <linearGradient id="flame" x2="0" y2="1">
      <stop offset="0" stop-color="${DARK_COLORS.ember}"/><stop offset="1" stop-color="#ffd9b8"/>
    </linearGradient>
    ${background ? backgroundRect : ''}
    <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">
      <path d="${CRESCENT_PATH}" fill="${isMonochrome ? 'white' : 'url(#crescent)'}"/>
      <path d="${FLAME_PATH}" fill="${isMonochrome ? 'white' : 'url(#flame)'}"/>
    </g>
  </svg>`;
}

export function writeIcons(outputDirectory: string): void {
  for (const [name, icon] of Object.entries(ICONS)) {
    const renderer = new Resvg(createIconSvg(icon), {
      fitTo: { mode: 'width', value: icon.sizePx },
    });
    writeFileSync(join(outputDirectory, `${name}.png`), renderer.render().asPng());
  }
}

import type { Stage } from '@/src/domain/nightRecords';

export interface ColorRoles {
  scheme: 'light' | 'dark';
  page: string;
  surface: string;
  inset: string;
  /** The selected segment on an inset surface. */
  raised: string;
  ink: string;
  inkSecondary: string;
  hairline: string;
  /** The track of a switch that is off, and other idle marks. */
  idle: string;
  /** Fills, lines and large type. Use `emberText` below 22 pt. */
  ember: string;
  emberText: string;
  emberTint: string;
  /** From faint to full. */
  emberScale: readonly [string, string, string, string];
  danger: string;
  dangerTint: string;
  success: string;
  successTint: string;
  scrim: string;
  stages: Record<Stage, string>;
}

export const LIGHT_COLORS: ColorRoles = {
  scheme: 'light',
  page: '#fafaf8',
  surface: '#ffffff',
  inset: '#f2f2f7',
  raised: '#ffffff',
  ink: '#0e0e0e',
  inkSecondary: '#66666f',
  hairline: '#e4e4e7',
  idle: '#c6c6cd',
  ember: '#e8380d',
  emberText: '#c92f0a',
  emberTint: '#fdf0ec',
  emberScale: ['#fbd5c9', '#f7ab94', '#f17a58', '#e8380d'],
  danger: '#be123c',
  dangerTint: '#fdeef1',
  success: '#166534',
  successTint: '#e9f7ee',
  scrim: 'rgba(14, 14, 14, 0.45)',
  stages: { wake: '#a8a29e', light: '#8499b8', deep: '#3b4d6e', rem: '#e8380d' },
};

export const DARK_COLORS: ColorRoles = {
  scheme: 'dark',
  page: '#0b0b0c',
  surface: '#0f0f11',
  inset: '#17171a',
  raised: '#2e2e33',
  ink: '#fafafa',
  inkSecondary: '#a1a1aa',
  hairline: '#27272a',
  idle: '#45454c',
  ember: '#f7663f',
  emberText: '#f7663f',
  emberTint: '#251613',
  emberScale: ['#4d251b', '#7d3623', '#b64d30', '#f7663f'],
  danger: '#fb7185',
  dangerTint: '#271317',
  success: '#6ee7a0',
  successTint: '#112219',
  scrim: 'rgba(0, 0, 0, 0.7)',
  stages: { wake: '#b5b0ab', light: '#7288aa', deep: '#475c85', rem: '#f7663f' },
};

/** The near-black fill of the hero card and the add button, in both themes. */
export const NIGHT_GRADIENT = ['#222226', '#0e0e10'] as const;
export const EMBER_GLOW = '0 6px 22px rgba(232, 56, 13, 0.35)';

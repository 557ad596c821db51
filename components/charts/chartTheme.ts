import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import type { ColorRoles } from '@/src/theme/colors';
import { FONTS } from '@/src/theme/typography';

export const AXIS_FONT_SIZE = 11;
export const Y_LABEL_WIDTH = 20;

/** The margins that chart-kit's LineChart leaves around its plot, given `Y_LABEL_WIDTH` and hidden x labels. */
export const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 18 + Y_LABEL_WIDTH };

export const FADING_FILL = { fromOpacity: 0.22, toOpacity: 0 };

export function createChartTheme(colors: ColorRoles): CartesianChartTheme {
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.hairline,
    axis: colors.hairline,
    text: colors.ink,
    mutedText: colors.inkSecondary,
    typography: { fontFamily: FONTS.regular, axisLabelSize: AXIS_FONT_SIZE },
  };
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutWidth } from '@/src/hooks/useLayoutWidth';
import { CARD_PADDING } from '@/src/theme/metrics';

interface ChartFrameProps {
  height: number;
  children(width: number): ReactNode;
}

/** Reserves a chart's height across the full width of its card, and passes it the measured width. */
export function ChartFrame({ height, children }: ChartFrameProps) {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View onLayout={handleLayout} style={{ height, marginHorizontal: -CARD_PADDING }}>
      {width > 0 && children(width)}
    </View>
  );
}

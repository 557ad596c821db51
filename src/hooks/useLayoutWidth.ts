import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width (0 before its first layout) and the `onLayout` handler that measures it. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A detached screen reports a width of 0; keeping the last width avoids redrawing its charts.
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, handleLayout];
}

import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `width` is 0 until the first layout, and is kept while a hidden screen measures 0. */
export function useLayoutWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
  const [width, setWidth] = useState(0);
  return { width, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width) };
}

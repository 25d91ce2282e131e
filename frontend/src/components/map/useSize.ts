import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './camera';

/** A view's size, null until it is laid out. A hidden screen reports nothing, and keeps the last. */
export function useSize(): [size: Size | null, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => {
      if (width > 0 && height > 0) setSize({ width, height });
    },
  ];
}

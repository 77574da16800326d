import type { Size } from '@sideon/core/pose/types';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, which is zero before its first layout, and its onLayout handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another one can report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return [size, handleLayout];
}

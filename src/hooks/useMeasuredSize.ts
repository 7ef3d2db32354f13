import type { Size } from '@semblante/domain';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, null until its first layout, and the `onLayout` that keeps it current. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another may measure nothing.
    if (width === 0 || height === 0) return;
    setSize(last => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}

import { useCallback, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

export interface LayoutSize {
  width: number;
  height: number;
}

/** The size is the window's until the first layout. A hidden view keeps its last size. */
export function useLayoutSize(): [
  size: LayoutSize,
  handleLayout: (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<LayoutSize>(() => Dimensions.get('window'));
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}

import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../render/geometry';

const MIN_TABLET_SIDE = 600;
const MIN_EXTRA_WIDE_WIDTH = 720;

interface WindowLayout extends Size {
  /** Landscape phones, tablets and desktop windows, which put controls beside the plot. */
  isWide: boolean;
  /** A phone in landscape, where height is scarce. */
  isShort: boolean;
  /** Like `isWide` without small phones: there is room for a second column beside the tiles. */
  isExtraWide: boolean;
  /** The system's text scale. */
  fontScale: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width > height || width >= MIN_TABLET_SIDE;
  return {
    width,
    height,
    fontScale,
    isWide,
    isShort: isWide && height < MIN_TABLET_SIDE,
    isExtraWide: width >= MIN_EXTRA_WIDE_WIDTH,
  };
}

/** The size of the view that receives the handler. A hidden view keeps its last size. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const width = Math.floor(nativeEvent.layout.width);
    const height = Math.floor(nativeEvent.layout.height);
    if (width === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout];
}

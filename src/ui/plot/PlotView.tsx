import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Rect } from '../../render/geometry';
import type { Drawing } from '../../render/painter';
import { getPlotArea } from '../../render/scene';
import { useMeasuredSize } from '../useLayout';
import { createDesktopInputProps } from './desktopInput';
import { DrawingView } from './DrawingView';
import { createPlotGesture } from './plotGesture';
import type { PlotHandlers } from './plotHandlers';

interface PlotViewProps {
  /** Keep the identities of `drawing`, `handlers` and `getArea` stable. */
  drawing: Drawing;
  handlers: PlotHandlers;
  /** The rectangle that the axes span inside the view. */
  getArea?(bounds: Rect): Rect;
  /** The plot in words, for screen readers. */
  summary: string;
  testID?: string;
}

/** A drawing that can be zoomed, panned and tapped. It fills its parent. */
export function PlotView({
  drawing,
  handlers,
  getArea = getPlotArea,
  summary,
  testID,
}: PlotViewProps): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  const area = useMemo(
    () => getArea({ x: 0, y: 0, width: 0, height: 0, ...size }),
    [getArea, size],
  );
  const gesture = useMemo(() => createPlotGesture(area, handlers), [area, handlers]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={summary}
        tabIndex={0}
        collapsable={false}
        testID={testID}
        style={styles.plot}
        onLayout={handleLayout}
        {...createDesktopInputProps(area, handlers)}
      >
        <DrawingView drawing={drawing} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ plot: { flex: 1, overflow: 'hidden', outlineOffset: -2 } });

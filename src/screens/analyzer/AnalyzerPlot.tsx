import { useMemo, type ReactNode } from 'react';

import { describeSpectrum } from '../../render/describeSpectrum';
import { useStores } from '../../ui/appContext';
import type { PlotHandlers } from '../../ui/plot/plotHandlers';
import { PlotView } from '../../ui/plot/PlotView';
import { usePlotSummary } from '../../ui/plot/usePlotSummary';

export function AnalyzerPlot(): ReactNode {
  const { plot } = useStores();
  const summary = usePlotSummary(plot, describeSpectrum);

  const handlers = useMemo<PlotHandlers>(
    () => ({
      onTransform: (transform) => plot.viewport.applyTransform(transform),
      onTap: ({ x }) => plot.toggleCursorAt(x),
      onDoubleTap: () => plot.toggleFullScreen(),
    }),
    [plot],
  );
  return <PlotView testID="plot" drawing={plot.drawing} handlers={handlers} summary={summary} />;
}

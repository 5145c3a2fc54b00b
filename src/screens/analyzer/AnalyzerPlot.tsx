import { reaction } from 'mobx';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { describeSpectrum } from '../../render/describeSpectrum';
import { useLocale, useStores } from '../../ui/appContext';
import type { PlotHandlers } from '../../ui/plot/plotHandlers';
import { PlotView } from '../../ui/plot/PlotView';

const SUMMARY_INTERVAL_MS = 1000;

export function AnalyzerPlot(): ReactNode {
  const { plot } = useStores();
  const locale = useLocale();
  const [summary, setSummary] = useState('');
  useEffect(
    () =>
      reaction(
        () => describeSpectrum(plot.getScene(), locale),
        (text) => setSummary(text),
        { delay: SUMMARY_INTERVAL_MS, fireImmediately: true },
      ),
    [plot, locale],
  );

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

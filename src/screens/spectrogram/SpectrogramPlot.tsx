import { useEffect, useMemo, type ReactNode } from 'react';

import { describeSpectrogram } from '../../render/spectrogram/describeSpectrogram';
import { getSpectrogramArea } from '../../render/spectrogram/scene';
import { useStores } from '../../ui/appContext';
import { navigateBack } from '../../ui/navigation';
import type { PlotHandlers } from '../../ui/plot/plotHandlers';
import { PlotView } from '../../ui/plot/PlotView';
import { usePlotSummary } from '../../ui/plot/usePlotSummary';

export function SpectrogramPlot(): ReactNode {
  const { spectrogram } = useStores();
  const summary = usePlotSummary(spectrogram, describeSpectrogram);
  useEffect(() => spectrogram.colorRange.fitRange(), [spectrogram]);

  const handlers = useMemo<PlotHandlers>(
    () => ({
      onTransform: (transform) => spectrogram.axes.applyTransform(transform),
      onTap: (fractions) => spectrogram.toggleCursorAt(fractions),
      onDoubleTap: navigateBack,
    }),
    [spectrogram],
  );
  return (
    <PlotView
      testID="spectrogram"
      drawing={spectrogram.screenDrawing}
      getArea={getSpectrogramArea}
      handlers={handlers}
      summary={summary}
    />
  );
}

import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '../../i18n/locale';
import { drawResponse } from '../../render/drawResponse';
import type { Drawing } from '../../render/painter';
import type { CalibrationDraft } from '../../stores/calibration/calibrationDraft';
import { useLocale } from '../../ui/appContext';
import { DrawingView } from '../../ui/plot/DrawingView';
import { Text } from '../../ui/Text';

function describeCurve(
  { t, formatFrequency }: Locale,
  { original, file }: CalibrationDraft,
): string {
  const { points } = original;
  const sentences: string[] = [
    t('calibration.preview.range', {
      pointCount: points.length,
      from: formatFrequency(points[0].hz),
      to: formatFrequency(points[points.length - 1].hz),
    }),
  ];
  if (file && file.usedRowCount > points.length) {
    sentences.push(t('calibration.preview.resampled', { rowCount: file.usedRowCount }));
  }
  if (file && file.omittedRowCount > 0) {
    sentences.push(t('calibration.preview.omitted', { rowCount: file.omittedRowCount }));
  }
  return sentences.join(' ');
}

export function CurvePreview({ draft }: { draft: CalibrationDraft }): ReactNode {
  const locale = useLocale();
  const { points } = draft.original;
  const drawing = useCallback<Drawing>(
    (painter, bounds) => drawResponse(painter, bounds, points),
    [points],
  );
  return (
    <View>
      <View accessible role="img" aria-label={locale.t('calibration.preview.label')}>
        <DrawingView drawing={drawing} style={styles.plot} />
      </View>
      <Text variant="label" color="muted">
        {describeCurve(locale, draft)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: 140 } });

import ChartLine from 'lucide-react-native/icons/chart-line';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { drawHistory, FILL_OPACITY } from '../../render/levelMonitor/drawHistory';
import { describeHistory } from '../../render/levelMonitor/scene';
import type { Drawing } from '../../render/painter';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { EmptyState } from '../../ui/EmptyState';
import { DrawingView } from '../../ui/plot/DrawingView';
import { Text } from '../../ui/Text';

function LegendEntry({ label, swatch }: { label: string; swatch: ViewStyle }): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.legendEntry}>
      <View style={[swatch, { backgroundColor: theme.accent }]} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export const HistoryChart = observer(function HistoryChart() {
  const { levelMonitor } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const minutes = levelMonitor.settings.values.windowMinutes;
  const drawing = useCallback<Drawing>(
    (painter, bounds) => drawHistory(painter, bounds, levelMonitor.scene),
    [levelMonitor],
  );
  return (
    <>
      {levelMonitor.activeLogId === null ? (
        <EmptyState icon={ChartLine} message={t('levelMonitor.intro')} />
      ) : (
        <View style={styles.figure}>
          <View style={styles.legend}>
            <LegendEntry
              label={`LAeq · ${t('levelMonitor.minutes', { minutes })}`}
              swatch={styles.lineSwatch}
            />
            <LegendEntry label={t('levelMonitor.chart.shortTerm')} swatch={styles.areaSwatch} />
          </View>
          <View
            accessible
            role="img"
            aria-label={describeHistory(levelMonitor.scene, locale)}
            testID="monitor-chart"
            style={styles.chart}
          >
            <DrawingView drawing={drawing} />
          </View>
        </View>
      )}
      <Text variant="caption" color="muted" style={styles.disclaimer}>
        {t('levelMonitor.disclaimer')}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
  chart: { flex: 1, minHeight: 110 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  lineSwatch: { width: 14, height: 3 },
  areaSwatch: { width: 14, height: 10, opacity: FILL_OPACITY },
  disclaimer: { textAlign: 'center' },
});

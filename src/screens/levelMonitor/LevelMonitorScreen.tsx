import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { BackHeader } from '../../ui/BackHeader';
import { UnitBadge } from '../../ui/readouts/MeasurementBadges';
import { MicrophoneBanner } from '../../ui/readouts/MicrophoneBanner';
import { useWindowLayout } from '../../ui/useLayout';
import { WhileFocused } from '../../ui/WhileFocused';
import { HistoryChart } from './HistoryChart';
import { LimitPanel } from './LimitPanel';
import { MonitorActions } from './MonitorActions';
import { MainLevel, SecondaryLevels } from './RollingLevels';

export function LevelMonitorScreen(): ReactNode {
  const { levelMonitor } = useStores();
  const { t } = useLocale();
  const { width, height } = useWindowLayout();
  const isLandscape = width > height;
  useFocusEffect(
    useCallback(() => {
      levelMonitor.setScreenVisible(true);
      return () => levelMonitor.setScreenVisible(false);
    }, [levelMonitor]),
  );
  return (
    <WhileFocused>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.fill}>
          <BackHeader title={t('tools.levelMonitor.title')}>
            <UnitBadge />
          </BackHeader>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <MicrophoneBanner />
            <View style={[styles.panes, isLandscape && styles.row]}>
              <View style={[styles.pane, isLandscape && styles.fill]}>
                <MainLevel />
                <LimitPanel />
              </View>
              <View style={[styles.pane, isLandscape ? styles.fill : styles.grow]}>
                <SecondaryLevels />
                <HistoryChart />
              </View>
            </View>
          </ScrollView>
        </View>
        <MonitorActions isVertical={isLandscape} />
      </View>
    </WhileFocused>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  panes: { flexGrow: 1, rowGap: SPACING.md, columnGap: SPACING.lg },
  pane: { justifyContent: 'center', gap: SPACING.sm },
});

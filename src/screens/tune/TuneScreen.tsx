import { observer } from 'mobx-react-lite';
import { useEffect, useRef, type ComponentType } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TuningStep } from '../../storage/tuningJobFormat';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { ImportStatus } from '../../ui/ImportStatus';
import { useFullScreenBackButton } from '../../ui/plot/useFullScreenBackButton';
import { UnreadableBanner } from '../../ui/UnreadableBanner';
import { useWindowLayout } from '../../ui/useLayout';
import { AdviceActions, AdviceStep } from './AdviceStep';
import { CompareStep } from './CompareStep';
import { MeasureActions, MeasureStep } from './MeasureStep';
import { NextButton } from './NextButton';
import { ReportActions, ReportStep } from './ReportStep';
import { RunActions, RunProgress } from './RunProgress';
import { TargetStep } from './TargetStep';
import { TuneHeader } from './TuneHeader';
import { TunePlot } from './TunePlot';

const PANEL_WIDTH = 340;
/** In portrait, the plot takes half of the height that exceeds this. */
const RESERVED_HEIGHT = 260;

const PANELS: Record<TuningStep | 'run', { Body: ComponentType; Actions: ComponentType }> = {
  measure: { Body: MeasureStep, Actions: MeasureActions },
  run: { Body: RunProgress, Actions: RunActions },
  target: { Body: TargetStep, Actions: NextButton },
  compare: { Body: CompareStep, Actions: NextButton },
  advice: { Body: AdviceStep, Actions: AdviceActions },
  report: { Body: ReportStep, Actions: ReportActions },
};

interface StepPanelProps {
  name: keyof typeof PANELS;
  isBesidePlot: boolean;
}

const StepPanel = observer(function StepPanel({ name, isBesidePlot }: StepPanelProps) {
  const { job, importer, advice } = useStores().tune;
  const { t } = useLocale();
  const scrollView = useRef<ScrollView>(null);
  const { isCalculating } = advice;
  useEffect(() => {
    if (isCalculating) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [isCalculating]);

  const { Body, Actions } = PANELS[name];
  return (
    <View style={isBesidePlot ? styles.sidePanel : styles.panel}>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <UnreadableBanner problems={job.problem ? [job.problem] : []} />
        <Body />
      </ScrollView>
      <View style={styles.footer}>
        <ImportStatus importer={importer} refusalTitle={t('tune.fileRefused')} />
        <View style={styles.actions}>
          <Actions />
        </View>
      </View>
    </View>
  );
});

/** The plot stays in view, above or beside the scrolling controls of the current step. */
export const TuneScreen = observer(function TuneScreen() {
  const { job, measuring, noise, plot } = useStores().tune;
  const { isWide, height } = useWindowLayout();
  const { isLoaded } = job;
  useEffect(() => {
    if (isLoaded) noise.restoreSettings();
    return () => measuring.cancelRun();
  }, [measuring, noise, isLoaded]);
  useFullScreenBackButton(plot);
  if (!isLoaded) return null;

  const panelName = measuring.isRunning ? 'run' : job.values.step;
  const hasPlot = panelName !== 'report';
  const isBesidePlot = isWide && hasPlot;
  return (
    <View style={styles.fill}>
      {!plot.isFullScreen && <TuneHeader />}
      <View style={[styles.fill, isBesidePlot && styles.row]}>
        {hasPlot && (
          <TunePlot
            style={
              isWide || plot.isFullScreen ? styles.fill : { height: (height - RESERVED_HEIGHT) / 2 }
            }
          />
        )}
        {!plot.isFullScreen && (
          <StepPanel key={panelName} name={panelName} isBesidePlot={isBesidePlot} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  sidePanel: { width: PANEL_WIDTH, maxWidth: '55%' },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUIET_SECONDS, type TimedPhase } from '../../measurement/timedAverage';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { CompactButton, MainButton } from './FooterButtons';

const INSTRUCTIONS = {
  settling: 'quiet',
  quiet: 'quiet',
  waiting: 'waiting',
  leadIn: 'leadIn',
  averaging: 'averaging',
  finished: 'averaging',
} as const satisfies Record<TimedPhase, string>;

function PhaseTitle({ title }: { title: string }): ReactNode {
  useAnnouncement(title);
  return (
    <Text variant="heading" role="status" aria-live="polite" testID="tune-phase">
      {title}
    </Text>
  );
}

export const RunProgress = observer(function RunProgress() {
  const { job, measuring } = useStores().tune;
  const { t, formatDuration } = useLocale();
  if (!measuring.status) return null;
  const { phase, phaseSeconds } = measuring.status;
  const { side, stage, setup } = job.values;
  const isStartingNoise = phase === 'waiting' && setup.noiseSource === 'phone';
  const instruction = isStartingNoise ? 'leadIn' : INSTRUCTIONS[phase];
  const title = t(`tune.run.${instruction}.title`);
  const totalSeconds = instruction === 'quiet' ? QUIET_SECONDS : setup.durationSeconds;
  const elapsedSeconds = phase === 'quiet' || phase === 'averaging' ? phaseSeconds : 0;
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="label" color="muted">
            {t(`tune.slots.${side}.${stage}`)}
          </Text>
          <PhaseTitle title={title} />
        </View>
        <Text variant="title" style={styles.time}>
          {formatDuration(totalSeconds ? Math.ceil(totalSeconds - elapsedSeconds) : elapsedSeconds)}
        </Text>
      </View>
      {totalSeconds !== null && (
        <ProgressBar label={title} fraction={elapsedSeconds / totalSeconds} />
      )}
      <Text variant="label" color="muted">
        {t(`tune.run.${instruction}.message`)}
      </Text>
    </View>
  );
});

export const RunActions = observer(function RunActions() {
  const { measuring } = useStores().tune;
  const { t } = useLocale();
  return (
    <>
      <CompactButton icon={X} label={t('common.cancel')} onPress={() => measuring.cancelRun()} />
      <MainButton
        testID="tune-finish"
        icon={Check}
        label={t('tune.run.finish')}
        disabled={!measuring.canFinish}
        onPress={() => measuring.finishRun()}
      />
    </>
  );
});

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  titles: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});

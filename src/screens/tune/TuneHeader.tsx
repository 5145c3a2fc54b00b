import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { TUNING_STEPS } from '../../storage/tuningJobFormat';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { BackHeader } from '../../ui/BackHeader';
import { DeleteSheet } from '../../ui/DeleteSheet';
import { useSheet } from '../../ui/SheetHost';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWindowLayout } from '../../ui/useLayout';

const StepTabs = observer(function StepTabs() {
  const { job, measuring } = useStores().tune;
  const { t } = useLocale();
  const theme = useTheme();
  return (
    <View role="tablist" aria-label={t('tools.tune.title')} style={styles.tabs}>
      {TUNING_STEPS.map((step, index) => {
        const isSelected = step === job.values.step;
        const textProps = {
          variant: 'caption',
          color: isSelected ? 'accent' : 'muted',
          maxFontSizeMultiplier: COMPACT_FONT_SCALE,
        } as const;
        return (
          <Touchable
            key={step}
            role="tab"
            testID={`tune-step-${step}`}
            aria-selected={isSelected}
            disabled={measuring.isRunning && !isSelected}
            onPress={() => job.update({ step })}
            style={[styles.tab, { borderColor: isSelected ? theme.accent : theme.grid }]}
          >
            <Text {...textProps}>{index + 1}</Text>
            <Text {...textProps} isBold>
              {t(`tune.steps.${step}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

export const TuneHeader = observer(function TuneHeader() {
  const { job, measuring } = useStores().tune;
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const { isWide } = useWindowLayout();
  const newJobSheet = (
    <DeleteSheet
      title={t('tune.newJob.title')}
      message={t('tune.newJob.message')}
      onConfirm={() => job.startNewJob()}
    />
  );
  return (
    <View style={styles.header}>
      <BackHeader title={t('tools.tune.title')}>
        {isWide && (
          <View style={styles.middle}>
            <StepTabs />
          </View>
        )}
        <Touchable disabled={measuring.isRunning} onPress={() => openSheet(newJobSheet)}>
          <Text variant="label" color="accent" isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('tune.newJob.action')}
          </Text>
        </Touchable>
      </BackHeader>
      {!isWide && <StepTabs />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  middle: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center' },
  tabs: {
    flexGrow: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: SPACING.md,
  },
  tab: { flexGrow: 1, alignItems: 'center', borderBottomWidth: 3 },
});

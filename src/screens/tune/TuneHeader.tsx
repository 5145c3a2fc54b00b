import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { TUNING_STEPS } from '../../storage/tuningJobFormat';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { DeleteSheet } from '../../ui/DeleteSheet';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigation';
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
      <View style={styles.titleRow}>
        <IconButton
          icon={ChevronLeft}
          color="text"
          label={t('common.back')}
          onPress={navigateBack}
        />
        <Text role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('tools.tune.title')}
        </Text>
        <View style={styles.middle}>{isWide && <StepTabs />}</View>
        <Touchable disabled={measuring.isRunning} onPress={() => openSheet(newJobSheet)}>
          <Text variant="label" color="accent" isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('tune.newJob.action')}
          </Text>
        </Touchable>
      </View>
      {!isWide && <StepTabs />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  titleRow: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  middle: { flex: 1, alignItems: 'center' },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: SPACING.md,
  },
  tab: { flexGrow: 1, alignItems: 'center', borderBottomWidth: 3 },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigation';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';

/** Omits the Analyzer's weighting, which does not apply to the fixed spectrum. */
const SpectrumBadges = observer(function SpectrumBadges() {
  const { analysis } = useStores();
  const { t } = useLocale();
  const { unit, calibration, readings } = analysis;
  return (
    <>
      {readings.isClipped && <Badge tone="alert" label={t('common.clipped')} />}
      <Badge label={calibration.isEstimated ? `${unit} ${t('common.estimated')}` : unit} />
    </>
  );
});

export function ResonanceHeader(): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} color="text" label={t('common.back')} onPress={navigateBack} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {t('tools.resonances.title')}
      </Text>
      <SpectrumBadges />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
});

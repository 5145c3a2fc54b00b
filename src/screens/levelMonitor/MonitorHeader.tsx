import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale } from '../../ui/appContext';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigation';
import { UnitBadge } from '../../ui/readouts/MeasurementBadges';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';

export function MonitorHeader(): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} color="text" label={t('common.back')} onPress={navigateBack} />
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {t('tools.levelMonitor.title')}
      </Text>
      <UnitBadge />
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

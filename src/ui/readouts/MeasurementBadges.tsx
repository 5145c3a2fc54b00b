import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../appContext';
import { Badge } from '../Badge';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';

/** The unit, which opens Calibration, and "est." where it applies. It belongs in a row. */
export const UnitBadge = observer(function UnitBadge() {
  const { analysis } = useStores();
  const { t } = useLocale();
  return (
    <>
      <Touchable
        aria-label={`${t('tools.calibration.title')}: ${analysis.unit}`}
        onPress={() => router.navigate('/calibration')}
      >
        <Badge label={analysis.unit} testID="badge-unit" />
      </Touchable>
      {analysis.calibration.isEstimated && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('common.estimated')}
        </Text>
      )}
    </>
  );
});

export const ClipBadge = observer(function ClipBadge() {
  const { isClipped } = useStores().analysis.readings;
  const { t } = useLocale();
  return isClipped ? <Badge tone="alert" label={t('common.clipped')} testID="badge-clip" /> : null;
});

/** The unit, the weighting and the clip flag of the live readings. */
export const MeasurementBadges = observer(function MeasurementBadges() {
  const { settings } = useStores();
  return (
    <View style={styles.row}>
      <UnitBadge />
      <Badge label={settings.values.weighting} testID="badge-weighting" />
      <ClipBadge />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TUNING_STAGES, type MeasurementRecord } from '../../storage/tuningJobFormat';
import { RADIUS, SPACING } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

function RecordIcon({ record }: { record: MeasurementRecord | null }): ReactNode {
  if (!record) return <Icon icon={CircleDashed} color="muted" size={18} />;
  if (record.warnings.length > 0) return <Icon icon={TriangleAlert} color="warning" size={18} />;
  return <Icon icon={CircleCheck} color="accent" size={18} />;
}

/** The "before" and "after" of the selected side. The selected one takes the next measurement. */
export const StageCards = observer(function StageCards() {
  const { job, records } = useStores().tune;
  const { t } = useLocale();
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={t('tune.measure.stage')} style={styles.cards}>
      {TUNING_STAGES.map((stage) => {
        const record = job.selectedChannel[stage];
        const isSelected = stage === job.values.stage;
        const colors = {
          backgroundColor: theme.surface,
          borderColor: isSelected ? theme.accent : theme.surface,
        };
        return (
          <Touchable
            key={stage}
            role="radio"
            testID={`tune-${stage}`}
            aria-checked={isSelected}
            onPress={() => job.update({ stage })}
            style={[styles.card, colors]}
          >
            <View style={styles.title}>
              <RecordIcon record={record} />
              <Text isBold>{t(`tune.curves.${stage}`)}</Text>
            </View>
            <Text variant="label" color="muted" numberOfLines={1}>
              {record ? records.getName(record) : t('tune.measure.notMeasured')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: 6 },
  card: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '../../i18n/locale';
import type { StoredCalibration } from '../../storage/calibrationFormat';
import { RADIUS, SPACING } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useSheet } from '../../ui/SheetHost';
import { ActionsSheet } from './ActionsSheet';

function describeItem({ t, formatCompact }: Locale, item: StoredCalibration): string {
  const { sensitivityDb, sensitivitySource, points, input } = item;
  const sensitivity =
    sensitivityDb === null
      ? t('calibration.list.curveOnly')
      : t(`calibration.list.${sensitivitySource}`, { sensitivity: formatCompact(sensitivityDb) });
  const curve =
    points.length === 0
      ? t('calibration.list.noFile')
      : t('calibration.list.points', { pointCount: points.length });
  return `${sensitivity}\n${[curve, input?.name].filter(Boolean).join(' · ')}`;
}

/** A null `item` is the choice "None". */
const CalibrationRow = observer(function CalibrationRow({
  item,
}: {
  item: StoredCalibration | null;
}) {
  const { calibrations } = useStores();
  const theme = useTheme();
  const locale = useLocale();
  const { openSheet } = useSheet();
  const { t } = locale;
  const isActive = calibrations.activeItem === item;

  function activateItem(): void {
    if (!isActive) void calibrations.activateItem(item?.id ?? null);
  }

  return (
    <View style={[styles.row, { backgroundColor: theme.surface }]}>
      <ListRow
        role="radio"
        aria-checked={isActive}
        icon={isActive ? CircleCheck : Circle}
        iconColor={isActive ? 'accent' : 'outline'}
        label={item?.name ?? t('calibration.list.none')}
        detail={item ? describeItem(locale, item) : t('calibration.list.noneDetail')}
        onPress={activateItem}
        style={styles.choice}
      />
      {item && (
        <IconButton
          icon={EllipsisVertical}
          label={t('calibration.actions.open', { name: item.name })}
          onPress={() => openSheet(<ActionsSheet item={item} />)}
        />
      )}
    </View>
  );
});

export const CalibrationList = observer(function CalibrationList() {
  const { calibrations } = useStores();
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('tools.calibration.title')} style={styles.list}>
      <CalibrationRow item={null} />
      {calibrations.items.map((item) => (
        <CalibrationRow key={item.id} item={item} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', borderRadius: RADIUS.md },
  choice: { flex: 1 },
});

import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '../../i18n/locale';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Tile } from '../../ui/readouts/Tile';
import { Text } from '../../ui/Text';
import { useMeasuredSize, useWindowLayout } from '../../ui/useLayout';
import { LIMIT_STYLES } from './limitStyles';

/** The font size at which "100.0 dB" fills a tile, as a share of the tile's width. */
const FONT_SHARE_OF_WIDTH = 0.31;
const MAX_FONT_SHARE_OF_HEIGHT = 0.34;
const SECONDARY_LEVELS = [
  { key: 'lceqDb', label: 'LCeq', testID: 'monitor-lceq' },
  { key: 'lafMaxDb', label: 'LAFmax', testID: 'monitor-lafmax' },
  { key: 'lcPeakDb', label: 'LCpeak', testID: 'monitor-lcpeak' },
] as const;

function formatLevel(levelDb: number | null, isLowerBound: boolean, locale: Locale): string {
  const text = locale.formatNumber(levelDb, 1);
  return isLowerBound ? `≥${text}` : text;
}

/** The rolling LAeq, and how much of its window was measured. */
export const MainLevel = observer(function MainLevel() {
  const { levels, limitStatus, windowSeconds } = useStores().levelMonitor;
  const locale = useLocale();
  const { t, formatDuration } = locale;
  const { height } = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const coverage =
    levels.measuredSeconds >= windowSeconds
      ? t('levelMonitor.coverage.full')
      : t('levelMonitor.coverage.partial', {
          measured: formatDuration(levels.measuredSeconds),
          window: formatDuration(windowSeconds),
        });
  return (
    <View onLayout={handleLayout}>
      {size && (
        <Tile
          testID="monitor-laeq"
          label={`LAeq · ${t('levelMonitor.minutes', { minutes: windowSeconds / 60 })}`}
          value={formatLevel(levels.laeqDb, levels.isClipped, locale)}
          unit="dB"
          color={LIMIT_STYLES[limitStatus?.state ?? 'within'].level}
          width={size.width}
          fontSize={Math.min(FONT_SHARE_OF_WIDTH * size.width, MAX_FONT_SHARE_OF_HEIGHT * height)}
        />
      )}
      <Text variant="label" color="muted" testID="monitor-coverage" style={styles.digits}>
        {coverage}
      </Text>
      {levels.isClipped && (
        <Text variant="label" color="alert">
          {t('levelMonitor.clipped')}
        </Text>
      )}
    </View>
  );
});

export const SecondaryLevels = observer(function SecondaryLevels() {
  const { levels } = useStores().levelMonitor;
  const locale = useLocale();
  const [size, handleLayout] = useMeasuredSize();
  const tileWidth = size && size.width / SECONDARY_LEVELS.length - SPACING.sm;
  return (
    <View style={styles.row} onLayout={handleLayout}>
      {tileWidth !== null &&
        SECONDARY_LEVELS.map(({ key, label, testID }) => (
          <Tile
            key={key}
            testID={testID}
            label={label}
            value={formatLevel(levels[key], levels.isClipped, locale)}
            unit="dB"
            width={tileWidth}
            fontSize={FONT_SHARE_OF_WIDTH * (tileWidth - SPACING.md)}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  digits: { fontVariant: ['tabular-nums'] },
});

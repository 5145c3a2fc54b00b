import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { EMPTY_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Tile } from '../../ui/readouts/Tile';
import { useMeasuredSize, useWindowLayout } from '../../ui/useLayout';
import { formatFader } from './resonanceTexts';

const FREQUENCY_WIDTH_SHARE = 0.61;
const FONT_SHARE_OF_WIDTH = 0.185;
const FONT_SHARE_OF_WINDOW_HEIGHT = 0.17;

/** The latest resonance and its fader, as large as the width allows. */
export const LatestResonance = observer(function LatestResonance() {
  const { latest } = useStores().resonances;
  const locale = useLocale();
  const { height } = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const { t } = locale;
  const width = (size?.width ?? 0) - SPACING.md;
  const fontSize = Math.min(FONT_SHARE_OF_WIDTH * width, FONT_SHARE_OF_WINDOW_HEIGHT * height);
  const color = latest?.isSounding ? 'warning' : 'text';
  const stateLabel = t(latest?.isSounding ? 'resonances.now' : 'resonances.latest');
  return (
    <View style={styles.row} onLayout={handleLayout}>
      {size && (
        <>
          <Tile
            testID="resonance-frequency"
            label={latest ? stateLabel : t('resonances.frequency')}
            value={locale.formatFrequency(latest?.frequencyHz ?? null)}
            unit="Hz"
            color={color}
            fontSize={fontSize}
            width={FREQUENCY_WIDTH_SHARE * width}
          />
          <Tile
            testID="resonance-fader"
            label={t('resonances.fader')}
            value={latest ? formatFader(latest, locale) : EMPTY_VALUE}
            unit=""
            color={color}
            fontSize={fontSize}
            width={(1 - FREQUENCY_WIDTH_SHARE) * width}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});

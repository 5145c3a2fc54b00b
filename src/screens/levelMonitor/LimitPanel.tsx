import { router } from 'expo-router';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LimitStatus } from '../../measurement/levelMonitor/limit';
import { RADIUS, SPACING } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useWindowLayout } from '../../ui/useLayout';
import { LimitSheet } from './LimitSheet';
import { LIMIT_STYLES } from './limitStyles';

/** The headroom's font size as a share of the window's shorter side. */
const HEADROOM_FONT_SHARE = 0.14;

interface HeadroomProps {
  status: LimitStatus;
  limitText: string;
  isClipped: boolean;
}

function Headroom({ status, limitText, isClipped }: HeadroomProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const theme = useTheme();
  const { width, height } = useWindowLayout();
  const { fill, content } = LIMIT_STYLES[status.state];
  const isOver = status.state === 'over';
  const boundSign = isOver ? '≥' : '≤';
  const fontSize = HEADROOM_FONT_SHARE * Math.min(width, height);
  const stateText = t(`levelMonitor.state.${status.state}`);
  useAnnouncement(stateText);
  return (
    <View accessible style={[styles.panel, { backgroundColor: theme[fill] }]}>
      <View style={[styles.row, styles.spread]}>
        <Text
          variant="heading"
          maxFontSizeMultiplier={2}
          color={content}
          aria-live="polite"
          testID="monitor-state"
        >
          {stateText}
        </Text>
        <Text variant="label" color={content}>
          {limitText}
        </Text>
      </View>
      <View style={styles.row}>
        <Text
          isBold
          color={content}
          allowFontScaling={false}
          testID="monitor-headroom"
          style={[styles.digits, { fontSize, lineHeight: 1.15 * fontSize }]}
        >
          {`${isClipped ? boundSign : ''}${formatNumber(Math.abs(status.headroomDb), 1)}`}
        </Text>
        <Text isBold color={content}>
          {t(isOver ? 'levelMonitor.excess' : 'levelMonitor.headroom')}
        </Text>
      </View>
    </View>
  );
}

/** The headroom or, without one, the next step toward it. */
export const LimitPanel = observer(function LimitPanel() {
  const { levelMonitor, microphone } = useStores();
  const { canUseLimit, limitDb, limitStatus, levels } = levelMonitor;
  const { t, formatCompact } = useLocale();
  const { openSheet } = useSheet();
  const rowProps = { icon: ArrowUpToLine, trailing: <Icon icon={ChevronRight} color="muted" /> };
  const openLimitSheet = (): void => openSheet(<LimitSheet />);

  if (!canUseLimit) {
    return (
      <ListRow
        {...rowProps}
        label={t('levelMonitor.calibrate.title')}
        detail={t('levelMonitor.calibrate.detail')}
        onPress={() => router.navigate('/calibration')}
      />
    );
  }
  if (limitDb === null) {
    return (
      <ListRow
        {...rowProps}
        label={t('levelMonitor.limit.set')}
        detail={t('levelMonitor.limit.setDetail')}
        onPress={openLimitSheet}
      />
    );
  }
  const limitText = t('levelMonitor.limit.value', { limit: formatCompact(limitDb) });
  if (limitStatus) {
    return <Headroom status={limitStatus} limitText={limitText} isClipped={levels.isClipped} />;
  }
  return (
    <ListRow
      {...rowProps}
      label={limitText}
      detail={t(microphone.isActive ? 'levelMonitor.waiting' : 'levelMonitor.notMeasured')}
      onPress={openLimitSheet}
    />
  );
});

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  spread: { justifyContent: 'space-between' },
  digits: { fontVariant: ['tabular-nums'] },
});

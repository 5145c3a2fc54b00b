import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogSummary } from '../../stores/levelMonitor/logListStore';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { LogActionsSheet } from './LogActionsSheet';

const LogRow = observer(function LogRow({ log }: { log: LogSummary }) {
  const { levelMonitor } = useStores();
  const { t, formatDate, formatTime, formatDuration } = useLocale();
  const { openSheet } = useSheet();
  const isActive = log.id === levelMonitor.activeLogId;
  const contents =
    log.measuredSeconds === null
      ? t('levelMonitor.logs.unreadable')
      : t('levelMonitor.logs.measured', { duration: formatDuration(log.measuredSeconds) });
  return (
    <ListRow
      testID="monitor-log"
      icon={FileText}
      iconColor={isActive ? 'accent' : 'muted'}
      label={formatDate(log.startDate)}
      detail={`${formatTime(log.startDate)} · ${isActive ? t('levelMonitor.logs.active') : contents}`}
      trailing={<Icon icon={EllipsisVertical} color="muted" />}
      onPress={() => openSheet(<LogActionsSheet log={log} />)}
    />
  );
});

export const LevelLogsScreen = observer(function LevelLogsScreen() {
  const { logs } = useStores().levelMonitor;
  const { t } = useLocale();
  useEffect(() => void logs.loadItems(), [logs]);
  return (
    <Screen title={t('levelMonitor.logs.title')} hasBackButton>
      {logs.items === null && <Text color="muted">{t('levelMonitor.logs.reading')}</Text>}
      {logs.items?.length === 0 && (
        <EmptyState icon={FileText} message={t('levelMonitor.logs.empty')} />
      )}
      <View style={styles.list}>
        {logs.items?.map((log) => (
          <LogRow key={log.id} log={log} />
        ))}
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });

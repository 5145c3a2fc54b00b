import { router } from 'expo-router';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { WINDOW_MINUTES } from '../../measurement/levelMonitor/levelHistory';
import { ActionBar, ActionButton } from '../../ui/ActionBar';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { StartStopButton } from '../../ui/readouts/StartStopButton';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { LimitSheet } from './LimitSheet';

function FinishSheet(): ReactNode {
  const { levelMonitor } = useStores();
  const { t } = useLocale();
  const { closeSheet } = useSheet();

  function finishLog(): void {
    closeSheet();
    levelMonitor.finishLog();
  }

  return (
    <Sheet title={t('levelMonitor.finish.title')}>
      <Text color="muted">{t('levelMonitor.finish.message')}</Text>
      <Button
        icon={Flag}
        variant="primary"
        label={t('levelMonitor.finish.confirm')}
        onPress={finishLog}
      />
    </Sheet>
  );
}

export const MonitorActions = observer(function MonitorActions({
  isVertical,
}: {
  isVertical: boolean;
}) {
  const { settings, activeLogId } = useStores().levelMonitor;
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const formatMinutes = (minutes: number): string => t('levelMonitor.minutes', { minutes });
  const windowText = formatMinutes(settings.values.windowMinutes);
  const windowSheet = (
    <ChoiceSheet
      label={t('levelMonitor.window')}
      options={WINDOW_MINUTES.map((value) => ({ value, label: formatMinutes(value) }))}
      value={settings.values.windowMinutes}
      onSelect={(windowMinutes) => settings.update({ windowMinutes })}
    />
  );
  return (
    <ActionBar isVertical={isVertical}>
      <ActionButton
        testID="monitor-window"
        icon={Timer}
        label={windowText}
        aria-label={`${t('levelMonitor.window')}: ${windowText}`}
        onPress={() => openSheet(windowSheet)}
      />
      <ActionButton
        testID="monitor-limit"
        icon={ArrowUpToLine}
        label={t('levelMonitor.limit.title')}
        onPress={() => openSheet(<LimitSheet />)}
      />
      <StartStopButton />
      <ActionButton
        testID="monitor-finish"
        icon={Flag}
        label={t('levelMonitor.finish.action')}
        disabled={activeLogId === null}
        onPress={() => openSheet(<FinishSheet />)}
      />
      <ActionButton
        testID="monitor-logs"
        icon={FileText}
        label={t('levelMonitor.logs.title')}
        onPress={() => router.navigate('/level-logs')}
      />
    </ActionBar>
  );
});

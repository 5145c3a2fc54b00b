import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import type { LogSummary } from '../../stores/levelMonitor/logListStore';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { DeleteSheet } from '../../ui/DeleteSheet';
import { ProgressBar } from '../../ui/ProgressBar';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { ExportProgressSheet, useCloseAfterExport } from '../export/ExportProgressSheet';

export const LogActionsSheet = observer(function LogActionsSheet({ log }: { log: LogSummary }) {
  const { levelMonitor } = useStores();
  const { logs } = levelMonitor;
  const { t, formatDateTime } = useLocale();
  const { openSheet } = useSheet();
  const closeAfterExport = useCloseAfterExport();
  useEffect(() => () => logs.cancelRead(), [logs]);
  const isActive = log.id === levelMonitor.activeLogId;
  const deleteSheet = (
    <DeleteSheet
      title={t('levelMonitor.logs.deleteTitle')}
      message={t(isActive ? 'levelMonitor.logs.deleteActive' : 'levelMonitor.logs.deleteMessage')}
      onConfirm={() => void levelMonitor.deleteLog(log.id)}
    />
  );
  return (
    <ExportProgressSheet title={formatDateTime(log.startDate)}>
      {logs.readProgress === null ? (
        <>
          <Button
            icon={Share}
            variant="primary"
            label={t('references.exportCsv')}
            onPress={() => closeAfterExport(logs.exportLog(log))}
          />
          <Button
            icon={Trash}
            variant="destructive"
            label={t('common.delete')}
            onPress={() => openSheet(deleteSheet)}
          />
        </>
      ) : (
        <>
          <Text color="muted">{t('levelMonitor.logs.reading')}</Text>
          <ProgressBar label={t('levelMonitor.logs.reading')} fraction={logs.readProgress} />
        </>
      )}
    </ExportProgressSheet>
  );
});

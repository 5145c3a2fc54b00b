import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useLocale, useStores } from '../../ui/appContext';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';

/** Returns a function that closes the sheet once an export has succeeded. */
export function useCloseAfterExport(): (result: Promise<boolean>) => Promise<void> {
  const { closeSheet } = useSheet();
  return async (result) => {
    if (await result) closeSheet();
  };
}

interface ExportProgressSheetProps {
  title: string;
  children: ReactNode;
}

/** A sheet that shows a running export in place of its content. Dismissing it cancels the export. */
export const ExportProgressSheet = observer(function ExportProgressSheet({
  title,
  children,
}: ExportProgressSheetProps) {
  const { exporting } = useStores();
  const { t } = useLocale();
  return (
    <Sheet title={title} onDismiss={() => exporting.cancelExport()}>
      {exporting.progress === null ? (
        children
      ) : (
        <>
          <Text color="muted">{t('exporting.working')}</Text>
          <ProgressBar label={t('exporting.working')} fraction={exporting.progress} />
        </>
      )}
    </Sheet>
  );
});

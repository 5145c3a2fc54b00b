import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useLocale } from './appContext';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useSheet } from './SheetHost';
import { Text } from './Text';

interface DeleteSheetProps {
  title: string;
  message: string;
  onConfirm(): void;
}

/** Asks before something is deleted. */
export function DeleteSheet({ title, message, onConfirm }: DeleteSheetProps): ReactNode {
  const { t } = useLocale();
  const { closeSheet } = useSheet();

  function confirmDeletion(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet title={title}>
      <Text color="muted">{message}</Text>
      <Button
        icon={Trash}
        variant="destructive"
        label={t('common.delete')}
        onPress={confirmDeletion}
      />
      <Button icon={X} label={t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}

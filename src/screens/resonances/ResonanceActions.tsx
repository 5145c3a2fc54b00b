import Eraser from 'lucide-react-native/icons/eraser';
import { observer } from 'mobx-react-lite';

import { ActionBar, ActionButton } from '../../ui/ActionBar';
import { useLocale, useStores } from '../../ui/appContext';
import { DeleteSheet } from '../../ui/DeleteSheet';
import { StartStopButton } from '../../ui/readouts/StartStopButton';
import { useSheet } from '../../ui/SheetHost';
import { GeneratorButton } from '../generator/GeneratorButton';

export const ResonanceActions = observer(function ResonanceActions({
  isVertical,
}: {
  isVertical: boolean;
}) {
  const { resonances } = useStores();
  const { t } = useLocale();
  const { openSheet } = useSheet();

  function openClearSheet(): void {
    openSheet(
      <DeleteSheet
        title={t('resonances.clear.title')}
        message={t('resonances.clear.message')}
        onConfirm={() => resonances.clearRows()}
      />,
    );
  }

  return (
    <ActionBar isVertical={isVertical}>
      <GeneratorButton />
      <StartStopButton />
      <ActionButton
        icon={Eraser}
        label={t('resonances.clear.action')}
        disabled={resonances.isEmpty}
        onPress={openClearSheet}
      />
    </ActionBar>
  );
});

import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { StoredCalibration } from '../../storage/calibrationFormat';
import { CalibrationDraft } from '../../stores/calibration/calibrationDraft';
import { useLocale, useStores } from '../../ui/appContext';
import { DeleteSheet } from '../../ui/DeleteSheet';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { DraftSheet, type DraftStep } from './DraftSheet';

export function ActionsSheet({ item }: { item: StoredCalibration }): ReactNode {
  const { calibrations } = useStores();
  const { t } = useLocale();
  const { openSheet, closeSheet } = useSheet();

  function openDraft(firstStep: DraftStep): void {
    openSheet(<DraftSheet draft={new CalibrationDraft(item)} firstStep={firstStep} />);
  }

  function removeSensitivity(): void {
    closeSheet();
    void calibrations.removeSensitivity(item.id);
  }

  function requestDeletion(): void {
    openSheet(
      <DeleteSheet
        title={t('calibration.actions.deleteTitle')}
        message={t('calibration.actions.deleteMessage', { name: item.name })}
        onConfirm={() => void calibrations.deleteItem(item.id)}
      />,
    );
  }

  return (
    <Sheet title={item.name}>
      <ListRow
        icon={Pencil}
        label={t('calibration.actions.edit')}
        onPress={() => openDraft('form')}
      />
      <ListRow
        icon={Crosshair}
        label={t('calibration.actions.match')}
        onPress={() => openDraft('match')}
      />
      {item.points.length > 0 && item.sensitivityDb !== null && (
        <ListRow
          icon={ChartSpline}
          label={t('calibration.actions.curveOnly')}
          detail={t('calibration.actions.removesSensitivity')}
          onPress={removeSensitivity}
        />
      )}
      <ListRow
        icon={Trash}
        iconColor="alert"
        labelColor="alert"
        label={t('common.delete')}
        onPress={requestDeletion}
      />
    </Sheet>
  );
}

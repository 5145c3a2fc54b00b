import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';

import { ActionButton } from '../../ui/ActionBar';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { SaveReferenceSheet } from './SaveReferenceSheet';

export function FreezeButton(): ReactNode {
  const { references, notices } = useStores();
  const { t } = useLocale();
  const { openSheet } = useSheet();

  function freezeMeasurement(): void {
    const measurement = references.freezeMeasurement();
    openSheet(
      measurement.problem ? (
        <Sheet title={t('references.nothingToFreeze')}>
          <Banner tone="info" message={t(`exporting.problem.${measurement.problem}`)} />
        </Sheet>
      ) : (
        <SaveReferenceSheet
          measurement={measurement.value}
          suggestedName={references.suggestedName}
          onSaved={({ name }) =>
            notices.showConfirmation((locale) => locale.t('references.saved', { name }))
          }
        />
      ),
    );
  }

  return (
    <ActionButton
      testID="freeze"
      icon={Snowflake}
      label={t('references.freeze')}
      onPress={freezeMeasurement}
    />
  );
}

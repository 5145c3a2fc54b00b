import Crosshair from 'lucide-react-native/icons/crosshair';
import FileUp from 'lucide-react-native/icons/file-up';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ImportStatus } from '../../ui/ImportStatus';
import { Screen } from '../../ui/Screen';
import { useSheet } from '../../ui/SheetHost';
import { UnreadableBanner } from '../../ui/UnreadableBanner';
import { useWindowLayout } from '../../ui/useLayout';
import { CalibrationList } from './CalibrationList';
import { DraftSheet } from './DraftSheet';
import { SuspensionBanner } from './SuspensionBanner';

export const CalibrationScreen = observer(function CalibrationScreen() {
  const { calibrations } = useStores();
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const { isWide } = useWindowLayout();
  const { collection, importer } = calibrations;

  async function importFile(): Promise<void> {
    const draft = await calibrations.importDraft();
    if (draft) openSheet(<DraftSheet draft={draft} firstStep="form" />);
  }

  function matchWithoutFile(): void {
    const name = calibrations.currentInput?.name || t('common.microphone');
    importer.clearProblem();
    openSheet(<DraftSheet draft={calibrations.createDraft(name)} firstStep="match" />);
  }

  const buttonProps = { disabled: importer.isReading, style: isWide && styles.wideButton };
  const footer = (
    <>
      <ImportStatus importer={importer} refusalTitle={t('calibration.problem.title')} />
      <View style={[styles.buttons, isWide && styles.wideButtons]}>
        <Button
          {...buttonProps}
          icon={Crosshair}
          label={t('calibration.matchWithoutFile')}
          onPress={matchWithoutFile}
        />
        <Button
          {...buttonProps}
          testID="calibration-import"
          icon={FileUp}
          variant="primary"
          label={t('calibration.import')}
          onPress={() => void importFile()}
        />
      </View>
    </>
  );
  return (
    <Screen title={t('tools.calibration.title')} hasBackButton footer={footer}>
      <UnreadableBanner problems={collection.problems} />
      <SuspensionBanner />
      <CalibrationList />
      {collection.isLoaded && collection.items.length === 0 && !importer.problem && (
        <EmptyState icon={MicVocal} message={t('calibration.empty')} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  wideButtons: { flexDirection: 'row' },
  wideButton: { flex: 1 },
});

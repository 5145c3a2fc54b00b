import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { SENSITIVITY_RANGE_DB } from '../../formats/calibrationHeader';
import { MAX_CALIBRATION_NAME_LENGTH } from '../../storage/calibrationFormat';
import type { CalibrationDraft } from '../../stores/calibration/calibrationDraft';
import { SPACING } from '../../theme/theme';
import { useLocale } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { NumberField } from '../../ui/NumberField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { CurvePreview } from './CurvePreview';

export interface DraftStepProps {
  draft: CalibrationDraft;
  onSave(): void;
  onMatch(): void;
}

function selectHint(draft: CalibrationDraft): 'placeholder' | 'estimated' | 'general' {
  if (draft.needsConfirmation || draft.sensitivitySource === 'placeholder') return 'placeholder';
  const isEstimated = draft.sensitivityDb !== null && draft.sensitivitySource === 'estimated';
  return isEstimated ? 'estimated' : 'general';
}

export const DraftForm = observer(function DraftForm({ draft, onSave, onMatch }: DraftStepProps) {
  const { t } = useLocale();
  return (
    <>
      {draft.original.points.length > 0 && <CurvePreview draft={draft} />}
      <TextField
        label={t('calibration.form.name')}
        value={draft.name}
        maxLength={MAX_CALIBRATION_NAME_LENGTH}
        error={draft.isNameValid ? null : t('calibration.form.nameMissing')}
        enterKeyHint="done"
        onChangeText={(name) => draft.setName(name)}
      />
      <NumberField
        testID="calibration-sensitivity"
        label={t('calibration.form.sensitivity')}
        unit="dB"
        range={SENSITIVITY_RANGE_DB}
        value={draft.sensitivityDb}
        onChange={(sensitivityDb) => draft.setTypedSensitivity(sensitivityDb)}
      />
      <Text variant="label" color="muted">
        {t(`calibration.form.hint.${selectHint(draft)}`)}
      </Text>
      <View style={styles.buttons}>
        <Button
          icon={Crosshair}
          label={t('calibration.form.match')}
          disabled={!draft.isNameValid}
          onPress={onMatch}
          style={styles.button}
        />
        <Button
          testID="calibration-save"
          icon={Check}
          variant="primary"
          label={t('common.save')}
          disabled={!draft.isValid}
          onPress={onSave}
          style={styles.button}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

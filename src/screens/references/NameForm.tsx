import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { isValidReferenceName, MAX_NAME_LENGTH } from '../../storage/referenceFormat';
import { useLocale } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

interface NameFormProps {
  name: string;
  autoFocus?: boolean;
  isSaving?: boolean;
  onChangeName(name: string): void;
  /** Called only while `name` is valid. */
  onSubmit(): void;
}

export function NameForm({
  name,
  autoFocus = false,
  isSaving = false,
  onChangeName,
  onSubmit,
}: NameFormProps): ReactNode {
  const { t } = useLocale();
  const isValid = isValidReferenceName(name);
  const canSubmit = isValid && !isSaving;
  return (
    <>
      <TextField
        testID="reference-name"
        label={t('references.name')}
        value={name}
        error={isValid ? null : t('references.invalidName', { maxLength: MAX_NAME_LENGTH })}
        autoFocus={autoFocus}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={onChangeName}
        onSubmitEditing={canSubmit ? onSubmit : undefined}
      />
      <Button
        testID="reference-save"
        icon={Check}
        variant="primary"
        label={t('common.save')}
        disabled={!canSubmit}
        onPress={onSubmit}
      />
    </>
  );
}

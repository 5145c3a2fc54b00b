import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { Measurement, Reference } from '../../storage/referenceFormat';
import { useLocale, useStores } from '../../ui/appContext';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { LimitPrompt } from './LimitPrompt';
import { NameForm } from './NameForm';

interface SaveReferenceSheetProps {
  measurement: Measurement;
  suggestedName: string;
  onSaved(reference: Reference): void;
}

/**
 * Names and saves `measurement`. At the limit it first asks the user to delete a reference. It keeps
 * `measurement` until a save succeeds or the user discards it.
 */
export const SaveReferenceSheet = observer(function SaveReferenceSheet({
  measurement,
  suggestedName,
  onSaved,
}: SaveReferenceSheetProps) {
  const { references } = useStores();
  const { t } = useLocale();
  const { closeSheet } = useSheet();
  const [name, setName] = useState(suggestedName);
  const [isSaving, setIsSaving] = useState(false);
  const [wasInitiallyFull] = useState(references.isFull);
  const isAtLimit = references.isFull && !isSaving;

  async function saveReference(): Promise<void> {
    setIsSaving(true);
    const reference = await references.saveReference(measurement, name);
    if (!reference) return setIsSaving(false);
    closeSheet();
    onSaved(reference);
  }

  return (
    <Sheet
      title={t(isAtLimit ? 'references.limit.title' : 'references.saveTitle')}
      hasUnsavedInput={wasInitiallyFull || isAtLimit || name !== suggestedName}
    >
      {isAtLimit ? (
        <LimitPrompt />
      ) : (
        <NameForm name={name} isSaving={isSaving} onChangeName={setName} onSubmit={saveReference} />
      )}
    </Sheet>
  );
});

import { useState, type ReactNode } from 'react';

import type { Reference } from '../../storage/referenceFormat';
import { useLocale, useStores } from '../../ui/appContext';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { NameForm } from './NameForm';

export function RenameSheet({ reference }: { reference: Reference }): ReactNode {
  const { references } = useStores();
  const { t } = useLocale();
  const { closeSheet } = useSheet();
  const [name, setName] = useState(reference.name);

  async function saveName(): Promise<void> {
    if (await references.renameReference(reference.id, name)) closeSheet();
  }

  return (
    <Sheet title={t('references.rename')} hasUnsavedInput={name !== reference.name}>
      <NameForm name={name} autoFocus onChangeName={setName} onSubmit={saveName} />
    </Sheet>
  );
}

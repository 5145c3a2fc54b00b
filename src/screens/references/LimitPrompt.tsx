import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Reference } from '../../storage/referenceFormat';
import { MAX_REFERENCE_COUNT } from '../../stores/referenceStore';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { ReferenceRow } from './ReferenceRow';

/** Confirms in the row, because a DeleteSheet would replace the sheet that holds the new data. */
function DeletableRow({ reference }: { reference: Reference }): ReactNode {
  const { references } = useStores();
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name } = reference;
  return isConfirming ? (
    <Banner title={t('references.delete.title', { name })} message={t('references.delete.message')}>
      <Button
        icon={Trash}
        variant="destructive"
        label={t('common.delete')}
        onPress={() => references.deleteReference(id)}
      />
      <Button icon={X} label={t('common.cancel')} onPress={() => setIsConfirming(false)} />
    </Banner>
  ) : (
    <ReferenceRow reference={reference}>
      <IconButton
        icon={Trash}
        color="alert"
        label={`${t('common.delete')}: ${name}`}
        onPress={() => setIsConfirming(true)}
      />
    </ReferenceRow>
  );
}

/** Lets the user delete a reference so that another can be saved. */
export const LimitPrompt = observer(function LimitPrompt() {
  const { references } = useStores();
  const { t } = useLocale();
  return (
    <>
      <Text color="muted">{t('references.limit.message', { limit: MAX_REFERENCE_COUNT })}</Text>
      <View>
        {references.items.map((reference) => (
          <DeletableRow key={reference.id} reference={reference} />
        ))}
      </View>
    </>
  );
});

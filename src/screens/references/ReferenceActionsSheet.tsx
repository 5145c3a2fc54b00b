import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { useLocale, useStores } from '../../ui/appContext';
import { DeleteSheet } from '../../ui/DeleteSheet';
import { ListRow } from '../../ui/ListRow';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { ExportProgressSheet, useCloseAfterExport } from '../export/ExportProgressSheet';
import { ColorPicker } from './ColorPicker';
import { describeReference, describeSource } from './describeReference';
import { RenameSheet } from './RenameSheet';

export const ReferenceActionsSheet = observer(function ReferenceActionsSheet({
  id,
}: {
  id: string;
}) {
  const { references, exporting } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const { openSheet } = useSheet();
  const closeAfterExport = useCloseAfterExport();
  const reference = references.items.find((item) => item.id === id);
  if (!reference) return null;
  const { name } = reference;
  const deleteSheet = (
    <DeleteSheet
      title={t('references.delete.title', { name })}
      message={t('references.delete.message')}
      onConfirm={() => references.deleteReference(id)}
    />
  );
  return (
    <ExportProgressSheet title={name}>
      <Text variant="label" color="muted">
        {`${describeReference(reference, locale)}\n${describeSource(reference, locale)}`}
      </Text>
      <ColorPicker value={reference.color} onSelect={(color) => references.setColor(id, color)} />
      <View>
        <ListRow
          icon={Pencil}
          label={t('references.rename')}
          onPress={() => openSheet(<RenameSheet reference={reference} />)}
        />
        <ListRow
          icon={Share}
          label={t('references.exportCsv')}
          onPress={() => closeAfterExport(exporting.exportMeasurementCsv(reference, name))}
        />
        <ListRow
          icon={Trash}
          iconColor="alert"
          labelColor="alert"
          label={t('common.delete')}
          onPress={() => openSheet(deleteSheet)}
        />
      </View>
    </ExportProgressSheet>
  );
});

import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../../ui/appContext';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { DeleteSheet } from '../../ui/DeleteSheet';
import { ListRow } from '../../ui/ListRow';
import { describeReference } from '../references/describeReference';
import { SheetRow } from './SheetRow';

/** The ways to fill or empty the selected slot without measuring. */
export const RecordSources = observer(function RecordSources() {
  const { tune, references } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const { job, records, importer } = tune;
  const referenceSheet = (
    <ChoiceSheet
      label={t('tune.measure.useReference')}
      options={[...references.items].reverse().map((reference) => ({
        value: reference,
        label: reference.name,
        detail: describeReference(reference, locale),
      }))}
      value={references.items.find(({ id }) => id === job.selectedRecord?.referenceId) ?? null}
      onSelect={(reference) => records.assignReference(reference)}
    />
  );
  const removalSheet = (
    <DeleteSheet
      title={t('tune.measure.remove')}
      message={t('tune.measure.removeMessage')}
      onConfirm={() => job.setRecord(job.selectedSlot, null)}
    />
  );
  return (
    <>
      <ListRow
        testID="tune-import"
        icon={FileUp}
        label={t('tune.measure.import')}
        disabled={importer.isReading}
        onPress={() => void records.importFile()}
      />
      {references.items.length > 0 && (
        <SheetRow icon={Layers} label={t('tune.measure.useReference')} sheet={referenceSheet} />
      )}
      {job.selectedRecord && (
        <SheetRow icon={X} label={t('tune.measure.remove')} sheet={removalSheet} />
      )}
    </>
  );
});

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ImageIcon from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import type { LiveViewName } from '../../stores/liveView';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useWindowLayout } from '../../ui/useLayout';
import { describeReference } from '../references/describeReference';
import { ExportProgressSheet, useCloseAfterExport } from './ExportProgressSheet';

export const ExportSheet = observer(function ExportSheet({ view }: { view: LiveViewName }) {
  const { exporting, references } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const { width, height } = useWindowLayout();
  const closeAfterExport = useCloseAfterExport();
  const orientation = width > height ? 'landscape' : 'portrait';
  const pictureProblem = exporting.pictureProblems[view];
  const problem = pictureProblem ?? exporting.liveProblem;
  return (
    <ExportProgressSheet title={t('exporting.title')}>
      {problem && <Banner tone="info" message={t(`exporting.problem.${problem}`)} />}
      <View>
        <ListRow
          testID="export-png"
          icon={ImageIcon}
          label={t('exporting.picture.title')}
          detail={t('exporting.picture.detail')}
          disabled={pictureProblem !== null}
          onPress={() => closeAfterExport(exporting.exportPicture(view, orientation))}
        />
        {(['averaged', 'current'] as const).map((kind) => (
          <ListRow
            key={kind}
            testID={`export-${kind}`}
            icon={FileSpreadsheet}
            label={t(`exporting.${kind}.title`)}
            detail={t(`exporting.${kind}.detail`)}
            disabled={exporting.liveProblem !== null}
            onPress={() => closeAfterExport(exporting.exportLiveCsv(kind))}
          />
        ))}
      </View>
      {references.items.length > 0 && (
        <Section title={t('exporting.references')}>
          <View>
            {references.items.map((reference) => (
              <ListRow
                key={reference.id}
                icon={Layers}
                label={reference.name}
                detail={describeReference(reference, locale)}
                onPress={() =>
                  closeAfterExport(exporting.exportMeasurementCsv(reference, reference.name))
                }
              />
            ))}
          </View>
        </Section>
      )}
    </ExportProgressSheet>
  );
});

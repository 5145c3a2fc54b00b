import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import type { LiveViewName } from '../../stores/liveView';
import { ActionButton } from '../../ui/ActionBar';
import { useLocale } from '../../ui/appContext';
import { useSheet } from '../../ui/SheetHost';
import { ExportSheet } from './ExportSheet';

export function ExportButton({ view }: { view: LiveViewName }): ReactNode {
  const { t } = useLocale();
  const { openSheet } = useSheet();
  return (
    <ActionButton
      testID="export"
      icon={Share}
      label={t('exporting.title')}
      onPress={() => openSheet(<ExportSheet view={view} />)}
    />
  );
}

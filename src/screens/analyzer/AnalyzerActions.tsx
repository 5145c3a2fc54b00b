import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { ActionBar, ActionButton } from '../../ui/ActionBar';
import { useLocale } from '../../ui/appContext';
import { StartStopButton } from '../../ui/readouts/StartStopButton';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { useWindowLayout } from '../../ui/useLayout';
import { ViewChips } from './ViewChips';

export function AnalyzerActions(): ReactNode {
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const { isWide, isShort } = useWindowLayout();
  const viewSheet = (
    <Sheet title={t('analyzer.view')}>
      <ViewChips />
    </Sheet>
  );
  return (
    <ActionBar isVertical={isWide}>
      {isShort && (
        <ActionButton
          icon={SlidersHorizontal}
          label={t('analyzer.view')}
          onPress={() => openSheet(viewSheet)}
        />
      )}
      <StartStopButton />
    </ActionBar>
  );
}

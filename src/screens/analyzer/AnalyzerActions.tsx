import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { ActionBar, ActionButton } from '../../ui/ActionBar';
import { useLocale } from '../../ui/appContext';
import { StartStopButton } from '../../ui/readouts/StartStopButton';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { useWindowLayout } from '../../ui/useLayout';
import { CaptureButton } from '../capture/CaptureButton';
import { ExportButton } from '../export/ExportButton';
import { GeneratorButton } from '../generator/GeneratorButton';
import { FreezeButton } from '../references/FreezeButton';
import { MoreSheet } from './MoreSheet';
import { ViewChips } from './ViewChips';

/** A phone in landscape has room for five buttons, so the others move into two sheets. */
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
      <GeneratorButton />
      {!isShort && <FreezeButton />}
      <StartStopButton />
      {isShort ? (
        <>
          <FreezeButton />
          <ActionButton
            icon={Ellipsis}
            label={t('analyzer.more')}
            onPress={() => openSheet(<MoreSheet />)}
          />
        </>
      ) : (
        <>
          <CaptureButton view="analyzer" />
          <ExportButton view="analyzer" />
        </>
      )}
    </ActionBar>
  );
}

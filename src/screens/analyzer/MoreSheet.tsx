import { router } from 'expo-router';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';

import { ActionBar, ActionButton } from '../../ui/ActionBar';
import { useLocale } from '../../ui/appContext';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { CaptureButton } from '../capture/CaptureButton';
import { ExportButton } from '../export/ExportButton';
import { TABS } from '../shell/tabs';

/** The actions and tabs that a phone in landscape has no room for. */
export function MoreSheet(): ReactNode {
  const { t } = useLocale();
  const { closeSheet } = useSheet();

  function openRoute(name: string): void {
    closeSheet();
    router.navigate(`/${name}`);
  }

  return (
    <Sheet title={t('analyzer.more')}>
      <ActionBar>
        <ActionButton
          icon={Rows3}
          label={t('common.spectrogram')}
          onPress={() => openRoute('spectrogram')}
        />
        <CaptureButton view="analyzer" />
        <ExportButton view="analyzer" />
      </ActionBar>
      <ActionBar>
        {TABS.slice(1).map(({ name, icon }) => (
          <ActionButton
            key={name}
            icon={icon}
            label={t(`common.tabs.${name}`)}
            onPress={() => openRoute(name)}
          />
        ))}
      </ActionBar>
    </Sheet>
  );
}

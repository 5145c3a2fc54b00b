import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';

import { useLocale } from '../../ui/appContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

const TOOLS = [{ name: 'calibration', icon: MicVocal }] as const;

export function ToolsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('common.tabs.tools')}>
      {TOOLS.map(({ name, icon }) => (
        <ListRow
          key={name}
          testID={`tool-${name}`}
          icon={icon}
          iconColor="accent"
          label={t(`tools.${name}.title`)}
          detail={t(`tools.${name}.detail`)}
          trailing={<Icon icon={ChevronRight} color="muted" />}
          onPress={() => router.navigate(`/${name}`)}
        />
      ))}
    </Screen>
  );
}

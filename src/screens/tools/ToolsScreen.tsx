import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactNode } from 'react';

import { useLocale } from '../../ui/appContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { LogStatusBadge } from '../levelMonitor/LogStatusBadge';

const TOOLS = [
  { name: 'calibration', route: '/calibration', icon: MicVocal },
  { name: 'tune', route: '/tune', icon: SlidersVertical },
  { name: 'resonances', route: '/resonances', icon: Activity },
  { name: 'levelMonitor', route: '/level-monitor', icon: Gauge },
] as const;

export function ToolsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('common.tabs.tools')}>
      {TOOLS.map(({ name, route, icon }) => (
        <ListRow
          key={name}
          testID={`tool-${name}`}
          icon={icon}
          iconColor="accent"
          label={t(`tools.${name}.title`)}
          detail={t(`tools.${name}.detail`)}
          trailing={<Icon icon={ChevronRight} color="muted" />}
          onPress={() => router.navigate(route)}
        >
          {name === 'levelMonitor' && <LogStatusBadge />}
        </ListRow>
      ))}
    </Screen>
  );
}

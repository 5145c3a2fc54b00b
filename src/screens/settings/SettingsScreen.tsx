import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useLocale } from '../../ui/appContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { AnalysisSettings } from './AnalysisSettings';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('common.tabs.settings')}>
      <AnalysisSettings />
      <DisplaySettings />
      <ListRow
        testID="about-measurements"
        icon={Info}
        iconColor="accent"
        label={t('settings.about.title')}
        detail={t('settings.about.detail')}
        trailing={<Icon icon={ChevronRight} color="muted" />}
        onPress={() => router.navigate('/about')}
      />
    </Screen>
  );
}

import { usePathname } from 'expo-router';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';

import { ActivityBar } from '../../ui/ActivityBar';
import { useLocale, useStores } from '../../ui/appContext';
import { formatLevel, formatShortSignal } from './signalLabels';

/** Routes that always show a control that stops the generator. */
const PATHS_WITH_STOP = ['/generator', '/spectrogram', '/resonances'];

/** Shows the playing generator on every screen that has no visible control to stop it. */
export const GeneratorActivity = observer(function GeneratorActivity() {
  const { generator, plot } = useStores();
  const locale = useLocale();
  const pathname = usePathname();
  const hasOwnStop = pathname === '/' ? !plot.isFullScreen : PATHS_WITH_STOP.includes(pathname);
  if (!generator.isActive || hasOwnStop) return null;
  const { settings } = generator;
  return (
    <ActivityBar
      testID="generator-activity"
      tone="accent"
      icon={Volume2}
      label={`${formatShortSignal(settings, locale)} · ${formatLevel(settings.levelDbfs, locale)}`}
      stopLabel={locale.t('generator.stop')}
      onStop={() => void generator.stop()}
    />
  );
});

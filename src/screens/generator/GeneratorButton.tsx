import Volume from 'lucide-react-native/icons/volume';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';

import { ActionButton } from '../../ui/ActionBar';
import { useLocale, useStores } from '../../ui/appContext';
import { formatShortSignal } from './signalLabels';

/** Starts and stops the generator, and shows its signal and side. It belongs in an ActionBar. */
export const GeneratorButton = observer(function GeneratorButton() {
  const { generator } = useStores();
  const locale = useLocale();
  const label = formatShortSignal(generator.settings, locale);
  return (
    <ActionButton
      testID="generator-toggle"
      role="switch"
      aria-checked={generator.isActive}
      aria-label={`${locale.t('common.tabs.generator')}: ${label}`}
      icon={generator.isActive ? Volume2 : Volume}
      color={generator.isActive ? 'accent' : 'text'}
      label={label}
      onPress={() => generator.togglePlayback()}
    />
  );
});

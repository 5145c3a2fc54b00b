import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';

/** Plays the noise of a measurement without measuring. Absent when the noise is external. */
export const NoiseButton = observer(function NoiseButton() {
  const { tune, generator } = useStores();
  const { t } = useLocale();
  const { side, setup } = tune.job.values;
  if (setup.noiseSource !== 'phone') return null;
  return (
    <Button
      icon={generator.isActive ? VolumeX : Volume2}
      label={
        generator.isActive
          ? t('tune.setup.stopNoise')
          : t('tune.setup.playNoise', { side: t(`generator.sideCodes.${side}`) })
      }
      onPress={() => tune.noise.toggleNoise()}
    />
  );
});

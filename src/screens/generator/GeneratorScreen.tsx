import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { CutControls } from './CutControls';
import { LevelControls } from './LevelControls';
import { PlayControls } from './PlayControls';
import { SideControls } from './SideControls';
import { SignalControls } from './SignalControls';
import { WavControls } from './WavControls';

export const GeneratorScreen = observer(function GeneratorScreen() {
  const { generator } = useStores();
  const { t } = useLocale();
  const playingIndicator = (
    <>
      <Icon icon={Volume2} color="accent" size={18} />
      <Text variant="label" color="accent" isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('generator.playing')}
      </Text>
    </>
  );
  return (
    <Screen
      title={t('common.tabs.generator')}
      headerTrailing={generator.isActive && playingIndicator}
      footer={<PlayControls />}
    >
      {generator.output.isBluetooth && (
        <Banner icon={Bluetooth} message={t('generator.warnings.bluetooth')} />
      )}
      <SignalControls />
      <SideControls />
      <LevelControls />
      <CutControls />
      <WavControls />
    </Screen>
  );
});

import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';

import type { TestTone } from '../../stores/resonances/testTone';
import { useLocale } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { formatLevel } from '../generator/signalLabels';
import { formatPitch } from './resonanceTexts';

/** The tone continues after the sheet is closed, so that the user can watch the spectrum. */
export const TestToneSheet = observer(function TestToneSheet({ tone }: { tone: TestTone }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Sheet title={formatPitch(tone.frequencyHz, locale)}>
      {tone.isLevelHigh ? (
        <Banner message={t('generator.warnings.highLevel')} />
      ) : (
        <Text color="muted">{t('resonances.tone.hint')}</Text>
      )}
      <Slider
        label={t('generator.fields.levelDbfs')}
        valueText={formatLevel(tone.levelDbfs, locale)}
        value={tone.levelDbfs}
        range={tone.levelRangeDbfs}
        step={1}
        onChange={(levelDbfs) => tone.setLevel(levelDbfs)}
      />
      <Button
        testID="resonance-play"
        variant="primary"
        icon={tone.isPlaying ? Square : Play}
        label={t(tone.isPlaying ? 'common.stop' : 'generator.play')}
        onPress={() => tone.togglePlayback()}
      />
    </Sheet>
  );
});

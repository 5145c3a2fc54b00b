import Download from 'lucide-react-native/icons/download';
import { observer } from 'mobx-react-lite';

import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export const WavControls = observer(function WavControls() {
  const { generator } = useStores();
  const { t } = useLocale();
  const { saveProgress } = generator;
  const isSaving = saveProgress !== null;
  return (
    <Section title={t('generator.wav.title')}>
      <Button
        icon={Download}
        label={t(isSaving ? 'generator.wav.saving' : 'generator.wav.save')}
        disabled={isSaving || !generator.drafts.isValid}
        onPress={() => void generator.saveWav()}
      />
      {isSaving && <ProgressBar label={t('generator.wav.saving')} fraction={saveProgress} />}
      <Text variant="label" color="muted">
        {t('generator.wav.hint')}
      </Text>
    </Section>
  );
});

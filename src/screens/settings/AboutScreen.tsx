import { router } from 'expo-router';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';

import { useLocale } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { CheckSection } from './CheckSection';
import { InputSection } from './InputSection';

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen hasBackButton title={t('settings.about.title')}>
      <Section title={t('settings.about.relative.title')}>
        <Text>{t('settings.about.relative.text')}</Text>
      </Section>
      <Section title={t('settings.about.absolute.title')}>
        <Text>{t('settings.about.absolute.text')}</Text>
        <Button
          icon={MicVocal}
          label={t('tools.calibration.title')}
          onPress={() => router.navigate('/calibration')}
        />
      </Section>
      <CheckSection />
      <InputSection />
    </Screen>
  );
}

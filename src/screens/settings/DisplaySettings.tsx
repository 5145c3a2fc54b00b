import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import type { Language } from '../../i18n/catalogue';
import {
  COLOR_MAPS,
  LANGUAGE_PREFERENCES,
  THEME_NAMES,
  TILE_SIZES,
} from '../../storage/settingsFormat';
import { useLocale } from '../../ui/appContext';
import { Section } from '../../ui/Section';
import { SettingRow } from './SettingRow';

/** Each name is in its own language, so that users find theirs in any interface language. */
const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  fr: 'Français',
  ko: '한국어',
  pt: 'Português',
};

export function DisplaySettings(): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('settings.display')}>
      <SettingRow
        name="language"
        icon={Languages}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: value === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[value],
        }))}
      />
      <SettingRow
        name="theme"
        icon={SunMoon}
        options={THEME_NAMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      />
      <SettingRow
        name="tileSize"
        icon={ALargeSmall}
        options={TILE_SIZES.map((value) => ({ value, label: t(`settings.tileSize.${value}`) }))}
      />
      <SettingRow
        name="colorMap"
        icon={Palette}
        options={COLOR_MAPS.map((value) => ({ value, label: t(`settings.colorMap.${value}`) }))}
      />
    </Section>
  );
}

import { observer } from 'mobx-react-lite';

import { SIDES } from '../../stores/generator/generatorSettings';
import { useLocale, useStores } from '../../ui/appContext';
import { ChipGroup } from '../../ui/ChipGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export const SideControls = observer(function SideControls() {
  const { generator } = useStores();
  const { t } = useLocale();
  return (
    <Section title={t('generator.side')}>
      <ChipGroup
        label={t('generator.side')}
        options={SIDES.map((value) => ({ value, label: t(`generator.sides.${value}`) }))}
        value={generator.settings.side}
        onSelect={(side) => generator.update({ side })}
      />
      {generator.settings.side === 'inverted' && (
        <Text variant="label" color="muted">
          {t('generator.invertedHint')}
        </Text>
      )}
    </Section>
  );
});

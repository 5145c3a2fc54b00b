import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { getSettingRanges, type NumberSetting } from '../../stores/generator/generatorSettings';
import { useLocale, useStores } from '../../ui/appContext';
import { NumberField } from '../../ui/NumberField';

const UNITS: Record<NumberSetting, string> = {
  frequencyHz: 'Hz',
  sweepSeconds: 's',
  levelDbfs: 'dBFS',
  lowCutHz: 'Hz',
  highCutHz: 'Hz',
};

/** The field for one of the generator's numbers. */
export const SettingField = observer(function SettingField({ name }: { name: NumberSetting }) {
  const { settings, drafts } = useStores().generator;
  const { t } = useLocale();
  const range = getSettingRanges(settings)[name];
  // A draft was validated against one range, so a new range remounts the field.
  const rangeKey = `${range.min}..${range.max}`;
  // A field that unmounts gets no blur event.
  useEffect(() => () => drafts.commitDraft(name), [drafts, name, rangeKey]);
  return (
    <NumberField
      key={rangeKey}
      label={t(`generator.fields.${name}`)}
      unit={UNITS[name]}
      range={range}
      value={settings[name]}
      onChange={(value) => drafts.setDraft(name, value)}
      onCommit={() => drafts.commitDraft(name)}
    />
  );
});

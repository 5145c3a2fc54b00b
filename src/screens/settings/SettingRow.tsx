import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';

import type { Settings } from '../../storage/settingsFormat';
import { useLocale, useStores } from '../../ui/appContext';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { Icon, type IconType } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { Option } from '../../ui/RadioList';
import { useSheet } from '../../ui/SheetHost';

type SettingName =
  'fftSize' | 'window' | 'sixthGrid' | 'language' | 'theme' | 'tileSize' | 'colorMap';

interface SettingRowProps<Name extends SettingName> {
  name: Name;
  icon: IconType;
  options: readonly Option<Settings[Name]>[];
  /** A second line under the selected option's label. */
  note?: string;
}

/** Shows the value of one setting, and opens a sheet with its options. */
export const SettingRow = observer(function SettingRow<Name extends SettingName>({
  name,
  icon,
  options,
  note,
}: SettingRowProps<Name>) {
  const { settings } = useStores();
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const title = t(`settings.${name as SettingName}.title`);
  const value = settings.values[name];
  const valueLabel = options.find((option) => option.value === value)?.label;
  const sheet = (
    <ChoiceSheet
      label={title}
      options={options}
      value={value}
      onSelect={(selected) => settings.update({ [name]: selected })}
    />
  );
  return (
    <ListRow
      testID={`setting-${name}`}
      icon={icon}
      iconColor="accent"
      label={title}
      detail={note ? `${valueLabel}\n${note}` : valueLabel}
      trailing={<Icon icon={ChevronRight} color="muted" />}
      onPress={() => openSheet(sheet)}
    />
  );
});

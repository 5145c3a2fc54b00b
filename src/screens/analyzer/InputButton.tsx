import Mic from 'lucide-react-native/icons/mic';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { isSameDevice } from '../../platform/audio';
import { useLocale, useStores } from '../../ui/appContext';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const InputSheet = observer(function InputSheet() {
  const { inputs, microphone } = useStores();
  const { t } = useLocale();
  const routedInput = microphone.status === 'running' ? microphone.input : null;
  if (inputs.devices.length === 0) {
    return (
      <Sheet title={t('analyzer.input.title')}>
        <EmptyState icon={Mic} message={t('analyzer.input.empty')} />
      </Sheet>
    );
  }
  return (
    <ChoiceSheet
      label={t('analyzer.input.title')}
      options={inputs.devices.map((device) => ({
        value: device,
        label: device.name || t('common.microphone'),
      }))}
      value={
        inputs.devices.find((device) => routedInput && isSameDevice(device, routedInput)) ??
        inputs.selectedDevice
      }
      onSelect={(device) => void microphone.selectInput(device)}
    />
  );
});

/** Names the input and opens the input picker. */
export const InputButton = observer(function InputButton() {
  const { inputs, microphone } = useStores();
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const name = microphone.input?.name || t('common.microphone');

  function openInputSheet(): void {
    void inputs.refresh();
    openSheet(<InputSheet />);
  }

  return (
    <Touchable
      aria-label={`${t('analyzer.input.title')}: ${name}`}
      onPress={openInputSheet}
      style={styles.button}
    >
      <Icon icon={Mic} color={microphone.status === 'running' ? 'accent' : 'muted'} size={17} />
      <Text
        variant="label"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
});

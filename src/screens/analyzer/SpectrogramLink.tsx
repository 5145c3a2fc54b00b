import { router } from 'expo-router';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../ui/appContext';
import { Icon } from '../../ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function SpectrogramLink(): ReactNode {
  const { t } = useLocale();
  return (
    <Touchable onPress={() => router.navigate('/spectrogram')} style={styles.link}>
      <Icon icon={Rows3} size={17} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {t('common.spectrogram')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5, marginLeft: 'auto' },
  label: { flexShrink: 1, fontSize: 13 },
});

import { router } from 'expo-router';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../ui/appContext';
import { Icon } from '../../ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** The link's width in the language with the longest label. */
export const MAX_LINK_WIDTH = 120;

export function SpectrogramLink({ isLabelHidden = false }: { isLabelHidden?: boolean }): ReactNode {
  const label = useLocale().t('common.spectrogram');
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate('/spectrogram')}
      style={styles.link}
    >
      <Icon icon={Rows3} size={isLabelHidden ? 22 : 17} />
      {!isLabelHidden && (
        <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 5, marginLeft: 'auto' },
  label: { fontSize: 13 },
});

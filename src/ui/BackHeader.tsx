import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { useLocale } from './appContext';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface BackHeaderProps {
  title: string;
  /** Shown at the right of the title. */
  children?: ReactNode;
}

/** The header of a screen that is pushed over the tabs. */
export function BackHeader({ title, children }: BackHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} color="text" label={t('common.back')} onPress={navigateBack} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  title: { flexShrink: 1 },
  trailing: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    marginLeft: SPACING.xs,
  },
});

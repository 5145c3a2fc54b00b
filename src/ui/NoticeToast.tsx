import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/theme';
import { useLocale, useStores } from './appContext';
import { Banner } from './Banner';
import { IconButton } from './IconButton';

export const NoticeToast = observer(function NoticeToast() {
  const { notices } = useStores();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const notice = notices.current;
  useEffect(() => {
    // iOS has no live regions.
    if (notice && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(notice.getText(locale));
    }
  }, [notice, locale]);
  if (!notice) return null;
  const isFailure = notice.kind === 'failure';
  const closeButton = (
    <IconButton
      icon={X}
      label={locale.t('common.close')}
      onPress={() => notices.dismissNotice(notice)}
      style={styles.close}
    />
  );
  return (
    // A confirmation lets taps through to the controls under it.
    <View style={[styles.toast, { top: insets.top, pointerEvents: isFailure ? 'auto' : 'none' }]}>
      <Banner
        tone={isFailure ? 'warning' : 'info'}
        icon={isFailure ? undefined : Check}
        message={notice.getText(locale)}
        trailing={isFailure && closeButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.sm,
  },
  close: { margin: -SPACING.md },
});

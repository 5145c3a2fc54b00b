import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/theme';
import { useLocale, useStores } from './appContext';
import { Banner } from './Banner';
import { IconButton } from './IconButton';

/** Only a failure is shown over a sheet. */
export const NoticeToast = observer(function NoticeToast({
  isOverSheet = false,
}: {
  isOverSheet?: boolean;
}) {
  const { notices } = useStores();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const notice = notices.current;
  if (!notice) return null;
  const isFailure = notice.kind === 'failure';
  if (isOverSheet && !isFailure) return null;
  const closeButton = (
    <IconButton
      icon={X}
      label={locale.t('common.close')}
      onPress={() => notices.dismissNotice(notice)}
      style={styles.close}
    />
  );
  return (
    <View
      style={[
        styles.toast,
        isFailure ? [styles.failure, { top: insets.top }] : styles.confirmation,
      ]}
    >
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
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.sm,
  },
  failure: { width: '100%' },
  // Clear of the header, the tiles and the controls under a plot. Taps pass through it.
  confirmation: { bottom: '36%', width: 300, pointerEvents: 'none' },
  close: { margin: -SPACING.md },
});

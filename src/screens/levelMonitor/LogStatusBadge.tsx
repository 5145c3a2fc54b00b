import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Badge } from '../../ui/Badge';

const TONES = { within: undefined, near: 'warning', uncertain: 'warning', over: 'alert' } as const;

/** The state of the current log and of its limit. Empty without a log. */
export const LogStatusBadge = observer(function LogStatusBadge() {
  const { levelMonitor, microphone } = useStores();
  const { t } = useLocale();
  if (levelMonitor.activeLogId === null) return null;
  const state = levelMonitor.limitStatus?.state;
  return (
    <View style={styles.row}>
      <Badge label={t(`levelMonitor.logs.${microphone.isActive ? 'running' : 'paused'}`)} />
      {state && <Badge tone={TONES[state]} label={t(`levelMonitor.state.${state}`)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginVertical: SPACING.xs },
});

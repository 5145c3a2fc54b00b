import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './appContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one large target with one accessible name. */
export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps): ReactNode {
  const theme = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? theme.accent : theme.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: theme.surface }]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      label={label}
      detail={detail}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: 14 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});

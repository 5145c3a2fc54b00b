import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { MicrophoneBanner } from '../../ui/readouts/MicrophoneBanner';
import { Text } from '../../ui/Text';
import { ResonanceRow } from './ResonanceRow';

const CLOCK_INTERVAL_MS = 1000;

function useEpochMs(): number {
  const [epochMs, setEpochMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setEpochMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return epochMs;
}

export const ResonanceRows = observer(function ResonanceRows() {
  const { resonances, microphone } = useStores();
  const locale = useLocale();
  const epochMs = useEpochMs();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <MicrophoneBanner />
      {resonances.isEmpty ? (
        <Text color="muted" style={styles.hint}>
          {locale.t(`resonances.empty.${microphone.isActive ? 'listening' : 'stopped'}`)}
        </Text>
      ) : (
        resonances.rows.map((row) => <ResonanceRow key={row.id} {...row} epochMs={epochMs} />)
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  hint: { marginVertical: 'auto', padding: SPACING.lg, textAlign: 'center' },
});

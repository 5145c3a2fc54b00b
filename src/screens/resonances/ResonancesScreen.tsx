import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useStores } from '../../ui/appContext';
import { useWindowLayout } from '../../ui/useLayout';
import { WhileFocused } from '../../ui/WhileFocused';
import { LatestResonance } from './LatestResonance';
import { ResonanceActions } from './ResonanceActions';
import { ResonanceHeader } from './ResonanceHeader';
import { ResonancePlot } from './ResonancePlot';
import { ResonanceRows } from './ResonanceRows';

function PortraitLayout(): ReactNode {
  return (
    <View style={styles.fill}>
      <ResonanceHeader />
      <LatestResonance />
      <View style={styles.portraitList}>
        <ResonanceRows />
      </View>
      <ResonancePlot />
      <ResonanceActions isVertical={false} />
    </View>
  );
}

function WideLayout(): ReactNode {
  const { isExtraWide } = useWindowLayout();
  return (
    <View style={styles.wideScreen}>
      <View style={styles.wideList}>
        <ResonanceHeader />
        {!isExtraWide && <LatestResonance />}
        <ResonanceRows />
      </View>
      <View style={styles.fill}>
        {isExtraWide && <LatestResonance />}
        <ResonancePlot />
      </View>
      <ResonanceActions isVertical />
    </View>
  );
}

export function ResonancesScreen(): ReactNode {
  const { resonances } = useStores();
  const { isWide } = useWindowLayout();
  useEffect(() => resonances.startListening(), [resonances]);
  return <WhileFocused>{isWide ? <WideLayout /> : <PortraitLayout />}</WhileFocused>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  portraitList: { flex: 1.4, marginBottom: SPACING.xs },
  wideScreen: { flex: 1, flexDirection: 'row' },
  wideList: { width: '40%', minWidth: 316, maxWidth: 440 },
});

import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Gauge from 'lucide-react-native/icons/gauge';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const POINTS = [
  { icon: Mic, key: 'microphone' },
  { icon: ShieldCheck, key: 'privacy' },
  { icon: Gauge, key: 'relative' },
] as const;
const BAR_HEIGHT_PERCENTS = [34, 52, 78, 100, 86, 68, 58, 62, 54, 60, 72, 64, 48, 40, 30, 18];

function BarsIllustration(): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHT_PERCENTS.map((percent, index) => (
        <View key={index} style={styles.barColumn}>
          <View style={{ flex: 100 - percent }} />
          <View
            style={[
              styles.bar,
              { flex: percent, opacity: 0.2 + percent / 125, backgroundColor: theme.accent },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

/** Explains the microphone before the system asks for it. */
export function OnboardingScreen(): ReactNode {
  const { settings, inputs } = useStores();
  const { t } = useLocale();

  function finishOnboarding(): void {
    settings.update({ isOnboarded: true });
    void inputs.requestPermission();
  }

  return (
    <View style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <BarsIllustration />
        <Text role="heading" variant="title">
          {t('analyzer.onboarding.title')}
        </Text>
        {POINTS.map(({ icon, key }) => (
          <View key={key} style={styles.point}>
            <Icon icon={icon} color="accent" />
            <Text style={styles.pointText}>{t(`analyzer.onboarding.${key}`)}</Text>
          </View>
        ))}
      </ScrollView>
      <Button
        testID="onboarding-continue"
        variant="primary"
        icon={ArrowRight}
        label={t('analyzer.onboarding.continue')}
        onPress={finishOnboarding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  bars: {
    flexGrow: 1,
    maxHeight: 180,
    flexDirection: 'row',
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  barColumn: { flex: 1 },
  bar: { borderRadius: 3 },
  point: { flexDirection: 'row', gap: SPACING.md },
  pointText: { flex: 1 },
});

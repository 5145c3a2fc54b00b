import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { SheetHost } from '../../ui/SheetHost';
import { CaptureActivity } from '../capture/CaptureActivity';
import { GeneratorActivity } from '../generator/GeneratorActivity';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';

/** By default, iOS 26 navigates back on a swipe anywhere, which conflicts with plots and sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Keeps every screen inside the safe areas and above the keyboard. */
export const RootLayout = observer(function RootLayout() {
  const { settings, plot, platform } = useStores();
  const theme = useTheme();
  const { language } = useLocale();
  useEffect(() => platform.device.setInterfaceLanguage?.(language), [platform, language]);

  const background = { backgroundColor: theme.background };
  return (
    <GestureHandlerRootView style={[styles.fill, background]}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} hidden={plot.isFullScreen} />
      <SheetHost>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.fill}>
            <View role="main" style={styles.fill}>
              <CaptureActivity />
              <GeneratorActivity />
              {settings.values.isOnboarded ? (
                <Stack screenOptions={{ ...SCREEN_OPTIONS, contentStyle: background }} />
              ) : (
                <OnboardingScreen />
              )}
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SheetHost>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });

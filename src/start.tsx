import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { createLocale } from './i18n/locale';
import { FONT_ASSETS } from './platform/common/fontAssets';
import type { Platform } from './platform/platform';
import { createStores } from './stores/createStores';
import { FONT_FAMILY, SPACING, THEMES } from './theme/theme';
import { AppProvider } from './ui/appContext';

/**
 * Call it after Skia has loaded its fonts. Android extracts each font to one cache file, and a
 * concurrent `loadAsync` would truncate that file while Skia reads it.
 */
async function loadApp(platform: Platform): Promise<ReactNode> {
  const [stores] = await Promise.all([
    createStores(platform),
    loadAsync({
      [FONT_FAMILY.regular]: FONT_ASSETS.regular,
      [FONT_FAMILY.semibold]: FONT_ASSETS.semibold,
    }),
  ]);
  return (
    <AppProvider stores={stores}>
      <ExpoRoot context={require.context('./app')} />
    </AppProvider>
  );
}

function renderStartupFailure(error: unknown): ReactNode {
  const { t } = createLocale(
    'system',
    getLocales().map((locale) => locale.languageTag),
  );
  return (
    <View role="alert" style={styles.failure}>
      <Text style={styles.failureText}>{`${t('notices.startupFailed')}\n\n${error}`}</Text>
    </View>
  );
}

/** Registers the app at once, as a phone requires, and shows it when `platform` is ready. */
export function startApp(platform: Promise<Platform>): void {
  void preventAutoHideAsync();
  const app = platform.then(loadApp).catch(renderStartupFailure);
  registerRootComponent(function Root() {
    const [content, setContent] = useState<ReactNode>(null);
    useEffect(() => {
      void app.then(setContent).then(hideSplashScreen);
    }, []);
    return content;
  });
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: THEMES.dark.background,
  },
  failureText: { color: THEMES.dark.text, fontSize: 16, textAlign: 'center' },
});

import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../ui/ActionBar';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { useWindowLayout } from '../../ui/useLayout';
import { WhileFocused } from '../../ui/WhileFocused';
import { TABS } from './tabs';

const TabBar = observer(function TabBar({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const { plot } = useStores();
  const theme = useTheme();
  const { t } = useLocale();
  const { isShort } = useWindowLayout();
  const activeName = state.routes[state.index].name;
  if (activeName === 'index' && (isShort || plot.isFullScreen)) return null;
  return (
    <View
      role="tablist"
      style={[styles.bar, isShort && styles.shortBar, { borderColor: theme.grid }]}
    >
      {TABS.map(({ name, icon }) => (
        <ActionButton
          key={name}
          role="tab"
          aria-selected={name === activeName}
          testID={`tab-${name}`}
          icon={icon}
          label={t(`common.tabs.${name}`)}
          color={name === activeName ? 'accent' : 'muted'}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
});

export function TabsLayout(): ReactNode {
  const theme = useTheme();
  return (
    <Tabs
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
      screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: theme.background } }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: 56, flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  shortBar: { height: 48 },
});

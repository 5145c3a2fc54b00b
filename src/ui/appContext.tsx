import { observer } from 'mobx-react-lite';
import { createContext, use, useMemo, type ReactNode } from 'react';

import type { Locale } from '../i18n/locale';
import type { Stores } from '../stores/createStores';
import type { Theme } from '../theme/theme';

interface AppContextValue {
  stores: Stores;
  theme: Theme;
  locale: Locale;
}

const AppContext = createContext<AppContextValue | null>(null);

/** Provides the stores. The theme and the locale also update components that are no observers. */
export const AppProvider = observer(function AppProvider({
  stores,
  children,
}: {
  stores: Stores;
  children: ReactNode;
}) {
  const { theme, locale } = stores.settings;
  const value = useMemo(() => ({ stores, theme, locale }), [stores, theme, locale]);
  return <AppContext value={value}>{children}</AppContext>;
});

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppProvider');
  return value;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useTheme(): Theme {
  return useAppContext().theme;
}

export function useLocale(): Locale {
  return useAppContext().locale;
}

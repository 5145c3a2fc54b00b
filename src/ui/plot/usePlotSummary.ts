import { reaction } from 'mobx';
import { useEffect, useState } from 'react';

import type { Locale } from '../../i18n/locale';
import { useLocale } from '../appContext';

const SUMMARY_INTERVAL_MS = 1000;

/** The scene of `store` in words, updated once a second at most. Both arguments must be stable. */
export function usePlotSummary<Scene>(
  store: { getScene(): Scene },
  describeScene: (scene: Scene, locale: Locale) => string,
): string {
  const locale = useLocale();
  const [summary, setSummary] = useState('');
  useEffect(
    () =>
      reaction(
        () => describeScene(store.getScene(), locale),
        (text) => setSummary(text),
        { delay: SUMMARY_INTERVAL_MS, fireImmediately: true },
      ),
    [store, describeScene, locale],
  );
  return summary;
}

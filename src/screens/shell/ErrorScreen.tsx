import { router, type ErrorBoundaryProps } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useLocale } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** Replaces a screen that threw. The stores, and so a running measurement, are unaffected. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();

  function returnToAnalyzer(): void {
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
    void retry();
  }

  return (
    <Screen title={t('notices.screenFailed.title')}>
      <EmptyState icon={TriangleAlert} message={t('notices.screenFailed.message')}>
        <Button
          variant="primary"
          icon={ArrowLeft}
          label={t('notices.screenFailed.action')}
          onPress={returnToAnalyzer}
        />
        <Text variant="caption" color="muted" selectable>
          {error.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}

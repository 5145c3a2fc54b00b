import { router } from 'expo-router';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import type { Reference } from '../../storage/referenceFormat';
import { MAX_REFERENCE_COUNT } from '../../stores/referenceStore';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { UnreadableBanner } from '../../ui/UnreadableBanner';
import { ReferenceActionsSheet } from './ReferenceActionsSheet';
import { ReferenceRow } from './ReferenceRow';

const ReferenceItem = observer(function ReferenceItem({ reference }: { reference: Reference }) {
  const { references } = useStores();
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const { id, name, isVisible } = reference;
  const isDifferentMode = !references.matchesViewMode(reference);
  return (
    <ReferenceRow reference={reference} isDifferentMode={isDifferentMode}>
      <IconButton
        role="switch"
        aria-checked={isVisible}
        icon={isVisible ? Eye : EyeOff}
        color={isVisible && !isDifferentMode ? 'accent' : 'muted'}
        label={t('references.show', { name })}
        onPress={() => references.toggleVisibility(id, 'list')}
      />
      <IconButton
        icon={EllipsisVertical}
        label={t('references.actions', { name })}
        onPress={() => openSheet(<ReferenceActionsSheet id={id} />)}
      />
    </ReferenceRow>
  );
});

export const ReferencesScreen = observer(function ReferencesScreen() {
  const { items, problems, isLoaded } = useStores().references;
  const { t } = useLocale();
  const usage = (
    <Text variant="label" color="muted">
      {isLoaded
        ? t('references.usage', { used: items.length, limit: MAX_REFERENCE_COUNT })
        : t('references.loading')}
    </Text>
  );
  return (
    <Screen title={t('common.tabs.references')} headerTrailing={usage}>
      <UnreadableBanner problems={problems} />
      {isLoaded && items.length === 0 ? (
        <EmptyState icon={Snowflake} message={t('references.empty')}>
          <Button
            icon={ChartNoAxesColumn}
            variant="primary"
            label={t('references.openAnalyzer')}
            onPress={() => router.navigate('/')}
          />
        </EmptyState>
      ) : (
        <View style={styles.list}>
          {items.map((reference) => (
            <ReferenceItem key={reference.id} reference={reference} />
          ))}
        </View>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });

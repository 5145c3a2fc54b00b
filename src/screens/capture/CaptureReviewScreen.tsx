import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Capture } from '../../storage/captureFormat';
import { SPACING } from '../../theme/theme';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { DeleteSheet } from '../../ui/DeleteSheet';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useSheet } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { UnreadableBanner } from '../../ui/UnreadableBanner';
import { useWindowLayout } from '../../ui/useLayout';
import { WhileFocused } from '../../ui/WhileFocused';
import { CapturePreview } from './CapturePreview';
import { describeCapture } from './describeCapture';
import { SaveControls } from './SaveControls';

/** The least share of the window's height for the preview and its controls. */
const MIN_REVIEW_HEIGHT_SHARE = 0.72;

function DeleteButton({ item }: { item: Capture }): ReactNode {
  const { library } = useStores().capture;
  const { t } = useLocale();
  const { openSheet } = useSheet();
  const sheet = (
    <DeleteSheet
      title={t(`capture.${item.kind}.deleteQuestion`)}
      message={t(`capture.delete.${item.copiedTo ?? 'onlyCopy'}`)}
      onConfirm={() => library.deleteCapture(item)}
    />
  );
  return <IconButton icon={Trash} label={t('common.delete')} onPress={() => openSheet(sheet)} />;
}

function Review({ item }: { item: Capture }): ReactNode {
  const locale = useLocale();
  const { isShort, height } = useWindowLayout();
  const minHeight = MIN_REVIEW_HEIGHT_SHARE * height;
  return (
    <View style={[styles.review, isShort && styles.row, { minHeight }]}>
      <View style={isShort ? styles.previewColumn : styles.preview}>
        <WhileFocused>
          <CapturePreview item={item} />
        </WhileFocused>
      </View>
      <View style={[styles.controls, isShort && styles.controlsColumn]}>
        <Text isBold>{describeCapture(item, locale)}</Text>
        <SaveControls item={item} />
      </View>
    </View>
  );
}

export const CaptureReviewScreen = observer(function CaptureReviewScreen() {
  const { capture } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const { items, isLoaded, problems } = capture.library;
  const item = isLoaded ? capture.reviewedCapture : null;
  const otherItems = item ? items.filter((other) => other !== item) : [];
  return (
    // The key resets the scroll position and the preview when another capture is selected.
    <Screen
      key={item?.id}
      hasBackButton
      title={t('capture.review.title')}
      headerTrailing={item && <DeleteButton item={item} />}
    >
      <UnreadableBanner problems={problems} />
      {capture.wasReviewedClipInterrupted && (
        <Banner tone="info" message={t('capture.review.interrupted')} />
      )}
      {item && <Review item={item} />}
      {isLoaded && !item && <EmptyState icon={Camera} message={t('capture.review.empty')} />}
      {otherItems.length > 0 && (
        <Section title={t('capture.review.others')}>
          {otherItems.map((other) => (
            <ListRow
              key={other.id}
              icon={other.kind === 'video' ? Video : Camera}
              label={describeCapture(other, locale)}
              detail={other.copiedTo ? undefined : t('capture.review.notSaved')}
              onPress={() => capture.selectCapture(other)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  review: { flexGrow: 1, gap: SPACING.md },
  row: { flexDirection: 'row' },
  preview: { flexGrow: 1 },
  previewColumn: { flex: 3 },
  controls: { gap: SPACING.sm },
  controlsColumn: { flex: 2 },
});

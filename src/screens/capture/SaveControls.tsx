import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ImageDown from 'lucide-react-native/icons/image-down';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { Capture } from '../../storage/captureFormat';
import { useLocale, useStores } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

const PhotoLibraryStatus = observer(function PhotoLibraryStatus({ item }: { item: Capture }) {
  const { capture, platform } = useStores();
  const { t } = useLocale();
  const { openSystemSettings } = platform.device;
  const status = capture.library.getSaveStatus(item);
  const message = t(`capture.status.${status}`);
  if (status === 'saving' || status === 'saved') {
    const icon = status === 'saved' ? Check : ImageDown;
    return <Banner testID="capture-status" tone="info" icon={icon} message={message} />;
  }
  return (
    <Banner testID="capture-status" message={message}>
      <Button
        icon={ImageDown}
        label={t('capture.review.saveToPhotos')}
        onPress={() => capture.library.saveToPhotos(item)}
      />
      {status === 'denied' && openSystemSettings && (
        <Button
          icon={Settings}
          label={t('analyzer.denied.openSettings')}
          onPress={() => openSystemSettings()}
        />
      )}
    </Banner>
  );
});

/** Says where `item` is kept, and offers the ways to get it out of the app. */
export function SaveControls({ item }: { item: Capture }): ReactNode {
  const { capture, platform } = useStores();
  const { t } = useLocale();
  const { shareMethod } = platform.files;
  return (
    <>
      {platform.photoLibrary ? (
        <PhotoLibraryStatus item={item} />
      ) : (
        <Banner
          testID="capture-status"
          tone="info"
          message={t(`capture.status.${item.copiedTo ? 'downloaded' : 'notDownloaded'}`)}
        />
      )}
      <Button
        testID="capture-share"
        icon={shareMethod === 'download' ? Download : Share}
        variant="primary"
        label={t(`capture.review.${shareMethod}`)}
        onPress={() => capture.library.shareCapture(item)}
      />
    </>
  );
}

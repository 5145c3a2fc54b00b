import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getCaptureFile, type Capture } from '../../storage/captureFormat';
import { RADIUS, SPACING } from '../../theme/theme';
import { useLocale, useStores, useTheme } from '../../ui/appContext';
import { Banner } from '../../ui/Banner';

interface MediaProps {
  uri: string;
  label: string;
  onError(): void;
}

function ClipPlayer({ uri, label, onError }: MediaProps): ReactNode {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <View role="group" aria-label={label} style={styles.media}>
      <VideoView player={player} contentFit="contain" playsInline style={styles.video} />
    </View>
  );
}

function Photo({ uri, label, onError }: MediaProps): ReactNode {
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      onError={onError}
      style={styles.media}
    />
  );
}

/** Fills the free space with one capture. Remount it to show another. */
export function CapturePreview({ item: { kind, fileName } }: { item: Capture }): ReactNode {
  const { capture, platform } = useStores();
  const { t } = useLocale();
  const theme = useTheme();
  const [uri, setUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);

  useEffect(() => {
    const whenPlayable = kind === 'video' ? capture.releaseAudio() : Promise.resolve();
    const whenOpened = whenPlayable
      .then(() => platform.files.openUri(getCaptureFile({ fileName })))
      .catch(reportFailure);
    void whenOpened.then((fileUri) => setUri(fileUri?.uri ?? null));
    return () => void whenOpened.then((fileUri) => fileUri?.release());
  }, [capture, platform, kind, fileName, reportFailure]);

  if (hasFailed) return <Banner message={t('capture.review.unreadable')} />;
  const Media = kind === 'video' ? ClipPlayer : Photo;
  return (
    <View testID="capture-preview" style={[styles.frame, { backgroundColor: theme.raised }]}>
      {uri && <Media uri={uri} label={t(`capture.${kind}.description`)} onError={reportFailure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 220, borderRadius: RADIUS.md },
  media: { position: 'absolute', inset: SPACING.sm },
  video: { width: '100%', height: '100%' },
});

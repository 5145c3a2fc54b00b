import { useIsFocused } from 'expo-router';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '../../render/geometry';
import type { Drawing } from '../../render/painter';
import { useLocale, useStores } from '../appContext';
import { EmptyState } from '../EmptyState';
import { useMeasuredSize } from '../useLayout';
import { usePicture } from './usePicture';

/** The only component that renders for each frame. */
const LivePicture = memo(function LivePicture({ drawing, size }: { drawing: Drawing; size: Size }) {
  const { PictureView } = useStores().platform.graphics;
  const picture = usePicture(drawing, size, useIsFocused());
  // React's development build lists a prop that stops being undefined, here all of Skia's memory.
  if (!picture || !PictureView) return null;
  return <PictureView picture={picture} style={{ position: 'absolute', ...size }} />;
});

interface DrawingViewProps {
  /** Keep its identity stable. It is run again when an observable that it reads changes. */
  drawing: Drawing;
  style?: StyleProp<ViewStyle>;
}

/** Shows a drawing. In a browser each one holds a WebGL context, so a list must not use it per row. */
export function DrawingView({ drawing, style = styles.fill }: DrawingViewProps): ReactNode {
  const { graphics } = useStores().platform;
  const { t } = useLocale();
  const [size, handleLayout] = useMeasuredSize();
  if (!graphics.PictureView) return <EmptyState icon={MonitorX} message={t('plot.noWebGl')} />;
  return (
    <View style={style} onLayout={handleLayout}>
      {size && size.height > 0 && <LivePicture drawing={drawing} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

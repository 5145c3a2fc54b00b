import { SkiaPictureView } from '@shopify/react-native-skia';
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
const PictureView = memo(function PictureView({ drawing, size }: { drawing: Drawing; size: Size }) {
  const picture = usePicture(drawing, size, useIsFocused());
  // React's development build lists a prop that stops being undefined, here all of Skia's memory.
  if (!picture) return null;
  return <SkiaPictureView picture={picture} style={{ position: 'absolute', ...size }} />;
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
  if (!graphics.canShowViews) return <EmptyState icon={MonitorX} message={t('plot.noWebGl')} />;
  return (
    <View style={style} onLayout={handleLayout}>
      {size && size.height > 0 && <PictureView drawing={drawing} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import type { SkPicture } from '@shopify/react-native-skia';
import { autorun } from 'mobx';
import { useEffect, useRef, useState } from 'react';

import type { Size } from '../../render/geometry';
import { LayerCache } from '../../render/layerCache';
import type { Drawing } from '../../render/painter';
import { recordPicture } from '../../render/pictures';
import { useLocale, useStores, useTheme } from '../appContext';
import { createFrameScheduler } from './frameScheduler';

/** The view may still be drawing this many pictures from before the committed one. */
const RETAINED_PICTURE_COUNT = 2;

/** Records `drawing` again whenever an observable that it read has changed. */
export function usePicture(drawing: Drawing, size: Size, isActive: boolean): SkPicture | undefined {
  const { graphics } = useStores().platform;
  const theme = useTheme();
  const locale = useLocale();
  const [picture, setPicture] = useState<SkPicture>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const undisposedPictures = useRef<SkPicture[]>([]);

  useEffect(() => {
    if (!isActive) return;
    const layerCache = new LayerCache();
    const options = { graphics, theme, locale, layerCache };
    const stopRecording = autorun(
      () => {
        const newPicture = recordPicture(options, (painter) =>
          drawing(painter, { x: 0, y: 0, ...size }),
        );
        layerCache.disposeUnusedLayers();
        undisposedPictures.current.push(newPicture);
        setPicture(newPicture);
      },
      { scheduler: createFrameScheduler(), onError: (error) => setFailure({ error }) },
    );
    return () => {
      stopRecording();
      layerCache.dispose();
    };
  }, [drawing, size, isActive, graphics, theme, locale]);

  useEffect(() => {
    const pictures = undisposedPictures.current;
    const obsoleteCount = picture ? pictures.indexOf(picture) - RETAINED_PICTURE_COUNT : 0;
    for (const obsolete of pictures.splice(0, obsoleteCount)) obsolete.dispose();
  }, [picture]);

  useEffect(() => {
    const pictures = undisposedPictures.current;
    return () => {
      for (const remaining of pictures.splice(0)) remaining.dispose();
      // Fast Refresh runs this cleanup without unmounting the view.
      setPicture(undefined);
    };
  }, []);

  if (failure) throw failure.error;
  return picture;
}

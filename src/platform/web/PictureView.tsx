import { useLayoutEffect, useReducer, useRef, type ReactNode } from 'react';

import type { PictureViewProps } from '../graphics';
import { WebGlRenderer } from './webGlRenderer';

export function PictureView({ picture, style }: PictureViewProps): ReactNode {
  const { width, height } = style;
  const element = useRef<HTMLCanvasElement>(null);
  const renderer = useRef<WebGlRenderer>(null);
  // A browser may take the WebGL context from a hidden page. A new element gets a new one.
  const [elementKey, replaceElement] = useReducer((key: number) => key + 1, 0);

  useLayoutEffect(() => {
    const canvas = element.current;
    if (!canvas) return;
    const newRenderer = new WebGlRenderer(canvas);
    renderer.current = newRenderer;
    canvas.addEventListener('webglcontextlost', replaceElement);
    return () => {
      canvas.removeEventListener('webglcontextlost', replaceElement);
      newRenderer.dispose();
    };
  }, [elementKey]);

  useLayoutEffect(
    () => renderer.current?.drawPicture(picture, width, height),
    [picture, width, height, elementKey],
  );

  return <canvas key={elementKey} ref={element} style={style} />;
}

import { createPicture, type SkCanvas, Skia, type SkPaint, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useLayoutEffect, useRef } from 'react';
import { PictureView } from '../../platform/picture-view';
import type { PictureHandle } from '../../platform/picture-view-type.ts';

interface Props {
  draw(canvas: SkCanvas, paint: SkPaint): void;
}

/** Fills its parent with what `draw` draws at each render. Skia's own `Canvas` costs a browser a WebGL context each time. */
export function Sketch({ draw }: Props): ReactElement {
  const view = useRef<PictureHandle>(null);
  const shown = useRef<SkPicture>(undefined);
  useLayoutEffect(() => {
    const paint = Skia.Paint();
    const picture = createPicture((canvas) => draw(canvas, paint));
    paint.dispose();
    view.current?.show(picture);
    shown.current?.dispose();
    shown.current = picture;
  });
  useEffect(
    () => () => {
      shown.current?.dispose();
      shown.current = undefined;
    },
    [],
  );
  return <PictureView ref={view} />;
}

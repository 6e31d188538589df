import { createPicture, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet } from 'react-native';
import { once } from 'remeda';
import type { PictureViewProps } from './picture-view-type.ts';

const MOST_SPARE = 3;
const UNDER = { position: 'absolute', inset: 0, pointerEvents: 'none' } as const;

const blank = once(() => createPicture(() => undefined));

/**
 * A Skia view in a React root of its own, so that it can pass from one screen to the next. A new one needs a WebGL
 * context and its shaders, which in a browser can take longer than all the rest of the screen.
 */
class Canvas {
  readonly element = document.createElement('div');
  private readonly root = createRoot(this.element);
  private view: { setPicture(picture: SkPicture): void } | null = null;
  private picture = blank();

  constructor() {
    const attach = (view: unknown): void => {
      this.view = view as Canvas['view'];
      this.show(this.picture);
    };
    this.root.render(<SkiaPictureView ref={attach} style={StyleSheet.absoluteFill} />);
  }

  show(picture: SkPicture): void {
    this.picture = picture;
    this.view?.setPicture(picture);
  }

  release(): void {
    this.show(blank());
    this.element.remove();
    if (spare.length < MOST_SPARE) spare.push(this);
    // A root cannot be unmounted while another commits.
    else setTimeout(() => this.root.unmount());
  }
}

const spare: Canvas[] = [];

export function PictureView({ ref }: PictureViewProps): ReactElement {
  const place = useRef<HTMLDivElement>(null);
  const held = useRef<Canvas>(undefined);
  useLayoutEffect(() => {
    const canvas = spare.pop() ?? new Canvas();
    held.current = canvas;
    place.current?.append(canvas.element);
    return () => {
      held.current = undefined;
      canvas.release();
    };
  }, []);
  useImperativeHandle(ref, () => ({ show: (picture) => held.current?.show(picture) }), []);
  return <div ref={place} style={UNDER} />;
}

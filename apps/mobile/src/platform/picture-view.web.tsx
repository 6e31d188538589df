import { createPicture, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet } from 'react-native';
import { firstBy, once } from 'remeda';
import type { PictureViewProps } from './picture-view-type.ts';

const MOST_SPARE = 4;
const UNDER = { position: 'absolute', inset: 0, overflow: 'clip', pointerEvents: 'none' } as const;

const blank = once(() => createPicture(() => undefined));
/** Spare canvases stay in the page, where they keep their size. */
const shelf = once(() => {
  const element = document.body.appendChild(document.createElement('div'));
  element.style.cssText = 'position: fixed; top: 0; width: 0; height: 0; overflow: clip; visibility: hidden';
  return element;
});

interface Size {
  width: number;
  height: number;
}

/**
 * A Skia view in a React root of its own, so that it can pass from one screen to the next. A new one needs a WebGL
 * context and its shaders, which in a browser can take longer than all the rest of the screen. It never shrinks, since
 * each change of size waits for the GPU.
 */
class Canvas {
  readonly element = document.createElement('div');
  size: Size = { width: 0, height: 0 };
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

  covers({ width, height }: Size): boolean {
    return width <= this.size.width && height <= this.size.height;
  }

  cover(size: Size): void {
    if (this.covers(size)) return;
    const [width, height] = [Math.max(size.width, this.size.width), Math.max(size.height, this.size.height)];
    this.size = { width, height };
    this.element.style.cssText = `position: absolute; width: ${Math.ceil(width)}px; height: ${Math.ceil(height)}px`;
  }

  release(): void {
    this.show(blank());
    if (spare.size < MOST_SPARE) {
      spare.add(this);
      return shelf().append(this.element);
    }
    this.element.remove();
    // A root cannot be unmounted while another commits.
    setTimeout(() => this.root.unmount());
  }
}

const spare = new Set<Canvas>();

/** The smallest spare that is large enough, or else any. */
function takeCanvas(size: Size): Canvas {
  const area = (each: Canvas): number => (each.covers(size) ? each.size.width * each.size.height : Infinity);
  const canvas = firstBy([...spare], area) ?? new Canvas();
  spare.delete(canvas);
  return canvas;
}

export function PictureView({ ref }: PictureViewProps): ReactElement {
  const place = useRef<HTMLDivElement>(null);
  const held = useRef<Canvas>(undefined);
  const latest = useRef<SkPicture>(undefined);
  useLayoutEffect(() => {
    // It is told after the layout and before the frame is drawn.
    const observer = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.height) return;
      if (!held.current) {
        held.current = takeCanvas(entry.contentRect);
        entry.target.append(held.current.element);
        if (latest.current) held.current.show(latest.current);
      }
      held.current.cover(entry.contentRect);
    });
    if (place.current) observer.observe(place.current);
    return () => {
      observer.disconnect();
      held.current?.release();
      held.current = latest.current = undefined;
    };
  }, []);
  useImperativeHandle(
    ref,
    () => ({
      show(picture) {
        latest.current = picture;
        held.current?.show(picture);
      },
    }),
    [],
  );
  return <div ref={place} style={UNDER} />;
}

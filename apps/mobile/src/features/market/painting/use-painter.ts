import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { PictureHandle } from '../../../platform/picture-view-type.ts';
import { fontFiles } from '../../../ui/fonts.ts';
import { Brush, type Typefaces } from './brush.ts';

async function loadTypeface(file: number): Promise<SkTypeface> {
  const typeface = await loadData(file, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (typeface === null) throw new Error("The prices' typeface could not be read.");
  return typeface;
}

let typefaces: Promise<Typefaces> | undefined;
let loaded: Typefaces | undefined;

/** Once for the life of the app: Skia's own hooks would load them for each canvas, and free none. */
function loadTypefaces(): Promise<Typefaces> {
  typefaces ??= Promise.all([loadTypeface(fontFiles.PlexRegular), loadTypeface(fontFiles.PlexSemiBold)]).then(
    ([regular, strong]) => (loaded = { regular, strong }),
    (error: unknown) => {
      typefaces = undefined;
      throw error;
    },
  );
  return typefaces;
}

/** Shows in the view what `draw` draws. */
export type Paint = (draw: (brush: Brush) => void) => void;

/** After their first use they are there in the first render, so that a screen is not rendered twice. */
function useTypefaces(): Typefaces | undefined {
  const [faces, setFaces] = useState(loaded);
  useEffect(() => {
    if (faces) return;
    // Thrown in a render, it reaches the screen's error boundary.
    loadTypefaces().then(setFaces, (error: unknown) =>
      setFaces(() => {
        throw error;
      }),
    );
  }, [faces]);
  return faces;
}

/** Paints into the view. Undefined until the typefaces are there. */
export function usePainter(view: RefObject<PictureHandle | null>): Paint | undefined {
  const faces = useTypefaces();
  const brush = useRef<Brush>(undefined);
  useEffect(
    () => () => {
      brush.current?.dispose();
      brush.current = undefined;
    },
    [],
  );
  const paint = useCallback<Paint>(
    (draw) => {
      const target = view.current;
      if (!target || !faces) return;
      const held = (brush.current ??= new Brush(faces));
      held.record(
        () => draw(held),
        (picture) => target.show(picture),
      );
    },
    [view, faces],
  );
  return faces && paint;
}

import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { PictureHandle } from '../../../platform/picture-view-type.ts';
import { fontFiles } from '../../../ui/fonts.ts';
import { Brush } from './brush.ts';
import { makePens, type Pens } from './pens.ts';

async function loadTypeface(file: number): Promise<SkTypeface> {
  const typeface = await loadData(file, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (typeface === null) throw new Error("The prices' typeface could not be read.");
  return typeface;
}

let loading: Promise<Pens> | undefined;
let loaded: Pens | undefined;

/** Once for the life of the app: Skia's own hooks would load the typefaces for each canvas, and free none. */
function loadPens(): Promise<Pens> {
  loading ??= Promise.all([loadTypeface(fontFiles.PlexRegular), loadTypeface(fontFiles.PlexSemiBold)]).then(
    ([regular, strong]) => (loaded = makePens(regular, strong)),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}

/** Shows in the view what `draw` draws. */
export type Paint = (draw: (brush: Brush) => void) => void;

/** After their first use they are there in the first render, so that a screen is not rendered twice. */
function usePens(): Pens | undefined {
  const [pens, setPens] = useState(loaded);
  useEffect(() => {
    if (pens) return;
    // Thrown in a render, it reaches the screen's error boundary.
    loadPens().then(setPens, (error: unknown) =>
      setPens(() => {
        throw error;
      }),
    );
  }, [pens]);
  return pens;
}

/** Paints into the view. Undefined until the typefaces are there. */
export function usePainter(view: RefObject<PictureHandle | null>): Paint | undefined {
  const pens = usePens();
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
      if (!target || !pens) return;
      const held = (brush.current ??= new Brush(pens));
      held.record(
        () => draw(held),
        (picture) => target.show(picture),
      );
    },
    [view, pens],
  );
  return pens && paint;
}

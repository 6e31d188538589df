import { loadData, Skia, type SkiaPictureView, type SkTypeface } from '@shopify/react-native-skia';
import { type RefObject, useEffect, useState } from 'react';
import { showPicture } from '../../../platform/show-picture';
import { fontFiles } from '../../../ui/fonts.ts';
import { Brush, type Typefaces } from './brush.ts';

async function loadTypeface(file: number): Promise<SkTypeface> {
  const typeface = await loadData(file, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (typeface === null) throw new Error("The prices' typeface could not be read.");
  return typeface;
}

let typefaces: Promise<Typefaces> | undefined;

/** Once for the life of the app: Skia's own hooks would load them for each canvas, and free none. */
function loadTypefaces(): Promise<Typefaces> {
  typefaces ??= Promise.all([loadTypeface(fontFiles.PlexRegular), loadTypeface(fontFiles.PlexSemiBold)]).then(
    ([regular, strong]) => ({ regular, strong }),
    (error: unknown) => {
      typefaces = undefined;
      throw error;
    },
  );
  return typefaces;
}

/** Shows in the view what `draw` draws. */
export type Paint = (draw: (brush: Brush) => void) => void;

/** Paints into the view. Undefined until the typefaces are there. */
export function usePainter(view: RefObject<SkiaPictureView | null>): Paint | undefined {
  const [paint, setPaint] = useState<Paint>();
  useEffect(() => {
    let brush: Brush | undefined;
    let gone = false;
    const paintWithBrush: Paint = (draw) => {
      const [target, held] = [view.current, brush];
      if (gone || !target || !held) return;
      held.record(
        () => draw(held),
        (picture) => showPicture(target, picture),
      );
    };
    loadTypefaces().then(
      (loaded) => {
        if (gone) return;
        brush = new Brush(loaded);
        setPaint(() => paintWithBrush);
      },
      // Thrown in a render, it reaches the screen's error boundary.
      (error: unknown) =>
        setPaint(() => {
          throw error;
        }),
    );
    return () => {
      gone = true;
      brush?.dispose();
    };
  }, [view]);
  return paint;
}

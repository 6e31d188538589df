import { type SkFont, Skia, type SkTextBlob, type SkTypeface } from '@shopify/react-native-skia';
import { sum } from 'remeda';
import { typeScale } from '../../../ui/fonts.ts';

export type Lettering = 'figure' | 'plain' | 'note' | 'size';
export type Pens = Record<Lettering, Pen>;

interface Shaped {
  blob: SkTextBlob;
  width: number;
}

const MAX_SHAPED = 1500;
const CAP_HEIGHT = 0.7;

/** One font, and the figures that have been shaped in it. Every market shows much the same ones. */
class Pen {
  /** From the middle of a line of figures down to its baseline. */
  readonly drop: number;
  private readonly font: SkFont;
  private readonly shaped = new Map<string, Shaped>();

  constructor(typeface: SkTypeface, size: number) {
    this.font = Skia.Font(typeface, size);
    this.drop = Math.round((size * CAP_HEIGHT) / 2);
  }

  shape(text: string): Shaped {
    const { font, shaped } = this;
    const known = shaped.get(text);
    if (known) return known;
    if (shaped.size >= MAX_SHAPED) {
      for (const { blob } of shaped.values()) blob.dispose();
      shaped.clear();
    }
    const width = sum(font.getGlyphWidths(font.getGlyphIDs(text)));
    const fresh = { blob: Skia.TextBlob.MakeFromText(text, font), width };
    shaped.set(text, fresh);
    return fresh;
  }
}

export function makePens(regular: SkTypeface, strong: SkTypeface): Pens {
  return {
    figure: new Pen(strong, typeScale.body.fontSize),
    plain: new Pen(regular, typeScale.small.fontSize),
    size: new Pen(regular, typeScale.micro.fontSize),
    note: new Pen(strong, typeScale.micro.fontSize),
  };
}

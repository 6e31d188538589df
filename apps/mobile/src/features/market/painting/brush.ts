import {
  type SkCanvas,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPicture,
  type SkTextBlob,
  type SkTypeface,
} from '@shopify/react-native-skia';
import { typeScale } from '../../../ui/fonts.ts';

export interface Typefaces {
  regular: SkTypeface;
  strong: SkTypeface;
}

export type Lettering = 'figure' | 'plain' | 'note' | 'size';

interface Shaped {
  blob: SkTextBlob;
  width: number;
}

interface Pen {
  font: SkFont;
  /** From the middle of a line of figures down to its baseline. */
  drop: number;
  shaped: Map<string, Shaped>;
}

const MAX_SHAPED = 1500;
const CAP_HEIGHT = 0.7;

function pen(typeface: SkTypeface, size: number): Pen {
  return { font: Skia.Font(typeface, size), drop: Math.round((size * CAP_HEIGHT) / 2), shaped: new Map() };
}

/**
 * Records boxes and words into pictures. It owns every Skia object that it makes, because the web's garbage collector
 * cannot see them.
 */
export class Brush {
  private readonly pens: Record<Lettering, Pen>;
  private readonly paints = new Map<string, SkPaint>();
  private readonly recorder = Skia.PictureRecorder();
  private readonly partRecorder = Skia.PictureRecorder();
  private readonly parts = new Map<number | string, { of: readonly unknown[]; picture: SkPicture }>();
  private canvas!: SkCanvas;
  private picture: SkPicture | undefined;

  constructor({ regular, strong }: Typefaces) {
    this.pens = {
      figure: pen(strong, typeScale.body.fontSize),
      plain: pen(regular, typeScale.small.fontSize),
      size: pen(regular, typeScale.micro.fontSize),
      note: pen(strong, typeScale.micro.fontSize),
    };
  }

  /** The picture lasts until the next has been shown. */
  record(draw: () => void, show: (picture: SkPicture) => void): void {
    this.canvas = this.recorder.beginRecording();
    draw();
    const picture = this.recorder.finishRecordingAsPicture();
    show(picture);
    this.picture?.dispose();
    this.picture = picture;
  }

  /** Draws a part of the picture, which is recorded afresh only when one of the values that it is made `of` changes. */
  part(slot: number | string, of: readonly unknown[], draw: () => void): void {
    let part = this.parts.get(slot);
    if (!part || part.of.some((value, at) => value !== of[at])) {
      const whole = this.canvas;
      this.canvas = this.partRecorder.beginRecording();
      draw();
      this.canvas = whole;
      part?.picture.dispose();
      part = { of, picture: this.partRecorder.finishRecordingAsPicture() };
      this.parts.set(slot, part);
    }
    this.canvas.drawPicture(part.picture);
  }

  box(x: number, y: number, width: number, height: number, color: string): void {
    this.canvas.drawRect({ x, y, width, height }, this.paint(color));
  }

  /** Centred on the point, and squeezed if it is wider than `room`. */
  text(text: string, x: number, y: number, room: number, lettering: Lettering, color: string): void {
    if (text === '') return;
    const pen = this.pens[lettering];
    const { blob, width } = pen.shaped.get(text) ?? this.shape(pen, text);
    const baseline = Math.round(y) + pen.drop;
    if (width <= room) {
      this.canvas.drawTextBlob(blob, Math.round(x - width / 2), baseline, this.paint(color));
      return;
    }
    this.canvas.save();
    this.canvas.translate(x - room / 2, baseline);
    this.canvas.scale(room / width, room / width);
    this.canvas.drawTextBlob(blob, 0, 0, this.paint(color));
    this.canvas.restore();
  }

  dispose(): void {
    for (const pen of Object.values(this.pens)) {
      this.forget(pen);
      pen.font.dispose();
    }
    for (const paint of this.paints.values()) paint.dispose();
    this.picture?.dispose();
    for (const { picture } of this.parts.values()) picture.dispose();
    this.recorder.dispose();
    this.partRecorder.dispose();
  }

  private shape(pen: Pen, text: string): Shaped {
    if (pen.shaped.size >= MAX_SHAPED) this.forget(pen);
    const widths = pen.font.getGlyphWidths(pen.font.getGlyphIDs(text));
    const shaped = { blob: Skia.TextBlob.MakeFromText(text, pen.font), width: widths.reduce((a, b) => a + b, 0) };
    pen.shaped.set(text, shaped);
    return shaped;
  }

  private forget({ shaped }: Pen): void {
    for (const { blob } of shaped.values()) blob.dispose();
    shaped.clear();
  }

  private paint(color: string): SkPaint {
    const known = this.paints.get(color);
    if (known) return known;
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    paint.setColor(Skia.Color(color));
    this.paints.set(color, paint);
    return paint;
  }
}

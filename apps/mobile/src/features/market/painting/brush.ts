import { type SkCanvas, Skia, type SkPaint, type SkPicture } from '@shopify/react-native-skia';
import type { Lettering, Pens } from './pens.ts';

/**
 * Records boxes and words into pictures. It owns every Skia object that it makes, because the web's garbage collector
 * cannot see them.
 */
export class Brush {
  private readonly pens: Pens;
  private readonly paints = new Map<string, SkPaint>();
  private readonly recorder = Skia.PictureRecorder();
  private readonly partRecorder = Skia.PictureRecorder();
  private readonly parts = new Map<number | string, { of: readonly unknown[]; picture: SkPicture }>();
  private canvas!: SkCanvas;
  private picture: SkPicture | undefined;

  constructor(pens: Pens) {
    this.pens = pens;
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
    const { blob, width } = pen.shape(text);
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
    for (const paint of this.paints.values()) paint.dispose();
    this.picture?.dispose();
    for (const { picture } of this.parts.values()) picture.dispose();
    this.recorder.dispose();
    this.partRecorder.dispose();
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

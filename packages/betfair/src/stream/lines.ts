import { MalformedMessage } from '../decoder/messages.ts';

/** Far above the largest image, which the exchange splits in parts anyway. */
export const MAX_LINE_LENGTH = 8 * 1024 * 1024;

/** Joins the socket's chunks into lines. */
export class LineSplitter {
  private partial = '';

  get midLine(): boolean {
    return this.partial !== '';
  }

  /** The lines that this chunk completes. Each keeps its CR, which JSON reads as white space. */
  split(chunk: string): string[] {
    const lines = chunk.split('\n');
    lines[0] = this.partial + lines[0];
    const long = this.partial.length + chunk.length > MAX_LINE_LENGTH;
    if (long && lines.some((line) => line.length > MAX_LINE_LENGTH)) throw new MalformedMessage('length');
    this.partial = lines.pop() as string;
    return lines;
  }
}

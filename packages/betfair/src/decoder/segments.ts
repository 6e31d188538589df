import type { ChangeMessage } from './messages.ts';

/** Follows a message that is split in parts. A middle part may say SEG, or nothing. */
export class Segments {
  /** True while more parts are to come. */
  open = false;

  /** Whether this is a whole message or a first part. */
  starts({ segmentType }: ChangeMessage): boolean {
    if (segmentType == null) return !this.open;
    this.open = segmentType !== 'SEG_END';
    return segmentType === 'SEG_START';
  }
}

import { sortBy, sortedIndex } from 'remeda';

const SLICE_MS = 5000;
/** A silence plays for this many slices after the one with the last message. The rest of it is skipped. */
const QUIET_SLICES = 2;

/** Notes when a recording has messages. */
export class Activity {
  private readonly slices = new Set<number>();

  note(time: number): void {
    this.slices.add(Math.floor(time / SLICE_MS));
  }

  toTimeline(): Timeline {
    const kept = new Set<number>();
    for (const slice of this.slices) for (let quiet = 0; quiet <= QUIET_SLICES; quiet++) kept.add(slice + quiet);
    return new Timeline(sortBy([...kept], (slice) => slice));
  }
}

/** A recording's time with its long silences cut out. A position is milliseconds along what is left. */
export class Timeline {
  readonly length: number;
  private readonly slices: number[];

  constructor(slices: number[]) {
    this.slices = slices;
    this.length = slices.length * SLICE_MS;
  }

  timeAt(position: number): number {
    const within = Math.min(position, this.length - 1);
    return (this.slices[Math.floor(within / SLICE_MS)] as number) * SLICE_MS + (within % SLICE_MS);
  }

  /** A time inside a silence that was cut gives the last position before the cut. */
  positionOf(time: number): number {
    const slice = Math.floor(time / SLICE_MS);
    const index = sortedIndex(this.slices, slice);
    return Math.max(0, index * SLICE_MS + (this.slices[index] === slice ? time % SLICE_MS : -1));
  }
}

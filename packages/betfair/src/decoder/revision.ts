let latest = 0;

/** One count for every book, so that a revision still rises when an image or a poll replaces the book. */
export function nextRevision(): number {
  return ++latest;
}

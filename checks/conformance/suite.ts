/** One comparison with another program's answer. It throws, or rejects, to fail. */
export interface Case {
  name: string;
  run(): void | Promise<void>;
}

/** Yields the cases that it finds under the data folder, and none if its files are absent. */
export type Suite = (dir: string) => Iterable<Case> | AsyncIterable<Case>;

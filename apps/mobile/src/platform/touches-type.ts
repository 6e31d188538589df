/** A finger landing or lifting: where in the window, and when by `touchClock`. */
export interface TouchPoint {
  x: number;
  y: number;
  at: number;
}

export interface TouchListener {
  down(point: TouchPoint): void;
  up?(point: TouchPoint): void;
}

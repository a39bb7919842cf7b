export interface Clock {
  /** Wall time in ms. The user can set it, forward or back. */
  now(): number;
  /** Ms from an arbitrary start. Never goes back, but stops while the phone sleeps. */
  monotonic(): number;
  /** The phone's zone at that instant, in minutes east of UTC. */
  utcOffsetMin(at: number): number;
  /** Returns a function that cancels the task. */
  after(ms: number, task: () => void): () => void;
}

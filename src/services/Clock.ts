export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. Decreases if the device clock is set back. */
  getNowMs(): number;
  /** Milliseconds from an arbitrary origin. Ignores clock changes, and may stop while the device sleeps. */
  getMonotonicMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

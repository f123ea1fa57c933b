export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. Decreases if the device clock is set back. */
  getNowMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

const DEBOUNCE_MS = 2_000;

/** Reduces the camera's repeated detections of a code to one per presentation. */
export class ScanDebouncer {
  private readonly lastSeenMsByText = new Map<string, number>();

  /** Records a detection, and returns true when `text` had been out of view for DEBOUNCE_MS. */
  acceptDetection(text: string, nowMs: number): boolean {
    this.removeExpiredCodes(nowMs);
    const isNewPresentation = !this.lastSeenMsByText.has(text);
    this.lastSeenMsByText.set(text, nowMs);
    return isNewPresentation;
  }

  /** Call when the camera stops, so that restartTimers does not renew a code that has left the view. */
  removeExpiredCodes(nowMs: number): void {
    for (const [text, lastSeenMs] of this.lastSeenMsByText) {
      if (Math.abs(nowMs - lastSeenMs) >= DEBOUNCE_MS) this.lastSeenMsByText.delete(text);
    }
  }

  /** Call when the camera starts: time without scanning does not count as time out of view. */
  restartTimers(nowMs: number): void {
    for (const text of this.lastSeenMsByText.keys()) this.lastSeenMsByText.set(text, nowMs);
  }
}

/** Moves only when a test moves it. */
export function createFakeClock(initialTime: string | number = Date.now()) {
  let timeMs = new Date(initialTime).getTime();
  return {
    now: () => new Date(timeMs),
    advance(durationMs: number) {
      timeMs += durationMs;
    },
    set(time: string | number) {
      timeMs = new Date(time).getTime();
    },
  };
}

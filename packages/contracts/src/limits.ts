/** Limits that the app checks before sending and the server enforces. */
export const LIMITS = {
  imageBytes: 20 * 1024 * 1024,
  imagePixels: 64_000_000,
  messageLength: 4000,
  messageActionCount: 50,
  contextMessageCount: 20,
  summaryLength: 2000,
  pushItemCount: 500,
  pushBytes: 4 * 1024 * 1024,
  nameLength: 40,
  titleLength: 120,
  noteLength: 500,
  receiptTextLength: 20_000,
  lineItemCount: 300,
  /** Small enough that sums of amounts stay below 2^53. */
  amountMinor: 99_999_999_999_999,
} as const;

export interface Range {
  min: number;
  max: number;
}

/** Inclusive bounds of the numbers that users enter. */
export const RANGES = {
  weightKg: { min: 20, max: 400 },
  volumeMl: { min: 10, max: 2000 },
  goalMl: { min: 1000, max: 5000 },
  remindEveryMin: { min: 30, max: 240 },
  reminderMin: { min: 0, max: 4 * 7 * 24 * 60 },
} as const satisfies Record<string, Range>;

/** The server's deadline is the shorter one, so that a charged reply can still reach the app. */
export const CHAT_TIMEOUTS_MS = { server: 45_000, client: 60_000 } as const;

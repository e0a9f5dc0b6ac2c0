/** Both values are fractions of a full turn, clockwise from the top. */
export interface ArcSpan {
  start: number;
  length: number;
}

const SLICE_GAP = 0.006;
const DAYS_PER_WEEK = 7;

/** Returns one span per value. A value that is not positive gets a span of length 0. */
export function computeSliceSpans(values: readonly number[]): ArcSpan[] {
  const positiveValues = values.filter(value => value > 0);
  const total = positiveValues.reduce((sum, value) => sum + value, 0);
  const maxGap = positiveValues.length > 1 ? SLICE_GAP : 0;
  let end = 0;
  return values.map(value => {
    const share = value > 0 ? value / total : 0;
    const gap = Math.min(maxGap, share / 2);
    const start = end + gap / 2;
    end += share;
    return { start, length: share - gap };
  });
}

/** Returns every index of a week, or one index per week counted back from the last bar. */
export function selectLabelIndices(barCount: number): number[] {
  const step = barCount > DAYS_PER_WEEK ? DAYS_PER_WEEK : 1;
  return Array.from({ length: barCount }, (_, index) => index).filter(
    index => (barCount - 1 - index) % step === 0
  );
}

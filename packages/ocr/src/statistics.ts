export function computeSum(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / Math.max(values.length, 1);
}

/** Returns 0 for no values. */
export function computeMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1] ?? 0;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(Math.min(value, max), min);
}

/**
 * Divides `total` into integers that are proportional to `weights` and sum to it exactly. The parts
 * with the largest remainders are rounded up. `weights` are integers with a positive sum.
 */
export function allocateAmount(total: number, weights: readonly number[]): number[] {
  const weightSum = weights.reduce((sum, weight) => sum + BigInt(weight), 0n);
  if (weightSum <= 0n) {
    throw new RangeError(`weights must have a positive sum, received ${String(weightSum)}`);
  }

  const parts = weights.map(weight => {
    const product = BigInt(total) * BigInt(weight);
    const remainder = ((product % weightSum) + weightSum) % weightSum;
    return { value: Number((product - remainder) / weightSum), remainder };
  });
  const shortfall = parts.reduce((difference, part) => difference - part.value, total);
  const partsByRemainder = [...parts].sort((left, right) =>
    Number(right.remainder - left.remainder)
  );
  for (const part of partsByRemainder.slice(0, shortfall)) part.value += 1;
  return parts.map(part => part.value);
}

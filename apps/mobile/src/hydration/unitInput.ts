import type { Range } from '@homnay/contracts';
import { foldText, parseDecimalInput } from '@homnay/core';

export interface Unit {
  /** Matches the folded name. */
  pattern: RegExp;
  /** The size of the unit in the field's own unit. */
  factor: number;
}

export const VOLUME_UNITS: readonly Unit[] = [
  { pattern: /^ml$/, factor: 1 },
  { pattern: /^cl$/, factor: 10 },
  { pattern: /^(l|lit|lit(re|er|ro)s?)$/, factor: 1000 },
];

export const DURATION_UNITS: readonly Unit[] = [
  { pattern: /^(m|min(ut[eo])?s?|p|phut)$/, factor: 1 },
  { pattern: /^(h|(hr|hour|hora|heure)s?|gio|tieng)$/, factor: 60 },
];

/** Rewrites text such as `1,5 l` as a number in the field's unit. Returns other text unchanged. */
export function convertUnitInput(
  text: string,
  units: readonly Unit[],
  { min, max }: Range
): string {
  const [, number = '', name = ''] = /^([^a-z]+)([a-z]+)$/.exec(foldText(text).trim()) ?? [];
  const factor = units.find(unit => unit.pattern.test(name))?.factor;
  if (factor === undefined) return text;
  const input = parseDecimalInput(number, { min: min / factor, max: max / factor });
  return input.isValid ? String(Math.round(Number(input.value) * factor)) : text;
}

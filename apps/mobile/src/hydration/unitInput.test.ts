import { RANGES } from '@homnay/contracts';
import { expect, it } from 'vitest';

import { convertUnitInput, DURATION_UNITS, VOLUME_UNITS } from './unitInput';

it.each([
  ['330ml', '330'],
  [' 1.500 mL ', '1500'],
  ['1.500 l', '1500'],
  ['1,5 lít', '1500'],
  ['33 cl', '330'],
  ['1.500', '1.500'],
  ['12 oz', '12 oz'],
])('converts the volume %j to %j', (text, expectedText) => {
  expect(convertUnitInput(text, VOLUME_UNITS, RANGES.volumeMl)).toBe(expectedText);
});

it.each([
  ['90 min', '90'],
  ['45 phút', '45'],
  ['1.5h', '90'],
  ['2 tiếng', '120'],
])('converts the interval %j to %j', (text, expectedText) => {
  expect(convertUnitInput(text, DURATION_UNITS, RANGES.remindEveryMin)).toBe(expectedText);
});

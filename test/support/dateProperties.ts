import { REPEAT_RULES } from '@homnay/contracts';
import { addLocalMinutes, getDatePart } from '@homnay/core';
import fc from 'fast-check';
import { onTestFinished, vi } from 'vitest';

import { buildTestEvent } from './dailyLife';

export const TIME_ZONES = ['Asia/Ho_Chi_Minh', 'America/Los_Angeles', 'Pacific/Auckland'];

/** Sets the process's time zone until the current test ends. */
export function setTimeZone(timeZone: string) {
  vi.stubEnv('TZ', timeZone);
  onTestFinished(() => void vi.unstubAllEnvs());
}

export function assertInTimeZone<Values>(timeZone: string, property: fc.IProperty<Values>) {
  setTimeZone(timeZone);
  fc.assert(property, { seed: 20270310, numRuns: 200 });
}

/** Half of the values are at the end of a month, where months and years are clamped. */
export const dateTimeArbitrary = fc
  .tuple(
    fc.integer({ min: 2027, max: 2029 }),
    fc.oneof(fc.constant(2), fc.integer({ min: 0, max: 11 })),
    fc.oneof(fc.integer({ min: -2, max: 0 }), fc.integer({ min: 1, max: 28 })),
    fc.integer({ min: 0, max: 47 })
  )
  .map(([year, month, day, halfHour]) =>
    new Date(Date.UTC(year, month, day, 0, halfHour * 30)).toISOString().slice(0, 16)
  );

export const eventArbitrary = fc
  .record({
    id: fc.uuid(),
    start: dateTimeArbitrary,
    allDay: fc.boolean(),
    repeat: fc.constantFrom(...REPEAT_RULES),
    reminderMin: fc.constantFrom(null, 0, 15, 120, 1440, 10_080),
    halfHourCount: fc.nat(200),
    untilOffset: fc.option(fc.nat(900), { freq: 2 }),
    exceptionOffsets: fc.uniqueArray(fc.nat(62), { maxLength: 8 }),
  })
  .map(({ halfHourCount, untilOffset, exceptionOffsets, ...fields }) => {
    const getDate = (dayOffset: number) =>
      getDatePart(addLocalMinutes(fields.start, dayOffset * 1440));
    return buildTestEvent({
      ...fields,
      end: addLocalMinutes(fields.start, halfHourCount * 30),
      repeatUntil: untilOffset === null ? null : getDate(untilOffset),
      exceptions: fields.repeat === 'none' ? [] : exceptionOffsets.map(getDate),
    });
  });

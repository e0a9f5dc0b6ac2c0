import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  assertInTimeZone,
  dateTimeArbitrary,
  TIME_ZONES,
} from '../../../../test/support/dateProperties';
import { addCalendarDays, addCalendarMonths, countDaysBetween, getDatePart } from '../time';
import { countDaysTogether, findNextAnniversary, findNextDayMark } from './loveCounter';

describe('findNextAnniversary', () => {
  it.each([
    ['2027-01-07', '2027-01-07', '2028-01-07', 1],
    ['2025-03-10', '2027-03-10', '2027-03-10', 2],
    ['2025-03-10', '2027-03-11', '2028-03-10', 3],
    ['2024-02-29', '2027-01-01', '2027-02-28', 3],
    ['2024-02-29', '2027-03-01', '2028-02-29', 4],
  ])('for startDate %s and fromDate %s returns %s', (startDate, fromDate, date, count) => {
    expect(findNextAnniversary(startDate, fromDate)).toEqual({ date, count });
  });
});

describe('findNextDayMark', () => {
  it.each([
    ['2027-01-01', '2027-04-10', 100],
    ['2027-04-10', '2027-04-10', 100],
    ['2027-04-11', '2027-07-19', 200],
  ])('for fromDate %s returns %s', (fromDate, date, count) => {
    expect(findNextDayMark('2027-01-01', fromDate)).toEqual({ date, count });
  });
});

it.each(TIME_ZONES)('agrees with date-fns in %s', timeZone => {
  assertInTimeZone(
    timeZone,
    fc.property(dateTimeArbitrary.map(getDatePart), fc.nat(20_000), (startDate, dayOffset) => {
      const today = addCalendarDays(startDate, dayOffset);
      expect(countDaysTogether(startDate, today)).toBe(dayOffset + 1);

      const anniversaries = Array.from({ length: 60 }, (_, index) =>
        addCalendarMonths(startDate, (index + 1) * 12)
      );
      expect(findNextAnniversary(startDate, today).date).toBe(
        anniversaries.find(date => date >= today)
      );

      const dayMark = findNextDayMark(startDate, today);
      expect(countDaysBetween(today, dayMark.date)).toBe(99 - (dayOffset % 100));
    })
  );
});

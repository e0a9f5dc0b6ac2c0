import type { CalendarEvent } from '@homnay/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildTestEvent } from '../../../../test/support/dailyLife';
import {
  assertInTimeZone,
  eventArbitrary,
  TIME_ZONES,
} from '../../../../test/support/dateProperties';
import {
  addCalendarDays,
  addCalendarMonths,
  countMinutesBetween,
  getDatePart,
  getMonthRange,
  getTimePart,
  shiftYearMonth,
  getYearMonth,
} from '../time';
import { countOccurrencesByDate, expandEvents } from './occurrences';

function listDates(event: CalendarEvent, from: string, to: string) {
  return expandEvents([event], { from, to }).map(({ start }) => getDatePart(start));
}

/** The reference implementation, which iterates from the first occurrence with date-fns. */
function listExpectedDates(
  { start, repeat, repeatUntil, exceptions }: CalendarEvent,
  from: string,
  to: string
) {
  const firstDate = getDatePart(start);
  const getDate = {
    none: (index: number) => (index === 0 ? firstDate : '9999'),
    daily: (index: number) => addCalendarDays(firstDate, index),
    weekly: (index: number) => addCalendarDays(firstDate, index * 7),
    monthly: (index: number) => addCalendarMonths(firstDate, index),
    yearly: (index: number) => addCalendarMonths(firstDate, index * 12),
  }[repeat];
  const dates: string[] = [];
  for (let date = firstDate; date <= to; date = getDate(dates.length)) dates.push(date);
  return dates.filter(
    date => date >= from && date <= (repeatUntil ?? to) && !exceptions.includes(date)
  );
}

describe('expandEvents', () => {
  it('clamps a monthly event on the 31st without drifting', () => {
    const event = buildTestEvent({ start: '2027-01-31T09:00', repeat: 'monthly' });
    expect(listDates(event, '2027-02-01', '2027-04-30')).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
    expect(listDates(event, '2028-02-01', '2028-02-29')).toEqual(['2028-02-29']);
  });

  it('clamps a yearly event on 29 February in common years', () => {
    const event = buildTestEvent({ start: '1960-02-29T09:00', repeat: 'yearly' });
    expect(listDates(event, '2027-01-01', '2028-12-31')).toEqual(['2027-02-28', '2028-02-29']);
    expect(listDates(event, '2100-01-01', '2100-12-31')).toEqual(['2100-02-28']);
  });

  it.each([
    [{ end: '2027-03-11T00:00', allDay: false }, []],
    [{ end: '2027-03-11T00:01', allDay: false }, ['2027-03-09']],
    [{ end: '2027-03-11T00:00', allDay: true }, ['2027-03-09']],
  ])('on the end date of %j returns %j', (fields, expectedDates) => {
    const event = buildTestEvent({ start: '2027-03-09T22:00', ...fields });
    expect(listDates(event, '2027-03-11', '2027-03-11')).toEqual(expectedDates);
  });

  it('sorts by start, with all-day events first', () => {
    const events = [
      buildTestEvent({ id: 'late', start: '2027-03-01T15:00', repeat: 'daily' }),
      buildTestEvent({ id: 'early', start: '2027-03-10T00:00' }),
      buildTestEvent({ id: 'whole', start: '2027-03-10T18:00', allDay: true }),
    ];
    const occurrences = expandEvents(events, { from: '2027-03-10', to: '2027-03-10' });
    expect(occurrences.map(({ id }) => id)).toEqual(['whole', 'early', 'late']);
  });
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  const caseArbitrary = fc
    .tuple(eventArbitrary, fc.oneof(fc.constantFrom(0, 1, 12), fc.integer({ min: -1, max: 24 })))
    .map(([event, monthOffset]) => ({
      event,
      ...getMonthRange(shiftYearMonth(getYearMonth(event.start), monthOffset)),
    }));

  it('expandEvents equals the reference, and keeps the time of day and the length', () => {
    assertInTimeZone(
      timeZone,
      fc.property(caseArbitrary, ({ event, from, to }) => {
        expect(listDates(event, from, to).filter(date => date >= from)).toEqual(
          listExpectedDates(event, from, to)
        );
        for (const { start, end } of expandEvents([event], { from, to })) {
          expect(getTimePart(start)).toBe(getTimePart(event.start));
          expect(countMinutesBetween(start, end)).toBe(countMinutesBetween(event.start, event.end));
        }
      })
    );
  });

  it('countOccurrencesByDate equals the length of each day’s list', () => {
    assertInTimeZone(
      timeZone,
      fc.property(caseArbitrary, ({ event, from, to }) => {
        const expectedCounts: Record<string, number> = {};
        for (let date = from; date <= to; date = addCalendarDays(date, 1)) {
          expectedCounts[date] = listDates(event, date, date).length;
        }
        expect(countOccurrencesByDate([event], { from, to })).toEqual(expectedCounts);
      })
    );
  });
});

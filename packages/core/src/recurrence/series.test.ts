import type { CalendarEvent } from '@homnay/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildTestEvent } from '../../../../test/support/dailyLife';
import {
  assertInTimeZone,
  dateTimeArbitrary,
  eventArbitrary,
  TIME_ZONES,
} from '../../../../test/support/dateProperties';
import { getDatePart } from '../time';
import { expandEvents } from './occurrences';
import { editSeries, excludeOccurrence, listEditScopes } from './series';

function listStarts(event: CalendarEvent, to: string) {
  return expandEvents([event], { from: '2000-01-01', to }).map(({ start }) => start);
}

function moveSeries(event: CalendarEvent, date: string, start: string, repeat = event.repeat) {
  return editSeries(event, date, { ...event, start, end: start, repeat });
}

describe('listEditScopes', () => {
  it.each([
    [{ title: 'Pilates' }, ['occurrence', 'series']],
    [{ repeat: 'daily' }, ['series']],
    [{ repeatUntil: null }, ['series']],
    [{ start: '2027-03-09T09:00' }, ['occurrence']],
    [{ repeatUntil: '2027-02-28' }, []],
  ] as const)('for the edit %j returns %j', (fields, expectedScopes) => {
    const event = buildTestEvent({
      start: '2027-03-01T09:00',
      repeat: 'weekly',
      repeatUntil: '2027-03-08',
    });
    expect(listEditScopes(event, { ...event, ...fields })).toEqual(expectedScopes);
  });
});

describe('excludeOccurrence', () => {
  const event = buildTestEvent({
    start: '2027-03-01T09:00',
    repeat: 'weekly',
    repeatUntil: '2027-03-08',
  });

  it('adds an exception', () => {
    expect(excludeOccurrence(event, '2027-03-01')).toEqual({
      ...event,
      exceptions: ['2027-03-01'],
    });
  });

  it('returns null for the last occurrence', () => {
    expect(excludeOccurrence({ ...event, exceptions: ['2027-03-01'] }, '2027-03-08')).toBeNull();
  });
});

describe('editSeries', () => {
  const weeklyEvent = buildTestEvent({
    start: '2027-03-01T09:00',
    repeat: 'weekly',
    exceptions: ['2027-03-08'],
  });

  it('moves earlier occurrences and exceptions with the edited occurrence', () => {
    const series = moveSeries(weeklyEvent, '2027-03-15', '2027-03-16T10:00');
    expect(listStarts(series, '2027-03-23')).toEqual([
      '2027-03-02T10:00',
      '2027-03-16T10:00',
      '2027-03-23T10:00',
    ]);
  });

  it('keeps the 31st when the time of a clamped occurrence changes', () => {
    const event = buildTestEvent({ start: '2027-01-31T09:00', repeat: 'monthly' });
    const series = moveSeries(event, '2027-02-28', '2027-02-28T10:00');
    expect(listStarts(series, '2027-03-31')).toEqual([
      '2027-01-31T10:00',
      '2027-02-28T10:00',
      '2027-03-31T10:00',
    ]);
  });

  it('moves to the 31st a series that starts in February', () => {
    const event = buildTestEvent({ start: '2027-02-15T09:00', repeat: 'monthly' });
    const series = moveSeries(event, '2027-03-15', '2027-03-31T09:00');
    expect(listStarts(series, '2027-04-30')).toEqual([
      '2027-02-28T09:00',
      '2027-03-31T09:00',
      '2027-04-30T09:00',
    ]);
  });

  it.each([
    ['monthly', ['2027-03-15T09:00', '2027-04-15T09:00']],
    ['none', ['2027-03-15T09:00']],
  ] as const)('aligns the new rule %s with the edited occurrence', (repeat, expectedStarts) => {
    const series = moveSeries(weeklyEvent, '2027-03-15', '2027-03-15T09:00', repeat);
    expect(listStarts(series, '2027-04-30')).toEqual(expectedStarts);
  });
});

describe.each(TIME_ZONES)('editSeries in %s', timeZone => {
  const lastDate = '2031-01-01';

  it('keeps every date when an occurrence is saved unchanged', () => {
    assertInTimeZone(
      timeZone,
      fc.property(eventArbitrary, fc.nat(), (event, index) => {
        const starts = listStarts(event, lastDate);
        const start = starts[index % starts.length];
        fc.pre(start !== undefined);
        expect(listStarts(moveSeries(event, getDatePart(start), start), lastDate)).toEqual(starts);
      })
    );
  });

  it('keeps the index of a moved occurrence', () => {
    const endlessEvents = eventArbitrary.map(event => ({
      ...event,
      repeatUntil: null,
      exceptions: [],
    }));
    assertInTimeZone(
      timeZone,
      fc.property(endlessEvents, fc.nat(), dateTimeArbitrary, (event, seed, newStart) => {
        const starts = listStarts(event, lastDate);
        const index = seed % starts.length;
        const series = moveSeries(event, getDatePart(starts[index] ?? ''), newStart);
        expect(listStarts(series, getDatePart(newStart))[index]).toBe(newStart);
      })
    );
  });
});

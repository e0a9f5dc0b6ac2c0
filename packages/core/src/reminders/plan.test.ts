import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildTestEvent } from '../../../../test/support/dailyLife';
import {
  assertInTimeZone,
  dateTimeArbitrary,
  eventArbitrary,
  TIME_ZONES,
} from '../../../../test/support/dateProperties';
import { expandEvents } from '../recurrence';
import { addCalendarDays, addLocalMinutes, getDatePart } from '../time';
import { planReminders, type ReminderSources } from './plan';

const NOW = '2027-03-10T08:00';
const WATER = {
  wakeTime: '09:00',
  sleepTime: '01:30',
  remindEveryMin: 120,
  quietFromSleep: true,
  goalMetDate: null,
};
const DAILY_EVENTS = ['07:00', '12:00', '20:00'].map(time =>
  buildTestEvent({ id: time, start: `2020-01-01T${time}`, repeat: 'daily' })
);

function listTimes(kind: string, sources: Partial<ReminderSources>, now = NOW) {
  return planReminders({ events: [], water: null, anniversaries: null, ...sources }, now)
    .filter(reminder => reminder.kind === kind)
    .map(({ at }) => at);
}

describe('water reminders', () => {
  it('run from one interval after wakeTime until a sleepTime past midnight', () => {
    expect(listTimes('water', { water: WATER }).slice(0, 9)).toEqual([
      ...[11, 13, 15, 17, 19, 21, 23].map(hour => `2027-03-10T${hour}:00`),
      '2027-03-11T01:00',
      '2027-03-11T11:00',
    ]);
  });

  it.each([
    ['continue after midnight', {}, '2027-03-11T00:30', '2027-03-11T01:00'],
    ['exclude sleepTime', { sleepTime: '23:00' }, '2027-03-10T21:00', '2027-03-11T11:00'],
    [
      'continue at night without quietFromSleep',
      { quietFromSleep: false },
      '2027-03-11T01:00',
      '2027-03-11T03:00',
    ],
    [
      'resume the day after the goal is met',
      { goalMetDate: '2027-03-10' },
      '2027-03-10T14:00',
      '2027-03-11T11:00',
    ],
    [
      'stay skipped after midnight',
      { goalMetDate: '2027-03-10' },
      '2027-03-11T00:30',
      '2027-03-11T11:00',
    ],
  ])('%s', (_, overrides, now, expectedTime) => {
    expect(listTimes('water', { water: { ...WATER, ...overrides } }, now)[0]).toBe(expectedTime);
  });

  it('are empty when the interval exceeds the waking hours', () => {
    expect(listTimes('water', { water: { ...WATER, sleepTime: '10:00' } })).toEqual([]);
  });
});

describe('event reminders', () => {
  it.each([
    [{ reminderMin: 15 }, ['2027-03-11T23:55']],
    [{ reminderMin: 15, allDay: true }, ['2027-03-12T09:00']],
    [{ reminderMin: 1440, allDay: true }, ['2027-03-11T09:00']],
    [{ reminderMin: 2880 }, []],
    [{ reminderMin: null }, []],
  ])('for %j are %j', (fields, expectedTimes) => {
    const events = [buildTestEvent({ start: '2027-03-12T00:10', ...fields })];
    expect(listTimes('event', { events })).toEqual(expectedTimes);
    expect(listTimes('refresh', { events })).toEqual([]);
  });

  it.each(TIME_ZONES)('are the earliest of all occurrences in %s', timeZone => {
    assertInTimeZone(
      timeZone,
      fc.property(fc.array(eventArbitrary), dateTimeArbitrary, (events, now) => {
        const from = getDatePart(now);
        const isCompared = (at: string) => at < addCalendarDays(from, 90);
        const expectedTimes = expandEvents(events, { from, to: addCalendarDays(from, 100) })
          .flatMap(({ start, allDay, reminderMin }) => {
            if (reminderMin === null) return [];
            if (!allDay) return addLocalMinutes(start, -reminderMin);
            return `${addCalendarDays(getDatePart(start), -Math.floor(reminderMin / 1440))}T09:00`;
          })
          .filter(at => at > now && isCompared(at));
        expect(listTimes('event', { events }, now).filter(isCompared)).toEqual(
          expectedTimes.sort().slice(0, 63)
        );
      })
    );
  });
});

describe('anniversary reminders', () => {
  const anniversaries = { partnerName: 'Minh', startDate: '2026-03-10' };

  it.each([
    ['2027-03-10T08:59', '2027-03-10T09:00'],
    ['2027-03-10T09:00', '2028-03-10T09:00'],
  ])('at %s are %s and the next 100-day mark', (now, expectedTime) => {
    expect(listTimes('anniversary', { anniversaries }, now)).toEqual([expectedTime]);
    expect(listTimes('dayMark', { anniversaries }, now)).toEqual(['2027-04-13T09:00']);
  });
});

describe('the limit of 64', () => {
  const water = { ...WATER, remindEveryMin: 30 };
  const sources = {
    events: DAILY_EVENTS,
    water,
    anniversaries: { partnerName: 'Minh', startDate: '2025-03-30' },
  };

  it('keeps an anniversary in 20 days and 16 water reminders beside daily events', () => {
    expect(planReminders(sources, NOW)).toHaveLength(64);
    expect(listTimes('anniversary', sources)).toEqual(['2027-03-30T09:00']);
    expect(listTimes('water', sources)).toHaveLength(16);
  });

  it('puts the refresh reminder at the time of the first omitted reminder', () => {
    expect(listTimes('water', sources).at(-1)).toBe('2027-03-10T17:00');
    expect(listTimes('refresh', sources)).toEqual(['2027-03-10T17:30']);
  });

  it('keeps a distant event and gives water the remaining slots', () => {
    const events = [buildTestEvent({ start: '2027-12-24T18:00' })];
    expect(listTimes('event', { events, water })).toEqual(['2027-12-24T18:00']);
    expect(listTimes('water', { events, water })).toHaveLength(62);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findDates } from './dates';
import { findTimes } from './times';

const TODAY = '2027-03-10';

fc.configureGlobal({ seed: 20270107, numRuns: 2000 });

const instants = fc.date({
  min: new Date('2001-01-01'),
  max: new Date('2040-12-31'),
  noInvalidDate: true,
});

function listReadings(text) {
  return findDates(text, TODAY).flatMap(({ readings }) => readings.map(({ date }) => date));
}

describe('findDates', () => {
  it.each([
    ['03/04/2026', ['2026-04-03', '2026-03-04']],
    ['04/04/2026', ['2026-04-04']],
    ['5/26/2016 12:53', ['2016-05-26']],
    ['18.03.24', ['2024-03-18', '2018-03-24']],
    ['2026-03-04T10:00', ['2026-03-04']],
    ['26. 1. 4.', ['2026-01-04']],
    ['27032026', ['2026-03-27']],
    ['14/2/95', ['1995-02-14']],
    ['15/3', ['2027-03-15']],
    ['Ngày 5 tháng 3 năm 2026', ['2026-03-05']],
    ['ngay 5 thang 3', ['2027-03-05']],
    ["Jun17'17 19:30", ['2017-06-17']],
    ['26-DEC-17', ['2017-12-26']],
    ['the 3rd of May', ['2027-05-03']],
    ['15 March 10:30', ['2027-03-15']],
    ['March 15, 10am', ['2027-03-15']],
    ['20260405 12:31', ['2026-04-05']],
    ['15/11/2569', ['2026-11-15']],
    ['115/03/04', ['2026-03-04']],
    ['13/01/2027-14/02/2027', ['2027-01-13', '2027-02-14']],
    ['31/02/2026', []],
    ['2 máy, 3 set, 1.250.000, 12.50', []],
    ['04.72.11.23.45', []],
  ])('finds in %j the readings %j', (text, expectedDates) => {
    expect(listReadings(text)).toEqual(expectedDates);
  });

  it('reads back the date formats of every supported language', () => {
    const locales = fc.constantFrom(
      ...'en-US en-GB vi es fr de de-AT pt it nl sv da nb fi pl cs sk hr hu ro tr id ms fil'.split(
        ' '
      )
    );
    fc.assert(
      fc.property(
        instants,
        locales,
        fc.constantFrom('short', 'medium', 'long'),
        (instant, locale, dateStyle) => {
          // Croatian `listopad`, `lipanj` and `srpanj` begin like other months in Polish and Czech.
          fc.pre(locale !== 'hr' || ![5, 6, 9].includes(instant.getUTCMonth()));
          const text = instant.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
          expect(listReadings(text), text).toContain(instant.toISOString().slice(0, 10));
        }
      )
    );
  });
});

describe('findTimes', () => {
  it.each([
    ['14:30:59', ['14:30']],
    ['2:30 PM', ['14:30']],
    ['12am to 12 pm', ['00:00', '12:00']],
    ['7.30pm', ['19:30']],
    ['19h30', ['19:30']],
    ['9.30 Uhr', ['09:30']],
    ['7 giờ rưỡi tối', ['19:30']],
    ['1h trưa, 11h trưa', ['13:00', '11:00']],
    ['11h đêm, 2h đêm', ['23:00', '02:00']],
    ['8 giờ 5 phút', ['08:05']],
    ['8h 30k', ['08:00']],
    ['8h 15/3', ['08:00']],
    ['25:00, 2 hours, 5 amps, 12.50', []],
  ])('finds in %j the times %j', (text, expectedTimes) => {
    expect(findTimes(text).map(({ time }) => time)).toEqual(expectedTimes);
  });

  it('reads back 12-hour and 24-hour formats', () => {
    fc.assert(
      fc.property(
        instants,
        fc.constantFrom('en-US', 'vi', 'es', 'fr'),
        fc.constantFrom('h12', 'h23'),
        (instant, locale, hourCycle) => {
          const text = instant.toLocaleTimeString(locale, { hourCycle, timeZone: 'UTC' });
          expect(findTimes(text)[0]?.time, text).toBe(instant.toISOString().slice(11, 16));
        }
      )
    );
  });
});

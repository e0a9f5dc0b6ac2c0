import { describe, expect, it } from 'vitest';

import { buildTestEvent } from '../../../../test/support/dailyLife';
import { createTestSession } from '../../../../test/support/phone';
import { buildUpsert } from '../database';
import { createFormatters, createI18n } from '../i18n';
import { buildBlankEvent, buildEvent } from './event';
import { createEventFormatters } from './eventFormatters';
import { listOccurrences } from './queries';
import { saveEventChange } from './writes';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

describe('buildEvent', () => {
  it.each([
    [false, '2027-03-11T00:30'],
    [true, '2027-03-10T23:30'],
  ])('with allDay %s defaults end to %s', (allDay, end) => {
    const event = buildEvent(
      { generateId: () => 'id' },
      { title: 'Call', start: '2027-03-10T23:30', end: null, allDay }
    );
    expect(event).toMatchObject({ end, repeat: 'none', reminderMin: 15 });
  });
});

describe('buildBlankEvent', () => {
  it.each([
    ['14:30', '15:00', '16:00'],
    ['22:10', '23:00', '23:59'],
    ['23:50', '23:00', '23:59'],
  ])('at %s runs from %s to %s on the selected date', (time, startTime, endTime) => {
    const services = {
      generateId: () => 'id',
      clock: { now: () => new Date(`2027-03-10T${time}`) },
    };
    expect(buildBlankEvent(services, '2027-03-20')).toMatchObject({
      start: `2027-03-20T${startTime}`,
      end: `2027-03-20T${endTime}`,
    });
  });
});

describe('formatEventSchedule', () => {
  const { formatEventSchedule } = createEventFormatters(
    createI18n('en').t,
    createFormatters('en', 'GB')
  );

  it.each([
    [{}, undefined, '10 Mar 2027, 10:00'],
    [{ end: '2027-03-10T11:00', repeat: 'weekly' }, '2027-03-10', '10:00 – 11:00 · Every week'],
    [{ end: '2027-03-11T11:00' }, '2027-03-10', '10 Mar 2027, 10:00 – 11 Mar 2027, 11:00'],
    [{ allDay: true }, '2027-03-10', 'All day'],
    [{ allDay: true }, '2027-03-09', '10 Mar 2027'],
  ] as const)('formats %j with contextDate %s', (fields, contextDate, expectedText) => {
    const event = buildTestEvent({ start: '2027-03-10T10:00', ...fields });
    expect(formatEventSchedule(event, contextDate)).toBe(expectedText);
  });
});

describe('listOccurrences', () => {
  it('includes the events that overlap either bound of the range', async () => {
    const { store } = await createTestSession();
    const events = [
      buildTestEvent({ id: 'before', start: '2027-02-28T23:59' }),
      buildTestEvent({
        id: 'first',
        start: '2027-02-20T00:00',
        end: '2027-03-01T00:00',
        allDay: true,
      }),
      buildTestEvent({ id: 'last', start: '2027-03-31T23:59' }),
      buildTestEvent({ id: 'after', start: '2027-04-01T00:00' }),
    ];
    await store.writeRecords(events.map(event => buildUpsert('event', event)));

    expect(await listOccurrences(store.db, MARCH)).toMatchObject([{ id: 'first' }, { id: 'last' }]);
  });
});

describe('saveEventChange', () => {
  it('deletes an occurrence without reverting an edit pulled since the editor opened', async () => {
    const session = await createTestSession();
    const event = buildTestEvent({ title: 'Yoga', start: '2027-03-22T18:00', repeat: 'weekly' });
    await session.store.writeRecords([buildUpsert('event', { ...event, title: 'Pilates' })]);

    await saveEventChange(session, { event, date: '2027-03-22', scope: 'occurrence', edit: null });

    expect(await listOccurrences(session.store.db, MARCH)).toMatchObject([
      { title: 'Pilates', start: '2027-03-29T18:00' },
    ]);
  });

  it.each([
    ['occurrence', ['01 Yoga', '08 Pilates', '22 Yoga', '29 Yoga']],
    ['series', ['01 Pilates', '08 Pilates', '22 Pilates', '29 Pilates']],
  ] as const)(
    'with scope %s keeps an exception added since the editor opened',
    async (scope, expectedLabels) => {
      const session = await createTestSession();
      const event = buildTestEvent({ title: 'Yoga', start: '2027-03-01T18:00', repeat: 'weekly' });
      await session.store.writeRecords([
        buildUpsert('event', { ...event, exceptions: ['2027-03-15'] }),
      ]);
      const { id, exceptions, ...edit } = buildTestEvent({
        title: 'Pilates',
        start: '2027-03-08T18:00',
        repeat: 'weekly',
      });

      await saveEventChange(session, { event, date: '2027-03-08', scope, edit });

      const occurrences = await listOccurrences(session.store.db, MARCH);
      expect(occurrences.map(({ start, title }) => `${start.slice(8, 10)} ${title}`)).toEqual(
        expectedLabels
      );
    }
  );
});

import type { Language } from '@homnay/contracts';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createFakeNotifier } from '../../../../test/fakes/notifier';
import {
  buildTestEvent,
  buildTestRelationship,
  TEST_PROFILE,
} from '../../../../test/support/dailyLife';
import { setTimeZone } from '../../../../test/support/dateProperties';
import { createTestSession } from '../../../../test/support/phone';
import { buildDelete, buildUpsert, type RecordWrite } from '../database';
import { buildDrinkLog, readWaterSettings } from '../hydration';
import { createFormatters, createI18n } from '../i18n';
import { PLAN_TABLES, readReminderPlan } from './plan';
import { createReminderScheduler, scheduleReminders } from './scheduler';

const DENTIST = buildTestEvent({ id: 'dentist', title: 'Dentist', start: '2027-03-11T15:30' });

function createLocalization(language: Language = 'en') {
  return { t: createI18n(language).t, formatters: createFormatters(language, 'GB') };
}

async function createPhone(...writes: RecordWrite[]) {
  const session = await createTestSession();
  const listPending = () =>
    [...session.notifier.pending.values()].sort((left, right) => +left.at - +right.at);
  async function applyWrites(...nextWrites: RecordWrite[]) {
    await session.store.writeRecords(nextWrites);
    await scheduleReminders(session, createLocalization());
    return session.notifier.calls.splice(0).map(({ method }) => method);
  }
  await applyWrites(...writes);
  return { ...session, listPending, applyWrites };
}

describe('scheduleReminders', () => {
  it('makes only the calls that change the plan', async () => {
    const phone = await createPhone(
      buildUpsert('profile', TEST_PROFILE),
      buildUpsert('event', DENTIST)
    );
    expect(phone.listPending()).toHaveLength(64);

    expect(await phone.applyWrites()).toEqual([]);
    expect(await phone.applyWrites(buildUpsert('event', { ...DENTIST, title: 'Doctor' }))).toEqual([
      'cancel',
      'schedule',
    ]);
    expect(phone.listPending()).toContainEqual({
      at: new Date(DENTIST.start),
      title: 'Doctor',
      body: '15:30',
    });
  });

  it('cancels the reminder of a deleted event, and no budget alert', async () => {
    const phone = await createPhone(buildUpsert('event', DENTIST));
    await phone.notifier.schedule('budget:2027-03:food:80', new Date('2027-03-12'), 'Budget', '');

    await phone.applyWrites(buildDelete('event', DENTIST.id));

    expect(phone.listPending()).toMatchObject([{ title: 'Budget' }]);
  });

  it('leaves a due reminder that the system has not delivered yet', async () => {
    const phone = await createPhone(buildUpsert('event', DENTIST));
    phone.clock.set('2027-03-11T15:31');
    expect(await phone.applyWrites()).toEqual([]);
  });

  it('skips water for the day once the goal is met, and resumes if the drink is deleted', async () => {
    const phone = await createPhone(buildUpsert('profile', TEST_PROFILE));
    const drink = buildDrinkLog(phone, { drinkType: 'water', volumeMl: 2000 });

    await phone.applyWrites(buildUpsert('drinkLog', drink));
    expect(phone.listPending()[0]?.at).toEqual(new Date('2027-03-11T09:00'));

    await phone.applyWrites(buildDelete('drinkLog', drink.id));
    expect(phone.listPending()[0]?.at).toEqual(new Date('2027-03-10T15:00'));
  });

  it('cancels everything that is switched off', async () => {
    const relationship = buildTestRelationship('2026-04-01');
    const phone = await createPhone(
      buildUpsert('profile', TEST_PROFILE),
      buildUpsert('relationship', relationship)
    );
    const settings = await readWaterSettings(phone.store.db);

    await phone.applyWrites(
      buildUpsert('relationship', { ...relationship, notify: false }),
      buildUpsert('waterSettings', { ...settings, remindersEnabled: false })
    );

    expect(phone.listPending()).toEqual([]);
  });

  it('replaces the text when the language changes', async () => {
    const phone = await createPhone(
      buildUpsert('relationship', buildTestRelationship('2026-04-01'))
    );
    await scheduleReminders(phone, createLocalization('vi'));
    expect(phone.listPending().map(({ body }) => body)).toEqual([
      'Bạn và Minh đã bên nhau tròn 1 năm.',
      'Hôm nay là ngày thứ 400 của bạn và Minh.',
      expect.stringContaining('Hãy mở Homnay'),
    ]);
  });

  it('schedules nothing without permission', async () => {
    const phone = await createPhone(buildUpsert('event', DENTIST));
    const notifier = createFakeNotifier('denied');
    await scheduleReminders({ ...phone, notifier }, createLocalization());
    expect(notifier.calls).toEqual([]);
  });

  it('keeps 09:00 in New York when daylight saving starts', async () => {
    setTimeZone('America/New_York');
    const phone = await createPhone();
    phone.clock.set('2027-03-07T12:00');

    await phone.applyWrites(
      buildUpsert('event', buildTestEvent({ start: '2027-03-08T09:00', repeat: 'weekly' }))
    );

    expect(phone.listPending().slice(0, 2)).toMatchObject([
      { at: new Date('2027-03-08T14:00Z') },
      { at: new Date('2027-03-15T13:00Z') },
    ]);
  });

  it('reminds before the event when daylight saving skips the reminder time', async () => {
    setTimeZone('America/New_York');
    const event = buildTestEvent({ start: '2027-03-14T03:00', reminderMin: 15 });
    const phone = await createPhone(buildUpsert('event', event));
    expect(phone.listPending()).toMatchObject([{ at: new Date('2027-03-14T01:45-05:00') }]);
  });

  it('does not repeat a reminder in the repeated hour when daylight saving ends', async () => {
    setTimeZone('America/New_York');
    const phone = await createPhone();
    phone.clock.set('2027-11-07T01:10-05:00');
    expect(
      await phone.applyWrites(buildUpsert('event', buildTestEvent({ start: '2027-11-07T01:30' })))
    ).toEqual([]);
  });
});

describe('createReminderScheduler', () => {
  async function startScheduler(...writes: RecordWrite[]) {
    setTimeZone('Asia/Ho_Chi_Minh');
    const phone = await createPhone(...writes);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const scheduler = createReminderScheduler(phone, createLocalization);
    onTestFinished(scheduler.start());
    await vi.waitUntil(() => scheduler.status.getValue() === 'idle');
    return phone;
  }

  it('replaces the pending reminders on its first run only', async () => {
    const phone = await startScheduler(buildUpsert('event', DENTIST));
    expect(phone.notifier.calls).toMatchObject([{ method: 'schedule' }]);

    await phone.store.writeRecords([buildUpsert('event', { ...DENTIST, id: 'doctor' })]);

    await expect.poll(phone.listPending).toHaveLength(2);
    expect(phone.notifier.calls).toHaveLength(2);
  });

  it('runs after a pull', async () => {
    const phone = await startScheduler();
    const { id, ...payload } = DENTIST;
    await phone.store.runTransaction(({ applyPulledChanges }) =>
      applyPulledChanges([{ entity: 'event', id, payload, updatedAt: 1, deletedAt: null }])
    );
    await expect.poll(phone.listPending).toMatchObject([{ title: 'Dentist' }]);
  });

  it.each(['foreground', 'timer'])(
    'follows a change of time zone on the %s trigger',
    async trigger => {
      const phone = await startScheduler(buildUpsert('event', DENTIST));
      phone.lifecycle.setValue('background');
      setTimeZone('Pacific/Auckland');

      if (trigger === 'timer') vi.advanceTimersByTime(60_000);
      else phone.lifecycle.setValue('active');

      await expect
        .poll(phone.listPending)
        .toMatchObject([{ at: new Date('2027-03-11T15:30+13:00') }]);
    }
  );

  it('schedules nothing after it is stopped during a run', async () => {
    const phone = await createPhone();
    await phone.store.writeRecords([buildUpsert('event', DENTIST)]);
    const scheduler = createReminderScheduler(phone, createLocalization);

    const stopScheduler = scheduler.start();
    stopScheduler();

    await vi.waitUntil(() => scheduler.status.getValue() === 'idle');
    expect(phone.listPending()).toEqual([]);
  });

  it('watches every table that the plan reads', async () => {
    const { store } = await createPhone(buildUpsert('profile', TEST_PROFILE));
    const { tables } = await store.trackRead(db => readReminderPlan(db, '2027-03-10T08:00'));
    expect(tables).toEqual(new Set(PLAN_TABLES));
  });
});

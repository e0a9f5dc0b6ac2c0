import { describe, expect, it } from 'vitest';

import { sendMessages } from '../../../test/conversation';

describe('reminders', () => {
  it.each([
    ['remind me in half an hour to check the oven', 'Check the oven', '2027-03-10T15:00'],
    ['remind me at 5 to buy milk and bread', 'Buy milk and bread', '2027-03-10T17:00'],
    ['remind me at midnight tonight to sleep', 'Sleep', '2027-03-11T00:00'],
    ['remind me tonight not to eat sugar', 'Not to eat sugar', '2027-03-10T20:00'],
    ['can you remind me about the dentist on april 2nd at 10?', 'Dentist', '2027-04-02T10:00'],
    ['wake me up at six thirty', 'Alarm', '2027-03-11T06:30'],
    ['8h rưỡi tối mai nhắc mình gọi cho bố', 'Gọi cho bố', '2027-03-11T20:30'],
    ['nhac toi mai 8h di kham', 'Di kham', '2027-03-11T08:00'],
    ['nhắc tôi trả 500k cho Nam lúc chín giờ sáng thứ sáu', 'Trả 500k cho Nam', '2027-03-12T09:00'],
  ])('sets %j', async (text, title, start) => {
    expect((await sendMessages(text)).actions).toEqual([
      { type: 'set_reminder', title, start, allDay: false, repeat: 'none' },
    ]);
  });

  it.each([
    ['remind me every day at 8am to stretch', 'daily', ['2027-03-11T08:00']],
    [
      'remind me every monday and thursday at 7pm to run',
      'weekly',
      ['2027-03-15T19:00', '2027-03-11T19:00'],
    ],
    ['nhắc tôi đóng tiền nhà ngày 5 hàng tháng', 'monthly', ['2027-04-05T00:00']],
    ['nhắc tôi sinh nhật mẹ 12/8 hằng năm', 'yearly', ['2027-08-12T00:00']],
  ])('repeats %j', async (text, repeat, starts) => {
    expect((await sendMessages(text)).actions).toMatchObject(
      starts.map(start => ({ start, repeat }))
    );
  });

  it.each([
    ['remind me on feb 30 at 9am to call', 'askDateTime'],
    ['remind me today at 9am to call', 'askDateTime'],
    ['remind me every other friday to call', 'askRephrase'],
  ])('asks about %j', async (text, messageKey) => {
    expect(await sendMessages(text)).toMatchObject({ reply: { messageKey }, actions: [] });
  });
});

describe('events', () => {
  it.each([
    ['meeting with Lan tmrw 2-4pm', 'Meeting with Lan', '2027-03-11T14:00', '2027-03-11T16:00'],
    ['dinner with Sarah friday at 7', 'Dinner with Sarah', '2027-03-12T19:00', null],
    ['standup tomorrow 9am for 30 minutes', 'Standup', '2027-03-11T09:00', '2027-03-11T09:30'],
    ['add vacation from may 3 to may 7', 'Vacation', '2027-05-03T00:00', '2027-05-07T00:00'],
    ['put yoga on my calendar for sunday at noon', 'Yoga', '2027-03-14T12:00', null],
    ['tối mai 7h ăn tối với Mai', 'Ăn tối với Mai', '2027-03-11T19:00', null],
    ['t6 tuần sau 19h sinh nhật Hà', 'Sinh nhật Hà', '2027-03-19T19:00', null],
    ['hop tu 9h den 11h sang mai', 'Hop', '2027-03-11T09:00', '2027-03-11T11:00'],
  ])('adds %j', async (text, title, start, end) => {
    expect((await sendMessages(text)).actions).toMatchObject([
      { type: 'add_event', title, start, end },
    ]);
  });
});

it.each([
  ['3h chiều nhắc tôi cuộc họp lúc 5h', { title: 'Cuộc họp lúc 5h', start: '2027-03-10T15:00' }],
  ['mai nhắc tôi đặt vé cho thứ bảy', { title: 'Đặt vé cho thứ bảy', start: '2027-03-11T00:00' }],
])('takes the time before the request in %j', async (text, reminder) => {
  expect((await sendMessages(text)).actions).toMatchObject([reminder]);
});

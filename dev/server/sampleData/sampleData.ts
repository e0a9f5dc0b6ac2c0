import {
  SINGLETON_IDS,
  type CalendarEvent,
  type DrinkLog,
  type DrinkType,
  type Memory,
  type Relationship,
  type RepeatRule,
  type TimeOfDay,
} from '@homnay/contracts';
import {
  addCalendarDays,
  addLocalMinutes,
  calculateDrinkContent,
  joinDateTime,
} from '@homnay/core';

import type { RecordSet } from '../contracts';
import { listRecentDates, selectText, type SampleContext, type SampleText } from './context';
import { buildBudgets, buildTransactions, buildWallets } from './finance';

const DRINK_HISTORY_DAY_COUNT = 30;
const RELATIONSHIP_DAY_OFFSET = -411;

const DAILY_DRINKS: [time: TimeOfDay, drinkType: DrinkType, volumeMl: number][] = [
  ['06:45', 'water', 500],
  ['07:30', 'coffee', 240],
  ['09:00', 'water', 500],
  ['12:30', 'tea', 300],
  ['15:00', 'water', 500],
  ['18:30', 'juice', 250],
  ['20:30', 'water', 500],
];
/** How many of `DAILY_DRINKS` each day has, from today backwards and repeating. */
const DAILY_DRINK_COUNTS = [3, 7, 6, 7, 5, 7, 4, 6];

const EVENTS: [title: SampleText, dayOffset: number, time: TimeOfDay, repeat: RepeatRule][] = [
  [['Team meeting', 'Họp nhóm'], -14, '09:30', 'weekly'],
  [['Dentist', 'Khám răng'], 0, '15:00', 'none'],
  [['Dinner with Linh', 'Ăn tối với Linh'], 2, '19:00', 'none'],
  [['Yoga class', 'Lớp yoga'], -10, '18:00', 'weekly'],
  [['Pay the internet bill', 'Đóng tiền mạng'], 8, '20:00', 'monthly'],
];

const MEMORIES: [title: SampleText, dayNumber: number, milestone: boolean][] = [
  [['First date', 'Buổi hẹn đầu tiên'], 1, true],
  [['Weekend in Da Lat', 'Cuối tuần ở Đà Lạt'], 148, false],
  [['Moved in together', 'Dọn về sống chung'], 380, true],
];

function buildDrinkLogs(context: SampleContext): DrinkLog[] {
  return listRecentDates(context, DRINK_HISTORY_DAY_COUNT).flatMap((date, dayOffset) =>
    DAILY_DRINKS.slice(0, DAILY_DRINK_COUNTS[dayOffset % DAILY_DRINK_COUNTS.length]).map(
      ([time, drinkType, volumeMl], index) => ({
        drinkType,
        volumeMl,
        loggedAt: joinDateTime(date, time),
        ...calculateDrinkContent(drinkType, volumeMl),
        id: `sample-${date}-${index}`,
      })
    )
  );
}

function buildEvents(context: SampleContext): CalendarEvent[] {
  return EVENTS.map(([title, dayOffset, time, repeat], index) => {
    const start = joinDateTime(addCalendarDays(context.today, dayOffset), time);
    return {
      id: `sample-${index}`,
      title: selectText(context, title),
      start,
      end: addLocalMinutes(start, 60),
      allDay: false,
      repeat,
      repeatUntil: null,
      reminderMin: 30,
      exceptions: [],
    };
  });
}

function buildRelationship({ today }: SampleContext): Relationship {
  const startDate = addCalendarDays(today, RELATIONSHIP_DAY_OFFSET);
  return { id: SINGLETON_IDS.relationship, partnerName: 'Linh', startDate, notify: true };
}

function buildMemories(context: SampleContext): Memory[] {
  return MEMORIES.map(([title, dayNumber, milestone], index) => ({
    id: `sample-${index}`,
    relationshipId: SINGLETON_IDS.relationship,
    title: selectText(context, title),
    date: addCalendarDays(context.today, RELATIONSHIP_DAY_OFFSET + dayNumber - 1),
    note: '',
    photoUrl: null,
    milestone,
  }));
}

/** Ids are deterministic, so storing the result twice creates no duplicates. */
export function buildSampleData(context: SampleContext): RecordSet {
  return {
    wallet: buildWallets(context),
    transaction: buildTransactions(context),
    budget: buildBudgets(context),
    drinkLog: buildDrinkLogs(context),
    event: buildEvents(context),
    relationship: [buildRelationship(context)],
    memory: buildMemories(context),
  };
}

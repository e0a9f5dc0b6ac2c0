import type { Language } from '@homnay/contracts';

import { anyOf, pattern } from '../text';
import {
  COURTESY,
  FOR_ME,
  LOG_VERB,
  REQUEST_START,
  SPEAKER,
  TRAILING_REQUEST,
  VIETNAMESE_OBJECT,
} from './fillers';

/** Titles of entries that the user did not name. */
export const DEFAULT_TITLES = {
  alarm: { en: 'Alarm', vi: 'Báo thức', es: 'Alarma', fr: 'Alarme' },
  reminder: { en: 'Reminder', vi: 'Lời nhắc', es: 'Recordatorio', fr: 'Rappel' },
  event: { en: 'Event', vi: 'Sự kiện', es: 'Evento', fr: 'Événement' },
} satisfies Record<string, Record<Language, string>>;

const SCHEDULING_VERB = anyOf`add, set(?: up)?, setup, create, make(?: sure)?, put(?: in| down)?,
  schedule, book, plan, arrange, organi[sz]e, enter, insert, save, mark(?: down)?, note(?: down)?,
  pencil in, place, include, block(?: off| out)?, update, new,
  (?:turn on|start|ring|sound|activate|bật|cho ${SPEAKER})(?= (?:an? |my |1 )?(?:new )?(?:alarm|báo thức|lời nhắc)),
  give me, send me, (?:(?:i )?(?:need|want|would like)|id like)(?! to), thêm, đặt, tạo, lên, lập,
  thiết lập, cài(?: đặt)?, xếp, sắp xếp, ghi(?: chú| lại)?, lưu, đánh dấu, cập nhật, bổ sung, đưa,
  gửi(?= cho ${SPEAKER} ), hẹn(?= 1| lịch| giờ), ${SPEAKER} (?:cần|muốn)`;

/** The words of a scheduling request before its subject. */
export const SCHEDULING_PREFIX = pattern`(?<=^(?:(?:on|at|§|please)[ ,]{1,2}){1,6})(?:add|schedule|set|create|put)
 |${REQUEST_START}(?:${SCHEDULING_VERB}(?: ${FOR_ME})?
  )?(?: ?1(?= (?!giờ|tiếng|tháng|[ap]m)))?`;

export const ALARM = anyOf`alarms?(?: clock)?(?: set)?, wake[ -]up call, wake (?:me|us)(?: up)?,
  get me up, (?:wake|get) up, (?:im|i am|be) (?:up|awake), be woken, thức dậy,
  (?:đồng hồ |chuông )?báo thức, chuông(?: báo)?(?! cửa| báo thức),
  đánh thức(?: ${VIETNAMESE_OBJECT})?(?: dậy)?, (?:gọi|kêu) ${VIETNAMESE_OBJECT} (?:thức )?dậy`;

/** Asks for a reminder wherever it stands. */
const REMINDER_VERB = anyOf`remind(?: me| us)?, be (?:reminded|notified|alerted|woken(?: up)?),
  (?:help me|dont want to) (?:remember|forget)(?= to), (?:notify|alert|ping|nudge|warn|buzz) me,
  (?:dont|do not) (?:let me )?forget, ^remember to, i (?:need|have) to remember,
  wake (?:me|us)(?: up)?, get me up, (?<=i (?:want|need|have) to )(?:wake|get|be) up,
  give me a heads[ -]up, make sure i(?! am), have an? (?:reminder|alarm) (?:go off|ring|set),
  (?<=make )sure (?:im|i am) (?:up|awake), tell me(?= to), let me know(?= at| to| in),
  (?<=(?:cần|muốn|phải) )(?:thức )?dậy,
  nhắc(?: nhở| lại)?(?: cho| giúp| giùm)? ${VIETNAMESE_OBJECT}, ${REQUEST_START}nhắc(?: nhở)?,
  (?<=(?:nữa|mai|nay|nhớ|\dh|\dh\d\d) )nhắc, đừng (?:để ${SPEAKER} )?quên,
  (?:thông )?báo (?:cho )?${SPEAKER}(?! biết), đánh thức ${VIETNAMESE_OBJECT}(?: dậy)?,
  (?:gọi|kêu) ${VIETNAMESE_OBJECT} (?:thức )?dậy`;

const REMINDER_NOUN = anyOf`(?:new )?(?:reminders?|alert|notification)(?: set)?, ${ALARM},
  (?:lời|lịch) nhắc(?: nhở)?(?: mới)?, nhắc nhở, cảnh báo, thông báo, báo động, hẹn giờ`;

export const REMINDER_WORD = pattern`${REMINDER_VERB}|${REMINDER_NOUN}`;

export const REMINDER_REQUEST = pattern`${REMINDER_VERB}
  |${REQUEST_START}(?:${SCHEDULING_VERB} (?:\S+ ){0,5}|an? )?${REMINDER_NOUN}
  |(?:set|add|create|đặt|tạo) (?:an? |1 )?${REMINDER_NOUN}|^(?:\S+ ){1,3}(?:alarm|reminder)$`;

const CALENDAR = anyOf`calendar, schedule, agenda, diary, planner,
  (?<!du )lịch(?: trình| biểu| làm việc)?(?! sử| sự(?! kiện))`;

/** Words that name the calendar or an entry of it, which a title leaves out. */
export const CALENDAR_WORD = anyOf`(?:(?:add|put) (?:it|this|that) (?:to|on|in) )?(?:my |the |our )?${CALENDAR}(?: entry| event| item| của ${SPEAKER})?,
  (?<=(?:^|§ |an? |this ))(?:new |recurring |repeating )?event, sự kiện(?: mới| này)?,
  thêm(?= vào lịch), (?<=(?:§|lịch) )không\W*$`;

/** Occasions that belong in a calendar. */
const OCCASION = anyOf`meetings?, appointments?, events?, interview, conference, party, birthday,
  anniversary, wedding, exams?, deadline, presentation, workshop, seminar, webinar, stand-?up,
  check-?up, ceremony, graduation, reunion, offsite, recital, funeral,
  (?:lunch|dinner|breakfast|brunch|coffee|call|date|drinks) with,
  (?:cuộc|buổi|lịch|đi|có) (?:họp|hẹn|gặp), họp(?! sữa| bánh| cơm), hẹn, sự kiện, phỏng vấn,
  hội (?:nghị|thảo), tiệc, sinh nhật, đám (?:cưới|giỗ|hỏi), ăn cưới, giỗ (?:ông|bà|cụ), liên hoan,
  tất niên, thuyết trình, lễ tốt nghiệp, hạn (?:nộp|chót)`;

/** Activities that are events when they come with a future day or time. */
const ACTIVITY = anyOf`dentist, doctors?, dr, vet, therapy, physio, haircut, massage, gym, yoga,
  pilates, workout, practice, training, class, lesson, lecture, session, call, meet, sync, review,
  demo, lunch, dinner, breakfast, brunch, drinks, date, movie, concert, game, match, show, flight,
  trip, vacation, holiday, visit, picnic, bbq, tennis, football, soccer, golf, swimming, church,
  club, pick up, nha sĩ, bác sĩ, khám, tiêm, cắt tóc, tập, học, lớp, thi, gặp, gọi, đón, thăm,
  ăn (?:sáng|trưa|tối), bữa (?:sáng|trưa|tối), nhậu, xem phim, đá (?:bóng|banh), cầu lông, bơi,
  chuyến (?:bay|đi), bay, công tác, du lịch, về quê, đi (?:chơi|cà phê|cafe|ăn),
  buổi (?!sáng|trưa|chiều|tối)\w+`;

export const EVENT_NOUN = pattern`${OCCASION}|${ACTIVITY}`;

export const EVENT_REQUEST = pattern`${REQUEST_START}(?:schedule|pencil in|block (?:off|out)|keep .{1,40} free|đánh dấu|mark
  |(?:event|calendar|sự kiện|lịch)(?= ?:)
  |(?!i |id |${SPEAKER} |new )${SCHEDULING_VERB} .{0,200}?(?<!\w)(?:${CALENDAR}|${OCCASION})
  |${SCHEDULING_VERB} (?:an? |1 )?(?:\w+ )?${OCCASION})
  |(?:to|on|in|into|vào|lên) (?:my |the |our )?${CALENDAR}`;

export const BOOKING_REQUEST = pattern`${REQUEST_START}(?:set(?: up)?|book(?: me in for)?|đặt) (?:an? |1 |my )?(?:\w+ )?
  (?!flight|trip|chuyến|bay|movie)${ACTIVITY}`;

/** A command about something that exists, such as `drop the lunch` or `run my vacuum`. */
export const OBJECT_COMMAND = pattern`${REQUEST_START}(?!(?:${COURTESY}|${EVENT_NOUN}|${SCHEDULING_VERB}
  |\w+ing|\w*day|tomorrow|tonight|on|at|in|its|got|see|attend|take) )[a-z]+ (?:the|my|our|all|that)(?! \d| \w*day)`;

/** Asks to add something, which is an event if it has a future day or time. */
export const ADDITION_REQUEST = pattern`${REQUEST_START}(?:add|put|plan|set up|create|arrange|thêm|tạo|sắp xếp)
  |${BOOKING_REQUEST}`;

const MEMORY_NOUN = anyOf`memory(?! card| stick| foam), memories, milestones?, moment, kỷ niệm,
  cột mốc, dấu mốc, khoảnh khắc, ký ức`;

const MEMORY_VERB = anyOf`${LOG_VERB}, create, make, keep, store, mark, capture, new, tạo,
  đánh dấu, ghi nhớ`;

export const MEMORY_REQUEST = pattern`${REQUEST_START}(?:${MEMORY_VERB} (?:\S+ ){0,4})?${MEMORY_NOUN}
  |(?:as|to|in|into|vào|làm|thành) (?:an? |our |my |the |1 )?(?:\w+ )?${MEMORY_NOUN}
  |^hôm (?:nay|qua) (?:là )?kỷ niệm(?=.*${TRAILING_REQUEST})
  |${MEMORY_VERB} (?:this |that |an? |1 )?${MEMORY_NOUN}
  |${REQUEST_START}(?:remember|ghi nhớ)(?= today| (?:this|the) day| .{0,40}(?:we|our|2 đứa|(?:bọn|tụi|chúng) mình) )`;

/** Words that ask for a memory, which its title leaves out. */
export const MEMORY_WORD = pattern`${REQUEST_START}(?:${MEMORY_VERB}|remember)(?: this| ${FOR_ME})?
  |${TRAILING_REQUEST}
  |(?:${MEMORY_VERB} (?:(?:it|this|that|as|a|làm|thành|vào) ){0,3})?
  (?:(?:our|1|new|couple|couples|relationship|special|love|sweet) ){0,3}${MEMORY_NOUN}(?: mới| đẹp| này)?`;

/** Milestones of a relationship, which are memories even without a request. */
export const MILESTONE = anyOf`our 1st (?:date|kiss|trip|home|apartment),
  we (?:celebrated|got (?:engaged|married)|moved in together|1st met), (?:he|she|i) proposed, nụ hôn đầu,
  hẹn hò (?:lần )?đầu, cầu hôn, đính hôn, dọn về ở chung`;

export const MILESTONE_NOUN = anyOf`milestones?, cột mốc, dấu mốc`;

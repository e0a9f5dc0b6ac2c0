import { expect, it } from 'vitest';

import { sendMessages } from '../../../test/conversation';

it.each([
  ['add a memory: our first kiss on feb 14 2024', 'Our first kiss', '2024-02-14', true],
  ['remember that we went to Paris on june 5', 'Went to Paris', '2026-06-05', false],
  ['we got engaged yesterday', 'Got engaged', '2027-03-09', true],
  ['lưu kỷ niệm đi Đà Nẵng 30/4 năm ngoái', 'Đi Đà Nẵng', '2026-04-30', false],
])('saves the memory %j', async (text, title, date, milestone) => {
  expect((await sendMessages(text)).actions).toEqual([
    { type: 'add_memory', title, date, note: '', milestone },
  ]);
});

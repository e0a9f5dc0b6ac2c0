import { expect, it } from 'vitest';

import { isPass } from './scoring';

const prediction = {
  outcome: 'actions',
  actions: [{ type: 'add_event', title: 'Họp nhóm', start: '2027-03-11' }],
};

it.each([
  [true, [{ type: 'add_event', titleContains: 'HỌP'.normalize('NFD') }]],
  [true, [{ start: ['2027-03-11', '2027-03-12'] }]],
  [false, [{ start: '2027-03-11T00:00' }]],
  [false, [{ titleContains: 'hop' }]],
  [false, [{}, {}]],
  [false, []],
])('isPass returns %s for the expected actions %j', (expected, actions) => {
  expect(isPass(prediction, { outcome: 'actions', actions })).toBe(expected);
});

import { buildConversation } from '../../testing/inboxBuilders';
import { countExcessCharacters, getReplyWindow } from './replyRules';

const NOW_MS = Date.parse('2027-01-11T10:00:00+09:00');

test.each([
  [null, { status: 'open' }],
  ['2027-01-11T13:01:00+09:00', { status: 'open' }],
  ['2027-01-11T13:00:00+09:00', { status: 'closing', remainingMinutes: 180 }],
  ['2027-01-11T10:00:01+09:00', { status: 'closing', remainingMinutes: 1 }],
  ['2027-01-11T10:00:00+09:00', { status: 'closed' }],
])('a window that ends at %s is %o at 10:00', (replyWindowEndsAt, expected) => {
  expect(getReplyWindow(buildConversation({ replyWindowEndsAt }), NOW_MS)).toEqual(expected);
});

test.each([
  ['가', 333, 'utf8Bytes', 0],
  ['가', 335, 'utf8Bytes', 2],
  ['🎂', 251, 'utf8Bytes', 1],
  ['é', 501, 'utf8Bytes', 1],
  ['🎂', 1000, 'characters', 0],
  ['가', 1001, 'characters', 1],
])('%s × %i exceeds 1,000 %s by %i characters', (character, count, unit, expected) => {
  expect(countExcessCharacters(character.repeat(count), { maxLength: 1000, unit })).toBe(expected);
});

import { formatPhone, matchesPhone, parseMobilePhone } from './phone';

test.each([
  '01055500142',
  '010-5550-0142',
  '010.5550.0142',
  '+82 10 5550 0142',
  '+82 (0)10-5550-0142',
  '821055500142',
  '０１０－５５５０－０１４２',
  '\u202A010\u20115550\u20110142\u202C',
])('parses the mobile number %j', text => {
  expect(parseMobilePhone(text)).toBe('+821055500142');
});

test.each([
  '',
  '010-555-0142',
  '010-5550-01422',
  '02-555-0142',
  '+1 415 555 0142',
  '010-5550-014a',
])('rejects %j as a mobile number', text => {
  expect(parseMobilePhone(text)).toBeNull();
});

test.each([
  ['+821055500142', '010-5550-0142'],
  ['+8225550142', '02-555-0142'],
  ['+82315550142', '031-555-0142'],
  ['+8250713550142', '0507-1355-0142'],
  ['+8215880142', '1588-0142'],
])('formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each(['0142', '010-5550', '+82 10 5550 0142'])('finds a phone by %j', query => {
  expect(matchesPhone('+821055500142', query)).toBe(true);
});

test.each(['', '-', 'Kim', '9999'])('does not find a phone by %j', query => {
  expect(matchesPhone('+821055500142', query)).toBe(false);
});

import { parseShopPhone } from './shopPhone';

test.each([
  ['010-5550-0142', '+821055500142'],
  ['02-555-0142', '+8225550142'],
  ['070-5550-0142', '+827055500142'],
  ['1588-0142', '+8215880142'],
  ['0507-1355-0142', '+8250713550142'],
])('parses the shop phone %s', (text, expected) => {
  expect(parseShopPhone(text)).toBe(expected);
});

test.each(['', '1234', '+1 415 555 0142'])('rejects %j as a shop phone', text => {
  expect(parseShopPhone(text)).toBeNull();
});

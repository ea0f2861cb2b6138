import { webAddressIn } from './webAddressIn';

test.each([
  ['https://shop.example/opal?size=6', 'https://shop.example/opal?size=6'],
  ['Look at this: HTTP://shop.example/Opal.', 'http://shop.example/Opal'],
  [' www.shop.example/opal ', 'https://www.shop.example/opal'],
  ['The shop on the corner', undefined],
  ['No. 4.5', undefined],
  ['tel:5550100', undefined],
  ['file:///photos/a.jpg', undefined],
  ['ftp://shop.example', undefined],
  ['sms:5550100?body=https://shop.example', undefined],
  ['sales@shop.example', undefined],
  [undefined, undefined],
])('the web address in “%s” is %s', (text, address) => {
  expect(webAddressIn(text)).toBe(address);
});

import { formatPhone, isWebLink, phoneLink } from './links';

test.each(['https://example.com', "HTTP://shop.example.com:8080/joe's?a=1#b"])(
  '%s opens',
  (link) => {
    expect(isWebLink(link)).toBe(true);
  },
);

test.each([
  null,
  '',
  'example.com',
  'javascript:alert(1)',
  'intent://x.y',
  'https://',
  'https://a b.com',
  'https://bank.example@evil.example',
])('%j does not open', (link) => {
  expect(isWebLink(link)).toBe(false);
});

test('a US number is shown and dialed alike however it was written', () => {
  for (const phone of ['+17035550142', '703.555.0142', '1 (703) 555-0142']) {
    expect([formatPhone(phone), phoneLink(phone)]).toEqual(['(703) 555-0142', 'tel:+17035550142']);
  }
  expect(phoneLink('ask at the counter')).toBeNull();
});

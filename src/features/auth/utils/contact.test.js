import { formatContact, getContactErrorCode } from './contact';

it.each([
  '0532 123 45 67',
  '532 123 45 67',
  '(0532) 123-45-67',
  '+90 532 123 45 67',
  '+49 1512 3456789',
  'Name@Example.com',
])('accepts %j', text => {
  expect(getContactErrorCode(text)).toBeNull();
});

it.each([
  ['0532 123 45 6', 'phone_invalid'],
  ['name.example.com', 'email_invalid'],
  ['name@example', 'email_invalid'],
])('refuses %j with code=%s', (text, expected) => {
  expect(getContactErrorCode(text)).toBe(expected);
});

it('groups the digits of a phone number', () => {
  expect(formatContact('+905321234567')).toBe('+90 532 123 45 67');
});

import { displayNameFormSchema, emailFormSchema, extractCode } from './accountForms';

test('an email ignores case and spaces', () => {
  expect(emailFormSchema.parse({ email: ' Nurse@ Example.com ' })).toEqual({
    email: 'nurse@example.com',
  });
});

test('a pasted display name loses its line breaks', () => {
  expect(displayNameFormSchema.parse({ displayName: ' Sam\n\tLee ' })).toEqual({
    displayName: 'Sam Lee',
  });
});

test.each([
  ['012', '012'],
  [' 012 345\n', '012345'],
  ['012-345', '012345'],
  ['0123456', '012345'],
  ['09:41 Your Rotalift sign-in code is 012345 It works once, within 10 minutes.', '012345'],
])('extracts the code from %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

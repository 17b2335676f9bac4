import { createFeeSchema } from './feeSchema';

const feeSchema = createFeeSchema('tr');

it('converts empty text to null', () => {
  expect(feeSchema.parse(' ')).toBeNull();
});

it.each([
  ['1,500', 'feeAmbiguous'],
  ['-5', 'feeInvalid'],
  ['abc', 'feeInvalid'],
  ['0', 'feeZero'],
  ['1.000.001', 'feeTooLarge'],
])('refuses %j with the cause %s', (text, expectedCause) => {
  const [issue] = feeSchema.safeParse(text).error.issues;

  expect(issue.message).toBe(`profile:validation.${expectedCause}`);
});

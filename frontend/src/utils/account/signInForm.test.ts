import { extractCodeDigits } from './signInForm';

it.each([
  ['Latin', '120 459'],
  ['Arabic', '١٢٠٤٥٩'],
  ['Persian', '۱۲۰۴۵۹'],
  ['full-width', '１２０４５９'],
])('reads a code in %s digits', (_script, text) => {
  expect(extractCodeDigits(text)).toBe('120459');
});

import { partnerFormSchema } from './renamePartner';

it.each([
  ['  ', 'Enter a name'],
  ['Silva, João', 'Enter one name, without a comma'],
  ['x'.repeat(61), 'Use at most 60 characters'],
])('rejects the name "%s"', (name, expectedMessage) => {
  expect(partnerFormSchema.safeParse({ name }).error.issues[0].message).toBe(expectedMessage);
});

import { buildBreak, buildPromotion } from '@test/builders/belt';

import { breakFormSchema, earlierMatTimeFormSchema, promotionFormSchema } from './beltForms';

it.each(['2999-01-01', '0026-01-01'])('rejects a promotion on %s', (date) => {
  const { error } = promotionFormSchema.safeParse(buildPromotion(date));

  expect(error.issues).toMatchObject([{ path: ['date'] }]);
});

it('rejects a break that ends before it starts', () => {
  const { error } = breakFormSchema.safeParse(buildBreak('2026-07-02', '2026-07-01'));

  expect(error.issues).toMatchObject([{ path: ['endDate'] }]);
});

it.each([
  ['350', 350],
  ['٣٥٠', 350],
  ['', 0],
])('parses the earlier hours "%s" as %i', (hours, expectedHours) => {
  expect(earlierMatTimeFormSchema.parse({ hours })).toEqual({ hours: expectedHours });
});

it.each(['-1', '1.5', '50001'])('rejects the earlier hours "%s"', (hours) => {
  expect(earlierMatTimeFormSchema.safeParse({ hours }).success).toBe(false);
});

import * as z from 'zod/mini';

// A missing value, or one that only a later version of the app accepts, reads as the default.
const preferencesSchema = z.object({
  /** Sessions a week. 0 means no goal. */
  weeklyGoal: z.catch(z.int().check(z.nonnegative()), 3),
  weekStartsOn: z.catch(z.literal([0, 1, 2, 3, 4, 5, 6]), 1),
  /** Mat time from before the first journal entry. */
  earlierMatMinutes: z.catch(z.int().check(z.nonnegative()), 0),
});

export type Preferences = z.output<typeof preferencesSchema>;

export function parsePreferences(storedValues: Record<string, unknown>): Preferences {
  return preferencesSchema.parse(storedValues);
}

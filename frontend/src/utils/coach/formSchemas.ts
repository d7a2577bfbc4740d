import * as z from 'zod/mini';

import { BELTS, MAX_CURRICULUM_LESSONS, MAX_CURRICULUM_SLOTS } from '@/constants/coach';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

import { createRequiredTextSchema, createTextSchema, daySchema } from '../fieldSchemas';
import { entryFormSchema } from '../journal/entryForm';
import { blocksSchema } from '../timer/blocks';

export const LESSON_LIMIT_MESSAGE = `A curriculum takes at most ${MAX_CURRICULUM_LESSONS} lessons`;

const nullableStringSchema = z.nullable(z.string());
const multilineSchema = createTextSchema(MAX_MULTILINE_LENGTH);

export const trainerFormSchema = z.object({
  name: createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Enter the trainer’s name'),
  belt: z.enum(BELTS),
  notes: multilineSchema,
});

export const slotFormSchema = z.object({
  title: createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Give the class a title'),
  weekdays: z.array(z.int()).check(z.minLength(1, 'Choose at least one day')),
  startTime: entryFormSchema.shape.time,
  durationMin: entryFormSchema.shape.durationMin,
  trainerId: nullableStringSchema,
  lessonPlanId: nullableStringSchema,
  requiresLesson: z.boolean(),
  /** The first day of a new class, or the day from which an edit applies. */
  fromDate: daySchema,
  /** Applies an edit to the same class on its other weekdays. */
  includesSiblings: z.boolean(),
});

export const lessonPlanFormSchema = z.object({
  title: createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Give the lesson a title'),
  focus: createTextSchema(MAX_SINGLE_LINE_LENGTH),
  body: multilineSchema,
  blocks: blocksSchema,
  plannedFor: z.nullable(daySchema),
  /** The classes that take this plan as their own lesson. */
  classIds: z.array(z.string()),
});

export const taughtClassFormSchema = z.object({
  trainer: z.object({ trainerId: nullableStringSchema, trainerName: nullableStringSchema }),
  lesson: z.object({
    lessonPlanId: nullableStringSchema,
    lessonTitle: nullableStringSchema,
    lessonFocus: nullableStringSchema,
    lessonBody: nullableStringSchema,
  }),
  notes: multilineSchema,
});

/** Returns one title for each line of `text`, without the marker of a pasted list. */
export function parseLessonTitles(text: string): string[] {
  return text
    .split(/[\r\n\u2028]/)
    .map((line) => line.trim().replace(/^(?:[-*•]|\d+[.)])\s+/, ''))
    .filter(Boolean);
}

const curriculumFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Give the curriculum a name'),
  lessonPlanIds: z.array(z.string()),
  /** The titles of the plans to create and append, one a line. */
  newTitles: z
    .string()
    .check(
      z.refine(
        (text) => parseLessonTitles(text).every(({ length }) => length <= MAX_SINGLE_LINE_LENGTH),
        `Use at most ${MAX_SINGLE_LINE_LENGTH} characters for each title`,
      ),
    ),
  slotIds: z
    .array(z.string())
    .check(z.maxLength(MAX_CURRICULUM_SLOTS, `Choose at most ${MAX_CURRICULUM_SLOTS} classes`)),
  startDate: daySchema,
  repeats: z.boolean(),
});

export function countLessons({
  lessonPlanIds,
  newTitles,
}: Pick<CurriculumFormValues, 'lessonPlanIds' | 'newTitles'>): number {
  return lessonPlanIds.length + parseLessonTitles(newTitles).length;
}

export const curriculumFormSchema = curriculumFieldsSchema.check(
  z.refine((values) => countLessons(values) > 0, {
    path: ['newTitles'],
    error: 'Add at least one lesson',
  }),
  z.refine((values) => countLessons(values) <= MAX_CURRICULUM_LESSONS, {
    path: ['newTitles'],
    error: LESSON_LIMIT_MESSAGE,
  }),
);

export const closureFormSchema = z
  .object({
    startDate: daySchema,
    endDate: daySchema,
    reason: createTextSchema(MAX_SINGLE_LINE_LENGTH),
  })
  .check(
    z.refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: 'The last day can’t be before the first',
    }),
  );

export type CurriculumFormValues = z.input<typeof curriculumFieldsSchema>;
export type ClosureFormValues = z.input<typeof closureFormSchema>;
export type TrainerFormValues = z.input<typeof trainerFormSchema>;
export type SlotFormValues = z.input<typeof slotFormSchema>;
export type ValidSlotFormValues = z.output<typeof slotFormSchema>;
export type LessonPlanFormValues = z.input<typeof lessonPlanFormSchema>;
export type TaughtClassFormValues = z.input<typeof taughtClassFormSchema>;

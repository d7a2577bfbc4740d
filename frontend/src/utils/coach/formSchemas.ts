import * as z from 'zod/mini';

import { BELTS } from '@/constants/coach';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

import { createRequiredTextSchema, createTextSchema, daySchema } from '../fieldSchemas';
import { entryFormSchema } from '../journal/entryForm';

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
});

export const lessonPlanFormSchema = z.object({
  title: createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Give the lesson a title'),
  focus: createTextSchema(MAX_SINGLE_LINE_LENGTH),
  body: multilineSchema,
  plannedFor: z.nullable(daySchema),
  /** The classes in the week of `plannedFor` that take this plan. */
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

export type TrainerFormValues = z.input<typeof trainerFormSchema>;
export type SlotFormValues = z.input<typeof slotFormSchema>;
export type ValidSlotFormValues = z.output<typeof slotFormSchema>;
export type LessonPlanFormValues = z.input<typeof lessonPlanFormSchema>;
export type TaughtClassFormValues = z.input<typeof taughtClassFormSchema>;

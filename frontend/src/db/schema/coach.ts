import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Belt } from '@/constants/coach';
import type { TimerBlock } from '@/constants/timer';

import { syncColumns } from './syncColumns';

export const trainers = sqliteTable('trainer', {
  ...syncColumns,
  name: text('name').notNull(),
  belt: text('belt').$type<Belt>().notNull(),
  notes: text('notes').notNull(),
});

export const lessonPlans = sqliteTable('lesson_plan', {
  ...syncColumns,
  title: text('title').notNull(),
  focus: text('focus').notNull(),
  plannedFor: text('planned_for'),
  body: text('body').notNull(),
  blocks: text('blocks', { mode: 'json' }).$type<TimerBlock[]>().notNull().default([]),
  /** Derived on this device. */
  searchText: text('search_text').notNull(),
});

export const classSlots = sqliteTable('class_slot', {
  ...syncColumns,
  /** 1 is Monday and 7 is Sunday. */
  weekday: integer('weekday').notNull(),
  startTime: text('start_time').notNull(),
  durationMin: integer('duration_min').notNull(),
  title: text('title').notNull(),
  trainerId: text('trainer_id'),
  lessonPlanId: text('lesson_plan_id'),
  /** Null is unbounded. `utils/coach/slotVersions.ts` derives the days on which a slot applies. */
  startDate: text('start_date'),
  endDate: text('end_date'),
  requiresLesson: integer('requires_lesson', { mode: 'boolean' }).notNull().default(true),
});

/** Gives each of `slotIds` one of `lessonPlanIds` a week, in order, from `startDate`. */
export const curricula = sqliteTable('curriculum', {
  ...syncColumns,
  name: text('name').notNull(),
  lessonPlanIds: text('lesson_plan_ids', { mode: 'json' }).$type<string[]>().notNull(),
  slotIds: text('slot_ids', { mode: 'json' }).$type<string[]>().notNull(),
  startDate: text('start_date').notNull(),
  repeats: integer('repeats', { mode: 'boolean' }).notNull(),
});

export const gymClosures = sqliteTable('gym_closure', {
  ...syncColumns,
  startDate: text('start_date').notNull(),
  endDate: text('end_date').notNull(),
  reason: text('reason').notNull(),
});

/** Changes one date of a weekly slot. The id is `slotId:date`; a null link keeps the slot's. */
export const classOverrides = sqliteTable(
  'class_override',
  {
    ...syncColumns,
    slotId: text('slot_id').notNull(),
    date: text('date').notNull(),
    trainerId: text('trainer_id'),
    lessonPlanId: text('lesson_plan_id'),
    cancelled: integer('cancelled', { mode: 'boolean' }).notNull(),
    hasNoLesson: integer('has_no_lesson', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('class_override_date').on(table.date),
    index('class_override_cancelled').on(table.cancelled, table.date),
    index('class_override_lesson_plan_id').on(table.lessonPlanId, table.date),
  ],
);

/** The id is `slotId:date`. */
export const taughtClasses = sqliteTable(
  'taught_class',
  {
    ...syncColumns,
    slotId: text('slot_id'),
    date: text('date').notNull(),
    trainerId: text('trainer_id'),
    lessonPlanId: text('lesson_plan_id'),
    // A snapshot, so that history survives edits and deletions of the linked rows.
    classTitle: text('class_title').notNull(),
    startTime: text('start_time').notNull(),
    durationMin: integer('duration_min').notNull(),
    trainerName: text('trainer_name'),
    lessonTitle: text('lesson_title'),
    lessonFocus: text('lesson_focus'),
    lessonBody: text('lesson_body'),
    notes: text('notes').notNull(),
    /** Derived on this device. */
    searchText: text('search_text').notNull(),
  },
  (table) => [
    index('taught_class_timeline').on(table.deleted, table.date, table.startTime, table.id),
    // Covers the coverage query, so that it never reads lesson text.
    index('taught_class_coverage').on(
      table.deleted,
      table.lessonFocus,
      table.lessonTitle,
      table.date,
      table.startTime,
      table.trainerId,
      table.trainerName,
    ),
    index('taught_class_lesson_plan_id').on(table.lessonPlanId, table.deleted, table.date),
    index('taught_class_trainer_id').on(table.trainerId, table.deleted, table.trainerName),
    index('taught_class_dirty').on(table.dirty, table.id),
  ],
);

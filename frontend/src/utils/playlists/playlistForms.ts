import { secondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';

import { MAX_MULTILINE_LENGTH, MAX_NAME_LENGTH } from '@/constants/limits';
import { GAMEPLAN_CATEGORIES } from '@/constants/playlists';

import type { PlaylistItem } from './playlist';
import {
  createIntegerTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../fieldSchemas';
import { formatSeconds } from '../numberFormat';

const MAX_START_MINUTES = 999;

export const playlistFormSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Give the playlist a name'),
  gameplanCategory: z.nullable(z.enum(GAMEPLAN_CATEGORIES)),
});

export type PlaylistFormValues = z.infer<typeof playlistFormSchema>;

interface ItemFormValues {
  note: string;
  minutes: string;
  seconds: string;
}

export type ItemAnnotation = Pick<PlaylistItem, 'note' | 'startSec'>;

/** An empty field counts as 0. */
function createTimePartSchema(unitName: string, max: number): z.ZodMiniType<number, string> {
  return z.pipe(
    z.string().check(z.overwrite((text) => text.trim() || '0')),
    createIntegerTextSchema(0, max, `${unitName} must be 0–${max}`),
  );
}

/** The start time must precede `durationSec`, where that is known. */
export function createItemFormSchema(
  durationSec: number | null,
): z.ZodMiniType<ItemAnnotation, ItemFormValues> {
  const fieldsSchema = z.object({
    note: createTextSchema(MAX_MULTILINE_LENGTH),
    minutes: createTimePartSchema('Minutes', MAX_START_MINUTES),
    seconds: createTimePartSchema('Seconds', secondsInMinute - 1),
  });
  return z
    .pipe(
      fieldsSchema,
      z.transform(({ note, minutes, seconds }) => ({
        note,
        startSec: minutes * secondsInMinute + seconds || null,
      })),
    )
    .check(
      z.refine(({ startSec }) => !durationSec || (startSec ?? 0) < durationSec, {
        path: ['minutes'],
        error: `This video ends at ${formatSeconds(durationSec ?? 0)}`,
      }),
    );
}

export function convertItemToFormValues({ note, startSec }: ItemAnnotation): ItemFormValues {
  if (!startSec) return { note, minutes: '', seconds: '' };
  return {
    note,
    minutes: String(Math.floor(startSec / secondsInMinute)),
    seconds: String(startSec % secondsInMinute),
  };
}

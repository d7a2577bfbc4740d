import { secondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';

import { INVALID_LINK_MESSAGE } from '@/constants/feed';
import { MAX_MULTILINE_LENGTH, MAX_NAME_LENGTH } from '@/constants/limits';
import { GAMEPLAN_CATEGORIES } from '@/constants/playlists';

import type { PlaylistItem } from './playlist';
import { parseYouTubeUrl } from '../feed/videoUrl';
import {
  createIntegerTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../fieldSchemas';
import { formatSeconds } from '../numberFormat';

const MAX_MINUTES = 999;

export const playlistFormSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Give the playlist a name'),
  gameplanCategory: z.nullable(z.enum(GAMEPLAN_CATEGORIES)),
});

export type PlaylistFormValues = z.infer<typeof playlistFormSchema>;

export const playlistNotesSchema = z.object({ notes: createTextSchema(MAX_MULTILINE_LENGTH) });

export const linkFormSchema = z.pipe(
  z.object({ text: createRequiredTextSchema(MAX_MULTILINE_LENGTH, 'Paste a YouTube link') }),
  z.transform(({ text }, context) => {
    const link = parseYouTubeUrl(text);
    if (link) return link;
    context.issues.push({
      code: 'custom',
      path: ['text'],
      input: text,
      message: INVALID_LINK_MESSAGE,
    });
    return z.NEVER;
  }),
);

type ItemFormValues = Record<
  'note' | 'startMinutes' | 'startSeconds' | 'endMinutes' | 'endSeconds',
  string
>;

export type ItemAnnotation = Pick<PlaylistItem, 'note' | 'startSec' | 'endSec'>;

/** An empty field counts as 0. */
function createTimePartSchema(unitName: string, max: number): z.ZodMiniType<number, string> {
  return z.pipe(
    z.string().check(z.overwrite((text) => text.trim() || '0')),
    createIntegerTextSchema(0, max, `${unitName} must be 0–${max}`),
  );
}

/** The clip must lie within `durationSec`, where that is known. */
export function createItemFormSchema(
  durationSec: number | null,
): z.ZodMiniType<ItemAnnotation, ItemFormValues> {
  const minutesSchema = createTimePartSchema('Minutes', MAX_MINUTES);
  const secondsSchema = createTimePartSchema('Seconds', secondsInMinute - 1);
  const fieldsSchema = z.object({
    note: createTextSchema(MAX_MULTILINE_LENGTH),
    startMinutes: minutesSchema,
    startSeconds: secondsSchema,
    endMinutes: minutesSchema,
    endSeconds: secondsSchema,
  });
  const durationError = `This video ends at ${formatSeconds(durationSec ?? 0)}`;
  return z
    .pipe(
      fieldsSchema,
      z.transform((fields) => ({
        note: fields.note,
        startSec: fields.startMinutes * secondsInMinute + fields.startSeconds || null,
        endSec: fields.endMinutes * secondsInMinute + fields.endSeconds || null,
      })),
    )
    .check(
      z.refine(({ startSec }) => !durationSec || (startSec ?? 0) < durationSec, {
        path: ['startMinutes'],
        error: durationError,
      }),
      z.refine(({ endSec }) => !durationSec || (endSec ?? 0) <= durationSec, {
        path: ['endMinutes'],
        error: durationError,
      }),
      z.refine(({ startSec, endSec }) => !endSec || endSec > (startSec ?? 0), {
        path: ['endMinutes'],
        error: 'The end must come after the start',
      }),
    );
}

/** Returns the texts of the minute and second fields, which are empty for a null `timeSec`. */
function splitTime(timeSec: number | null): [minutes: string, seconds: string] {
  if (!timeSec) return ['', ''];
  return [String(Math.floor(timeSec / secondsInMinute)), String(timeSec % secondsInMinute)];
}

export function convertItemToFormValues({
  note,
  startSec,
  endSec,
}: ItemAnnotation): ItemFormValues {
  const [startMinutes, startSeconds] = splitTime(startSec);
  const [endMinutes, endSeconds] = splitTime(endSec);
  return { note, startMinutes, startSeconds, endMinutes, endSeconds };
}

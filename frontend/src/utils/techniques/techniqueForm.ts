import * as z from 'zod/mini';

import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

import { getSpellingKey } from './spellings';
import { createTextSchema } from '../fieldSchemas';

export const techniqueFormSchema = z.object({
  name: createTextSchema(MAX_SINGLE_LINE_LENGTH).check(
    z.refine((name) => getSpellingKey(name) !== '', 'Enter a name'),
  ),
});

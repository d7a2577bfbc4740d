import type { Day as WeekdayIndex, Month as MonthIndex } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ptBR } from 'date-fns/locale/pt-BR';

import { normalizeCell } from './cellText';

const LOCALES = [enUS, de, es, fr, ptBR];
const MONTH_INDEXES: MonthIndex[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const WEEKDAY_INDEXES: WeekdayIndex[] = [0, 1, 2, 3, 4, 5, 6];
const NAME_WIDTHS = ['wide', 'abbreviated', 'short'] as const;
const NAME_FORMATS = LOCALES.flatMap(({ localize }) =>
  NAME_WIDTHS.map((width) => ({ localize, width })),
);

function normalizeName(name: string): string {
  return normalizeCell(name).replace('.', '');
}

/** Keys are normalised, in full and abbreviated: "february", "fevereiro", "fevr". */
export const MONTH_INDEX_BY_NAME = new Map(
  NAME_FORMATS.flatMap(({ localize, width }) =>
    MONTH_INDEXES.map((index) => [normalizeName(localize.month(index, { width })), index] as const),
  ),
);

/** Normalised, in full and abbreviated: "monday", "segunda-feira", "lun". */
export const WEEKDAY_NAMES = NAME_FORMATS.flatMap(({ localize, width }) =>
  WEEKDAY_INDEXES.map((index) => normalizeName(localize.day(index, { width }))),
);

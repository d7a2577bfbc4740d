import { HOUR_WORDS, MINUTE_WORDS, normalizeCell, SECOND_WORDS } from './cellText';
import type { DurationUnit } from './csvOptions';

export type ColumnRole =
  | 'date'
  | 'month'
  | 'year'
  | 'startTime'
  | 'meridiem'
  | 'endTime'
  | 'utcOffset'
  | 'duration'
  | 'category'
  | 'sessionType'
  | 'title'
  | 'checkbox'
  | 'categoryDuration'
  | 'status'
  | 'partner'
  | 'techniques'
  | 'landed'
  | 'conceded'
  | 'roundNumber'
  | 'result'
  | 'rounds'
  | 'eventName'
  | 'medal'
  | 'belt'
  | 'stripes'
  | 'promotionDate'
  | 'notes'
  | 'unknown'
  | 'ignored';

export interface Column {
  header: string;
  role: ColumnRole;
  /** The unit that the header names, as in "Duration (min)". */
  unit?: DurationUnit;
  /** One of the column's first cells. */
  sampleText?: string;
}

/** A cell that is not empty. */
export interface Cell {
  column: Column;
  text: string;
}

interface HeaderRule {
  role: ColumnRole;
  pattern: RegExp;
  /** The rule also applies when another column already has the role. */
  isRepeatable?: boolean;
}

const UNIT_WORDS = `${HOUR_WORDS}|${MINUTE_WORDS}|${SECOND_WORDS}`;
const UNIT_PATTERNS: [DurationUnit, RegExp][] = [
  ['hours', new RegExp(`\\b(${HOUR_WORDS})\\b`)],
  ['minutes', new RegExp(`\\b(${MINUTE_WORDS})\\b`)],
  ['seconds', new RegExp(`\\b(${SECOND_WORDS})\\b`)],
];
const UNIT_SUFFIX = `( in)?( (decimal )?(${UNIT_WORDS}|decimal)| h?h mm( ss)?)`;
const START_PATTERN = /^((start(s|ed)?|begins?|check(ed)? ?in) ?(time|at)?|time in|from)$/;
const CATEGORY_WORDS = 'gi|no ?gi|wrestling|mma|judo|open ?mat';
const QUALIFIER_PATTERN = /^(session|training|class|workout|activity|event|lesson) (?=\w\w)/;

// An earlier rule takes precedence, so "Date" is the date even beside "Timestamp" or "Day".
const HEADER_RULES: HeaderRule[] = [
  { role: 'date', pattern: /^(start )?dates?$/ },
  {
    role: 'date',
    pattern:
      /^(?!.*\b(end|birth|creat|updat|modif|book|join|expir|export|promot|award|rank|belt|added|logged|entered|submi)).*\bdate(time)?\b/,
  },
  { role: 'date', pattern: /^((when|what day)( (did|was) .+)?|datum|data|fecha)$/ },
  { role: 'date', pattern: /^(time ?stamp|date (added|logged|entered|submitted))$/ },
  { role: 'date', pattern: /^(day( of (the )?month)?|dd|dia|jour)$/ },
  { role: 'date', pattern: START_PATTERN },
  { role: 'date', pattern: /^tag$/ },
  { role: 'month', pattern: /^(month|mm|mes|mois|monat)$/ },
  { role: 'year', pattern: /^(year|yr|yy(yy)?|ano|annee|jahr)$/ },
  { role: 'startTime', pattern: START_PATTERN },
  {
    role: 'startTime',
    pattern: /^(time( of day| 24 ?h| h?h mm| local)?|hour|hora|horario|heure|uhrzeit)$/,
  },
  { role: 'meridiem', pattern: /^am (or )?pm$/ },
  {
    role: 'endTime',
    pattern: /^((end(s|ed)?|finish(ed)?|stop|check(ed)? ?out) ?(time|at)?|time out|to|until)$/,
  },
  { role: 'endTime', pattern: /^end date( ?time)?$/ },
  { role: 'utcOffset', pattern: /^((utc|gmt|time ?zone) )?offset$/ },
  {
    role: 'duration',
    pattern: new RegExp(
      '^((duration|dur|length|how long( did you train( for)?| was (it|(the |your )?(class|session)))?' +
        `|dauer|duracao|duracion|duree|(mat|elapsed) time)(${UNIT_SUFFIX})?` +
        `|time (spent|trained|on (the )?mats?)(${UNIT_SUFFIX})?|time${UNIT_SUFFIX}` +
        '|(mat )?(hrs|hours|mins?|minutes|seconds|horas|heures|stunden|minut(os|en))( trained| on (the )?mats?)?)$',
    ),
    isRepeatable: true,
  },
  // Beside another duration column, this is a running total.
  { role: 'duration', pattern: /^total (time|duration|hrs|hours|mins?|minutes)\b/ },
  { role: 'category', pattern: /^(category|[ck]ategori[ae]|modalidade?|gi (or )?no ?gi)$/ },
  {
    role: 'category',
    pattern:
      /^(style|discipline|(sport|exercise|activity) type|sport|(martial )?art|uniform|attire)$/,
  },
  { role: 'sessionType', pattern: /^((what )?(type|kind)( of \w+)?|format|tipo)$/ },
  {
    role: 'title',
    pattern:
      /^(class|session|training|workout|activity|exercise|event|lesson|program(me)?|course|title|subject|tags?|style|discipline|aula|treino|clase|cours|kurs)$/,
    isRepeatable: true,
  },
  {
    role: 'checkbox',
    pattern: new RegExp(`^(${CATEGORY_WORDS})( time)?(${UNIT_SUFFIX})?$`),
    isRepeatable: true,
  },
  {
    role: 'status',
    pattern:
      /^(record type|((attendance|booking|reservation|visit|check ?in) )?status|attended|attendance|present|trained)$/,
    isRepeatable: true,
  },
  {
    role: 'partner',
    pattern:
      /^((sparring |rolling )?(partner|opponent)( ?s| names?| \d)?|(\w+ed |who did you \w+ )?with|parceiros?|companeros?|partenaires?|trainingspartner)$/,
    isRepeatable: true,
  },
  { role: 'techniques', pattern: /^(technique( ?s)?|moves?)( learned| drilled| covered)?$/ },
  { role: 'landed', pattern: /^(landed|sub(mission)?s (landed|hit|given|for))$/ },
  {
    role: 'conceded',
    pattern:
      /^(caught (in|by|with)|(tapped|submitted) (to|by)|sub(mission)?s (conceded|received|against))$/,
  },
  { role: 'roundNumber', pattern: /^(round|match|(round|match|roll) (no|nr|num(ber)?))$/ },
  { role: 'result', pattern: /^((round|match) )?(result|outcome)$/ },
  { role: 'rounds', pattern: /^round details$/ },
  { role: 'eventName', pattern: /^(competition|tournament)$/ },
  { role: 'medal', pattern: /^medal$/ },
  { role: 'belt', pattern: /^(new )?(belt( rank| colou?r)?|rank)$/ },
  { role: 'stripes', pattern: /^(stripes?|degrees?)$/ },
  {
    role: 'promotionDate',
    pattern: /^((date )?(awarded|promoted)( on| at| date)?|(promotion|award|rank|belt) date)$/,
  },
  {
    role: 'notes',
    pattern:
      /^(notes?|comments?|description|details|remarks|summary|journal|memo|notas|observac(oes|iones)|remarques|notizen)$/,
    isRepeatable: true,
  },
];

/** "sessionDuration (min)" gives "duration min", and "Class name" gives "class". */
function normalizeHeader(header: string): string {
  return normalizeCell(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
    .replace(/ (name|utc|gmt)$/, '')
    .replace(QUALIFIER_PATTERN, '');
}

function findHeaderUnit(name: string): DurationUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}

export function identifyColumns(headers: string[]): Column[] {
  const columns = headers.map((header): Column & { name: string } => {
    const name = normalizeHeader(header);
    return { header, name, role: 'unknown', unit: findHeaderUnit(name) };
  });
  for (const { role, pattern, isRepeatable } of HEADER_RULES) {
    for (const column of columns) {
      if (column.role !== 'unknown' || !pattern.test(column.name)) continue;
      if (isRepeatable || findColumnIndex(columns, role) === -1) column.role = role;
    }
  }
  return columns.map(({ header, role, unit }) => ({ header, role, unit }));
}

export function findColumnIndex(columns: Column[], role: ColumnRole): number {
  return columns.findIndex((column) => column.role === role);
}

export function buildTitleCell(text: string): Cell {
  return { column: { header: '', role: 'title' }, text };
}

export function findCell(cells: Cell[], role: ColumnRole): Cell | undefined {
  return cells.find(({ column }) => column.role === role);
}

export function filterCells(cells: Cell[], role: ColumnRole): Cell[] {
  return cells.filter(({ column }) => column.role === role);
}

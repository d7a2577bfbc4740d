import type { ColumnRole } from '@/constants/csv';

import { HOUR_WORDS, MINUTE_WORDS, normalizeWords, SECOND_WORDS } from './cellText';
import type { DurationUnit } from './csvOptions';

export interface Column {
  header: string;
  role: ColumnRole;
  /** The unit of the column's bare numbers, as in "Duration (min)". */
  unit?: DurationUnit;
  /** True if a time without an offset is in UTC. */
  isUtc?: boolean;
  /** The text of the first non-empty cell. */
  sampleText?: string;
}

/** `text` is never empty. */
export interface Cell {
  column: Column;
  text: string;
}

const UNIT_WORDS = `${HOUR_WORDS}|${MINUTE_WORDS}|${SECOND_WORDS}`;
const UNIT_PATTERNS: [DurationUnit, RegExp][] = [
  ['hours', new RegExp(`\\b(${HOUR_WORDS})\\b`)],
  ['minutes', new RegExp(`\\b(${MINUTE_WORDS})\\b`)],
  ['seconds', new RegExp(`\\b(${SECOND_WORDS})\\b`)],
];
const UNIT_SUFFIX = `( in)?( (decimal )?(${UNIT_WORDS}|decimal)| h?h mm( ss)?)`;
const START_PATTERN = /^((start(s|ed)?|begins?|check(ed)? ?in) ?(time|at)?|time in|from)$/;
const QUALIFIER_PATTERN = /^(session|training|class|workout|activity|event|lesson) (?=\w\w)/;

const DURATION_HEADERS = [
  `(duration|dur|length|dauer|duracao|duracion|duree|(mat|elapsed) time)(${UNIT_SUFFIX})?`,
  `how long( did you train( for)?| was (it|(the |your )?(class|session)))?(${UNIT_SUFFIX})?`,
  `time (spent|trained|on (the )?mats?)(${UNIT_SUFFIX})?|time${UNIT_SUFFIX}`,
  '(mat )?(hrs|hours|mins?|minutes|seconds)( trained| on (the )?mats?)?',
  'horas|heures|stunden|minut(os|en)',
];

/** The roles that several columns can have at once. */
export const LIST_ROLES: ColumnRole[] = [
  'title',
  'checkbox',
  'categoryDuration',
  'status',
  'partner',
  'techniques',
  'landed',
  'conceded',
  'notes',
  'unknown',
  'ignored',
];

// In order of precedence: "Date" gets the role `date` even beside "Timestamp" or "Day".
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['date', /^(start )?dates?$/],
  [
    'date',
    /^(?!.*\b(end|birth|creat|updat|modif|book|join|expir|export|promot|award|rank|belt|added|logged|entered|submi)).*\bdate(time)?\b/,
  ],
  ['date', /^((when|what day)( (did|was) .+)?|datum|data|fecha)$/],
  ['date', /^(time ?stamp|date (added|logged|entered|submitted))$/],
  ['date', /^(day( of (the )?month)?|dd|dia|jour)$/],
  ['date', START_PATTERN],
  ['date', /^tag$/],
  ['month', /^(month|mm|mes|mois|monat)$/],
  ['year', /^(year|yr|yy(yy)?|ano|annee|jahr)$/],
  ['startTime', START_PATTERN],
  ['startTime', /^(time( of day| 24 ?h| h?h mm| local)?|hour|hora|horario|heure|uhrzeit)$/],
  ['meridiem', /^am (or )?pm$/],
  ['endTime', /^(end(s|ed)?|finish(ed)?|stop|check(ed)? ?out) ?(time|at)?$/],
  ['endTime', /^(time out|to|until|end date( ?time)?)$/],
  ['utcOffset', /^((utc|gmt|time ?zone) )?offset$/],
  ['duration', new RegExp(`^(${DURATION_HEADERS.join('|')})$`)],
  ['duration', /^total (time|duration|hrs|hours|mins?|minutes)\b/],
  ['category', /^(category|[ck]ategori[ae]|modalidade?|gi (or )?no ?gi)$/],
  ['category', /^(style|discipline|(sport|exercise|activity) type|sport|(martial )?art)$/],
  ['sessionType', /^((what )?(type|kind)( of \w+)?|format|tipo)$/],
  ['title', /^(class|session|training|workout|activity|exercise|event|lesson|program(me)?)$/],
  ['title', /^(course|title|subject|tags?|style|discipline|uniform|attire)$/],
  ['title', /^(aula|treino|clase|cours|kurs)$/],
  ['checkbox', new RegExp(`^((no ?)?gi|wrestling|mma|judo|open ?mat)( time)?(${UNIT_SUFFIX})?$`)],
  ['status', /^((attendance|booking|reservation|visit|check ?in) )?status$/],
  ['status', /^(record type|attended|attendance|present|trained)$/],
  ['partner', /^(sparring |rolling )?(partner|opponent)( ?s| names?| \d)?$/],
  ['partner', /^(\w+ed |who did you \w+ )?with$/],
  ['partner', /^(parceiros?|companeros?|partenaires?|trainingspartner)$/],
  ['techniques', /^(technique( ?s)?|moves?)( learned| drilled| covered)?$/],
  ['landed', /^(landed|sub(mission)?s (landed|hit|given|for))$/],
  ['conceded', /^(caught (in|by|with)|(tapped|submitted) (to|by))$/],
  ['conceded', /^sub(mission)?s (conceded|received|against)$/],
  ['roundNumber', /^(round|match|(round|match|roll) (no|nr|num(ber)?))$/],
  ['result', /^((round|match) )?(result|outcome)$/],
  ['rounds', /^round details$/],
  ['eventName', /^(competition|tournament)$/],
  ['medal', /^medal$/],
  ['belt', /^(new )?(belt( rank| colou?r)?|rank)$/],
  ['stripes', /^(stripes?|degrees?)$/],
  ['promotionDate', /^(date )?(awarded|promoted)( on| at| date)?$/],
  ['promotionDate', /^(promotion|award|rank|belt) date$/],
  ['notes', /^(notes?|comments?|description|details|remarks|summary|journal|memo)$/],
  ['notes', /^(notas|observac(oes|iones)|remarques|notizen)$/],
  ['ignored', /^(filename|media|device)$/],
];

/** "sessionDuration (min)" gives "duration min", and "Class name" gives "class". */
function normalizeHeader(header: string): string {
  return normalizeWords(header)
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
    .replace(/ (name|utc|gmt)$/, '')
    .replace(QUALIFIER_PATTERN, '');
}

export function identifyColumns(headers: string[]): Column[] {
  const columns = headers.map((header): Column & { name: string } => {
    const name = normalizeHeader(header);
    const unit = UNIT_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
    return { header, name, role: 'unknown', unit };
  });
  for (const [role, pattern] of HEADER_PATTERNS) {
    const isList = LIST_ROLES.includes(role);
    if (!isList && findColumnIndex(columns, role) !== -1) continue;
    const matches = columns.filter(
      (column) => column.role === 'unknown' && pattern.test(column.name),
    );
    // "Hours" and "Minutes" can be two parts of one duration.
    for (const column of isList || role === 'duration' ? matches : matches.slice(0, 1)) {
      column.role = role === 'checkbox' && column.unit ? 'categoryDuration' : role;
    }
  }
  return columns.map(({ header, role, unit }) => ({ header, role, unit }));
}

export function findColumnIndex(columns: Column[], role: ColumnRole): number {
  return columns.findIndex((column) => column.role === role);
}

export function filterCells(cells: Cell[], ...roles: ColumnRole[]): Cell[] {
  return cells.filter(({ column }) => roles.includes(column.role));
}

/** Returns the texts of the `cells` that have one of `roles`, one per line. */
export function getCellText(cells: Cell[], ...roles: ColumnRole[]): string {
  const matches = filterCells(cells, ...roles);
  return matches.map(({ text }) => text).join('\n');
}

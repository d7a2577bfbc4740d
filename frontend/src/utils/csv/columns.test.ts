import { identifyColumns } from './columns';

const listRoles = (headers) => identifyColumns(headers).map(({ role }) => role);

it.each(['DATE', 'Session date', 'check_in_date', 'Date (dd/mm/yyyy)', 'Day', 'startedAt'])(
  'takes the date from %s',
  (header) => {
    expect(listRoles([header])).toEqual(['date']);
  },
);

it.each([
  ['startTime', ['Time', 'start_time', 'Class Time', 'Check-in', 'From']],
  ['endTime', ['End', 'Finish time', 'Checked out', 'endDate']],
  ['duration', ['Mins', 'Length', 'Mat time', 'Time (min)', 'Hours trained', 'Total hours']],
  ['category', ['Category', 'Style', 'Gi/No-Gi', 'Gi or NoGi?']],
  ['sessionType', ['Type', 'sessionType', 'Type of training']],
  ['title', ['Class', 'Class name', 'Program', 'Activity']],
  ['status', ['Record Type', 'Booking status', 'Attended?']],
  ['partner', ['Partner(s)', 'Training partners', 'Rolled with']],
  ['techniques', ['Technique', 'Techniques learned']],
  ['roundNumber', ['Round', 'Round #', 'Match no.']],
  ['promotionDate', ['Awarded on', 'Date awarded', 'Promotion date']],
  ['notes', ['Note', 'Comments', 'Description']],
  [
    'unknown',
    [
      'Coach',
      'Rounds',
      'Round length',
      'Date of birth',
      'Name',
      'Sleep hours',
      'HR',
      'Payment status',
      '',
    ],
  ],
])('gives the role %s to its synonyms', (expectedRole, headers) => {
  const roles = headers.map((header) => listRoles([header, 'Date'])[0]);

  expect(roles).toEqual(headers.map(() => expectedRole));
});

it.each([
  ['Duration (min)', 'minutes'],
  ['durationMin', 'minutes'],
  ['Duration in hours', 'hours'],
  ['Duration (h:mm)', 'hours'],
  ['duration_sec', 'seconds'],
  ['Duration', undefined],
])('reads the unit of %s', (header, unit) => {
  expect(identifyColumns([header])).toEqual([{ header, role: 'duration', unit }]);
});

it('prefers Date to a form’s timestamp and a weekday column', () => {
  expect(listRoles(['Timestamp', 'Day', 'Date'])).toEqual(['unknown', 'unknown', 'date']);
});

it.each([
  ['Timestamp', 'When did you train?'],
  ['Date logged', 'Date trained'],
])('does not take %s for the date beside %s', (...headers) => {
  expect(listRoles(headers)).toEqual(['unknown', 'date']);
});

it.each([
  ['When was it?', 'Time', 'How long did you train? (minutes)', 'Who did you roll with?', 'Memo'],
  ['Data', 'Horário', 'Duração', 'Parceiro', 'Observações'],
  ['Fecha', 'Hora', 'Horas', 'Compañero', 'Notas'],
  ['Date', 'Heure', 'Durée', 'Partenaire', 'Remarques'],
  ['Datum', 'Uhrzeit', 'Dauer (Std.)', 'Trainingspartner', 'Notizen'],
])('reads the headers %s, %s, %s, %s and %s', (...headers) => {
  expect(listRoles(headers)).toEqual(['date', 'startTime', 'duration', 'partner', 'notes']);
});

it('does not take a running total for the duration', () => {
  expect(listRoles(['Total hours', 'Minutes'])).toEqual(['unknown', 'duration']);
});

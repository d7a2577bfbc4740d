import { convertItemToFormValues, createItemFormSchema, playlistFormSchema } from './playlistForms';

const parseName = (name) => playlistFormSchema.safeParse({ name, gameplanCategory: null });
const parseItem = (values, durationSec = 544) =>
  createItemFormSchema(durationSec).safeParse({
    ...convertItemToFormValues({ note: '' }),
    ...values,
  });
const parseStart = (startMinutes, startSeconds, durationSec?) =>
  parseItem({ startMinutes, startSeconds }, durationSec);
const listMessages = ({ error }) => error.issues.map(({ message }) => message);

it('trims a name before checking its length', () => {
  expect(parseName(` ${'a'.repeat(60)} `).data.name).toBe('a'.repeat(60));
});

it.each([
  ['  ', 'Give the playlist a name'],
  ['a'.repeat(61), 'Use at most 60 characters'],
])('rejects the name "%s"', (name, expectedMessage) => {
  expect(listMessages(parseName(name))).toEqual([expectedMessage]);
});

it.each([
  ['2', '30', 150],
  ['٢', '۳۰', 150],
  ['２', '３０', 150],
  ['', '45', 45],
  ['', '', null],
])('reads "%s" minutes and "%s" seconds as %s', (minutes, seconds, expectedSec) => {
  expect(parseStart(minutes, seconds).data.startSec).toBe(expectedSec);
});

it.each([
  ['2', '60', 'Seconds must be 0–59'],
  ['2.5', '', 'Minutes must be 0–999'],
  ['9', '4', 'This video ends at 9:04'],
])('rejects "%s" minutes and "%s" seconds', (minutes, seconds, expectedMessage) => {
  expect(listMessages(parseStart(minutes, seconds))).toEqual([expectedMessage]);
});

it('accepts a late start when the duration is unknown', () => {
  expect(parseStart('90', '', null).data.startSec).toBe(5400);
});

it('splits a saved start time into minutes and seconds', () => {
  expect(convertItemToFormValues({ note: '', startSec: 150 })).toMatchObject({
    startMinutes: '2',
    startSeconds: '30',
  });
});

it('accepts an end at the last second', () => {
  expect(parseItem({ endMinutes: '9', endSeconds: '4' }).data.endSec).toBe(544);
});

it.each([
  ['2', 'The end must come after the start'],
  ['10', 'This video ends at 9:04'],
])('rejects a clip from minute 2 to minute %s', (endMinutes, expectedMessage) => {
  expect(listMessages(parseItem({ startMinutes: '2', endMinutes }))).toEqual([expectedMessage]);
});

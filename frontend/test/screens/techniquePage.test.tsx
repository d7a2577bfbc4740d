import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listTechniqueNotes } from '@/db/techniques/noteQueries';
import { buildLessonPlan, buildTaughtClass } from '@test/builders/coach';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { buildFocusNotes, buildTechniqueNote } from '@test/builders/techniques';
import { enterText, pressButton } from '@test/interactions';
import { createTestDevice, renderApp } from '@test/testDevice';

describe('a journal of plain notes from release 1.0.0', () => {
  const buildInsert = ([day, notes]) => `
    INSERT INTO journal_entry VALUES ('${day}', '${day}T20:00:00.000Z', 0, 0,
      '${day}T18:30:00+00:00', 'class', 'nogi', 60, NULL, NULL, '[]', '${notes}', '[]', '[]',
      '${notes.toLowerCase()}');`;
  const databaseDump =
    readFileSync(path.join(__dirname, '../dumps/1.0.0/database.sql'), 'utf8') +
    [
      ['2027-01-07', 'Worked the knee slice from half guard.'],
      ['2026-10-15', 'Knee cuts all night, head low.'],
      ['2026-10-13', 'Stuck in a body triangle.'],
    ]
      .map(buildInsert)
      .join('');

  beforeEach(async () => {
    await renderApp('/techniques', { databaseDump });
  });

  it('lists the techniques that its notes name', () => {
    const rows = screen.getAllByRole('button', { name: /Last trained/ });

    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Armbar, Last trained Jan 4',
      'Half guard, Last trained yesterday',
      'Knee cut, Last trained yesterday',
      'Underhook, Last trained Jan 4',
      'Body triangle, Last trained Oct 13, 2026',
    ]);
  });

  it('fills a technique page with dated excerpts', async () => {
    await pressButton(/^Knee cut,/);

    expect(screen.getByRole('button', { name: /^Jan 7 .* the knee slice from/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Oct 15, 2026 .* Knee cuts/ })).toBeOnTheScreen();
  });

  it.each([
    ['Knee cut', true],
    ['Body triangle', false],
  ])('charts a technique only if it has several sessions: %s', async (name, isChartExpected) => {
    await pressButton(new RegExp(`^${name},`));

    expect(screen.queryByText('Sessions by month') !== null).toBe(isChartExpected);
  });

  it('opens as many sessions as the page counts', async () => {
    await pressButton(/^Knee cut,/);

    await pressButton('Sessions: 2');

    expect(screen.getByText('Oct 15, 2026 – Jan 7, 2027 · 2 sessions')).toBeOnTheScreen();
  });
});

it.each([
  ['Triangle', 'Caught in: 2'],
  ['Knee cut', 'Conceded: 2'],
])('labels the conceded count of %s by its kind', async (name, expectedLabel) => {
  const entry = buildEntry({ techniques: [buildTechnique(name, { concededCount: 2 })] });

  await renderApp(`/technique?name=${name}`, { records: { journal_entry: [entry] } });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('hides the empty sections of a technique that was never trained', async () => {
  await renderApp('/technique?name=Omoplata');

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Omoplata',
    'Not in your journal yet',
  ]);
});

it('offers no defences or challenge for a concept', async () => {
  await renderApp('/technique?name=Posture');

  expect(screen.getAllByRole('button', { name: /^(Videos|Defences|Challenge)$/ })).toHaveLength(1);
});

it('opens the list for a link without a name', async () => {
  await renderApp('/technique?name=--');

  expect(routerScreen).toHavePathname('/techniques');
});

it.each([
  ['Videos', '/videos'],
  ['Defences', '/videos'],
  ['Challenge', '/challenges/new'],
  [/^Watch Knee cut basics/, '/video/knee-cut'],
  [/Knee slice details/, '/coach/lesson/underhook'],
  [/Good knee cut/, '/session/entry'],
])('follows %s to %s', async (name, expectedPathname) => {
  const records = {
    journal_entry: [buildEntry({ id: 'entry', notes: 'Good knee cut' })],
    playlist: [buildPlaylist()],
    playlist_item: [buildPlaylistItem()],
    lesson_plan: [buildLessonPlan()],
    taught_class: [buildTaughtClass('2027-01-04', { lessonTitle: 'Knee slice details' })],
  };
  await renderApp('/technique?name=kneecut', { records });

  await pressButton(name);

  expect(routerScreen).toHavePathname(expectedPathname);
});

describe('key details', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp('/technique?name=Kimura');
    await pressButton('Add your key details');
    await enterText('Key details', 'Elbow tight');
  });

  it.each(['Save', 'Close'])('are saved by %s', async (name) => {
    await pressButton(name);

    expect(screen.getByText('Elbow tight')).toBeOnTheScreen();
  });

  it('are dropped by Discard', async () => {
    await pressButton('Discard');

    expect(await listTechniqueNotes(device.database)).toEqual([]);
  });

  it('stay in the sheet when saving fails', async () => {
    device.connection.failurePattern = /insert into "technique_note"/;

    await pressButton('Close');

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Key details')).toHaveDisplayValue('Elbow tight');
  });

  it('are refused past 5,000 characters', async () => {
    await enterText('Key details', 'a'.repeat(5001));

    await pressButton('Save');

    expect(screen.getByText('Use at most 5,000 characters')).toBeOnTheScreen();
  });
});

describe('Working on', () => {
  it('is absent from Journal without a focus', async () => {
    await renderApp('/journal', { records: { journal_entry: [buildEntry({ notes: 'Kimura' })] } });

    expect(screen.queryByText('Working on')).not.toBeOnTheScreen();
  });

  it('shows the key details of a marked technique on Journal', async () => {
    const note = buildTechniqueNote('Kimura', { notes: 'Elbow tight' });
    const device = await renderApp('/technique?name=Kimura', {
      records: { technique_note: [note] },
    });

    await pressButton('Add to Working on');
    await device.launchApp('/journal');

    expect(screen.getByText('Elbow tight')).toBeOnTheScreen();
  });

  it('asks which of three to replace', async () => {
    const records = { technique_note: buildFocusNotes(['Armbar', 'Mount', 'Turtle']) };
    await renderApp('/technique?name=Kimura', { records });

    await pressButton('Add to Working on');
    await pressButton('Replace Mount');

    expect(screen.getByRole('button', { name: 'Remove from Working on' })).toBeOnTheScreen();
  });
});

it.each([
  ['/technique?name=Kimura', 'Not in your journal yet'],
  ['/techniques', 'None in your journal yet'],
])('loads %s on Retry after a failed query', async (url, expectedText) => {
  const device = await createTestDevice();
  device.connection.failurePattern = /from "entry_technique"/;
  await device.launchApp(url);
  device.connection.failurePattern = null;

  await pressButton('Retry');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { buildPromotion } from '@test/builders/belt';
import { buildChallenge, CHALLENGE_ID } from '@test/builders/challenges';
import {
  ANA,
  buildClosure,
  buildCurriculum,
  buildLessonPlan,
  buildSlot,
  buildTaughtClass,
} from '@test/builders/coach';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { renderFeedApp } from '@test/feedDevice';
import { pressButton } from '@test/interactions';
import { APP_DIRECTORY, renderApp } from '@test/testDevice';

const RECORDS = {
  journal_entry: [
    buildEntry({
      id: 'entry',
      partner: 'Sam',
      techniques: [buildTechnique('Armbar', { landedCount: 1 })],
    }),
  ],
  playlist: [buildPlaylist()],
  playlist_item: [buildPlaylistItem()],
  promotion: [buildPromotion('2026-10-06', 'blue', 2)],
  challenge: [buildChallenge()],
  trainer: [ANA],
  lesson_plan: [buildLessonPlan()],
  class_slot: [buildSlot()],
  curriculum: [buildCurriculum({ lessonPlanIds: ['underhook'] })],
  gym_closure: [buildClosure()],
  taught_class: [buildTaughtClass('2027-01-04')],
};

// The route file, a URL that opens it, and text that it shows for RECORDS.
const ROUTES = [
  ['(tabs)/index', '/', 'Knee cut basics'],
  ['(tabs)/mobility', '/mobility', 'Hip opener'],
  ['(tabs)/journal', '/journal', 'January 2027'],
  ['(tabs)/timer', '/timer', 'Sparring 5×5'],
  ['(tabs)/more', '/more', 'Playlists'],
  ['+not-found', '/no-such-screen', 'Not found'],
  ['belt', '/belt', 'Your story'],
  ['challenges/index', '/challenges', /armbar/i],
  ['challenges/new', '/challenges/new', 'New challenge'],
  ['challenges/[id]', `/challenges/${CHALLENGE_ID}`, /Armbar/],
  ['channels', '/channels?section=bjj', 'Mat Notes'],
  ['coach/index', '/coach', 'Schedule'],
  ['coach/class/new', '/coach/class/new', 'New class'],
  ['coach/class/[id]', '/coach/class/fundamentals', 'Weekly class'],
  ['coach/closure/new', '/coach/closure/new', 'First day'],
  ['coach/closure/[id]', '/coach/closure/holidays', 'First day'],
  ['coach/curriculum/new', '/coach/curriculum/new', 'First week'],
  ['coach/curriculum/[id]/index', '/coach/curriculum/basics', 'Week 1 of 1'],
  ['coach/curriculum/[id]/edit', '/coach/curriculum/basics/edit', 'First week'],
  ['coach/curriculum/[id]/order', '/coach/curriculum/basics/order', 'Winning the underhook'],
  ['coach/lesson/[id]', '/coach/lesson/underhook', 'Run class'],
  ['coach/plan/new', '/coach/plan/new', 'Focus'],
  ['coach/plan/[id]', '/coach/plan/underhook', 'Focus'],
  ['coach/taught/[id]', '/coach/taught/fundamentals:2027-01-04', /Winning the underhook/],
  ['coach/trainer/new', '/coach/trainer/new', 'Belt'],
  ['coach/trainer/[id]', '/coach/trainer/ana', 'Belt'],
  ['entry/new', '/entry/new', 'Save session'],
  ['entry/[id]', '/entry/entry', 'Armbar'],
  ['import', '/import', 'Import history'],
  ['partner', '/partner?name=Sam', 'Who lands what'],
  ['partners', '/partners', 'Sam'],
  ['photo/[imageKey]', '/photo/missing', 'This photo isn’t on this phone yet'],
  ['playlists/index', '/playlists', 'Guard'],
  ['playlists/[id]', '/playlists/guard', 'Knee cut basics'],
  ['privacy', '/privacy', 'Deleting your data'],
  ['recap', '/recap?period=2027-01', 'Most landed'],
  ['session/[id]', '/session/entry', '+1 Armbar'],
  ['sessions', '/sessions?partnerName=Sam', 'January 2027'],
  ['settings', '/settings', 'Weekly goal'],
  ['sign-in', '/sign-in', 'Sign in'],
  ['stats', '/stats', 'Training partners'],
  ['technique', '/technique?name=arm-bar', 'From your journal'],
  ['techniques', '/techniques', 'Armbar'],
  ['timer-run', '/timer-run', 'Timer'],
  ['video/[id]', '/video/knee-cut', 'Three details that stop the underhook.'],
  ['videos', '/videos?technique=Armbar&intent=defences', 'Armbar defence'],
];

it('lists every route file', () => {
  const routeFiles = readdirSync(APP_DIRECTORY, { recursive: true }).filter(
    (fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'),
  );

  expect(ROUTES.map(([route]) => `${route}.tsx`).sort()).toEqual(routeFiles.sort());
});

describe.each(ROUTES)('%s', (_route, url, expectedText) => {
  it('renders with data', async () => {
    await renderFeedApp(url, { records: RECORDS });

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  it('renders on a fresh install', async () => {
    await renderApp(url);

    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
    expect(screen.getAllByRole('heading')[0]).toBeOnTheScreen();
  });
});

it('renders a sheet', async () => {
  await renderApp('/entry/new');

  await pressButton('Add photo');

  expect(screen.getByText('Take a photo')).toBeOnTheScreen();
});

it('renders a running timer', async () => {
  await renderApp('/timer');

  await pressButton(/^Start/);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { KeepAwake } from '@/components/timer/KeepAwake';
import { STANDARD_CLASS_BLOCKS } from '@/constants/timer';
import { createRun } from '@/utils/timer/timerRun';
import { ANA, buildSlot, buildTaughtClass } from '@test/builders/coach';
import { buildEntry } from '@test/builders/journal';
import { buildRunRequest } from '@test/builders/timer';
import { pressButton, pressElement } from '@test/interactions';
import { createTestDevice } from '@test/testDevice';
import { reportPortraitFrame } from '@test/timerInteractions';

const CLASS_ID = 'fundamentals:2027-01-08';
const lesson = { text: 'Frame, then attack the kimura.', classId: CLASS_ID };
const classEntry = buildEntry({ id: `class:${CLASS_ID}` });

/** Launches the app `elapsedMinutes` after the start of a stored class run. */
async function openClassRun(elapsedMinutes, { blocks = STANDARD_CLASS_BLOCKS, records = {} } = {}) {
  const device = await createTestDevice({
    records: { trainer: [ANA], class_slot: [buildSlot({ weekday: 5 })], ...records },
  });
  const request = buildRunRequest({ name: 'Fundamentals', blocks, lesson });
  const run = createRun(request, Date.now() - elapsedMinutes * 60_000);
  await AsyncStorage.setItem('store:timerRun', JSON.stringify({ state: { run }, version: 1 }));
  await device.launchApp('/timer-run');
  reportPortraitFrame();
  return device;
}

function openWaitingRun() {
  const [warmUp, drills] = STANDARD_CLASS_BLOCKS;
  return openClassRun(20, { blocks: [warmUp, { ...drills, startsManually: true }] });
}

it.each([
  ['block', 'Positional rounds'],
  ['next block', 'Next: Sparring, 4 × 5:00'],
  ['lesson text', lesson.text],
])('shows the %s', async (_description, expectedText) => {
  await openClassRun(26);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the lesson text', () => {
  it('opens a technique that it names', async () => {
    await openClassRun(26);

    await pressElement(screen.getByRole('link', { name: 'kimura' }));

    expect(screen.getPathnameWithParams()).toBe('/technique?name=Kimura');
  });

  it('leaves the countdown on the screen when expanded', async () => {
    await openClassRun(26);

    await pressButton('Read the lesson');

    expect(screen.getByText(lesson.text).props.numberOfLines).toBeUndefined();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

it('starts a waiting block on a tap', async () => {
  await openWaitingRun();

  await pressButton('Start block');

  expect(screen.getByText('Work')).toBeOnTheScreen();
});

it('keeps the screen on while a minimised run waits', async () => {
  await openWaitingRun();

  await pressButton('Minimise timer');

  expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();
});

it('starts a waiting block on a tap on the digits of the mat view', async () => {
  await openWaitingRun();
  await pressButton('Mat view');

  await pressButton('Tap to start');

  expect(screen.getByText('Work')).toBeOnTheScreen();
});

it('warns in the mat view when the device is muted', async () => {
  const { services } = await openClassRun(26);
  await pressButton('Mat view');

  act(() => services.timerAudio.setMuted(true));

  expect(screen.getByRole('alert')).toHaveTextContent('Muted');
});

describe('the mat view', () => {
  beforeEach(async () => {
    await openClassRun(26);
    await pressButton('Mat view');
  });

  it('rotates the view', () => {
    expect(screen.getByTestId('mat-view')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
  });

  it('stays within the safe area and the gutters', () => {
    expect(screen.getByTestId('mat-view')).toHaveStyle({
      width: 844 - 47 - 34 - 32,
      height: 390 - 32,
    });
  });

  it('returns to the upright view', async () => {
    await pressButton('Leave mat view');

    expect(screen.getByText(lesson.text)).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('opens Mark taught for its class', async () => {
    await openClassRun(61);

    await pressButton('Mark taught');

    expect(decodeURIComponent(screen.getPathname())).toBe(`/coach/taught/${CLASS_ID}`);
  });

  it('keeps its rounds for the entry that is offered after Mark taught', async () => {
    await openClassRun(61);
    await pressButton('Mark taught');
    await pressButton('Save to History');

    await pressButton('Log in my journal');

    expect(screen.getSearchParams()).toMatchObject({ roundCount: '8' });
  });

  it('undoes the finish of a class that was saved before it ran', async () => {
    const taughtClass = buildTaughtClass('2027-01-08', { lessonPlanId: null });
    await openClassRun(26, {
      records: { journal_entry: [classEntry], taught_class: [taughtClass] },
    });
    await pressButton('Finish');

    await pressButton('Back to the timer');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('does not offer to log a class that is in the journal', async () => {
    await openClassRun(61, { records: { journal_entry: [classEntry] } });

    expect(screen.getByRole('button', { name: 'Mark taught' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log this session' })).toBeNull();
  });
});

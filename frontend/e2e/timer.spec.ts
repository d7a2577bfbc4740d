import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getTextbox, pressButton, pressTab, selectOption } from './support/interactions';

/** Runs in the page. Records each sound that the browser has decoded and started. */
function recordPlayedSounds() {
  const { play } = HTMLMediaElement.prototype;
  window.playedSounds = [];
  HTMLMediaElement.prototype.play = async function playAndRecord() {
    const requestedAtMs = Date.now();
    await play.call(this);
    window.playedSounds.push({ name: /sounds\/(\w+)/.exec(this.src)[1], requestedAtMs });
  };
}

async function startDefaultRun(page) {
  await page.clock.install();
  await page.goto('/timer');
  await pressButton(page, 'Start');
  await page.getByRole('timer').waitFor();
}

async function expectAccessibleSheet(page, buttonName) {
  await pressButton(page, buttonName);
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  // A trial click waits for the opening animation.
  await closeButton.click({ trial: true });
  await expectAccessibleScreen(page);
  await closeButton.click();
  await closeButton.waitFor({ state: 'detached' });
}

test('acceptance 8: two 10 s rounds ring six bells and end at 25 s', async ({ page }) => {
  await page.addInitScript(recordPlayedSounds);
  await page.clock.install();
  await page.goto('/timer');
  await getTextbox(page, 'Rounds').fill('2');
  await getTextbox(page, 'Round length').fill('10');
  await getTextbox(page, 'Rest').fill('5');
  await getTextbox(page, 'Warning').fill('3');
  const startedAtMs = Date.now() + 60_000;
  await page.clock.pauseAt(startedAtMs);

  await pressButton(page, 'Start');
  await page.clock.runFor(24_900);
  await expect(page.getByRole('timer')).toHaveText('0:01');
  await page.clock.runFor(100);

  await expect(page.getByRole('heading', { name: 'Time!' })).toBeVisible();
  await page.clock.resume();
  await page.waitForFunction(() => window.playedSounds.length >= 6);
  const bells = (await page.evaluate(() => window.playedSounds))
    .sort((first, second) => first.requestedAtMs - second.requestedAtMs)
    .map(({ name, requestedAtMs }) => `${(requestedAtMs - startedAtMs) / 1000} ${name}`);
  expect(bells).toEqual(['0 start', '7 warning', '10 end', '15 start', '22 warning', '25 end']);
});

test('typed digits fill a time from the right', async ({ page }) => {
  await page.goto('/timer');
  const field = getTextbox(page, 'Round length');
  await field.click();
  await expect(field).toHaveJSProperty('selectionStart', 0);

  await page.keyboard.type('730');

  await expect(field).toHaveValue('7:30');
});

test('a saved preset persists across a restart', async ({ page }) => {
  await page.goto('/timer');
  await pressButton(page, 'Increase rounds');
  await pressButton(page, 'Save as preset');
  await getTextbox(page, 'Preset name').fill('Friday');
  await pressButton(page, 'Save preset');
  await selectOption(page, 'Drills 10×1');

  await page.reload();
  await selectOption(page, 'Friday');

  await expect(getTextbox(page, 'Rounds')).toHaveValue('6');
});

test('a restart reopens the run at the right round', async ({ page }) => {
  await startDefaultRun(page);
  await page.clock.fastForward('07:00');

  await page.goto('/');

  await expect(page.getByRole('status', { name: 'Round 2 of 5' })).toBeVisible();
});

test('the compact bar leaves the journal’s add button uncovered', async ({ page }) => {
  await startDefaultRun(page);

  await pressButton(page, 'Minimise timer');
  await pressTab(page, 'Journal');

  const addButton = await page.getByRole('button', { name: 'Add session' }).boundingBox();
  const compactBar = await page.getByRole('button', { name: /^Open timer/ }).boundingBox();
  expect(addButton.y + addButton.height).toBeLessThan(compactBar.y);
});

test('a finished run becomes a journal entry', async ({ page }) => {
  await startDefaultRun(page);
  await page.clock.fastForward('29:00');

  await pressButton(page, 'Log this session');
  await selectOption(page, 'Gi');
  await pressButton(page, 'Save session');
  await pressTab(page, 'Journal');

  await expect(page.getByRole('button', { name: /^Gi Roll, 29 minutes/ })).toBeVisible();
});

test('a double tap on Start does not pause the run', async ({ page }) => {
  await page.goto('/timer');

  await page.getByRole('button', { name: 'Start' }).dblclick({ delay: 80 });

  await expect(page.getByRole('timer')).toHaveText(/^4:5/);
});

test('the countdown stays in view in a short split screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 300 });

  await startDefaultRun(page);

  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});

test('the mat view can be left in a short split screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 300 });
  await startDefaultRun(page);
  await pressButton(page, 'Skip');

  await pressButton(page, 'Mat view');

  await expect(page.getByRole('button', { name: 'Leave mat view' })).toBeInViewport({ ratio: 1 });
});

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the setup and its sheets are accessible', async ({ page }) => {
    await page.goto('/timer?sample&muted');
    await selectOption(page, 'Open mat');

    await expectAccessibleScreen(page);
    await expectAccessibleSheet(page, 'Test bell');
    await expectAccessibleSheet(page, 'Rename preset');
    await expectAccessibleSheet(page, 'Delete preset');
  });

  test('the run, its compact bar and its summary are accessible', async ({ page }) => {
    await startDefaultRun(page);
    await expectAccessibleScreen(page);
    await expectAccessibleSheet(page, 'Reset');

    await pressButton(page, 'Minimise timer');
    await expectAccessibleScreen(page);

    await pressButton(page, /^Open timer/);
    await page.clock.fastForward('29:00');
    await page.getByRole('heading', { name: 'Time!' }).waitFor();
    await expectAccessibleScreen(page);
  });

  test('the mat view is accessible', async ({ page }) => {
    await startDefaultRun(page);

    await pressButton(page, 'Mat view');

    await expectAccessibleScreen(page);
  });

  test('the mat view’s digits span the long edge of the screen', async ({ page }) => {
    await startDefaultRun(page);

    await pressButton(page, 'Mat view');

    expect((await page.getByRole('timer').boundingBox()).height).toBeGreaterThan(480);
  });

  test('the countdown spans most of the screen', async ({ page }) => {
    await startDefaultRun(page);

    expect((await page.getByRole('timer').boundingBox()).width).toBeGreaterThan(200);
  });
});

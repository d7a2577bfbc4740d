import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const MIN_TARGET_SIZE_PX = 44;

// A figure, such as a chart or the schedule grid, counts as one touch target.
const TARGET_SELECTOR =
  ':is(button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]):not([role=figure] *, [aria-hidden=true] *):visible';

// A device scrolls by touch or screen reader gesture, so scroll views need no keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        // WCAG exempts a link within a sentence from the target size.
        .filter(
          (element) => !(element.role === 'link' && getComputedStyle(element).display === 'inline'),
        )
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE_PX,
  );
}

/** Checks the current screen against WCAG 2.1 AA and the minimum touch target size. */
export async function expectAccessibleScreen(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  expect.soft(await listAxeViolations(page)).toEqual([]);
  expect.soft(await listSmallTargets(page)).toEqual([]);
}

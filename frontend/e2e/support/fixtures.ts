import { test as baseTest, expect } from '@playwright/test';

/** Fails a test in which the app throws an uncaught error. */
export const test = baseTest.extend({
  async context({ context }, runTest) {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await runTest(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

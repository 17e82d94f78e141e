import { test as baseTest, expect } from '@playwright/test';

/** Every test fails on a console error, an uncaught exception or a request that leaves the preview. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(String(error.stack)));
    page.on('console', message => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('request', request => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL!)) problems.push(`Requested ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

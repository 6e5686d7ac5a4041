import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { type PageOptions, PreviewBrowser } from './PreviewBrowser';
import type { PreviewPage } from './PreviewPage';

const browserPromise = PreviewBrowser.launch();
after(async () => (await browserPromise).close());

/** Declares a test that gets a new page, and fails on any console error or warning. */
export function testInBrowser(
  name: string,
  run: (app: PreviewPage) => Promise<void>,
  options?: PageOptions,
): void {
  test(name, async () => {
    const app = await (await browserPromise).openPage(options);
    try {
      await run(app);
      assert.deepEqual(app.problems, []);
    } finally {
      await app.close();
    }
  });
}

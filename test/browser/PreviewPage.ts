import type { CDPSession, Locator, Page } from 'playwright-core';
import type { Point } from '../../src/types/geometry';

const LONG_PRESS_MS = 600;

/** Operates the preview with real touch input. Positions within an element are fractions of its size, y down. */
export class PreviewPage {
  /** Every console error, console warning and uncaught exception so far. */
  readonly problems: string[] = [];

  constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    page.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && this.problems.push(message.text()),
    );
    page.on('pageerror', (error) => this.problems.push(String(error.stack)));
  }

  /** Returns the element on the topmost screen. */
  getElement(testId: string): Locator {
    return this.page.getByTestId(testId).last();
  }

  async getLabel(testId: string): Promise<string> {
    return (await this.getElement(testId).getAttribute('aria-label')) ?? '';
  }

  listTestIds(pattern: RegExp): Promise<string[]> {
    return this.page
      .getByTestId(pattern)
      .evaluateAll((elements) => elements.map((element) => String(element.getAttribute('data-testid'))));
  }

  async press(testId: string): Promise<void> {
    await this.getElement(testId).tap();
  }

  async openSimulation(type: string): Promise<void> {
    await this.press(`card-${type}`);
    await this.getElement('canvas').waitFor();
  }

  async typeParameter(name: string, text: string): Promise<void> {
    await this.press(`parameter-${name}`);
    await this.getElement('parameter-input').fill(text);
    await this.getElement('parameter-input').press('Enter');
  }

  async savePreset(name: string): Promise<void> {
    await this.press('save-preset');
    await this.getElement('preset-name-input').fill(name);
    await this.press('dialog-confirm');
  }

  /** Scrolls the element into view and returns the page position of a point within it. */
  async locatePoint(testId: string, fraction: Point): Promise<Point> {
    const element = this.getElement(testId);
    await element.scrollIntoViewIfNeeded();
    const box = await element.boundingBox();
    if (!box) {
      throw new Error(`testId ${testId} is not visible`);
    }
    return { x: box.x + fraction.x * box.width, y: box.y + fraction.y * box.height };
  }

  /** `points` are the page positions of all fingers that are down after the event. */
  async sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: readonly Point[] = [],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  async tapCanvas(fraction: Point): Promise<void> {
    const point = await this.locatePoint('canvas', fraction);
    // Both events are queued at once, so that a busy machine cannot turn the tap into a long press.
    await Promise.all([this.sendTouch('touchStart', [point]), this.sendTouch('touchEnd')]);
    await this.waitForFrames(2);
  }

  async longPressCanvas(fraction: Point): Promise<void> {
    await this.sendTouch('touchStart', [await this.locatePoint('canvas', fraction)]);
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await this.waitForFrames(2);
    await this.sendTouch('touchEnd');
  }

  /** Drags in a straight line, with `stepCount` moves, each of which waits until the page has handled the one before. */
  async drag(
    testId: string,
    startFraction: Point,
    endFraction: Point,
    stepCount: number = 20,
  ): Promise<void> {
    const start = await this.locatePoint(testId, startFraction);
    const end = await this.locatePoint(testId, endFraction);
    await this.sendTouch('touchStart', [start]);
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      await this.sendTouch('touchMove', [
        { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
      ]);
    }
    await this.sendTouch('touchEnd');
  }

  async waitForFrames(frameCount: number): Promise<void> {
    await this.page.evaluate(async (count) => {
      for (let index = 0; index < count; index++) {
        await new Promise(requestAnimationFrame);
      }
    }, frameCount);
  }

  /** Waits until the element's accessibility label matches `pattern`. */
  async waitForLabel(testId: string, pattern: RegExp): Promise<void> {
    await this.getElement(testId).and(this.page.getByLabel(pattern)).waitFor({ state: 'attached' });
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }
}

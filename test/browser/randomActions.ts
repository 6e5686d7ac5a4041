/** Random user actions for the stress test. Each does nothing where its target is not on the screen. */
import type { Point, Rectangle } from '../../src/types/geometry';
import type { PreviewPage } from './PreviewPage';

type Random = () => number;
type Action = (app: PreviewPage, random: Random) => Promise<unknown>;

const BUTTONS = '[role=button], [role=switch], [role=radio]';
const CANVAS = '[data-testid=canvas]';
const SLIDERS = '[data-testid^=track-]';
const TYPED_TEXTS = ['', '0', '-1', '1e999', '1e-999', '4,7', '1,000', '１２', 'abc', '🧲', '0.123456789'];

function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

function pickPoint({ x, y, width, height }: Rectangle, random: Random): Point {
  return { x: x + random() * width, y: y + random() * height };
}

/** Returns the bounds of a random element that a finger can reach without scrolling. */
async function pickTarget(
  { page }: PreviewPage,
  selector: string,
  random: Random,
): Promise<Rectangle | undefined> {
  const targets = await page.locator(selector).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
        ? [{ x, y, width, height }]
        : [];
    }),
  );
  return pickItem(targets, random);
}

function createTargetAction(
  selector: string,
  perform: (app: PreviewPage, target: Rectangle, random: Random) => Promise<unknown>,
): Action {
  return async (app, random) => {
    const target = await pickTarget(app, selector, random);
    return target && perform(app, target, random);
  };
}

function createPressAction(selector: string): Action {
  return createTargetAction(selector, (app, { x, y, width, height }) =>
    app.page.touchscreen.tap(x + width / 2, y + height / 2),
  );
}

function createDragAction(
  selector: string,
  fingerCount: number,
  endType: 'touchEnd' | 'touchCancel',
): Action {
  return createTargetAction(selector, async (app, target, random) => {
    for (const type of ['touchStart', 'touchMove', 'touchMove', 'touchMove'] as const) {
      await app.sendTouch(
        type,
        Array.from({ length: fingerCount }, () => pickPoint(target, random)),
      );
    }
    await app.sendTouch(endType);
  });
}

const pressConfirm = createPressAction('[data-testid=dialog-confirm]');

async function typeText(app: PreviewPage, text: string, random: Random): Promise<void> {
  if (await pickTarget(app, 'input', random)) {
    await app.page.locator('input').fill(text);
    await pressConfirm(app, random);
  }
}

async function setVisibility({ page }: PreviewPage, visibilityState: string): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

const ACTIONS: Readonly<Record<string, { readonly weight: number; readonly perform: Action }>> = {
  pressButton: { weight: 8, perform: createPressAction(BUTTONS) },
  closeOverlay: {
    weight: 4,
    perform: createPressAction('[data-testid=close-sheet], [data-testid=dialog-cancel]'),
  },
  goBack: { weight: 1, perform: createPressAction('[data-testid=go-back], [data-testid=exit-presentation]') },
  openCard: { weight: 3, perform: createPressAction('[data-testid^=card-]') },
  undo: { weight: 1, perform: createPressAction('[data-testid=undo], [data-testid=resume]') },
  tapCanvas: {
    weight: 3,
    perform: createTargetAction(CANVAS, (app, _, random) => app.tapCanvas({ x: random(), y: random() })),
  },
  longPressCanvas: {
    weight: 1,
    perform: createTargetAction(CANVAS, (app, _, random) =>
      app.longPressCanvas({ x: random(), y: random() }),
    ),
  },
  dragCanvas: { weight: 2, perform: createDragAction(CANVAS, 1, 'touchEnd') },
  dragCanvasWithTwoFingers: { weight: 1, perform: createDragAction(CANVAS, 2, 'touchEnd') },
  cancelDrag: {
    weight: 2,
    perform: createDragAction(`${CANVAS}, ${SLIDERS}, [data-testid=graph]`, 1, 'touchCancel'),
  },
  moveSliderToEnd: {
    weight: 3,
    perform: createTargetAction(SLIDERS, (app, { x, y, width, height }, random) =>
      app.page.touchscreen.tap(x + pickItem([2, width - 2], random), y + height / 2),
    ),
  },
  typeText: { weight: 2, perform: (app, random) => typeText(app, pickItem(TYPED_TEXTS, random), random) },
  savePreset: {
    weight: 1,
    async perform(app, random) {
      await createPressAction('[data-testid=open-presets]')(app, random);
      await createPressAction('[data-testid=save-preset]')(app, random);
      await typeText(app, random().toFixed(6), random);
    },
  },
  scroll: {
    weight: 3,
    perform: ({ page }, random) =>
      page.locator('div').evaluateAll((elements, fraction) => {
        for (const element of elements.filter(
          (candidate) => getComputedStyle(candidate).overflowY === 'auto',
        )) {
          element.scrollTop = fraction * element.scrollHeight;
        }
      }, random()),
  },
  rotate: {
    weight: 1,
    async perform({ page }) {
      const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
      await page.setViewportSize({ width: height, height: width });
    },
  },
  visitBackground: {
    weight: 1,
    async perform(app) {
      await setVisibility(app, 'hidden');
      await setVisibility(app, 'visible');
    },
  },
};

const WEIGHTED_ACTION_NAMES = Object.entries(ACTIONS).flatMap(([name, { weight }]) =>
  Array<string>(weight).fill(name),
);

/** Returns the name of the action that was performed. */
export async function performRandomAction(app: PreviewPage, random: Random): Promise<string> {
  const name = pickItem(WEIGHTED_ACTION_NAMES, random);
  await ACTIONS[name].perform(app, random);
  await app.waitForFrames(1);
  return name;
}

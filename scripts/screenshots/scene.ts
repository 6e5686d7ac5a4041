import type { PageOptions } from '../../test/browser/PreviewBrowser';
import type { PreviewPage } from '../../test/browser/PreviewPage';

/** One screen in one state. A file in `scenes/` exports an array of these as `SCENES`. */
export interface Scene {
  readonly name: string;
  /** Brings the app from Home to the state. */
  readonly prepare: (app: PreviewPage) => Promise<unknown>;
  readonly pageOptions?: PageOptions;
  /** Also captures the scene on a small phone, a landscape phone and a tablet. */
  readonly isCapturedAtAllSizes?: boolean;
}

/** Returns a scene that opens a simulation and then runs `prepare`. */
export function createSimulationScene(type: string, name: string, prepare?: Scene['prepare']): Scene {
  return {
    name: `${type}-${name}`,
    async prepare(app) {
      await app.openSimulation(type);
      await prepare?.(app);
    },
  };
}

export async function pressInOrder(app: PreviewPage, testIds: readonly string[]): Promise<void> {
  for (const testId of testIds) {
    await app.press(testId);
  }
}

async function dragAllSliders(app: PreviewPage, endX: 0 | 1): Promise<void> {
  for (const testId of await app.listTestIds(/^track-/)) {
    await app.drag(testId, { x: 0.5, y: 0.5 }, { x: endX, y: 0.5 }, 3);
  }
  await app.getElement('formula').scrollIntoViewIfNeeded();
}

/** Returns the scenes that every simulation has. `exampleKey` fills an empty canvas, and gives "Resume" an edit. */
export function createStandardScenes(type: string, exampleKey: string): Scene[] {
  const loadExample = async (app: PreviewPage): Promise<void> => {
    await app.press(`example-${exampleKey}`);
    await app.getElement('formula').scrollIntoViewIfNeeded();
  };
  return [
    { ...createSimulationScene(type, 'default'), isCapturedAtAllSizes: true },
    createSimulationScene(type, 'panel-end', (app) =>
      app.getElement(`example-${exampleKey}`).scrollIntoViewIfNeeded(),
    ),
    createSimulationScene(type, 'minimum', (app) => dragAllSliders(app, 0)),
    createSimulationScene(type, 'maximum', (app) => dragAllSliders(app, 1)),
    createSimulationScene(type, 'paused', async (app) => {
      await loadExample(app);
      await app.press('toggle-pause');
    }),
    createSimulationScene(type, 'resume', async (app) => {
      await loadExample(app);
      await app.press('go-back');
      await app.openSimulation(type);
    }),
    {
      ...createSimulationScene(type, 'presentation', async (app) => {
        await loadExample(app);
        await app.press('enter-presentation');
      }),
      isCapturedAtAllSizes: true,
    },
    ...['middleSchool', 'highSchool', 'university'].map((level) => ({
      ...createSimulationScene(type, `explanation-${level}`, async (app) => {
        await loadExample(app);
        await app.press('open-explanation');
        await app.press(`level-${level}`);
        // The viewport grows until the whole text is in one picture.
        const contentHeight = await app.getElement('explanation').evaluate((element) => element.scrollHeight);
        await app.page.setViewportSize({ width: 320, height: Math.ceil((contentHeight + 80) / 0.9) });
      }),
      pageOptions: { device: 'smallPhone' as const },
    })),
  ];
}

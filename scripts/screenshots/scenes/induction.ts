import type { PreviewPage } from '../../../test/browser/PreviewPage';
import { createSimulationScene, createStandardScenes, type Scene } from '../scene';

/** Loads an example while paused, and advances it by `stepCount` steps of 50 ms. */
async function stepIntoExample(app: PreviewPage, exampleKey: string, stepCount: number): Promise<void> {
  await app.press('toggle-pause');
  await app.press(`example-${exampleKey}`);
  await stepForward(app, stepCount);
}

async function stepForward(app: PreviewPage, stepCount: number): Promise<void> {
  await app.getElement('formula').scrollIntoViewIfNeeded();
  await app.getElement('step').evaluate(async (button: HTMLElement, count) => {
    for (let index = 0; index < count; index++) {
      button.click();
      await new Promise(requestAnimationFrame);
    }
  }, stepCount);
}

export const SCENES: Scene[] = [
  ...createStandardScenes('induction', 'doubleTurns'),
  {
    ...createSimulationScene('induction', 'approaching', (app) => stepIntoExample(app, 'doubleTurns', 12)),
    isCapturedAtAllSizes: true,
  },
  createSimulationScene('induction', 'leaving', (app) => stepIntoExample(app, 'southFirst', 27)),
  {
    ...createSimulationScene('induction', 'over-range', async (app) => {
      await stepIntoExample(app, 'slowInFastOut', 0);
      await app.typeParameter('turnCount', '500');
      await stepForward(app, 37);
      await app.press('enter-presentation');
    }),
    isCapturedAtAllSizes: true,
  },
];

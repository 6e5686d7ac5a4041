import type { PreviewPage } from '../../../test/browser/PreviewPage';
import { createSimulationScene, createStandardScenes, type Scene } from '../scene';

/** Each step pauses the clock and advances it by 50 ms. */
async function stepForward(app: PreviewPage, stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount; index++) {
    await app.press('step');
  }
}

function createExampleScene(exampleKey: string, stepCount: number): Scene {
  return createSimulationScene('capacitor', exampleKey, async (app) => {
    await app.press('toggle-pause');
    await app.press(`example-${exampleKey}`);
    await stepForward(app, stepCount);
    await app.getElement('formula').scrollIntoViewIfNeeded();
  });
}

export const SCENES: Scene[] = [
  ...createStandardScenes('capacitor', 'discharge'),
  createExampleScene('doubleCapacitance', 20),
  createExampleScene('weakerBattery', 12),
  createExampleScene('shortPulse', 3),
  createSimulationScene('capacitor', 'cursor', async (app) => {
    await app.sendTouch('touchStart', [await app.locatePoint('graph', { x: 0.47, y: 0.5 })]);
  }),
];

import { createSimulationScene, createStandardScenes, type Scene } from '../scene';

export const SCENES: Scene[] = [
  ...createStandardScenes('generator', 'twentyFourVolts'),
  {
    ...createSimulationScene('generator', 'flux', async (app) => {
      await app.press('example-slowTurn');
      await app.getElement('formula').scrollIntoViewIfNeeded();
    }),
    isCapturedAtAllSizes: true,
  },
];

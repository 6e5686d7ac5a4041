import { createSimulationScene, createStandardScenes, type Scene } from '../scene';

export const SCENES: Scene[] = [
  ...createStandardScenes('circuit', 'flashlight'),
  createSimulationScene('circuit', 'electrons', (app) => app.press('choice-flowConvention-electrons')),
];

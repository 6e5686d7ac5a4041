import { createSimulationScene, createStandardScenes, type Scene } from '../scene';

function createTypedScene(name: string, values: Record<string, string>): Scene {
  return createSimulationScene('transformer', name, async (app) => {
    for (const [parameterName, text] of Object.entries(values)) {
      await app.typeParameter(parameterName, text);
    }
    await app.getElement('graph').scrollIntoViewIfNeeded();
  });
}

export const SCENES: Scene[] = [
  ...createStandardScenes('transformer', 'adapter'),
  createTypedScene('largest-ratio', { primaryTurnCount: '10', secondaryTurnCount: '1000', frequency: '1' }),
  createTypedScene('smallest-ratio', {
    primaryTurnCount: '1000',
    secondaryTurnCount: '10',
    frequency: '100',
  }),
];

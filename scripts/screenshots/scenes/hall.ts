import type { PreviewPage } from '../../../test/browser/PreviewPage';
import { createSimulationScene, createStandardScenes, pressInOrder, type Scene } from '../scene';

const BUILD_UP_STEP_COUNT = 14;

async function enterLargestVoltage(app: PreviewPage): Promise<void> {
  const values = { current: '5', fluxDensity: '2', carrierDensity: '1e20', thickness: '0.01' };
  for (const [name, text] of Object.entries(values)) {
    await app.typeParameter(name, text);
  }
}

export const SCENES: Scene[] = [
  ...createStandardScenes('hall', 'silver'),
  createSimulationScene('hall', 'electrons', (app) =>
    pressInOrder(app, ['toggle-pause', 'choice-carrierType-electrons']),
  ),
  createSimulationScene('hall', 'build-up', (app) =>
    pressInOrder(app, [
      'toggle-pause',
      'choice-fieldSign--1',
      ...Array<string>(BUILD_UP_STEP_COUNT).fill('step'),
    ]),
  ),
  { ...createSimulationScene('hall', 'overheating', enterLargestVoltage), isCapturedAtAllSizes: true },
  {
    ...createSimulationScene('hall', 'overheating-presentation', async (app) => {
      await enterLargestVoltage(app);
      await app.press('enter-presentation');
    }),
    pageOptions: { device: 'smallPhone' },
  },
];

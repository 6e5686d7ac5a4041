import type { PreviewPage } from '../../../test/browser/PreviewPage';
import { createSimulationScene, createStandardScenes, type Scene } from '../scene';

async function pressToggles(app: PreviewPage, ...names: string[]): Promise<void> {
  for (const name of names) {
    await app.press(`toggle-${name}`);
  }
}

/** The shortest wavelength at the highest frequency and speed, with every layer. */
async function prepareFastestWave(app: PreviewPage): Promise<void> {
  await pressToggles(app, 'showsPoyntingVector', 'isVacuum');
  await app.typeParameter('wavelength', '0.2');
  await app.press('cycle-speed');
}

export const SCENES: Scene[] = [
  ...createStandardScenes('wave', 'energyFlow'),
  createSimulationScene('wave', 'magnetic-only', (app) => pressToggles(app, 'showsElectricField')),
  createSimulationScene('wave', 'no-layers', (app) =>
    pressToggles(app, 'showsElectricField', 'showsMagneticField'),
  ),
  createSimulationScene('wave', 'energy-only', (app) =>
    pressToggles(app, 'showsElectricField', 'showsMagneticField', 'showsPoyntingVector'),
  ),
  createSimulationScene('wave', 'fastest', prepareFastestWave),
  {
    ...createSimulationScene('wave', 'fastest-presentation', async (app) => {
      await prepareFastestWave(app);
      await app.press('enter-presentation');
    }),
    pageOptions: { device: 'smallPhone' },
  },
];

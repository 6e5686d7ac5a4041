import { createIndices } from '../../src/physics/scalars';
import type { PreviewPage } from '../../test/browser/PreviewPage';
import type { Point } from '../../src/types/geometry';
import { createSimulationScene, createStandardScenes, type Scene } from './scene';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface FieldSceneOptions {
  readonly type: string;
  readonly exampleKey: string;
  /** Where the example has a source, with y down. */
  readonly sourcePosition: Point;
  readonly maximumCount: number;
  /** The parameter of the layer that is hidden by default. */
  readonly overlayName: string;
}

export function createExampleScene(
  type: string,
  exampleKey: string,
  name: string = exampleKey,
  prepare?: Scene['prepare'],
): Scene {
  return createSimulationScene(type, name, async (app) => {
    await app.press(`example-${exampleKey}`);
    await prepare?.(app);
    await app.getElement('formula').scrollIntoViewIfNeeded();
  });
}

/** Taps along a sunflower spiral, and then once more in a corner. */
async function exceedLimit(app: PreviewPage, maximumCount: number): Promise<void> {
  for (const index of createIndices(maximumCount)) {
    const radius = 0.42 * Math.sqrt((index + 0.5) / maximumCount);
    const angle = index * GOLDEN_ANGLE;
    await app.tapCanvas({ x: 0.5 + radius * Math.cos(angle), y: 0.5 + radius * Math.sin(angle) });
  }
  await app.tapCanvas({ x: 0.95, y: 0.05 });
}

async function toggleLayers(app: PreviewPage, names: readonly string[]): Promise<void> {
  for (const name of names) {
    await app.press(`toggle-${name}`);
  }
}

/** Returns the scenes of a field simulation. Its default scene is the empty canvas, and it has no sliders. */
export function createFieldScenes(options: FieldSceneOptions): Scene[] {
  const { type, exampleKey, sourcePosition, maximumCount, overlayName } = options;
  const createLayerScene = (name: string, toggledNames: readonly string[]): Scene =>
    createExampleScene(type, exampleKey, `layer-${name}`, (app) => toggleLayers(app, toggledNames));
  return [
    ...createStandardScenes(type, exampleKey).filter(({ name }) => !/-(minimum|maximum)$/.test(name)),
    createSimulationScene(type, 'one-source', (app) => app.tapCanvas({ x: 0.5, y: 0.5 })),
    { ...createExampleScene(type, exampleKey, 'filled'), isCapturedAtAllSizes: true },
    {
      ...createExampleScene(type, exampleKey, 'selected', (app) => app.tapCanvas(sourcePosition)),
      isCapturedAtAllSizes: true,
    },
    createSimulationScene(type, 'limit', (app) => exceedLimit(app, maximumCount)),
    createLayerScene('lines', ['showsStrength', 'showsProbe']),
    createLayerScene('strength', ['showsLines', 'showsProbe']),
    createLayerScene('overlay', ['showsLines', 'showsStrength', overlayName]),
    createLayerScene('all', [overlayName]),
  ];
}

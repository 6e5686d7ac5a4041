import { createExampleScene, createFieldScenes } from '../fieldScenes';
import type { Scene } from '../scene';

export const SCENES: Scene[] = [
  ...createFieldScenes({
    type: 'efield',
    exampleKey: 'quadrupole',
    sourcePosition: { x: 0.72, y: 0.27 },
    maximumCount: 20,
    overlayName: 'showsEquipotentials',
  }),
  ...['dipole', 'likeCharges', 'parallelPlates', 'zeroPotential'].map((key) =>
    createExampleScene('efield', key),
  ),
];

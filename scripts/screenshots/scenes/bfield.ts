import { createExampleScene, createFieldScenes } from '../fieldScenes';
import type { Scene } from '../scene';

export const SCENES: Scene[] = [
  ...createFieldScenes({
    type: 'bfield',
    exampleKey: 'attracting',
    sourcePosition: { x: 0.72, y: 0.36 },
    maximumCount: 10,
    overlayName: 'showsNeedles',
  }),
  ...['repelling', 'sideBySide', 'rightAngle', 'halbachArray'].map((key) =>
    createExampleScene('bfield', key),
  ),
];

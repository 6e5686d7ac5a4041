import type { SimulationExample } from '../../types/simulation';
import type { Magnet, MagneticModel } from './model';
import type { MagneticParameters } from './parameters';

type MagnetRow = readonly [x: number, y: number, angle: number];

const [RIGHT, UP, LEFT, DOWN] = [0, 0.5, 1, 1.5].map((halfTurns) => halfTurns * Math.PI);
/** The direction of the line through the two attracting magnets. */
const DIAGONAL = Math.atan2(0.64 - 0.36, 0.72 - 0.28);
/** 0.1 m, as a fraction of the canvas. */
const DECIMETER = 1 / 3;
/** The angle from a dipole's axis at which its field is perpendicular to that axis. */
const MAGIC_ANGLE = Math.acos(1 / Math.sqrt(3));

function createMagnets(...rows: MagnetRow[]): Magnet[] {
  return rows.map(([x, y, angle], index) => ({ id: String(index + 1), x, y, angle, strength: 1 }));
}

const CENTERED_MAGNET = createMagnets([0.5, 0.5, RIGHT]);

export const EXAMPLES: readonly SimulationExample<MagneticParameters, MagneticModel>[] = [
  {
    key: 'attracting',
    model: {
      sources: createMagnets([0.28, 0.36, DIAGONAL], [0.72, 0.64, DIAGONAL]),
      probePosition: { x: 0.66, y: 0.3 },
    },
  },
  { key: 'repelling', model: { sources: createMagnets([0.27, 0.5, RIGHT], [0.73, 0.5, LEFT]) } },
  { key: 'sideBySide', model: { sources: createMagnets([0.33, 0.5, UP], [0.67, 0.5, DOWN]) } },
  { key: 'singleMagnet', model: { sources: CENTERED_MAGNET, probePosition: { x: 0.5, y: 0.5 + DECIMETER } } },
  {
    key: 'doubleDistance',
    model: { sources: createMagnets([0.22, 0.5, RIGHT]), probePosition: { x: 0.22 + 2 * DECIMETER, y: 0.5 } },
  },
  {
    key: 'rightAngle',
    parameters: { showsNeedles: true, showsLines: false },
    model: {
      sources: CENTERED_MAGNET,
      probePosition: {
        x: 0.5 + DECIMETER * Math.cos(MAGIC_ANGLE),
        y: 0.5 + DECIMETER * Math.sin(MAGIC_ANGLE),
      },
    },
  },
  {
    key: 'halbachArray',
    model: {
      sources: createMagnets(
        [0.16, 0.5, RIGHT],
        [0.33, 0.5, UP],
        [0.5, 0.5, LEFT],
        [0.67, 0.5, DOWN],
        [0.84, 0.5, RIGHT],
      ),
      probePosition: { x: 0.5, y: 0.75 },
    },
  },
];

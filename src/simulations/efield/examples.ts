import { createIndices } from '../../physics/scalars';
import type { SimulationExample } from '../../types/simulation';
import type { Charge, ElectricModel } from './model';
import type { ElectricParameters } from './parameters';

type ChargeRow = readonly [x: number, y: number, chargeSign: 1 | -1];

function createCharges(...rows: ChargeRow[]): Charge[] {
  return rows.map(([x, y, chargeSign], index) => ({ id: String(index + 1), x, y, chargeSign }));
}

function createPlate(y: number, chargeSign: 1 | -1): ChargeRow[] {
  return createIndices(9).map((index) => [(18 + 8 * index) / 100, y, chargeSign]);
}

const CENTER = { x: 0.5, y: 0.5 };
const OFF_AXIS = { x: 0.44, y: 0.86 };
const DIPOLE = createCharges([0.3, 0.5, 1], [0.7, 0.5, -1]);

export const EXAMPLES: readonly SimulationExample<ElectricParameters, ElectricModel>[] = [
  { key: 'dipole', model: { sources: DIPOLE, probePosition: OFF_AXIS } },
  {
    key: 'likeCharges',
    model: { sources: createCharges([0.3, 0.5, 1], [0.7, 0.5, 1]), probePosition: CENTER },
  },
  {
    key: 'parallelPlates',
    model: {
      sources: createCharges(...createPlate(0.66, 1), ...createPlate(0.34, -1)),
      probePosition: CENTER,
    },
  },
  {
    // In an exact square, four lines would end at the null point and look like two that cross.
    key: 'quadrupole',
    model: {
      sources: createCharges([0.27, 0.7, 1], [0.72, 0.73, -1], [0.66, 0.29, 1], [0.25, 0.3, -1]),
      probePosition: OFF_AXIS,
    },
  },
  {
    key: 'singleCharge',
    model: { sources: createCharges([0.3, 0.5, 1]), probePosition: { x: 0.8, y: 0.5 } },
  },
  {
    key: 'zeroPotential',
    parameters: { showsEquipotentials: true },
    model: { sources: DIPOLE, probePosition: CENTER },
  },
];

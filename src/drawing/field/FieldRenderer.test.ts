import fc from 'fast-check';
import { CANVAS_BOUNDS, createChargeLayout, createDipoleLayout } from '../../../bench/fieldLayouts';
import {
  CHARGE_LAYOUTS,
  DIPOLE_LAYOUTS,
  parseArrowheads,
  parsePathPoints,
} from '../../../test/support/fieldFixtures';
import { measureDeviation } from '../../../test/support/fieldReference';
import { COULOMB_LAW } from '../../physics/field/coulombLaw';
import { DIPOLE_LAW } from '../../physics/field/dipoleLaw';
import { createIndices } from '../../physics/scalars';
import { measureDistance } from '../../physics/vectors';
import { FieldRenderer } from './FieldRenderer';
import { createParticlePath } from './particlePath';

const CENTER = { x: 200, y: 200 };
/** The renderer was tuned on seeds below 100. */
const FIRST_SEED = 500;

function renderScene(law, sources, quality = 'final') {
  return new FieldRenderer(law, CANVAS_BOUNDS, quality).renderScene(sources);
}

test.each([
  ['2 charges', COULOMB_LAW, 8, (seed) => createChargeLayout(seed, 2, 'alternating')],
  ['6 charges', COULOMB_LAW, 3, (seed) => createChargeLayout(seed, 6, 'alternating')],
  ['20 charges', COULOMB_LAW, 1, (seed) => createChargeLayout(seed, 20, 'alternating')],
  ['20 positive charges', COULOMB_LAW, 1, (seed) => createChargeLayout(seed, 20, 'positive')],
  ['2 magnets', DIPOLE_LAW, 6, (seed) => createDipoleLayout(seed, 2)],
  ['10 magnets', DIPOLE_LAW, 2, (seed) => createDipoleLayout(seed, 10)],
])('with %s, 95%% of the lines stay within 2 px of a fine RK4 trace', (_, law, layoutCount, createLayout) => {
  const deviations = createIndices(layoutCount).flatMap((index) => {
    const sources = createLayout(FIRST_SEED + index);
    return renderScene(law, sources).lines.map((line) => measureDeviation(law, sources, CANVAS_BOUNDS, line));
  });

  expect(deviations.filter((deviation) => deviation <= 2).length / deviations.length).toBeGreaterThanOrEqual(
    0.95,
  );
});

describe.each([
  ['up to 20 charges', COULOMB_LAW, CHARGE_LAYOUTS],
  ['up to 10 magnets', DIPOLE_LAW, DIPOLE_LAYOUTS],
])('in any layout of %s', (_, law, layouts) => {
  const scenes = fc
    .tuple(layouts, fc.constantFrom('final', 'coarse'))
    .map(([sources, quality]) => renderScene(law, sources, quality));

  test('every path is made of integers', () => {
    fc.assert(
      fc.property(scenes, ({ lines, linePath, arrowheadPath, bandPaths }) =>
        /^[MQZh\d -]*$/.test(
          linePath + arrowheadPath + bandPaths.join('') + createParticlePath(lines, 1, 200),
        ),
      ),
      { numRuns: 60 },
    );
  });

  test('every trace ends by itself, well before the limit of 400 attempts', () => {
    fc.assert(
      fc.property(scenes, ({ lines }) => lines.every(({ vertices }) => vertices.length < 300)),
      { numRuns: 60 },
    );
  });
});

test.each([
  ['away from a positive charge', 1],
  ['toward a negative charge', -1],
])('all 16 arrowheads point %s', (_, chargeSign) => {
  const arrowheads = parseArrowheads(renderScene(COULOMB_LAW, [{ ...CENTER, chargeSign }]).arrowheadPath);

  const radialSigns = arrowheads.map(({ x, y, directionX, directionY }) =>
    Math.sign((x - CENTER.x) * directionX + (y - CENTER.y) * directionY),
  );
  expect(radialSigns).toEqual(Array(16).fill(chargeSign));
});

test('the arrowheads beside a magnet point from N back to S', () => {
  const { arrowheadPath } = renderScene(DIPOLE_LAW, [{ ...CENTER, momentX: 1, momentY: 0 }]);

  const sideArrowheads = parseArrowheads(arrowheadPath).filter(({ x }) => Math.abs(x - CENTER.x) < 15);
  expect(new Set(sideArrowheads.map(({ directionX }) => Math.sign(directionX)))).toEqual(new Set([-1]));
});

test('opposite charges at the same point leave every band empty', () => {
  const { bandPaths } = renderScene(
    COULOMB_LAW,
    [1, -1].map((chargeSign) => ({ ...CENTER, chargeSign })),
  );

  expect(bandPaths).toEqual(Array(14).fill(''));
});

describe('the color scale', () => {
  function measureBandRadius(chargeCount, band) {
    const { bandPaths } = renderScene(COULOMB_LAW, Array(chargeCount).fill({ ...CENTER, chargeSign: 1 }));
    return measureDistance(parsePathPoints(bandPaths[band])[0][0], CENTER);
  }

  test('is logarithmic: the radii of the bands around a charge form a geometric sequence', () => {
    const [outer, middle, inner] = [5, 7, 9].map((band) => measureBandRadius(1, band));

    expect(outer / middle).toBeCloseTo(middle / inner, 1);
  });

  test('is fixed: four times the charge doubles the radius of a band', () => {
    expect(measureBandRadius(4, 8) / measureBandRadius(1, 8)).toBeCloseTo(2, 1);
  });
});

test('the cached field of the stationary sources gives the same picture', () => {
  const sources = createChargeLayout(1, 4, 'alternating');
  const renderer = new FieldRenderer(COULOMB_LAW, CANVAS_BOUNDS, 'coarse', sources.slice(0, -1));
  renderer.startScene([{ ...CENTER, chargeSign: 1 }]);

  expect(renderer.startScene(sources.slice(-1))).toEqual(renderScene(COULOMB_LAW, sources, 'coarse'));
});
